import { buildPage } from '@test/api/buildPage';
import { eventState } from '@test/api/handlers/events';
import { api, HttpError } from '@test/api/server';
import { buildCollab } from '@test/builders/catalog';
import {
  buildAnnouncedEvent,
  buildEntry,
  buildWinningEntry,
  drawVector,
} from '@test/builders/entry';
import { buildEvent, type TestEvent } from '@test/builders/event';
import { advanceTime, pressButton, renderApp } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import * as englishStrings from '@/i18n/en/namespaces';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

function openResult(overrides: Partial<TestEvent> = {}, pathSuffix = '') {
  eventState.events = [buildAnnouncedEvent({ entry: buildWinningEntry(), ...overrides })];
  return renderApp({ url: `/events/raffle${pathSuffix}` });
}

function getServerClaim() {
  return eventState.events[0]!.entry!.claim!;
}

async function fillDeliveryForm() {
  fireEvent.changeText(await screen.findByLabelText('Recipient'), '김하늘');
  fireEvent.changeText(screen.getByLabelText('Phone number'), '010 1234');
  fireEvent.changeText(screen.getByLabelText('Address'), '서울 마포구 와우산로 1');
}

test('Not selected offers a listing alert for the collab and size', async () => {
  const entry = buildEntry({ result: 'lost', rank: 12, size: '265' });
  await openResult({ entry, collab: buildCollab({ id: 'runner' }) });
  await screen.findByRole('heading', { name: 'Not selected' });

  await pressButton('Alert me when it’s listed');
  await pressButton('Notify me');

  expect(api.getRequests('createListingAlert')).toMatchObject([
    { body: { collabId: 'runner', size: '265' } },
  ]);
});

describe('the winners', () => {
  const winner = { userId: 'yuna', nickname: 'yuna.k', avatar: null, rank: 2, isForfeited: false };

  test('are listed by nickname', async () => {
    await openResult({ winners: [winner] });

    expect(await screen.findByText('yuna.k')).toBeOnTheScreen();
  });

  test('have the count of fulfilled prizes', async () => {
    await openResult({ drawnWinnerCount: 3, fulfilledCount: 2 });

    expect(await screen.findByText('2 of 3 delivered')).toBeOnTheScreen();
  });

  test('from the waitlist have their own list', async () => {
    api.on('listWinners', () => buildPage([winner]));
    await openResult({ promotionCount: 1 });

    await pressButton('1 prize passed to the next in line');

    expect(api.getRequests('listWinners')).toMatchObject([{ query: { isPromotion: 'true' } }]);
  });
});

test('entry history states the deadline of a win that needs action', async () => {
  eventState.entries = [
    { ...buildWinningEntry(), event: buildAnnouncedEvent(), needsAction: true },
  ];

  await renderApp({ url: '/entries' });

  expect(await screen.findByText('Claim by Jan 17, 2099, 11:00 KST')).toBeOnTheScreen();
});

describe('a claim', () => {
  test('for delivery needs consent', async () => {
    await openResult({}, '/claim');
    await fillDeliveryForm();

    await pressButton('Confirm delivery details');

    expect(screen.getByText(/^Agree to share these details/)).toBeOnTheScreen();
    expect(api.getRequests('claimPrize')).toEqual([]);
  });

  test('for delivery reuses the address of an earlier prize', async () => {
    const delivery = {
      recipientName: '김하늘',
      phone: '010-0000-0100',
      address: '서울 마포구 와우산로 1',
      addressDetail: '302호',
      postalCode: '04066',
    };
    const earlierWin = buildWinningEntry({ status: 'fulfilled', delivery });
    eventState.entries = [{ ...earlierWin, event: buildAnnouncedEvent(), needsAction: false }];
    api.on('claimPrize', getServerClaim);
    await openResult({}, '/claim');

    await pressButton(/^Use my last address/);
    fireEvent.press(screen.getByRole('checkbox'));
    await pressButton('Confirm delivery details');

    expect(api.getRequests('claimPrize')).toMatchObject([{ body: delivery }]);
  });

  test('shows the server’s field error and keeps the input', async () => {
    api.on('claimPrize', () => {
      throw new HttpError(422, 'invalid_input', 'Invalid input', { phone: 'Check the number.' });
    });
    await openResult({}, '/claim');
    await fillDeliveryForm();
    fireEvent.press(screen.getByRole('checkbox'));

    await pressButton('Confirm delivery details');

    expect(screen.getByText('Check the number.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('010 1234')).toBeOnTheScreen();
  });

  test('for pickup issues a code', async () => {
    await openResult({ fulfillmentMethod: 'pickup', pickupLocation: 'Seongsu store' });
    api.on('claimPrize', () =>
      Object.assign(getServerClaim(), { status: 'claimed', pickupCode: '1234-5678-9012' }),
    );

    await pressButton('Claim my prize');
    await pressButton('Get my pickup code');

    expect(await screen.findByText('1234-5678-9012')).toBeOnTheScreen();
  });

  test('of a right to buy opens the brand’s checkout', async () => {
    const entry = buildWinningEntry({ status: 'claimed', checkoutUrl: 'https://shop.test/pay' });
    const { services } = await openResult({ entry });

    await pressButton('Go to checkout');

    expect(services.openWebPage).toHaveBeenCalledWith('https://shop.test/pay');
  });

  test('of a right to buy warns against paying twice', async () => {
    const entry = buildWinningEntry({ status: 'claimed', checkoutUrl: 'https://shop.test/pay' });

    await openResult({ entry });

    expect(await screen.findByText(/^Already paid\?/)).toBeOnTheScreen();
  });

  test('shows the tracking number once shipped', async () => {
    await openResult({
      entry: buildWinningEntry({ status: 'fulfilled', trackingNumber: '6812-3456' }),
    });

    expect(await screen.findByText('6812-3456')).toBeOnTheScreen();
  });

  test('copies its tracking number', async () => {
    await openResult({
      entry: buildWinningEntry({ status: 'fulfilled', trackingNumber: '6812-3456' }),
    });

    await pressButton('Copy tracking number');

    expect(setStringAsync).toHaveBeenCalledWith('6812-3456');
    expect(screen.getByText('Copied')).toBeOnTheScreen();
  });

  test('is declined after a confirmation', async () => {
    await openResult();
    api.on('declinePrize', () => Object.assign(getServerClaim(), { status: 'declined' }));

    await pressButton('Decline the prize');
    await pressButton('Decline');

    expect(await screen.findByRole('button', { name: 'Prize declined' })).toBeDisabled();
  });

  test('is expired past its deadline, before the server records that', async () => {
    await openResult({ entry: buildWinningEntry({ claimBy: '2026-01-09T02:00:00Z' }) });

    expect(await screen.findByRole('button', { name: 'Prize expired' })).toBeDisabled();
  });
});

describe('Check this draw', () => {
  beforeEach(() => {
    api.on('getDrawProof', () => drawVector);
    api.on('getTicketList', () => drawVector.ticketIds.join('\n'));
  });

  test('leaves its outcome on the event after a restart', async () => {
    const app = await openResult({}, '/check');
    await screen.findByText('Draw checked on this phone');

    await app.restart('/events/raffle');

    expect(await screen.findByText(/^You ranked #1 of 12\./)).toBeOnTheScreen();
  });

  test('states what it does not show', async () => {
    await openResult({}, '/check');

    expect(
      await screen.findByText(/^That every entrant is a different person.+added no ticket/),
    ).toBeOnTheScreen();
  });

  test('is never called provably fair', () => {
    expect(JSON.stringify(englishStrings)).not.toMatch(/provabl/i);
  });

  test('states the size of a large list before downloading it', async () => {
    api.on('getDrawProof', () => ({ ...drawVector, ticketListBytes: 32_999_999 }));
    await openResult({}, '/check');
    await screen.findByText(/downloads 33\.0 MB/);
    expect(api.getRequests('getTicketList')).toEqual([]);

    await pressButton('Download 33.0 MB and check');

    expect(await screen.findByText('Draw checked on this phone')).toBeOnTheScreen();
  });

  test('fails when the commitment differs from the one stored at entry', async () => {
    eventState.events = [buildEvent({ id: 'raffle' })];
    api.on('createEntry', () => buildEntry({ seedCommitment: '0'.repeat(64) }));
    const app = await renderApp({ url: '/events/raffle' });
    await pressButton('Enter');
    eventState.events = [buildAnnouncedEvent({ entry: buildWinningEntry() })];

    await app.restart('/events/raffle/check');

    expect(await screen.findByText(/^The random number used for the draw isn’t/)).toBeOnTheScreen();
  });

  test('retries a failed download, which is not a failed check', async () => {
    api.failOnce('getTicketList', new HttpError(500, 'internal', 'Something went wrong'));
    await openResult({}, '/check');
    await screen.findByText('The check didn’t finish');

    await pressButton('Try again');

    expect(await screen.findByText('Draw checked on this phone')).toBeOnTheScreen();
  });
});

describe('the win banner on My page', () => {
  function openMyPage(claimBy: string) {
    const entry = buildWinningEntry({ claimBy });
    const event = buildAnnouncedEvent({ entry });
    eventState.events = [event];
    eventState.entries = [{ ...entry, event, needsAction: true }];
    return renderApp({ url: '/me' });
  }

  test('opens the event', async () => {
    const app = await openMyPage('2099-01-17T02:00:00Z');

    await pressButton('You won! · Moon Runner raffle · Claim by Jan 17, 2099, 11:00 KST');

    expect(app.getPathname()).toBe('/events/raffle');
  });

  test('disappears at the claim deadline', async () => {
    await openMyPage(new Date(Date.now() + 10_000).toISOString());
    await screen.findByText('You won!');

    await advanceTime(11_000);

    expect(screen.queryByText('You won!')).toBeNull();
  });
});
