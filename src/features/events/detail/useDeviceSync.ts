import { useEffect, useEffectEvent } from 'react';

import type { EventDetail } from '@/api/generated/types.gen';
import type { EventPhase } from '@/features/events/phase';
import { useStoredTicket } from '@/features/events/verification/useStoredTicket';
import { buildOpeningReminder, buildResultReminder } from '@/features/push/reminderBuilders';
import { useDeviceReminder } from '@/features/push/useDeviceReminder';

/** Keeps the device's reminders and stored ticket consistent with `event`. */
export function useDeviceSync(event: EventDetail, phase: EventPhase): void {
  const { entry } = event;
  useDeviceReminder(buildOpeningReminder(event));
  useDeviceReminder(buildResultReminder(event));

  const { storedTicket, storeTicket } = useStoredTicket(event.id);
  // Covers an entry made on another device. After the close, a stored ticket is never replaced.
  const storeEntryTicket = useEffectEvent(() => {
    if (entry?.result === 'pending' && (phase === 'open' || !storedTicket)) storeTicket(entry);
  });
  useEffect(() => storeEntryTicket(), [entry?.ticketId]);
}
