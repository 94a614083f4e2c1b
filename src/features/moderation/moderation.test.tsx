import { moderationState } from '@test/api/handlers/moderation';
import { postState } from '@test/api/handlers/posts';
import { tradeState } from '@test/api/handlers/trades';
import { buildPage } from '@test/api/buildPage';
import { api, HttpError } from '@test/api/server';
import { buildAccount } from '@test/builders/account';
import { buildImage } from '@test/builders/image';
import { buildCase, buildRestriction } from '@test/builders/moderation';
import { buildNotification } from '@test/builders/notification';
import { buildPost } from '@test/builders/post';
import { buildTrade } from '@test/builders/trade';
import { advanceTime, pressButton, renderApp, typeText } from '@test/renderApp';
import { act, fireEvent, screen } from '@testing-library/react-native';

import type { ModerationCase, Post } from '@/api/generated/types.gen';
import { Photo } from '@/components/ui/Photo';

const user = buildAccount();
const moderator = buildAccount({ roles: ['moderator'] });

async function openPost(overrides: Partial<Post> = {}) {
  const post = buildPost(overrides);
  postState.posts.push(post);
  await renderApp({ user, url: `/posts/${post.id}` });
  return post;
}

describe('reporting', () => {
  async function sendReport() {
    await pressButton('Post options');
    await pressButton('Report');
    fireEvent.press(await screen.findByRole('radio', { name: /^Scam/ }));
    await typeText(/^Details/, 'A fake shop');
    await pressButton('Send report');
  }

  test('sends the target, the reason and the details', async () => {
    const post = await openPost();

    await sendReport();

    expect(api.getRequests('createReport')).toMatchObject([
      { body: { targetType: 'post', targetId: post.id, reason: 'scam', details: 'A fake shop' } },
    ]);
  });

  test('a refused report keeps its details', async () => {
    api.on('createReport', () => {
      throw new HttpError(429, 'report_limit_reached', 'You can send 20 reports a day.');
    });
    await openPost();

    await sendReport();

    expect(screen.getByDisplayValue('A fake shop')).toBeOnTheScreen();
  });

  test('is not offered to the owner', async () => {
    await openPost({ authorId: user.id });

    await pressButton('Post options');

    expect(screen.getByRole('button', { name: 'Edit post' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Report' })).toBeNull();
  });
});

test('the owner of a hidden post sees the reason and appeals once', async () => {
  await openPost({ authorId: user.id, hidden: true });

  await pressButton('Appeal');
  await typeText(/^Why is this a mistake/, 'It is no ad.');
  await pressButton('Send appeal');

  expect(
    await screen.findByText('Reason: No advertising. Your appeal is being reviewed.'),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Appeal' })).toBeNull();
});

test('a buyer disputes a trade', async () => {
  const trade = buildTrade({ role: 'buyer' });
  tradeState.trades.push(trade);
  await renderApp({ user, url: `/trades/${trade.id}` });

  fireEvent.press(await screen.findByRole('button', { name: /^I didn’t make this trade/ }));
  await pressButton('Send dispute');

  expect(await screen.findByText('Your dispute is being reviewed')).toBeOnTheScreen();
});

test('a seller’s trade does not load a dispute', async () => {
  tradeState.trades.push(buildTrade({ id: 'trade', role: 'seller' }));
  await renderApp({ user, url: '/trades/trade' });

  await screen.findByText('Tiger High');
  await advanceTime(0);

  expect(api.getRequests('getTradeDispute')).toEqual([]);
});

test('a suspended user reaches only the suspension screen', async () => {
  moderationState.restriction = buildRestriction({ kind: 'suspended', reason: 'Selling replicas' });

  const app = await renderApp({ user: buildAccount({ status: 'suspended' }), url: '/market' });

  expect(await screen.findByText('Selling replicas')).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/suspended');
});

test('signing out while suspended removes the device’s alerts', async () => {
  const { services } = await renderApp({ user: buildAccount({ status: 'suspended' }) });
  await services.push.scheduleAlert(buildNotification(), new Date(Date.now() + 60_000));

  await pressButton('Sign out');
  await pressButton('Sign out');

  expect(await services.push.listScheduledAlertIds()).toEqual([]);
});

describe('the notice of a hidden message', () => {
  async function openNotice() {
    const { services } = await renderApp({ user });
    const notice = buildNotification({ targetType: 'hidden_content', targetId: 'message-1' });
    await act(async () => services.push.tapAlert(notice));
  }

  test('opens its text and its appeal', async () => {
    api.on('getHiddenContent', () => ({ targetType: 'message' as const, text: 'Pay first' }));
    await openNotice();
    await screen.findByText('Pay first');

    await pressButton('Appeal');
    await typeText(/^Why is this a mistake/, 'We had agreed on it.');
    await pressButton('Send appeal');

    expect(api.getRequests('createAppeal')).toMatchObject([{ path: { id: 'message-1' } }]);
  });

  test('offers no appeal once the message is restored', async () => {
    api.on('getHiddenContent', () => Promise.reject(new HttpError(404, 'not_found', 'Gone')));

    await openNotice();

    expect(await screen.findByText('Nothing to appeal')).toBeOnTheScreen();
  });
});

describe('Studio', () => {
  async function openCase(overrides: Partial<ModerationCase> = {}) {
    const moderationCase = buildCase(overrides);
    moderationState.cases.push(moderationCase);
    api.on('getModerationCase', () => moderationCase);
    await renderApp({ user: moderator, url: '/studio' });
    fireEvent.press(await screen.findByRole('button', { name: /^Everything 70% off/ }));
    await screen.findByText('Reported post');
    return moderationCase;
  }

  test('the photo of a deleted account is requested with the access token', async () => {
    await openCase({ owner: null, content: { ...buildCase().content!, images: [buildImage()] } });

    const photo = screen.getByRole('button', { name: 'Photo 1 of 1' });

    expect(photo.findByType(Photo).props.headers).toEqual({ Authorization: 'Bearer access-1' });
  });

  test('hiding suggests a reason from the reports', async () => {
    const { targetId } = await openCase();

    await pressButton('Hide');
    await pressButton('Hide');

    expect(api.getRequests('createModerationAction')).toMatchObject([
      { body: { targetId, action: 'hide', reason: 'Advertising and spam aren’t allowed.' } },
    ]);
  });

  test('suspending suggests a reason from the reports', async () => {
    await openCase();

    await pressButton('Suspend member');

    expect(screen.getByDisplayValue('Advertising and spam aren’t allowed.')).toBeOnTheScreen();
  });

  test('an action without a reason is not sent', async () => {
    await openCase();
    await pressButton('Hide');
    await typeText(/^Reason/, ' ');

    await pressButton('Hide');

    expect(screen.getByText('Fill this in to continue.')).toBeOnTheScreen();
    expect(api.getRequests('createModerationAction')).toEqual([]);
  });

  test('the audit log shows the reason of an action', async () => {
    const { targetType, targetId, owner } = buildCase();
    const entry = {
      id: 'entry',
      targetType,
      targetId,
      owner,
      moderator: null,
      createdAt: '2026-01-06T02:00:00Z',
    };
    api.on('listModerationActions', () =>
      buildPage([{ ...entry, action: 'hide' as const, reason: 'No advertising.' }]),
    );

    await renderApp({ user: moderator, url: '/studio/moderation/log' });

    expect(await screen.findByText('No advertising.')).toBeOnTheScreen();
  });

  test('a closed case leads to the next one that the moderator can decide', async () => {
    const closedCase = buildCase({ openedAt: null });
    const nextCase = buildCase();
    moderationState.cases = [buildCase({ isOwnCase: true }), nextCase];
    api.on('getModerationCase', ({ path }) =>
      path.id === closedCase.targetId ? closedCase : nextCase,
    );
    const url = `/studio/moderation/cases/${closedCase.targetId}`;
    const app = await renderApp({ user: moderator, url });

    await pressButton('Next case');

    expect(app.getPathname()).toBe(`/studio/moderation/cases/${nextCase.targetId}`);
  });

  test('a moderator gets no action in a case that involves them', async () => {
    await openCase({ isOwnCase: true, availableActions: [] });

    expect(screen.getByText(/another moderator must decide it/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Hide' })).toBeNull();
  });

  test('a duplicate term shows its error beside the field', async () => {
    const message = 'This term is already on the list.';
    api.on('listModerationTerms', ({ query }) => buildPage([], query.page));
    api.on('createModerationTerm', () => {
      throw new HttpError(409, 'term_exists', 'Check the term.', { text: message });
    });
    await renderApp({ user: moderator, url: '/studio/moderation/terms' });

    await pressButton('New');
    await typeText(/^Word or phrase/, 'replica');
    await pressButton('Add');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('the queue needs the moderator role', async () => {
    await renderApp({ user: buildAccount({ roles: ['admin'] }), url: '/studio/moderation' });

    expect(screen.getByText('You don’t have access')).toBeOnTheScreen();
  });
});
