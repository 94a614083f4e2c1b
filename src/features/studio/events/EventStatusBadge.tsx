import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, type BadgeTone } from '@/components/ui/Badge';
import type { ManagedStatus } from '@/features/studio/events/useManagedStatus';

const STATUS_TONES: Record<ManagedStatus, BadgeTone> = {
  draft: 'neutral',
  upcoming: 'warning',
  open: 'success',
  closed: 'neutral',
  drawDue: 'solid',
  announced: 'accent',
  cancelled: 'danger',
};

export function EventStatusBadge({ status }: { status: ManagedStatus }): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'events.statuses' });
  return <Badge label={t(status)} tone={STATUS_TONES[status]} />;
}
