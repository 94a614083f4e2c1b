import { router, useLocalSearchParams } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Handshake from 'lucide-react-native/icons/handshake';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Collab } from '@/api/generated/types.gen';
import { QueryScreen } from '@/components/QueryView';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenScroll } from '@/components/ui/ScreenScroll';
import { StatRow } from '@/components/ui/StatRow';
import { CollabCard } from '@/features/collabs/CollabCard';
import { CollabHeaderActions } from '@/features/studio/collabs/CollabHeaderActions';
import { PublishButtons } from '@/features/studio/collabs/PublishButtons';
import { useManagedCollabQuery } from '@/features/studio/collabs/queries';
import { BrandGuard } from '@/features/studio/shared/BrandGuard';
import { PreviewSection, PreviewSkeleton } from '@/features/studio/shared/PreviewSection';
import { useManagedBrand } from '@/features/studio/shared/useManagedBrand';
import { useFormat } from '@/components/useFormat';
import { formatNumber } from '@/lib/numbers';
import { useRefreshEntity } from '@/query/useRefreshEntity';
import { spacing } from '@/theme/tokens';

export function ManagedCollabScreen(): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'collabs' });
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useManagedCollabQuery(id);
  return (
    <QueryScreen
      query={query}
      title={t('manage')}
      skeleton={<PreviewSkeleton title={t('manage')} />}
    >
      {(collab) => (
        <BrandGuard brandIds={collab.partnerIds}>
          <CollabDashboard collab={collab} />
        </BrandGuard>
      )}
    </QueryScreen>
  );
}

function CollabDashboard({ collab }: { collab: Collab }): ReactElement {
  const { t } = useTranslation('studio');
  const isOwner = useManagedBrand().id === collab.ownerBrandId;
  const wasPublished = collab.status === 'published' || collab.status === 'unpublished';
  return (
    <Screen
      title={t('collabs.manage')}
      actions={<CollabHeaderActions collab={collab} isOwner={isOwner} />}
      footer={
        collab.status === 'published' ? (
          <NewEventButton collab={collab} />
        ) : (
          isOwner && <PublishButtons collab={collab} />
        )
      }
    >
      <ScreenScroll onRefresh={useRefreshEntity(collab.id)}>
        <View style={styles.status}>
          <StatusNotice collab={collab} />
          {!isOwner && <PartnerNotice collab={collab} />}
          {wasPublished && (
            <StatRow
              stats={[
                {
                  label: t('collabs.stats.notified'),
                  value: formatNumber(collab.notifiedCount ?? 0),
                },
                { label: t('collabs.stats.likes'), value: formatNumber(collab.likeCount) },
              ]}
            />
          )}
        </View>
        <PreviewSection onOpenPage={() => router.push(`/collabs/${collab.id}`)}>
          <CollabCard collab={collab} isPreview />
        </PreviewSection>
      </ScreenScroll>
    </Screen>
  );
}

function NewEventButton({ collab }: { collab: Collab }): ReactElement {
  const { t } = useTranslation('studio');
  return (
    <Button
      label={t('collabs.newEvent')}
      icon={Ticket}
      variant="tonal"
      onPress={() => router.push(`/studio/events/new?collabId=${collab.id}`)}
    />
  );
}

const STATUS_APPEARANCES = {
  draft: { tone: 'info', icon: PencilLine },
  scheduled: { tone: 'warning', icon: CalendarClock },
  published: { tone: 'success', icon: CircleCheck },
  unpublished: { tone: 'info', icon: EyeOff },
} as const;

function StatusNotice({ collab: { status, publishedAt } }: { collab: Collab }): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'collabs' });
  const { formatDateTime } = useFormat();
  const date = publishedAt ? formatDateTime(publishedAt) : '';
  return (
    <Notice
      {...STATUS_APPEARANCES[status]}
      title={t(`statuses.${status}`)}
      message={t(`statusMessages.${status}`, { date })}
    />
  );
}

function PartnerNotice({ collab }: { collab: Collab }): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'collabs' });
  const owner = collab.partners.find((partner) => partner.id === collab.ownerBrandId);
  return <Notice icon={Handshake} message={t('partnerNotice', { name: owner?.name ?? '' })} />;
}

const styles = StyleSheet.create({
  status: { gap: spacing.cardGap },
});
