import { catalogState } from '@test/api/handlers/catalog';
import { postState } from '@test/api/handlers/posts';
import { api, HttpError, LostResponseError } from '@test/api/server';
import { buildAccount } from '@test/builders/account';
import { buildCollab } from '@test/builders/catalog';
import { buildImage } from '@test/builders/image';
import { buildComment, buildPost } from '@test/builders/post';
import { advanceTime, pressButton, renderApp, typeText } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

import type { Post } from '@/api/generated/types.gen';
import { getFrameRatio } from '@/features/posts/frameRatio';

const user = buildAccount();

function renderPost(overrides: Partial<Post> = {}) {
  const post = buildPost(overrides);
  postState.posts = [post];
  return renderApp({ url: `/posts/${post.id}`, user });
}

async function doubleTapPhoto() {
  const photo = await screen.findByRole('button', { name: 'Photo 1 of 1' });
  fireEvent.press(photo);
  fireEvent.press(photo);
  await advanceTime(1000);
}

describe('lists', () => {
  test.each([
    { width: 1000, height: 1000, expectedRatio: 1 },
    { width: 200, height: 2000, expectedRatio: 3 / 4 },
    { width: 2000, height: 200, expectedRatio: 4 / 3 },
  ])(
    'a $width×$height cover has the frame ratio $expectedRatio',
    ({ width, height, expectedRatio }) => {
      expect(getFrameRatio({ photos: [{ ...buildImage(), width, height }] })).toBe(expectedRatio);
    },
  );

  test('liking a tile changes only that tile', async () => {
    postState.posts = [buildPost({ likeCount: 7 }), buildPost({ likeCount: 3 })];
    await renderApp({ url: '/style' });

    fireEvent.press(await screen.findByText('7'));

    expect(await screen.findByRole('button', { name: 'Unlike hyun_fit’s post' })).toHaveTextContent(
      '8',
    );
    expect(screen.getByRole('button', { name: 'Like hyun_fit’s post' })).toHaveTextContent('3');
  });

  test('the empty Style tab leads to New post', async () => {
    const app = await renderApp({ url: '/style' });

    await pressButton('Share your outfit');

    expect(app.getPathname()).toBe('/posts/new');
    expect(screen.getByRole('button', { name: 'Publish' })).toBeOnTheScreen();
  });
});

describe('post detail', () => {
  test('a double tap likes the post, and a second one keeps the like', async () => {
    await renderPost();

    await doubleTapPhoto();
    await doubleTapPhoto();

    expect(screen.getByRole('button', { name: 'Unlike hyun_fit’s post' })).toHaveTextContent('1');
    expect(api.getRequests('likeTarget')).toHaveLength(1);
  });

  test('a tagged collab opens its page', async () => {
    const app = await renderPost({ taggedCollabs: [buildCollab({ id: 'runner' })] });

    await pressButton(/^Patchwork Runner/);

    expect(app.getPathname()).toBe('/collabs/runner');
  });

  test('another member’s menu has neither Edit nor Delete', async () => {
    await renderPost();

    await pressButton('Post options');

    expect(screen.getByRole('button', { name: 'Share' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Edit post|Delete post/ })).toBeNull();
  });

  test('deleting a post returns to a grid without it', async () => {
    postState.posts = [buildPost({ authorId: user.id })];
    await renderApp({ url: '/style', user });
    fireEvent.press(await screen.findByRole('link', { name: /Trench season/ }));

    for (const name of ['Post options', 'Delete post', 'Delete']) await pressButton(name);

    expect(await screen.findByText('No outfits yet')).toBeOnTheScreen();
  });
});

describe('comments', () => {
  test.each([
    { length: 500, expectedCount: 1 },
    { length: 501, expectedCount: 0 },
  ])('$length flag emoji send $expectedCount comments', async ({ length, expectedCount }) => {
    await renderPost();

    await typeText('Add a comment', '🇰🇷'.repeat(length));
    await pressButton('Post comment');

    expect(postState.comments).toHaveLength(expectedCount);
  });

  test('a sent comment is last both before and after the remaining pages load', async () => {
    const getLastBodies = () =>
      screen
        .getAllByText(/^Comment \d+$/)
        .slice(-2)
        .map((text) => text.props.children);
    postState.comments = Array.from({ length: 21 }, (_, index) =>
      buildComment({ body: `Comment ${index + 1}` }),
    );
    await renderPost();

    await typeText('Add a comment', 'Comment 22');
    await pressButton('Post comment');
    expect(getLastBodies()).toEqual(['Comment 20', 'Comment 22']);

    await pressButton('Show more comments');
    expect(getLastBodies()).toEqual(['Comment 21', 'Comment 22']);
  });

  test('a refused comment returns to the input', async () => {
    api.failOnce('createComment', new HttpError(429, 'rate_limited', 'Try again in a minute.'));
    await renderPost();

    await typeText('Add a comment', '멋져요');
    await pressButton('Post comment');

    expect(screen.getByText('Try again in a minute.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('멋져요');
  });

  test.each([
    { owned: 'comment', post: {}, comment: { authorId: user.id } },
    { owned: 'post', post: { authorId: user.id }, comment: {} },
  ])('the author of the $owned can delete the comment', async ({ post, comment }) => {
    postState.comments = [buildComment(comment)];
    await renderPost(post);

    for (const name of ['Options for mingle’s comment', 'Delete comment', 'Delete'])
      await pressButton(name);

    expect(await screen.findByText('No comments yet')).toBeOnTheScreen();
  });

  test('another member cannot delete a comment', async () => {
    postState.comments = [buildComment()];
    await renderPost();

    await pressButton('Options for mingle’s comment');

    expect(screen.getByRole('button', { name: 'View profile' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete comment' })).toBeNull();
  });
});

describe('the form', () => {
  async function renderFilledForm() {
    const collab = buildCollab({ title: 'Tiger High' });
    catalogState.collabs = [collab];
    const app = await renderApp({ url: '/posts/new', user });
    await typeText('Caption', 'First wear');
    for (const name of ['Add photos', 'Choose from library', 'Tag a collab', /^Tiger High/])
      await pressButton(name);
    return { app, collab };
  }

  test('a post without a photo is not sent', async () => {
    await renderApp({ url: '/posts/new' });

    await pressButton('Publish');

    expect(screen.getByText('Add a photo to continue.')).toBeOnTheScreen();
    expect(postState.posts).toEqual([]);
  });

  test('a caption of 1,001 characters is refused', async () => {
    await renderApp({ url: '/posts/new' });
    await typeText('Caption', '가'.repeat(1001));

    await pressButton('Publish');

    expect(screen.getByText('Use 1,000 characters or fewer.')).toBeOnTheScreen();
  });

  test('another member cannot edit a post', async () => {
    postState.posts = [buildPost({ id: 'trench' })];

    await renderApp({ url: '/posts/trench/edit' });

    expect(await screen.findByText('You can’t edit this post')).toBeOnTheScreen();
  });

  test('a draft with a photo and a tag is published after a restart', async () => {
    const { app, collab } = await renderFilledForm();

    await app.restart();
    await pressButton('Publish');

    expect(api.getRequests('createPost')).toMatchObject([
      {
        body: {
          caption: 'First wear',
          photoUrls: [expect.stringContaining('photo.jpg')],
          taggedCollabIds: [collab.id],
        },
      },
    ]);
  });

  test('a retry after a lost response repeats the idempotency key', async () => {
    api.failOnce('createPost', new LostResponseError());
    await renderFilledForm();

    await pressButton('Publish');
    await advanceTime(15_000);
    await pressButton('Publish');

    const [firstKey, secondKey] = api
      .getRequests('createPost')
      .map(({ headers }) => headers['Idempotency-Key']);
    expect(firstKey).toEqual(expect.any(String));
    expect(secondKey).toBe(firstKey);
  });

  test('a retry publishes again when the post of the lost response was deleted', async () => {
    api.once('createPost', () => {
      throw new LostResponseError();
    });
    await renderFilledForm();
    await pressButton('Publish');
    await advanceTime(15_000);
    const firstKey = api.getRequests('createPost')[0]?.headers['Idempotency-Key'];
    const post = buildPost();
    postState.posts = [post];
    api.on('createPost', ({ headers }) => {
      if (headers['Idempotency-Key'] === firstKey) throw new HttpError(404, 'not_found', 'Gone');
      return post;
    });

    await pressButton('Publish');

    expect(screen.queryByRole('button', { name: 'Publish' })).toBeNull();
  });

  test('an edit omits unchanged tags, which keeps those of unpublished collabs', async () => {
    await renderPost({ authorId: user.id, taggedCollabs: [buildCollab()] });
    await pressButton('Post options');
    await pressButton('Edit post');

    await typeText('Caption', 'Coat season');
    await pressButton('Save');

    expect(api.getRequests('updatePost').map(({ body }) => body)).toEqual([
      { caption: 'Coat season', photoUrls: expect.any(Array) },
    ]);
  });

  test('the post shows its new caption after an edit', async () => {
    await renderPost({ authorId: user.id });
    await pressButton('Post options');
    await pressButton('Edit post');

    await typeText('Caption', 'Coat season');
    await pressButton('Save');

    expect(await screen.findByText('Coat season')).toBeOnTheScreen();
  });
});
