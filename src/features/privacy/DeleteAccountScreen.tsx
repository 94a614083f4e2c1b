import Flag from 'lucide-react-native/icons/flag';
import Heart from 'lucide-react-native/icons/heart';
import Images from 'lucide-react-native/icons/images';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Star from 'lucide-react-native/icons/star';
import Ticket from 'lucide-react-native/icons/ticket';
import TicketCheck from 'lucide-react-native/icons/ticket-check';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { confirmAction } from '@/components/ui/Confirmation';
import { ListGroup } from '@/components/ui/ListGroup';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenScroll } from '@/components/ui/ScreenScroll';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/features/auth/SessionProvider';
import { useGoBack } from '@/features/auth/useGoBack';
import { ConsequenceList } from '@/features/privacy/ConsequenceList';
import { ExportDataRow } from '@/features/privacy/ExportDataRow';
import { useDeleteAccountMutation } from '@/features/privacy/queries';
import { useIsOnline } from '@/query/online';
import { spacing } from '@/theme/tokens';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation('privacy', { keyPrefix: 'deletion' });
  const isSuspended = useCurrentUser().status === 'suspended';
  const goBack = useGoBack();
  return (
    <Screen title={t('title')} onBack={goBack} footer={<DeletionFooter />}>
      <ScreenScroll gap={spacing.cardGap}>
        <View style={styles.introduction}>
          <Text role="heading" variant="title">
            {t('heading')}
          </Text>
          <Text tone="secondary">{t('introduction')}</Text>
        </View>
        {isSuspended && <Notice tone="warning" message={t('suspensionWarning')} />}
        <ConsequenceList
          title={t('deleted.title')}
          iconTone="danger"
          items={[
            { icon: UserRound, text: t('deleted.profile') },
            { icon: Images, text: t('deleted.content') },
            { icon: Ticket, text: t('deleted.entries') },
            { icon: Heart, text: t('deleted.activity') },
          ]}
        />
        <ConsequenceList
          title={t('retained.title')}
          iconTone="secondary"
          items={[
            { icon: Star, text: t('retained.reviews') },
            { icon: MessageCircle, text: t('retained.messages') },
            { icon: TicketCheck, text: t('retained.tickets') },
            { icon: Flag, text: t('retained.reports') },
          ]}
        />
        {!isSuspended && (
          <ListGroup>
            <ExportDataRow />
          </ListGroup>
        )}
      </ScreenScroll>
    </Screen>
  );
}

function DeletionFooter(): ReactElement {
  const { t } = useTranslation('privacy', { keyPrefix: 'deletion' });
  const isOnline = useIsOnline();
  const deletion = useDeleteAccountMutation();
  const [isAcknowledged, setIsAcknowledged] = useState(false);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('confirmation.title'),
      message: t('confirmation.message'),
      confirmLabel: t('confirmation.label'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate({});
  }

  return (
    <>
      <Checkbox
        label={t('acknowledgement')}
        value={isAcknowledged}
        onValueChange={setIsAcknowledged}
      />
      <Button
        label={t('submit')}
        variant="danger"
        isBusy={deletion.isPending}
        disabled={!isAcknowledged || !isOnline}
        onPress={() => void confirmDeletion()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, paddingVertical: spacing.sm },
});
