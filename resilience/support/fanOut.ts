import { staffIndex } from '../../bench/support/members';
import type { CleanupStack } from '../../dev/stack/command';
import { Factory } from '../../dev/stack/factory';
import type { Stack } from '../../dev/stack/stack';
import { type Breakpoint, setBreakpoint } from './breakpoint';
import { brandId, getMember, partnerId } from './members';
import { uploadSmallPhoto } from './photos';

/** Publishes a collab of a brand that `followerIds` follow, and returns its ID. */
export async function publishToFollowers(stack: Stack, followerIds: string[]): Promise<string> {
  await stack.database.query(
    "INSERT INTO follows (follower_id, target_type, target_id) SELECT unnest($1::uuid[]), 'brand', $2",
    [followerIds, brandId],
  );
  const manager = await getMember(stack, staffIndex);
  const collab = await new Factory(stack).createPublishedCollab(
    { id: brandId, manager },
    { partnerIds: [brandId, partnerId], imageUrls: [await uploadSmallPhoto(manager)] },
  );
  return collab.id;
}

/** Pauses a fan-out after its first batch is committed and the rows of its second are written. */
export function pauseSecondBatch(cleanup: CleanupStack, stack: Stack): Promise<Breakpoint> {
  return setBreakpoint(cleanup, stack, 'UPDATE ON notification_fan_outs', 'OLD.notified_count > 0');
}

/** Returns the sorted recipients of the notifications of a template, once for each row. */
export async function listRecipientIds({ database }: Stack, template: string): Promise<string[]> {
  const { rows } = await database.query<{ user_id: string }>(
    `SELECT user_id FROM notifications JOIN notification_contents ON id = content_id
     WHERE split_part(deduplication_key, ':', 1) = $1
     ORDER BY user_id`,
    [template],
  );
  return rows.map((row) => row.user_id);
}
