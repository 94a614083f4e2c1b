import { waitForJobs } from '../stack/jobs';
import type { SeedContext } from './context';

/** Moves the notifications whose target or source is `recordId` to `time`, unless they are older. */
export async function backdateNotifications(
  context: SeedContext,
  recordId: string,
  time: Date,
): Promise<void> {
  await waitForJobs(context.stack);
  await context.stack.database.query(
    `UPDATE notifications SET created_at = least(created_at, $2)
     WHERE user_id = ANY ($3)
         AND content_id IN (SELECT id FROM notification_contents WHERE $1 IN (target_id, source_id))`,
    [recordId, time, context.listUserIds()],
  );
}

export async function markOldNotificationsRead(context: SeedContext): Promise<void> {
  await waitForJobs(context.stack);
  await context.stack.database.query(
    `UPDATE notifications SET read_at = now()
     WHERE user_id = ANY ($1) AND created_at < now() - interval '6 hours'`,
    [context.listUserIds()],
  );
}
