import { useEffect } from 'react';

import { toApiError } from '@/api/errors';
import { getCollab, getEvent } from '@/api/generated/sdk.gen';
import { useServerConfigQuery } from '@/api/serverConfig';
import {
  applyReminder,
  cancelReminder,
  isReminderScheduled,
  listScheduledReminders,
  logReminderFailure,
  type DeviceReminder,
  type ReminderKey,
} from '@/features/push/deviceReminders';
import {
  buildOpeningReminder,
  buildReleaseReminder,
  buildResultReminder,
} from '@/features/push/reminderBuilders';
import { useSocketEvent } from '@/realtime/hooks';
import type { PushGateway } from '@/services/pushGateway';
import { useServices } from '@/services/ServicesContext';

async function fetchReminder({ kind, targetId }: ReminderKey): Promise<DeviceReminder> {
  const path = { id: targetId };
  if (kind === 'release') return buildReleaseReminder((await getCollab({ path })).data);
  const { data: event } = await getEvent({ path });
  return kind === 'event_open' ? buildOpeningReminder(event) : buildResultReminder(event);
}

async function syncReminder(push: PushGateway, key: ReminderKey): Promise<void> {
  try {
    const reminder = await fetchReminder(key);
    // The user may have removed the reminder or signed out during the request.
    if (await isReminderScheduled(push, key)) await applyReminder(push, reminder);
  } catch (error) {
    if (toApiError(error).status !== 404) throw error;
    await cancelReminder(push, key);
  }
}

/** Synchronizes the reminders of `targetId`, or all of them when it is omitted. */
function syncReminders(push: PushGateway, targetId?: string): void {
  listScheduledReminders(push)
    .then((keys) => keys.filter((key) => targetId === undefined || key.targetId === targetId))
    .then((keys) => Promise.all(keys.map((key) => syncReminder(push, key))))
    .catch(logReminderFailure);
}

/** Reschedules or cancels the device's reminders after their collab or event has changed. */
export function useReminderSync(): void {
  const { push } = useServices();
  // Scheduling needs the server clock, which this query sets at start, foreground and reconnection.
  const clockSyncedAt = useServerConfigQuery().dataUpdatedAt;

  useEffect(() => {
    if (clockSyncedAt > 0) syncReminders(push);
  }, [push, clockSyncedAt]);
  useSocketEvent('notification:new', ({ targetId }) => syncReminders(push, targetId));
  useEffect(() => push.onReceive(({ targetId }) => syncReminders(push, targetId)), [push]);
}
