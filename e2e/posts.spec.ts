import { clickButton, getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { chooseFromLibrary } from './support/photos';

test('acceptance check 8: a post with 3 photos appears in My posts and the Style grid', async ({
  factory,
  openApp,
}) => {
  const page = await openApp(await factory.createMember('hyun_fit'), '/me');
  const cover = page.getByRole('link', { name: 'hyun_fit’s post: 성수동 산책' });
  await page.getByRole('tab', { name: 'Style' }).click();
  await clickButton(page, 'Post');
  await page.getByRole('button', { name: 'Add photos' }).click();
  await chooseFromLibrary(
    page,
    'posts/outfit-01-1.webp',
    'posts/outfit-01-2.webp',
    'posts/outfit-02-1.webp',
  );
  await expect(page.getByRole('button', { name: 'Photo 3 of 3' })).toBeVisible();
  await page.getByRole('textbox', { name: 'Caption' }).fill('성수동 산책');

  await page.getByRole('button', { name: 'Publish' }).click();

  await expect(page.getByText('No comments yet')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Photo \d of 3$/ })).toHaveCount(3);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(cover).toBeVisible();
  await page.getByRole('tab', { name: 'My page' }).click();
  await expect(page.getByRole('tab', { name: 'My posts', selected: true })).toBeVisible();
  await expect(cover).toBeVisible();
});

test('acceptance check 9: a like and a comment raise the author’s counts and notify them', async ({
  factory,
  openApp,
}) => {
  const author = await factory.createMember('hyun_fit');
  await factory.createPost(author);
  const authorPage = await openApp(author, '/notifications');
  const memberPage = await openApp(await factory.createMember('mingle'), '/style');
  await memberPage.getByRole('link', { name: 'hyun_fit’s post' }).click();

  await memberPage.getByRole('button', { name: 'Photo 1 of 1' }).dblclick();
  await memberPage.getByRole('textbox', { name: 'Add a comment' }).fill('That coat!');
  await memberPage.getByRole('button', { name: 'Post comment' }).click();

  await expect(memberPage.getByText('That coat!')).toBeInViewport();
  await expect(authorPage.getByText('mingle liked your post').first()).toBeVisible();
  await authorPage.getByText('mingle commented: “That coat!”').first().click();
  await expect(authorPage.getByRole('button', { name: 'Like hyun_fit’s post' })).toHaveText('1');
  await expect(getButton(authorPage, 'Comments')).toHaveText('1');
});
