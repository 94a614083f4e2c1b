import { useQuery } from '@tanstack/react-query';
import ShieldBan from 'lucide-react-native/icons/shield-ban';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getAccountOptions } from '@/api/generated/@tanstack/react-query.gen';
import type { Restriction } from '@/api/generated/types.gen';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryView } from '@/components/QueryView';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListGroup } from '@/components/ui/ListGroup';
import { Notice } from '@/components/ui/Notice';
import { ScreenScroll } from '@/components/ui/ScreenScroll';
import { useScreenStyles } from '@/components/ui/screenStyles';
import { Skeleton } from '@/components/ui/Skeleton';
import { StateIllustration } from '@/components/ui/StateIllustration';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/features/auth/SessionProvider';
import { LegalDocumentRow } from '@/features/legal/LegalDocumentRow';
import { AppealSheet } from '@/features/moderation/AppealSheet';
import { useRestrictionQuery } from '@/features/moderation/queries';
import { Statement } from '@/features/moderation/Statement';
import { useRestrictionText } from '@/features/moderation/useRestrictionText';
import { DeleteAccountRow } from '@/features/privacy/DeleteAccountRow';
import { SignOutRow } from '@/features/settings/SignOutRow';
import { radii, spacing } from '@/theme/tokens';

/** A suspended user has no socket, so only polling shows a reinstatement. */
const ACCOUNT_POLL_INTERVAL_MS = 30_000;

export function SuspendedScreen(): ReactElement {
  const { t } = useTranslation('moderation');
  const screenStyles = useScreenStyles();
  const insets = useSafeAreaInsets();
  const { id } = useCurrentUser();
  const account = useQuery({ ...getAccountOptions(), refetchInterval: ACCOUNT_POLL_INTERVAL_MS });
  const suspension = useRestrictionQuery(id);
  return (
    <View style={[screenStyles.screen, { paddingTop: insets.top }]}>
      <OfflineBanner />
      <ScreenScroll
        gap={spacing.lg}
        onRefresh={() => Promise.all([account.refetch(), suspension.refetch()])}
      >
        <View style={styles.hero}>
          <StateIllustration icon={ShieldBan} palette="neutral" width={200} />
          <Text role="heading" variant="title" align="center" style={styles.title}>
            {t('suspension.title')}
          </Text>
          <Text tone="secondary" align="center">
            {t('suspension.message')}
          </Text>
        </View>
        <QueryView
          query={suspension}
          skeleton={<Skeleton height={160} radius={radii.card} />}
          isCompact
        >
          {(restriction) => <SuspensionDetails userId={id} restriction={restriction} />}
        </QueryView>
        <ListGroup>
          <LegalDocumentRow name="community" />
          <DeleteAccountRow />
          <SignOutRow />
        </ListGroup>
      </ScreenScroll>
    </View>
  );
}

interface SuspensionDetailsProps {
  userId: string;
  restriction: Restriction;
}

function SuspensionDetails({ userId, restriction }: SuspensionDetailsProps): ReactElement {
  const { t } = useTranslation('moderation');
  const { formatAppealStatus } = useRestrictionText();
  const [isAppealOpen, setIsAppealOpen] = useState(false);
  const { reason, createdAt, appeal } = restriction;
  return (
    <>
      <Card>
        <Statement label={t('suspension.reason')} text={reason} createdAt={createdAt} />
      </Card>
      {appeal ? (
        <Card>
          <Statement label={t('appeal.own')} text={appeal.text} createdAt={appeal.createdAt} />
          <Notice
            tone={appeal.state === 'rejected' ? 'warning' : 'info'}
            message={formatAppealStatus(appeal)}
          />
        </Card>
      ) : (
        <Button label={t('appeal.title')} onPress={() => setIsAppealOpen(true)} />
      )}
      <AppealSheet targetId={userId} isOpen={isAppealOpen} onClose={() => setIsAppealOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  hero: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.sm,
  },
  title: { marginTop: spacing.md },
});
