import { focusManager } from '@tanstack/react-query';
import { catalogState } from '@test/api/handlers/catalog';
import { eventState } from '@test/api/handlers/events';
import { addManagedBrand } from '@test/api/handlers/studio';
import { api, HttpError } from '@test/api/server';
import { buildBrand, buildCollab } from '@test/builders/catalog';
import { buildEntry } from '@test/builders/entry';
import { buildEvent, type TestEvent } from '@test/builders/event';
import { advanceTime, pressButton, renderApp } from '@test/renderApp';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { syncServerClock } from '@/api/serverClock';

const SCHEDULE = {
  startsAt: '2027-02-27T01:00:00Z',
  endsAt: '2027-03-02T09:00:00Z',
  announceAt: '2027-03-03T02:00:00Z',
};

function setServerTime(serverTime: string) {
  api.on('getConfig', () => ({ socketUrl: 'http://socket.test', serverTime, socialProviders: [] }));
}

/** Starts the app at `serverTime`, which differs from the device's clock. */
async function openEvent(
  { serverTime = '2027-03-01T03:00:00Z', ...overrides }: Partial<TestEvent> = {},
  url = '/events/raffle',
) {
  const event = buildEvent({ id: 'raffle', ...SCHEDULE, serverTime, ...overrides });
  eventState.events = [event];
  setServerTime(serverTime);
  api.on('createEntry', ({ body }) => (event.entry = buildEntry({ size: body.size ?? null })));
  api.on('withdrawEntry', () => void (event.entry = null));
  const app = await renderApp({ url });
  await screen.findAllByText(event.title);
  return app;
}

describe('the Events tab', () => {
  test('D-1 becomes D-Day at midnight in Korea, by the server’s clock', async () => {
    await openEvent({ serverTime: '2027-03-01T14:59:59Z', dday: 'D-1' }, '/events');
    expect(screen.getByText('D-1')).toBeOnTheScreen();

    jest.setSystemTime(new Date('2020-06-01T00:00:00Z'));
    await advanceTime(1000);

    expect(screen.getByText('D-Day')).toBeOnTheScreen();
  });

  test('D-day counts the time for which an offline device slept', async () => {
    const app = await openEvent({ serverTime: '2027-03-01T14:00:00Z' }, '/events');
    await app.setOnline(false);
    act(() => focusManager.setFocused(false));

    // As in sleep, the device clock advances and the monotonic timer does not.
    jest.setSystemTime(Date.now() + 2 * 60 * 60 * 1000);
    act(() => focusManager.setFocused(true));

    expect(await screen.findByText('D-Day')).toBeOnTheScreen();
  });

  test('D-day follows the server’s clock after an offline launch', async () => {
    const app = await openEvent({ serverTime: '2027-03-01T14:00:00Z' }, '/events');
    await advanceTime(2000);
    await app.setOnline(false);

    screen.unmount();
    // A new process starts from the device clock.
    syncServerClock(new Date().toISOString());
    await app.restart();

    expect(await screen.findByText('D-1')).toBeOnTheScreen();
  });

  test('an event leaves the Open list when it ends', async () => {
    await openEvent({ serverTime: '2027-03-02T08:59:58Z' }, '/events');
    eventState.events[0]!.state = 'closed';

    await advanceTime(2000);

    expect(await screen.findByText('Nothing is open right now')).toBeOnTheScreen();
  });

  test('a card shows the member’s entry', async () => {
    await openEvent({ entry: buildEntry() }, '/events');

    expect(screen.getByText('Entered')).toBeOnTheScreen();
  });

  test('a card shows the entry period and the winner count', async () => {
    await openEvent({}, '/events');

    expect(screen.getByText(/^Feb 27.* – Mar 2.* · 2 winners$/)).toBeOnTheScreen();
  });

  test('an upcoming card adds the opening time to the D-day of its end', async () => {
    eventState.events = [
      buildEvent({ ...SCHEDULE, state: 'upcoming', serverTime: '2027-02-26T03:00:00Z' }),
    ];
    setServerTime('2027-02-26T03:00:00Z');
    await renderApp({ url: '/events' });

    fireEvent.press(await screen.findByRole('tab', { name: /^Upcoming/ }));

    expect(await screen.findByText(/^Opens Feb 27.* 10:00 KST$/)).toBeOnTheScreen();
    expect(screen.getByText('D-4')).toBeOnTheScreen();
  });

  test('a closed card reads Ended', async () => {
    eventState.events = [buildEvent({ ...SCHEDULE, state: 'closed' })];
    setServerTime(SCHEDULE.endsAt);
    await renderApp({ url: '/events' });

    fireEvent.press(await screen.findByRole('tab', { name: 'Closed' }));

    expect(await screen.findByText('Ended')).toBeOnTheScreen();
  });

  test('returning to the foreground resynchronizes the clock', async () => {
    await openEvent({}, '/events');
    act(() => focusManager.setFocused(false));
    setServerTime('2027-03-02T03:00:00Z');

    act(() => focusManager.setFocused(true));

    expect(await screen.findByText('D-Day')).toBeOnTheScreen();
  });
});

describe('the main button', () => {
  test('of an entrant still reads Entered after the close', async () => {
    await openEvent({ state: 'closed', serverTime: '2027-03-02T10:00:00Z', entry: buildEntry() });

    expect(screen.getByRole('button', { name: 'Entered' })).toBeDisabled();
  });

  test.each([
    ['Remind me', 'Enter', 'upcoming', '2027-02-27T00:59:58Z'],
    ['Enter', 'Entry closed', 'open', '2027-03-02T08:59:58Z'],
    ['Entry closed', 'Results pending', 'closed', '2027-03-03T01:59:58Z'],
  ] as const)('changes from %s to %s by itself', async (label, nextLabel, state, serverTime) => {
    await openEvent({ state, serverTime });
    expect(screen.getByRole('button', { name: label })).toBeOnTheScreen();

    await advanceTime(2000);

    expect(screen.getByRole('button', { name: nextLabel })).toBeOnTheScreen();
  });

  test.each<[string, Partial<TestEvent>, string | RegExp]>([
    [
      'Cancelled',
      { state: 'closed', cancelledAt: SCHEDULE.startsAt, cancellationReason: 'Out of stock' },
      'Out of stock',
    ],
    ['Enter', { entryRestriction: 'own_brand' }, /^You manage this brand/],
    ['Not published yet', { state: 'draft' }, /^This is a preview/],
  ])('%s is disabled and explained for %j', async (label, overrides, explanation) => {
    await openEvent(overrides);

    expect(screen.getByRole('button', { name: label })).toBeDisabled();
    expect(screen.getByText(explanation)).toBeOnTheScreen();
  });

  test('is disabled for an account that is too new', async () => {
    await openEvent({ entryRestriction: 'account_too_new', minAccountAgeDays: 30 });

    expect(screen.getByRole('button', { name: 'Enter' })).toBeDisabled();
  });

  test('is disabled offline', async () => {
    const app = await openEvent();

    await app.setOnline(false);

    expect(screen.getByRole('button', { name: 'Enter' })).toBeDisabled();
  });
});

test.each<[string, Partial<TestEvent>, string | RegExp]>([
  ['a gift', {}, 'Free gift'],
  [
    'the price of a right to buy',
    { prizeKind: 'purchase', priceKrw: 179_000 },
    'Right to buy · ₩179,000',
  ],
  [
    'who takes the payment',
    { prizeKind: 'purchase' },
    /^Winners pay Hanul Athletic .+ takes no payment/,
  ],
  [
    'the pickup hours',
    { fulfillmentMethod: 'pickup', pickupLocation: 'Seongsu store', pickupHours: '11:00 to 20:00' },
    '11:00 to 20:00',
  ],
  [
    'a notice',
    { notices: [{ id: 'notice', body: 'Ships on Monday.', createdAt: SCHEDULE.startsAt }] },
    'Ships on Monday.',
  ],
  [
    'the organizer, the supplier and the store disclaimer',
    { organizerName: 'Example Co.' },
    /Example Co\. organizes .+ Hanul Athletic supplies .+ Apple and Google are not/,
  ],
])('Event detail states %s', async (_subject, overrides, expectedText) => {
  await openEvent(overrides);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the countdown ticks from server time', async () => {
  await openEvent({ serverTime: '2027-03-01T03:17:42Z' });

  await advanceTime(1000);

  expect(screen.getByRole('timer')).toHaveTextContent('Entry closes in01days05hours42min17sec');
});

test('an event whose draw is due leads its manager to Studio', async () => {
  const { brand, user } = addManagedBrand();
  eventState.events = [buildEvent({ id: 'raffle', ...SCHEDULE, brand, state: 'closed' })];
  setServerTime('2027-03-04T00:00:00Z');
  const app = await renderApp({ user, url: '/events/raffle' });

  await pressButton('Run the draw in Studio');

  expect(app.getPathname()).toBe('/studio/events/raffle');
});

describe('entering', () => {
  test('asks for a size when none is selected', async () => {
    await openEvent({ sizes: ['260', '265'] });

    await pressButton('Enter');
    fireEvent.press(screen.getAllByRole('radio', { name: '265' }).at(-1)!);
    await pressButton('Enter with size 265');

    expect(api.getRequests('createEntry')).toMatchObject([{ body: { size: '265' } }]);
  });

  test('offers the size of the previous entry', async () => {
    await openEvent({ sizes: ['260', '265'] });
    eventState.events.push(buildEvent({ id: 'next', ...SCHEDULE, sizes: ['265', '270'] }));
    fireEvent.press(screen.getByRole('radio', { name: '265' }));
    await pressButton('Enter with size 265');
    await pressButton('Not now');

    act(() => router.replace('/events/next'));

    expect(await screen.findByRole('button', { name: 'Enter with size 265' })).toBeEnabled();
  });

  test('shows the server’s refusal', async () => {
    await openEvent();
    api.on('createEntry', () => {
      throw new HttpError(409, 'entry_closed', 'Entry closed');
    });

    await pressButton('Enter');

    expect(screen.getByText('Entry closed')).toBeOnTheScreen();
  });

  test('asks for push permission and schedules the result reminder', async () => {
    const { services } = await openEvent();

    await pressButton('Enter');
    await pressButton('Turn on notifications');

    expect(await services.push.listScheduledAlertIds()).toEqual(['reminder:event_result:raffle']);
  });

  test('withdrawing cancels the result reminder', async () => {
    const { services } = await openEvent();
    await pressButton('Enter');
    await pressButton('Turn on notifications');

    await pressButton('Withdraw');
    await pressButton('Withdraw entry');

    await screen.findByRole('button', { name: 'Enter' });
    expect(await services.push.listScheduledAlertIds()).toEqual([]);
  });
});

test('Remind me schedules the opening reminder', async () => {
  const { services } = await openEvent({ state: 'upcoming', serverTime: '2027-02-26T01:00:00Z' });

  await pressButton('Remind me');
  await pressButton('Turn on notifications');

  expect(await services.push.listScheduledAlertIds()).toEqual(['reminder:event_open:raffle']);
});

test('the bottom button of a collab opens its event', async () => {
  catalogState.collabs = [
    buildCollab({ id: 'runner', currentEvent: { id: 'raffle', ...SCHEDULE } }),
  ];
  const app = await openEvent({}, '/collabs/runner');

  await pressButton('Raffle D-1');

  expect(app.getPathname()).toBe('/events/raffle');
});

test.each([
  ['2027-02-26T03:00:00Z', 'Raffle Feb 27'],
  ['2027-03-01T03:00:00Z', 'Raffle D-1'],
])('at %s a collab card has the badge "%s"', async (serverTime, expected) => {
  catalogState.collabs = [buildCollab({ currentEvent: { id: 'raffle', ...SCHEDULE } })];
  setServerTime(serverTime);

  await renderApp();

  expect(await screen.findByText(expected, { exact: false })).toBeOnTheScreen();
});

test('the Brand page links to the events of its brand', async () => {
  catalogState.brands = [buildBrand({ id: 'hanul' })];
  const app = await openEvent({}, '/brands/hanul');

  fireEvent.press(screen.getByRole('link', { name: /Moon Runner raffle/ }));
  await advanceTime(0);

  expect(api.getRequests('listEvents')[0]).toMatchObject({ query: { brandId: 'hanul' } });
  expect(app.getPathname()).toBe('/events/raffle');
});
