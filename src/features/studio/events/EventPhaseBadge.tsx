import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, type BadgeTone } from '@/components/ui/Badge';
import type { EventPhase } from '@/features/events/phase';

const PHASE_TONES: Record<EventPhase, BadgeTone> = {
  draft: 'neutral',
  upcoming: 'warning',
  open: 'success',
  closed: 'neutral',
  drawDue: 'solid',
  announced: 'accent',
  cancelled: 'danger',
};

export function EventPhaseBadge({ phase }: { phase: EventPhase }): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'events.statuses' });
  return <Badge label={t(phase)} tone={PHASE_TONES[phase]} />;
}
