import { json } from 'node:stream/consumers';

import { listNotifications } from '@/api/generated/sdk.gen';

import { createMemberClient } from '../bench/support/members';
import type { CleanupStack } from '../dev/stack/command';
import { loopbackHost, startHttpServer } from '../dev/stack/httpServer';
import { publishToFollowers } from './support/fanOut';
import { FaultProxy } from './support/faultProxy';
import { serviceFaults } from './support/faults';
import { expect, test } from './support/fixtures';
import { waitForJobAttempt, waitForJobsAndRetries } from './support/jobs';
import { listMemberIds } from './support/members';

/** Starts a stand-in for gorush that records the token of each push. */
async function startRelay(cleanup: CleanupStack): Promise<{ url: string; tokens: string[] }> {
  const tokens: string[] = [];
  const port = await startHttpServer(cleanup, async (request, response) => {
    const { notifications } = (await json(request)) as { notifications: { tokens: string[] }[] };
    tokens.push(...notifications.flatMap((notification) => notification.tokens));
    response.end(JSON.stringify({ logs: [] }));
  });
  return { url: `http://${loopbackHost}:${port}`, tokens };
}

for (const { name, createFault } of serviceFaults) {
  test(`a push relay that is ${name} delays only the pushes`, async ({ cleanup, startServer }) => {
    const relay = await startRelay(cleanup);
    const proxy = await FaultProxy.start(cleanup, relay.url);
    const fault = createFault(proxy);
    const stack = await startServer({ environment: { PUSH_RELAY_URL: proxy.url } });
    // Five jobs, one more than a process runs at once. Each member's token is their ID.
    const followerIds = listMemberIds(2100);
    await stack.database.query(
      `INSERT INTO push_tokens (token, user_id, session_id, platform, language)
       SELECT id, id, id, 'ios', 'en' FROM unnest($1::uuid[]) AS id`,
      [followerIds],
    );

    await fault.inject();
    const collabId = await publishToFollowers(stack, followerIds);
    await waitForJobAttempt(stack, 'send_pushes');
    const { data: inbox } = await listNotifications({ client: createMemberClient(stack, 0) });
    await fault.recover();
    await waitForJobsAndRetries(stack);

    expect(inbox.items).toMatchObject([{ targetId: collabId }]);
    expect(relay.tokens.sort()).toEqual(followerIds.sort());
  });
}
