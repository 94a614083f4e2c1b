import { postState } from '@test/api/handlers/posts';
import { privacyState } from '@test/api/handlers/privacy';
import { api, HttpError } from '@test/api/server';
import { buildAccount } from '@test/builders/account';
import { buildId } from '@test/builders/id';
import { buildPost } from '@test/builders/post';
import { pressButton, renderApp } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

const member = { id: buildId(), nickname: 'jun.archive', avatar: null };
const createdAt = '2026-01-06T02:00:00Z';

describe('blocking', () => {
  async function pressBlock() {
    const post = buildPost();
    postState.posts.push(post);
    const app = await renderApp({ url: `/posts/${post.id}` });
    await pressButton('Post options');
    await pressButton('Block');
    return { app, post };
  }

  test('Block blocks the author after a confirmation', async () => {
    const { post } = await pressBlock();
    expect(api.getRequests('blockUser')).toEqual([]);

    await pressButton('Block');

    expect(api.getRequests('blockUser')).toMatchObject([{ path: { userId: post.author.id } }]);
  });

  test('blocking an author closes their post', async () => {
    const { app } = await pressBlock();

    await pressButton('Block');

    expect(app.getPathname()).toBe('/');
  });

  test('blocking an author does not report their post as deleted', async () => {
    await pressBlock();

    await pressButton('Block');

    expect(screen.getByText('Blocked. You can undo this in Settings.')).toBeOnTheScreen();
  });

  test('a suspended member can be unblocked without their name', async () => {
    privacyState.blocks.push({ userId: member.id, user: null, createdAt });
    await renderApp({ url: '/settings/blocks' });

    await pressButton('Unblock Unavailable member');
    await pressButton('Unblock');

    expect(await screen.findByText('You haven’t blocked anyone')).toBeOnTheScreen();
  });

  test('a blocked chat partner can be reported', async () => {
    privacyState.chatPartners.push({ user: member, isBlocked: true, lastMessageAt: createdAt });
    await renderApp({ url: '/settings/blocks' });

    fireEvent.press(screen.getByRole('tab', { name: 'Recent chats' }));
    await screen.findByText('jun.archive');
    await pressButton(/jun\.archive/);
    await pressButton('Report');
    fireEvent.press(await screen.findByRole('radio', { name: /^Scam/ }));
    await pressButton('Send report');

    expect(api.getRequests('createReport')).toMatchObject([
      { body: { targetType: 'user', targetId: member.id } },
    ]);
  });
});

describe('account deletion', () => {
  async function submitDeletion() {
    fireEvent.press(screen.getByRole('checkbox'));
    await pressButton('Delete my account');
    await pressButton('Delete');
  }

  test('is disabled until the consequences are acknowledged', async () => {
    await renderApp({ url: '/delete-account' });

    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  test('a refusal shows its reason and keeps the session', async () => {
    api.on('deleteAccount', () => {
      throw new HttpError(409, 'last_admin', 'Twofold needs at least one admin.');
    });
    const app = await renderApp({ url: '/delete-account' });

    await submitDeletion();

    expect(screen.getByText('Twofold needs at least one admin.')).toBeOnTheScreen();
    expect(app.getPathname()).toBe('/delete-account');
  });

  test('removes an exported file from the device', async () => {
    const app = await renderApp({ url: '/delete-account' });

    await submitDeletion();

    expect(app.services.deleteSharedFiles).toHaveBeenCalledTimes(1);
  });

  test('warns a suspended member that they cannot sign up again', async () => {
    await renderApp({ url: '/delete-account', user: buildAccount({ status: 'suspended' }) });

    expect(screen.getByText(/won’t be able to sign up again/)).toBeOnTheScreen();
  });

  test('is open to a suspended member', async () => {
    const app = await renderApp({ user: buildAccount({ status: 'suspended' }) });
    await pressButton('Delete account');

    await submitDeletion();

    expect(api.getRequests('deleteAccount')).toHaveLength(1);
    expect(app.getPathname()).toBe('/sign-in');
  });
});

test('Download my data shares a JSON file', async () => {
  const app = await renderApp({ url: '/settings' });

  await pressButton(/Download my data/);

  expect(app.services.shareFile).toHaveBeenCalledWith({
    fileName: 'twofold-my-data.json',
    mimeType: 'application/json',
    content: '{\n  "posts": []\n}',
  });
});
