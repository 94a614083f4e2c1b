import AsyncStorage from '@react-native-async-storage/async-storage';
import { api, HttpError, LostResponseError } from '@test/api/server';
import { buildAccount } from '@test/builders/account';
import { buildArticle } from '@test/builders/editorial';
import { advanceTime, pressButton, renderApp } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

import type { Article } from '@/api/generated/types.gen';

const user = buildAccount({ roles: ['editor'] });

function throwVersionConflict(): never {
  throw new HttpError(409, 'version_conflict', 'Another editor saved a newer version.');
}

async function openEditor(overrides: Partial<Article> = { status: 'draft', publishedAt: null }) {
  const article = buildArticle(overrides);
  api.on('getArticle', () => article);
  api.on('updateArticle', ({ body }) => {
    if (body.version !== article.version) throwVersionConflict();
    article.version += 1;
    return article;
  });
  return { article, app: await renderApp({ user, url: `/studio/articles/${article.id}/edit` }) };
}

/** Types `text`, then advances past the autosave delay. */
async function typeAndAutosave(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(100);
  await advanceTime(1500);
}

describe('the article editor', () => {
  async function openNewArticle() {
    const draft = buildArticle({ status: 'draft', publishedAt: null });
    api.on('createArticle', () => draft);
    api.on('updateArticle', () => ({ ...draft, version: 2 }));
    await renderApp({ user, url: '/studio/articles/new' });
  }

  test('creates a draft only once it has a title', async () => {
    await openNewArticle();

    await typeAndAutosave('Paragraph', 'Look up.');
    await typeAndAutosave('Title', 'Seoul');

    expect(api.getRequests('createArticle')).toMatchObject([{ body: { title: 'Seoul' } }]);
  });

  test('updates the draft that it created', async () => {
    await openNewArticle();
    await typeAndAutosave('Title', 'Seoul');

    await typeAndAutosave('Title', 'Seoul motifs');

    expect(api.getRequests('updateArticle')).toMatchObject([
      { body: { title: 'Seoul motifs', version: 1 } },
    ]);
  });

  test('stores nothing on the device once the draft is saved', async () => {
    await openNewArticle();

    await typeAndAutosave('Title', 'Seoul');

    expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes('article'))).toEqual([]);
  });

  test('creates one draft when it is closed during the first save', async () => {
    const draft = buildArticle({ status: 'draft', publishedAt: null });
    let respond = () => {};
    api.on('createArticle', () => new Promise((resolve) => (respond = () => resolve(draft))));
    api.on('updateArticle', () => ({ ...draft, version: 2 }));
    const app = await renderApp({ user, url: '/studio/articles/new' });
    await typeAndAutosave('Title', 'Seoul');
    await pressButton('Back');
    await pressButton('Save draft');
    respond();
    await advanceTime(100);

    await app.restart('/studio/articles/new');
    await advanceTime(1500);

    expect(api.getRequests('createArticle')).toHaveLength(1);
  });

  test('saves text that was typed during a save', async () => {
    const { article } = await openEditor();
    api.once('updateArticle', async () => {
      await new Promise((resolve) => setTimeout(resolve, 3000));
      article.version += 1;
      return article;
    });

    await typeAndAutosave('Paragraph', 'First');
    await typeAndAutosave('Paragraph', 'First and second');
    await advanceTime(3000);

    expect(api.getRequests('updateArticle').at(-1)).toMatchObject({
      body: { blocks: [{ text: 'First and second' }] },
    });
    expect(screen.getByText('Draft saved')).toBeOnTheScreen();
  });

  test('leaves blank blocks out of a save', async () => {
    await openEditor();

    await pressButton('Add Quote');
    await pressButton('Add Photo');
    await typeAndAutosave('Title', 'Eaves');

    expect(api.getRequests('updateArticle').at(-1)?.body.blocks).toEqual([
      { type: 'paragraph', text: 'Look up.' },
    ]);
  });

  test('saves a live article only on Update', async () => {
    await openEditor({ status: 'published' });

    await typeAndAutosave('Title', 'Eaves');
    expect(api.getRequests('updateArticle')).toEqual([]);

    await pressButton('Update');
    expect(api.getRequests('updateArticle')).toMatchObject([{ body: { title: 'Eaves' } }]);
  });

  test('saves text typed offline after reconnecting', async () => {
    const { app } = await openEditor();
    await app.setOnline(false);
    await typeAndAutosave('Title', 'Eaves');

    await app.setOnline(true);
    await advanceTime(1500);

    expect(api.getRequests('updateArticle')).toMatchObject([{ body: { title: 'Eaves' } }]);
  });

  test('keeps conflicting text across a restart without overwriting the newer version', async () => {
    const { app, article } = await openEditor();
    article.version = 2;
    await typeAndAutosave('Paragraph', 'My paragraph');

    await app.restart();
    await advanceTime(1500);

    expect(screen.getByLabelText('Paragraph')).toHaveDisplayValue('My paragraph');
    expect(screen.getByText('Another editor saved a newer version')).toBeOnTheScreen();
  });
});

describe('a failed first save of an article', () => {
  const draft = buildArticle({ status: 'draft', publishedAt: null });

  async function failFirstSave(error: HttpError | LostResponseError = new LostResponseError()) {
    api.on('createArticle', () => draft);
    api.on('updateArticle', () => ({ ...draft, version: 2 }));
    api.failOnce('createArticle', error);
    const app = await renderApp({ user, url: '/studio/articles/new' });
    await typeAndAutosave('Title', 'Seoul');
    return app;
  }

  /** Loses the first response, changes the title, and restarts before the retry. */
  async function restartWithLaterText() {
    const app = await failFirstSave();
    await typeAndAutosave('Title', 'Seoul motifs');
    await app.restart();
    return app;
  }

  function listCreatedTitles() {
    return api.getRequests('createArticle').map(({ body }) => body.title);
  }

  test('is repeated with its body and idempotency key after a restart', async () => {
    await restartWithLaterText();

    await screen.findByText('Draft saved');

    const [firstRequest, ...retries] = api.getRequests('createArticle');
    expect(retries).toEqual([firstRequest]);
  });

  test('is followed by an update with the later text', async () => {
    await failFirstSave();

    await typeAndAutosave('Title', 'Seoul motifs');
    await screen.findByText('Draft saved');

    expect(api.getRequests('updateArticle')).toMatchObject([{ body: { title: 'Seoul motifs' } }]);
  });

  test('keeps the later text on the device when its update fails', async () => {
    const app = await restartWithLaterText();
    api.on('getArticle', () => draft);
    api.on('updateArticle', () => Promise.reject(new HttpError(500, 'internal_error', 'Failed.')));
    await typeAndAutosave('Title', 'Eaves');

    await app.restart(`/studio/articles/${draft.id}/edit`);

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Eaves');
  });

  test('does not overwrite a draft that has been edited since', async () => {
    await restartWithLaterText();
    api.once('createArticle', () => ({ ...draft, version: 2 }));

    await screen.findByText('Draft saved');

    expect(api.getRequests('updateArticle')).toEqual([]);
    expect(listCreatedTitles().at(-1)).toBe('Seoul motifs');
  });

  test('is not repeated after a refusal', async () => {
    await failFirstSave(new HttpError(422, 'invalid', 'Check it.'));

    await typeAndAutosave('Title', 'Seoul motifs');

    expect(listCreatedTitles()).toEqual(['Seoul', 'Seoul motifs']);
  });

  test('is not repeated for a later article after its text was cleared', async () => {
    const app = await failFirstSave();
    await typeAndAutosave('Title', '');
    await app.restart();

    await typeAndAutosave('Title', 'Eaves');

    expect(listCreatedTitles()).toEqual(['Seoul', 'Eaves']);
  });

  test('is not repeated after Discard', async () => {
    const app = await failFirstSave();
    await pressButton('Back');
    await pressButton('Discard');
    await app.restart();

    await typeAndAutosave('Title', 'Eaves');

    expect(listCreatedTitles()).toEqual(['Seoul', 'Eaves']);
  });
});
