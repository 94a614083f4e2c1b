import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'cancel-reminders';

/** The task also receives every other push, and the actions on an alert. */
function readCancelledTargetId(payload: Notifications.NotificationTaskPayload): string | undefined {
  if ('actionIdentifier' in payload || !payload.data.dataString) return undefined;
  return JSON.parse(payload.data.dataString).cancelledTargetId;
}

async function cancelAlertsAbout(targetId: string): Promise<void> {
  for (const { identifier, content } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (content.data?.targetId !== targetId) continue;
    await Notifications.cancelScheduledNotificationAsync(identifier);
  }
}

/**
 * Cancels the reminders of a cancelled event on the server's background push. Call it while the
 * entry point loads: for a closed app, Android runs the bundle without rendering it.
 */
export function registerReminderCancellationTask(): void {
  defineTask<Notifications.NotificationTaskPayload>(TASK_NAME, async ({ data }) => {
    const targetId = readCancelledTargetId(data);
    if (targetId) await cancelAlertsAbout(targetId);
  });
  Notifications.registerTaskAsync(TASK_NAME).catch((error: unknown) =>
    console.warn(`Failed to register the background task ${TASK_NAME}`, error),
  );
}
