import { chatState } from '@test/api/handlers/chat';
import { marketState } from '@test/api/handlers/market';
import { tradeState } from '@test/api/handlers/trades';
import { api, HttpError } from '@test/api/server';
import { buildAccount } from '@test/builders/account';
import { buildThread } from '@test/builders/chat';
import { buildListing } from '@test/builders/listing';
import { buildNotification } from '@test/builders/notification';
import { buildReview, buildReviewReply, buildTrade } from '@test/builders/trade';
import { handleChatEvents } from '@test/chatServer';
import { advanceTime, pressButton, renderApp } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

describe('completion', () => {
  const seller = buildAccount({ id: 'seller' });

  beforeEach(() => {
    const listing = buildListing({ id: 'tiger', sellerId: 'seller' });
    const partner = { id: 'buyer', nickname: 'yuna.k', avatar: null };
    marketState.listings = [listing];
    chatState.threads = [buildThread({ id: 'thread', listing, buyerId: 'buyer', partner })];
    tradeState.trades = [buildTrade({ id: 'trade', role: 'seller', partner })];
    handleChatEvents();
    api.on('completeTrade', () => ({ ...listing, status: 'sold' as const, tradeId: 'trade' }));
  });

  test('the seller completes a trade at the agreed price', async () => {
    await renderApp({ url: '/threads/thread', user: seller });
    await pressButton('Complete trade with this buyer');

    fireEvent.changeText(screen.getByLabelText('Agreed price'), '240,000');
    await pressButton('Complete trade');

    expect(api.getRequests('completeTrade')).toMatchObject([
      { path: { id: 'tiger' }, body: { buyerId: 'buyer', priceKrw: 240_000 } },
    ]);
  });

  test('Mark sold leads from the list of buyers to the review', async () => {
    await renderApp({ url: '/listings/tiger', user: seller });
    await pressButton('Mark sold');

    await pressButton(/^yuna\.k/);
    await pressButton('Complete trade');

    expect(await screen.findByText('How was your trade with yuna.k?')).toBeOnTheScreen();
  });

  test('Sold elsewhere changes only the status', async () => {
    await renderApp({ url: '/listings/tiger', user: seller });
    await pressButton('Mark sold');

    await pressButton('Sold elsewhere');
    await pressButton('Mark sold');

    expect(api.getRequests('setListingStatus')).toMatchObject([{ body: { status: 'sold' } }]);
    expect(api.getRequests('completeTrade')).toEqual([]);
  });

  test('the buyer cannot complete the trade', async () => {
    await renderApp({ url: '/threads/thread', user: buildAccount({ id: 'buyer' }) });
    await screen.findByText('₩248,000');

    expect(screen.queryByText('Complete trade with this buyer')).toBeNull();
  });
});

describe('My trades', () => {
  test.each([
    ['pending', '13 days left to review'],
    ['submitted', 'Reviewed'],
    ['expired', 'Review closed'],
    ['voided', 'Voided'],
  ] as const)('a trade whose review is %s reads "%s"', async (reviewState, expectedText) => {
    tradeState.trades = [buildTrade({ reviewState })];

    await renderApp({ url: '/trades' });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('the Sales tab omits purchases', async () => {
    tradeState.trades = [buildTrade({ role: 'buyer' })];
    await renderApp({ url: '/trades' });

    fireEvent.press(await screen.findByRole('tab', { name: 'Sales' }));

    expect(await screen.findByText('No sales yet')).toBeOnTheScreen();
  });

  test('a notification opens its trade', async () => {
    tradeState.trades = [buildTrade({ id: 'trade' })];
    const notification = buildNotification({
      kind: 'trade',
      targetType: 'trade',
      targetId: 'trade',
    });
    api.on('listNotifications', () => ({ items: [notification], nextCursor: null }));
    const app = await renderApp({ url: '/notifications' });

    await pressButton(new RegExp(notification.body));

    expect(app.getPathname()).toBe('/trades/trade');
  });
});

describe('the review sheet', () => {
  async function openReviewSheet(trade = buildTrade({ listingId: 'tiger' })) {
    tradeState.trades = [trade];
    await renderApp({ url: '/trades' });
    await pressButton('Leave a review: Tiger High');
  }

  function selectRating(name: string) {
    fireEvent.press(screen.getByRole('radio', { name }));
  }

  test('it requires a rating', async () => {
    await openReviewSheet();

    expect(screen.getByRole('button', { name: 'Tap a star to rate' })).toBeDisabled();
  });

  test('it sends the rating with the typed text and a quick phrase', async () => {
    await openReviewSheet();
    selectRating('4 stars');
    fireEvent.changeText(screen.getByLabelText('Comment'), 'Great pair.');
    fireEvent.press(screen.getByRole('checkbox', { name: 'Right on time.' }));

    await pressButton('Send review');

    expect(api.getRequests('createReview')).toMatchObject([
      { body: { listingId: 'tiger', rating: 4, comment: 'Great pair. Right on time.' } },
    ]);
  });

  test('a second press removes a quick phrase', async () => {
    await openReviewSheet();
    fireEvent.changeText(screen.getByLabelText('Comment'), 'Great. Right on time. Thanks.');

    fireEvent.press(screen.getByRole('checkbox', { name: 'Right on time.' }));

    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Great. Thanks.');
  });

  test('a low rating offers critical phrases', async () => {
    await openReviewSheet();

    selectRating('2 stars');

    expect(screen.getByRole('checkbox', { name: 'Not as described.' })).toBeOnTheScreen();
  });

  test('a sent review updates the list', async () => {
    await openReviewSheet();
    selectRating('5 stars');

    await pressButton('Send review');

    expect(await screen.findByText('Reviewed')).toBeOnTheScreen();
  });

  test('a refusal shows its reason and keeps the comment', async () => {
    api.on('createReview', () => {
      throw new HttpError(409, 'review_window_closed', 'The 14 days have passed.');
    });
    await openReviewSheet();
    selectRating('5 stars');
    fireEvent.changeText(screen.getByLabelText('Comment'), 'Great pair.');

    await pressButton('Send review');

    expect(
      screen.getByText('The 14 days have passed.', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Great pair.');
  });

  test('it names nobody across a block', async () => {
    await openReviewSheet(buildTrade({ partner: null, threadId: null }));

    expect(screen.getByText('How was your trade?')).toBeOnTheScreen();
  });
});

describe('the reviews screen', () => {
  beforeEach(() => {
    tradeState.reviews = [
      buildReview({
        toUserId: 'jun',
        rating: 5,
        comment: 'Perfect.',
        reply: buildReviewReply({ body: 'Thanks!' }),
      }),
      buildReview({ toUserId: 'jun', rating: 2, comment: 'Arrived late.', author: null }),
    ];
  });

  test('it shows the rating distribution', async () => {
    await renderApp({ url: '/users/jun/reviews' });

    expect(
      await screen.findByRole('progressbar', { name: '2 stars, 1 review' }),
    ).toHaveAccessibilityValue({ now: 50 });
  });

  test('a filter leaves the critical reviews', async () => {
    await renderApp({ url: '/users/jun/reviews' });

    fireEvent.press(await screen.findByRole('radio', { name: '1–3 stars' }));
    await advanceTime(0);

    expect(screen.getByText('Arrived late.')).toBeOnTheScreen();
    expect(screen.queryByText('Perfect.')).toBeNull();
  });

  test('the reviewed member replies once', async () => {
    await renderApp({ url: '/users/jun/reviews', user: buildAccount({ id: 'jun' }) });
    await pressButton('Reply');

    fireEvent.changeText(screen.getByLabelText('Your reply'), 'Sorry about that.');
    await pressButton('Send reply');

    expect(await screen.findByText('Sorry about that.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Reply' })).toBeNull();
  });

  test('another member cannot reply', async () => {
    await renderApp({ url: '/users/jun/reviews' });
    await screen.findByText('Arrived late.');

    expect(screen.queryByRole('button', { name: 'Reply' })).toBeNull();
  });
});
