import { createReport, deleteAccount } from '@/api/generated/sdk.gen';

import { Factory } from '../dev/stack/factory';
import { waitForJobs } from '../dev/stack/jobs';
import type { Stack } from '../dev/stack/stack';
import { grantRole, type User } from '../dev/stack/users';
import { expect, test as baseTest } from './support/fixtures';
import { getMember } from './support/members';
import { uploadSmallPhoto } from './support/photos';
import { buildS3Environment } from './support/s3';

interface ReportedPhoto {
  author: User;
  moderator: User;
  /** The public URLs of the full file and of the thumbnail. */
  urls: string[];
  contents: ArrayBuffer[];
}

const test = baseTest.extend<{ stack: Stack; photo: ReportedPhoto }>({
  stack: async ({ startServer, s3Url }, use) =>
    use(await startServer({ environment: buildS3Environment(s3Url) })),
  photo: async ({ stack }, use) => use(await createReportedPhoto(stack)),
});

async function createReportedPhoto(stack: Stack): Promise<ReportedPhoto> {
  const author = await getMember(stack, 0);
  const reporter = await getMember(stack, 1);
  const moderator = await getMember(stack, 2);
  await grantRole(stack, moderator, 'moderator');
  const photoUrls = [await uploadSmallPhoto(author)];
  const post = await new Factory(stack).createPost(author, { photoUrls });
  await createReport({
    client: reporter.client,
    body: { targetType: 'post', targetId: post.id, reason: 'spam' },
  });
  const urls = post.photos.flatMap(({ url, thumbnailUrl }) => [url, thumbnailUrl]);
  const contents = await Promise.all(urls.map(async (url) => (await fetch(url)).arrayBuffer()));
  return { author, moderator, urls, contents };
}

async function expectPrivateFiles({ moderator, urls, contents }: ReportedPhoto): Promise<void> {
  const headers = { Authorization: `Bearer ${moderator.session.accessToken}` };
  for (const [index, url] of urls.entries()) {
    expect((await fetch(url)).status).toBe(404);
    const response = await fetch(url.replace('/media/public/', '/media/chat/'), { headers });
    expect(await response.arrayBuffer()).toEqual(contents[index]);
  }
}

test("a deleted account's reported photo becomes private", async ({ stack, photo }) => {
  await deleteAccount({ client: photo.author.client });
  await waitForJobs(stack);

  await expectPrivateFiles(photo);
});

// The job runs again after a crash or a store fault, when one file or both have already moved.
test('making a photo private can be repeated', async ({ stack, photo }) => {
  await deleteAccount({ client: photo.author.client });
  await waitForJobs(stack);

  await stack.database.query(
    `INSERT INTO jobs (kind, payload)
     SELECT 'make_image_files_private', jsonb_build_object('image_id', id) FROM images`,
  );
  await waitForJobs(stack);

  await expectPrivateFiles(photo);
});
