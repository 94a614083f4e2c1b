import type { Stack } from '../dev/stack/stack';
import type { User } from '../dev/stack/users';
import { FaultProxy } from './support/faultProxy';
import { serviceFaults } from './support/faults';
import { expect, test as baseTest } from './support/fixtures';
import { waitForJobFailure, waitForJobsAndRetries } from './support/jobs';
import { runLoadThroughFault } from './support/load';
import { getMember } from './support/members';
import { uploadSmallPhoto } from './support/photos';
import { buildS3Environment } from './support/s3';

const test = baseTest.extend<{ store: FaultProxy; stack: Stack; member: User }>({
  store: async ({ cleanup, s3Url }, use) => use(await FaultProxy.start(cleanup, s3Url)),
  stack: async ({ startServer, store }, use) =>
    use(await startServer({ environment: buildS3Environment(store.url) })),
  member: async ({ stack }, use) => use(await getMember(stack, 0)),
});

for (const { name, createFault } of serviceFaults) {
  test(`every acknowledged upload is served after the store was ${name}`, async ({
    store,
    member,
  }) => {
    const sendRequest = (): Promise<string> => uploadSmallPhoto(member);

    const workload = { sendRequest, clientCount: 2, phaseLength: 2 };
    const outcome = await runLoadThroughFault(workload, createFault(store));

    expect(outcome.failures).toEqual([
      {
        code: 'media_unavailable',
        message: 'Photos are unavailable right now. Try again in a moment.',
      },
    ]);
    for (const url of outcome.results) expect((await fetch(url)).status).toBe(200);
  });
}

test('a photo is unavailable, not missing, while the store is down', async ({ store, member }) => {
  const url = await uploadSmallPhoto(member);

  store.refuseConnections();
  const response = await fetch(url);

  expect(response.status).toBe(503);
  expect(response.headers.get('Cache-Control')).toBe('no-store');
});

test('an expired photo is deleted once the store is back', async ({ stack, store, member }) => {
  const url = await uploadSmallPhoto(member);
  await stack.database.query("UPDATE images SET released_at = now() - interval '2 days'");
  store.refuseConnections();
  await stack.database.query("INSERT INTO jobs (kind) VALUES ('delete_expired_images')");
  await waitForJobFailure(stack, 'delete_image_files');

  await store.restore();
  await waitForJobsAndRetries(stack);

  expect((await fetch(url)).status).toBe(404);
});
