import { useEffect, useEffectEvent } from 'react';

import type { EventDetail } from '@/api/generated/types.gen';
import type { EventPhase } from '@/features/events/phase';
import { useStoredTicket } from '@/features/events/verification/useStoredTicket';
import { useDeviceReminder } from '@/features/push/useDeviceReminder';

/** Keeps the device's reminders and stored ticket consistent with `event`. */
export function useDeviceSync(event: EventDetail, phase: EventPhase): void {
  const { entry } = event;
  const target = { targetType: 'event', targetId: event.id, title: event.title } as const;
  useDeviceReminder({
    ...target,
    kind: 'event_open',
    firesAt: event.startsAt,
    isEnabled: event.hasReminder && phase !== 'cancelled',
  });
  useDeviceReminder({
    ...target,
    kind: 'event_result',
    firesAt: event.announceAt,
    isEnabled: entry?.result === 'pending' && phase !== 'cancelled',
  });

  const { storedTicket, storeTicket } = useStoredTicket(event.id);
  // Covers an entry made on another device. After the close, a stored ticket is never replaced.
  const storeEntryTicket = useEffectEvent(() => {
    if (entry?.result === 'pending' && (phase === 'open' || !storedTicket)) storeTicket(entry);
  });
  useEffect(() => storeEntryTicket(), [entry?.ticketId]);
}
