import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CollabStatus, ManagedCollab } from '@/api/generated/types.gen';
import { Badge, type BadgeTone } from '@/components/ui/Badge';
import { CollabRow } from '@/features/collabs/CollabRow';
import { formatPartnerNames } from '@/features/collabs/labels';
import { useFormat } from '@/components/useFormat';

const STATUS_TONES: Record<CollabStatus, BadgeTone> = {
  draft: 'neutral',
  scheduled: 'warning',
  published: 'success',
  unpublished: 'neutral',
};

function useSubtitle(collab: ManagedCollab): string {
  const { t } = useTranslation('studio', { keyPrefix: 'collabs' });
  const { formatDateTime } = useFormat();
  if (collab.status === 'published') return t('notifiedCount', { total: collab.notifiedCount });
  if (collab.publishedAt) return t('publishesAt', { date: formatDateTime(collab.publishedAt) });
  return formatPartnerNames(collab);
}

export function ManagedCollabRow({ collab }: { collab: ManagedCollab }): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'collabs' });
  const subtitle = useSubtitle(collab);
  return (
    <CollabRow
      collab={collab}
      subtitle={subtitle}
      trailing={<Badge label={t(`statuses.${collab.status}`)} tone={STATUS_TONES[collab.status]} />}
      onPress={() => router.push(`/studio/collabs/${collab.id}`)}
    />
  );
}
