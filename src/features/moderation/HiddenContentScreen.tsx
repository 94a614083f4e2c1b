import { useLocalSearchParams } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { toApiError } from '@/api/errors';
import type { HiddenContent } from '@/api/generated/types.gen';
import { QueryView } from '@/components/QueryView';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { ScreenScroll } from '@/components/ui/ScreenScroll';
import { Skeleton } from '@/components/ui/Skeleton';
import { StateView } from '@/components/ui/StateView';
import { Text } from '@/components/ui/Text';
import { HiddenBanner } from '@/features/moderation/HiddenBanner';
import { useHiddenContentQuery } from '@/features/moderation/queries';
import { radii, spacing } from '@/theme/tokens';

/** The member's hidden comment or message with its appeal, apart from its post or thread. */
export function HiddenContentScreen(): ReactElement {
  const { t } = useTranslation('moderation', { keyPrefix: 'hiddenContent' });
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useHiddenContentQuery(id);
  const isLifted = toApiError(query.error).status === 404;
  return (
    <Screen title={t('title')}>
      <ScreenScroll gap={spacing.md}>
        {isLifted ? (
          <StateView
            kind="empty"
            icon={Eye}
            title={t('lifted.title')}
            message={t('lifted.message')}
          />
        ) : (
          <QueryView query={query} skeleton={<Skeleton height={160} radius={radii.card} />}>
            {(content) => <ContentDetails id={id} content={content} />}
          </QueryView>
        )}
      </ScreenScroll>
    </Screen>
  );
}

function ContentDetails({ id, content }: { id: string; content: HiddenContent }): ReactElement {
  const { t } = useTranslation('moderation', { keyPrefix: 'hiddenContent' });
  const { targetType, text } = content;
  return (
    <>
      <Card>
        <Text variant="labelStrong" tone="secondary">
          {t('label')}
        </Text>
        <Text selectable>{text ?? t('photo')}</Text>
      </Card>
      {targetType !== 'trade' && <HiddenBanner targetType={targetType} targetId={id} />}
    </>
  );
}
