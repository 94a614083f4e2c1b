import {
  createArticle,
  createPicksSection,
  getArticle,
  getPicks,
  updateArticle,
} from '@/api/generated/sdk.gen';

import type { Factory } from '../dev/stack/factory';
import { clickButton, clickDialogButton, fillField } from './support/controls';
import { expect, test } from './support/fixtures';
import { chooseFromLibrary } from './support/photos';

async function createEditorAndCollab(factory: Factory) {
  const collab = await factory.createPublishedCollab(await factory.createBrand('Hanul Athletic'));
  return { editor: await factory.createStaff('editor'), collabId: collab.id };
}

test('an editor writes and publishes an article, and a member reads it', async ({
  factory,
  openApp,
}) => {
  const { editor } = await createEditorAndCollab(factory);
  const page = await openApp(editor, '/studio');

  await clickButton(page, /^Write an article/);
  await clickButton(page, /^Cover/);
  await chooseFromLibrary(page, 'articles/cover-1.webp');
  await fillField(page, 'Title', 'Nothing goes to waste');
  await fillField(page, 'Paragraph', 'Keep the rest plain.');
  await page.getByText('Draft saved').waitFor();
  await clickButton(page, 'Add Heading');
  await fillField(page, 'Heading', 'One piece at a time');
  await clickButton(page, 'Move block 2 up');
  await clickButton(page, 'Add Collab card');
  await clickButton(page, 'Choose a collab');
  await clickDialogButton(page, /^Patchwork Runner/);
  await clickButton(page, 'Preview');
  await clickButton(page, 'Publish now');
  await clickDialogButton(page, 'Publish now');
  await page.getByText(/^Live since/).waitFor();

  const memberPage = await openApp(await factory.createMember());
  await memberPage.getByRole('link', { name: 'Picks' }).click();
  await memberPage.getByRole('link', { name: 'Nothing goes to waste' }).click();
  await expect(memberPage.getByText(/^(One piece|Keep the rest)/)).toHaveText([
    'One piece at a time',
    'Keep the rest plain.',
  ]);
  await clickButton(memberPage, /Patchwork Runner ₩219,000/);
  await expect(memberPage.getByRole('heading', { name: 'Featured in Editorial' })).toBeVisible();
});

test('an editor adds a deal and rearranges Picks, and a member sees both', async ({
  factory,
  openApp,
}) => {
  const { editor, collabId } = await createEditorAndCollab(factory);
  const { client } = editor;
  await createPicksSection({
    client,
    body: { kind: 'category', title: 'Sneakers', items: [{ collabId }] },
  });
  const page = await openApp(editor, '/studio/picks');

  await clickButton(page, 'New section');
  await clickDialogButton(page, /^Discount deals/);
  await clickButton(page, 'Add a collab');
  await clickDialogButton(page, /^Patchwork Runner/);
  await fillField(page, 'Discount', '30%');
  await clickButton(page, 'Save');
  await clickButton(page, 'Move Discount deals up');
  await expect
    .poll(async () => (await getPicks({ client })).data.sections[0]?.kind)
    .toBe('discount');

  const memberPage = await openApp(await factory.createMember(), '/picks');
  await expect(memberPage.getByRole('heading')).toHaveText(['Picks', 'Discount deals', 'Sneakers']);
  await expect(memberPage.getByText('₩153,300')).toBeVisible();
});

test('a save over another editor’s version keeps the text of both', async ({
  factory,
  openApp,
}) => {
  const { client } = await factory.createStaff('editor');
  const { data: draft } = await createArticle({ client, body: { title: 'Seoul motifs' } });
  const path = { id: draft.id };
  const page = await openApp(
    await factory.createStaff('editor'),
    `/studio/articles/${draft.id}/edit`,
  );
  await page.getByText('Draft saved').waitFor();
  await updateArticle({ client, path, body: { blocks: [{ type: 'tip', text: 'Their tip' }] } });

  await fillField(page, 'Paragraph', 'My paragraph');
  await clickButton(page, 'Combine both');
  await page.getByText('Draft saved').waitFor();

  expect((await getArticle({ client, path })).data.blocks).toEqual([
    { type: 'paragraph', text: 'My paragraph' },
    { type: 'tip', text: 'Their tip' },
  ]);
});

test('banners advance by themselves', async ({ factory, openApp }) => {
  const { editor, collabId } = await createEditorAndCollab(factory);
  const items = ['First', 'Second'].map((title) => ({ collabId, title }));
  await createPicksSection({
    client: editor.client,
    body: { kind: 'banner', title: 'Top', items },
  });

  const page = await openApp(editor, '/picks', { reducedMotion: 'no-preference' });

  await expect(page.getByText('Second')).toBeInViewport({ timeout: 60_000 });
});

test('a member cannot open the editor’s screens', async ({ factory, openApp }) => {
  const page = await openApp(await factory.createMember(), '/studio/articles/new');
  await expect(page.getByText('You don’t have access')).toBeVisible();

  await page.goto('/studio/picks');
  await expect(page.getByText('You don’t have access')).toBeVisible();
});
