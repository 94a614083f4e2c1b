import { findById } from '@test/api/findById';
import { catalogState } from '@test/api/handlers/catalog';
import { eventState } from '@test/api/handlers/events';
import { addManagedBrand } from '@test/api/handlers/studio';
import { buildPage } from '@test/api/buildPage';
import { api, HttpError } from '@test/api/server';
import { buildCollab } from '@test/builders/catalog';
import { buildEvent, buildManagedClaim, type TestEvent } from '@test/builders/event';
import { buildId } from '@test/builders/id';
import { buildImage } from '@test/builders/image';
import { advanceTime, pressButton, renderApp, typeText } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

import type { FulfillmentMethod, ManagedClaim } from '@/api/generated/types.gen';

const pastSchedule = {
  startsAt: '2026-01-02T01:00:00Z',
  endsAt: '2026-01-05T14:59:00Z',
  announceAt: '2026-01-06T02:00:00Z',
};

async function openOwnEvent(overrides: Partial<TestEvent>, subpath = '') {
  const { brand, user } = addManagedBrand();
  const event = buildEvent({ brand, ...overrides });
  eventState.events.push(event);
  const app = await renderApp({ user, url: `/studio/events/${event.id}${subpath}` });
  return { app, event };
}

describe('the event form', () => {
  async function openWithCollabs(url: string) {
    const { brand, user } = addManagedBrand();
    catalogState.collabs = [
      buildCollab({ id: 'runner', title: 'Moon Runner', priceKrw: 219_000, partners: [brand] }),
      buildCollab({ title: 'Ink Tee', priceKrw: 59_000, partners: [brand] }),
    ];
    const managedFields = { createdAt: pastSchedule.startsAt, notifiedCount: 0 };
    api.on('listManagedCollabs', () =>
      buildPage(catalogState.collabs.map((collab) => ({ ...collab, ...managedFields }))),
    );
    await renderApp({ user, url });
  }

  async function selectCollab(title: RegExp) {
    await pressButton(/^Collab/);
    await pressButton(title);
  }

  test('a live collab starts a raffle with its name and price', async () => {
    await openWithCollabs('/studio/collabs/runner');

    await pressButton('Run a raffle for it');
    fireEvent.press(await screen.findByRole('radio', { name: 'Right to buy' }));

    expect(screen.getByDisplayValue('Moon Runner raffle')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('219,000')).toBeOnTheScreen();
  });

  test('another collab replaces the suggested name', async () => {
    await openWithCollabs('/studio/events/new?collabId=runner');

    await selectCollab(/^Ink Tee/);

    expect(screen.getByDisplayValue('Ink Tee raffle')).toBeOnTheScreen();
  });

  test('a collab keeps a name that the manager wrote', async () => {
    await openWithCollabs('/studio/events/new');
    await typeText('Event name', 'Seollal giveaway');

    await selectCollab(/^Ink Tee/);

    expect(screen.getByDisplayValue('Seollal giveaway')).toBeOnTheScreen();
  });

  test('entry closes at 23:59 Korea time by default', async () => {
    await renderApp({ user: addManagedBrand().user, url: '/studio/events/new' });

    expect(screen.getByRole('button', { name: /^Entry closes, .+, 23:59 KST$/ })).toBeOnTheScreen();
  });

  test('the claim period is 72 hours by default', async () => {
    await renderApp({ user: addManagedBrand().user, url: '/studio/events/new' });

    expect(screen.getByLabelText('Time to claim')).toHaveDisplayValue('72');
  });

  test('says that sizes never affect the draw', async () => {
    await renderApp({ user: addManagedBrand().user, url: '/studio/events/new' });

    expect(screen.getByText('Sizes never affect the draw')).toBeOnTheScreen();
  });

  test('an inherited cover is not saved as the event’s own', async () => {
    const { event } = await openOwnEvent({ cover: buildImage(), coverUrl: null }, '/edit');
    api.on('updateEvent', () => event);

    await pressButton('Save');

    expect(api.getRequests('updateEvent')).toMatchObject([{ body: { coverUrl: null } }]);
  });

  test('a right to buy needs a price', async () => {
    await openOwnEvent({ state: 'draft' }, '/edit');

    fireEvent.press(await screen.findByRole('radio', { name: 'Right to buy' }));
    await pressButton('Save');

    expect(screen.getByText('Enter a price from ₩1 to ₩100,000,000.')).toBeOnTheScreen();
  });

  test('changing a purchase to a gift clears its price and checkout link', async () => {
    const purchase = {
      prizeKind: 'purchase',
      priceKrw: 179_000,
      checkoutUrl: 'https://hanul.example/pay',
    } as const;
    const { event } = await openOwnEvent(purchase, '/edit');
    api.on('updateEvent', () => event);

    fireEvent.press(await screen.findByRole('radio', { name: 'Gift' }));
    await pressButton('Save');

    expect(api.getRequests('updateEvent')).toMatchObject([
      { body: { prizeKind: 'gift', priceKrw: null, checkoutUrl: null } },
    ]);
  });

  test('a duplicate has the terms, schedule and cover of its source', async () => {
    const cover = buildImage();
    const { event } = await openOwnEvent(
      { cover, coverUrl: cover.url, sizes: ['260'] },
      '/duplicate',
    );
    api.on('createEvent', () => event);

    await typeText('Sizes', '265');
    await pressButton('Save and preview');

    expect(api.getRequests('createEvent')).toMatchObject([
      {
        body: {
          duplicateOf: event.id,
          coverUrl: cover.url,
          title: 'Moon Runner raffle',
          endsAt: '2099-01-13T14:59:00Z',
          winnerCount: 2,
          sizes: ['265'],
        },
      },
    ]);
  });

  test('a duplicate of an ended event ends in the future', async () => {
    const { event } = await openOwnEvent({ state: 'announced', ...pastSchedule }, '/duplicate');
    api.on('createEvent', () => event);

    await pressButton('Save and preview');

    const [request] = api.getRequests('createEvent');
    expect(Date.parse(request!.body.endsAt)).toBeGreaterThan(Date.now());
  });

  test('frozen terms have no form', async () => {
    await openOwnEvent({ hasFrozenTerms: true }, '/edit');

    expect(await screen.findByText('The terms are locked')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Event name')).toBeNull();
  });
});

describe('managing an event', () => {
  test('a draft is previewed on the members’ page', async () => {
    await openOwnEvent({ state: 'draft' });

    await pressButton('Open full page');

    expect(await screen.findByText(/^This is a preview/)).toBeOnTheScreen();
  });

  test('a drawn event shows entries and winners by size', async () => {
    const { claimCounts } = buildEvent();
    api.on('getEventStatistics', () => ({
      claimCounts,
      sizes: [{ size: '265', entryCount: 1204, winnerCount: 17 }],
    }));

    await openOwnEvent({ state: 'announced', entryCount: 3120, ...pastSchedule });

    expect(await screen.findByText('1,204 entries')).toBeOnTheScreen();
    expect(screen.getByText('17 winners')).toBeOnTheScreen();
  });

  test('a posted notice appears in the list', async () => {
    const { event } = await openOwnEvent({});
    api.on('createEventNotice', ({ body }) => {
      const notice = { ...body, id: buildId(), createdAt: event.startsAt };
      event.notices = [notice];
      return notice;
    });
    await pressButton('Add a notice');

    await typeText('Notice', 'Shipping starts on Monday.');
    await pressButton('Post notice');

    expect(await screen.findByText('Shipping starts on Monday.')).toBeOnTheScreen();
  });

  test('closing the sheet asks before a typed notice is discarded', async () => {
    await openOwnEvent({});
    await pressButton('Add a notice');
    await typeText('Notice', 'Shipping starts');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Notice')).toHaveDisplayValue('Shipping starts');
  });

  test('a cancelled event shows its reason', async () => {
    const { event } = await openOwnEvent({});
    api.on('cancelEvent', ({ body }) =>
      Object.assign(event, {
        state: 'closed',
        cancelledAt: event.startsAt,
        cancellationReason: body.reason,
      }),
    );
    await pressButton('More');
    await pressButton('Cancel event');

    await typeText('Reason', 'The shipment was lost.');
    await pressButton('Cancel event');

    expect(
      await screen.findByText('Cancelled without a draw: The shipment was lost.'),
    ).toBeOnTheScreen();
  });

  test('the draw becomes available when the announcement time passes', async () => {
    api.once('getEvent', ({ path }) => ({
      ...findById(eventState.events, path.id),
      announceAt: new Date(Date.now() + 60_000).toISOString(),
    }));
    await openOwnEvent({ state: 'closed', ...pastSchedule });
    expect(await screen.findByRole('button', { name: /^Draw from/ })).toBeDisabled();

    await advanceTime(120_000);

    expect(screen.getByRole('button', { name: 'Run the draw' })).toBeEnabled();
  });

  test('the draw’s confirmation counts no more winners than entries', async () => {
    await openOwnEvent({ state: 'closed', ...pastSchedule, winnerCount: 10, entryCount: 3 });

    await pressButton('Run the draw');

    expect(screen.getByRole('heading', { name: 'Draw 3 winners?' })).toBeOnTheScreen();
    expect(api.getRequests('runDraw')).toEqual([]);
  });

  test('the draw outlasts the timeout of other requests', async () => {
    api.on('runDraw', () => new Promise(() => {}));
    await openOwnEvent({ state: 'closed', ...pastSchedule, entryCount: 3 });
    await pressButton('Run the draw');
    await pressButton('Draw and announce');

    await advanceTime(11_000);

    expect(screen.getByRole('button', { name: 'Run the draw' })).toBeBusy();
  });
});

describe('claims', () => {
  function openClaims(claim: ManagedClaim, fulfillmentMethod: FulfillmentMethod = 'pickup') {
    api.on('listClaims', () => buildPage([claim]));
    return openOwnEvent(
      { title: '문 러너 / 265', state: 'announced', fulfillmentMethod },
      '/claims',
    );
  }

  test('another brand’s manager cannot open them', async () => {
    eventState.events.push(buildEvent({ id: 'raffle', state: 'announced' }));

    await renderApp({ user: addManagedBrand().user, url: '/studio/events/raffle/claims' });

    expect(await screen.findByText('Another brand manages this.')).toBeOnTheScreen();
  });

  test('the tracking number is optional', async () => {
    const claim = buildManagedClaim();
    api.on('fulfillClaim', () => claim);
    await openClaims(claim, 'delivery');

    await pressButton('Mark as sent');
    await pressButton('Confirm and notify');

    expect(api.getRequests('fulfillClaim')).toMatchObject([{ path: { id: claim.id } }]);
  });

  test('a claim within its deadline cannot be expired', async () => {
    await openClaims(buildManagedClaim());

    expect(await screen.findByRole('button', { name: 'Mark as picked up' })).toBeEnabled();
    expect(screen.queryByRole('button', { name: 'Expire' })).toBeNull();
  });

  test('sending a purchase asks the manager to check its payment', async () => {
    await openClaims(buildManagedClaim({ fulfillBy: '2099-01-24T02:00:00Z' }), 'delivery');

    await pressButton('Mark as sent');

    expect(screen.getByText(/^Check first that .+ has paid/)).toBeOnTheScreen();
  });

  test('an overdue claim is expired with a reason', async () => {
    const claim = buildManagedClaim({ isOverdue: true });
    api.on('expireClaim', () => claim);
    await openClaims(claim);
    await pressButton('Expire');

    await typeText('Reason', 'No visit in a week.');
    await pressButton('Expire claim');

    expect(api.getRequests('expireClaim')).toMatchObject([
      { path: { id: claim.id }, body: { reason: 'No visit in a week.' } },
    ]);
  });

  test.each(['순위\r\n', '\uFEFF순위\r\n'])(
    'the export of %j has one byte order mark',
    async (csv) => {
      api.on('exportClaims', () => csv);
      const { app } = await openClaims(buildManagedClaim());

      await pressButton('Export CSV');

      expect(app.services.shareFile).toHaveBeenCalledWith({
        fileName: '문-러너-265-winners.csv',
        mimeType: 'text/csv',
        content: '\uFEFF순위\r\n',
      });
    },
  );

  async function redeemCode(code: string) {
    await renderApp({ user: addManagedBrand().user, url: '/studio/events/redeem' });
    await typeText('Pickup code', code);
    await pressButton('Redeem');
  }

  test('a pasted pickup code is sent as digits', async () => {
    api.on('redeemPickupCode', () => buildManagedClaim());

    await redeemCode(' 1234 5678-9012 ');

    expect(api.getRequests('redeemPickupCode')).toMatchObject([{ body: { code: '123456789012' } }]);
  });

  test('a redeemed pickup code names its winner', async () => {
    api.on('redeemPickupCode', () => buildManagedClaim());

    await redeemCode('123456789012');

    expect(await screen.findByText('hyun_fit')).toBeOnTheScreen();
  });

  test('a used pickup code is refused and stays in the field', async () => {
    api.failOnce(
      'redeemPickupCode',
      new HttpError(409, 'pickup_code_used', 'This code was already used.'),
    );

    await redeemCode('123456789012');

    expect(await screen.findByText('This code was already used.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Pickup code')).toHaveDisplayValue('1234-5678-9012');
  });
});
