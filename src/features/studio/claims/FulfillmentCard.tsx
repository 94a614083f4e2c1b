import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClaimCounts, EventSummary } from '@/api/generated/types.gen';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Thumbnail } from '@/components/ui/Thumbnail';
import { joinDetails } from '@/lib/text';

interface FulfillmentCardProps {
  event: EventSummary;
  claimCounts: ClaimCounts;
  onPress?: () => void;
}

/** How many of an event's prizes have reached their winners. */
export function FulfillmentCard({
  event,
  claimCounts,
  onPress,
}: FulfillmentCardProps): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'claims.progress' });
  const { pending, claimed, fulfilled, overdue } = claimCounts;
  const total = pending + claimed + fulfilled;
  const method = event.fulfillmentMethod;
  const progressLabel = t(`${method}.fulfilled`, { fulfilled, total });
  const taskLabel = overdue > 0 ? t('overdue', { overdue }) : t(`${method}.claimed`, { claimed });
  return (
    <Card onPress={onPress}>
      <ListRow
        title={event.title}
        subtitle={joinDetails(progressLabel, claimed > 0 && taskLabel)}
        leading={<Thumbnail photo={event.cover} />}
        trailing={onPress && <Icon icon={ChevronRight} size={18} tone="secondary" />}
        isCompact
      />
      <ProgressBar progress={fulfilled / total} label={progressLabel} />
    </Card>
  );
}
