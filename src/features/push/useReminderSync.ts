import { useEffect } from 'react';

import { toApiError } from '@/api/errors';
import { getCollab, getEvent } from '@/api/generated/sdk.gen';
import { useServerConfigQuery } from '@/api/serverConfig';
import {
  applyReminder,
  cancelReminder,
  hasReminder,
  listReminders,
  logReminderFailure,
  type DeviceReminder,
  type ReminderContext,
  type ReminderKey,
} from '@/features/push/deviceReminders';
import { usePreferencesQuery } from '@/features/push/queries';
import {
  buildOpeningReminder,
  buildReleaseReminder,
  buildResultReminder,
} from '@/features/push/reminderBuilders';
import { useReminderContext } from '@/features/push/useReminderContext';
import { useSocketEvent } from '@/realtime/hooks';

async function fetchReminder({ kind, targetId }: ReminderKey): Promise<DeviceReminder> {
  const path = { id: targetId };
  if (kind === 'release') return buildReleaseReminder((await getCollab({ path })).data);
  const { data: event } = await getEvent({ path });
  return kind === 'event_open' ? buildOpeningReminder(event) : buildResultReminder(event);
}

async function syncReminder(context: ReminderContext, key: ReminderKey): Promise<void> {
  try {
    const reminder = await fetchReminder(key);
    // The user may have removed the reminder or signed out during the request.
    if (await hasReminder(context, key)) await applyReminder(context, reminder);
  } catch (error) {
    if (toApiError(error).status !== 404) throw error;
    await cancelReminder(context, key);
  }
}

/** Synchronizes the reminders of `targetId`, or all of them when it is omitted. */
function syncReminders(context: ReminderContext, targetId?: string): void {
  listReminders(context)
    .then((keys) => keys.filter((key) => targetId === undefined || key.targetId === targetId))
    .then((keys) => Promise.all(keys.map((key) => syncReminder(context, key))))
    .catch(logReminderFailure);
}

/** Reschedules or cancels the device's reminders after their target or a preference has changed. */
export function useReminderSync(): void {
  const context = useReminderContext();
  // Scheduling needs the server clock, which this query sets at start, foreground and reconnection.
  const clockSyncedAt = useServerConfigQuery().dataUpdatedAt;
  const preferences = usePreferencesQuery().data?.items ?? [];
  const mutedKinds = preferences.flatMap(({ kind, enabled }) => (enabled ? [] : kind)).join();

  useEffect(() => {
    if (clockSyncedAt > 0) syncReminders(context);
  }, [context, clockSyncedAt, mutedKinds]);
  useSocketEvent('notification:new', ({ targetId }) => syncReminders(context, targetId));
  useEffect(
    () => context.push.onReceive(({ targetId }) => syncReminders(context, targetId)),
    [context],
  );
}
