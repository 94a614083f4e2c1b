import { runDraw } from '@/api/generated/sdk.gen';
import type { DrawProof } from '@/api/generated/types.gen';

import { staffIndex } from '../../bench/support/members';
import { createPublishedEvent, insertRankedEntries, makeDrawDue } from '../../dev/stack/events';
import { waitForJobs } from '../../dev/stack/jobs';
import type { Stack } from '../../dev/stack/stack';
import { getMember, getMemberEmail, listMemberIds } from './members';

export const winnerCount = 3;
export const winnerEmails = Array.from({ length: winnerCount }, (_, index) =>
  getMemberEmail(index),
);

/**
 * Creates a closed event that the first `entrantCount` members entered, and that the first
 * `winnerCount` of them will win. Returns the function that requests its draw.
 */
export async function prepareDraw(
  stack: Stack,
  entrantCount: number,
): Promise<() => Promise<DrawProof>> {
  const manager = await getMember(stack, staffIndex);
  const { id } = await createPublishedEvent(manager, { winnerCount });
  await insertRankedEntries(stack, id, listMemberIds(entrantCount));
  await makeDrawDue(stack, id);
  await waitForJobs(stack);
  return async () => (await runDraw({ client: manager.client, path: { id } })).data;
}

/** Returns the sorted addresses of the mails to winners, once for each mail. */
export function listWinnerMailRecipients({ mailCatcher }: Stack): string[] {
  return mailCatcher
    .listRecipients()
    .filter((address) => winnerEmails.includes(address))
    .sort();
}
