import { catalogState } from '@test/api/handlers/catalog';
import { marketState } from '@test/api/handlers/market';
import { api, HttpError } from '@test/api/server';
import { buildAccount } from '@test/builders/account';
import { buildCollab, sneakersCategory } from '@test/builders/catalog';
import { buildListing } from '@test/builders/listing';
import { advanceTime, pressButton, renderApp, typeText } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

import type { Listing } from '@/api/generated/types.gen';

const collab = buildCollab({ id: 'runner' });

function openAsSeller(url: string, overrides: Partial<Listing> = {}) {
  const user = buildAccount();
  catalogState.collabs = [collab];
  marketState.listings = [buildListing({ id: 'tiger', sellerId: user.id, ...overrides })];
  return renderApp({ url, user });
}

describe('the form', () => {
  async function selectCollab() {
    await pressButton('Collab');
    await pressButton(/^Patchwork Runner/);
  }

  async function fillRemainingFields() {
    await pressButton('Add photos');
    await pressButton('Choose from library');
    fireEvent.press(screen.getByRole('radio', { name: '270' }));
    fireEvent.press(screen.getByRole('radio', { name: 'Good' }));
    fireEvent.changeText(screen.getByLabelText('Price'), '128000원');
  }

  test('a collab prefills the title and the category', async () => {
    await openAsSeller('/listings/new');
    await selectCollab();
    await fillRemainingFields();

    await pressButton('List item');

    expect(api.getRequests('createListing').map(({ body }) => body)).toEqual([
      {
        title: 'Patchwork Runner',
        collabId: 'runner',
        categoryId: sneakersCategory.id,
        claimId: null,
        size: '270',
        condition: 'good',
        priceKrw: 128_000,
        description: '',
        area: '',
        photoUrls: ['http://media.test/photo.jpg'],
      },
    ]);
  });

  test('List another opens an empty form', async () => {
    const app = await openAsSeller('/listings/new');
    await selectCollab();
    await fillRemainingFields();
    await pressButton('List item');

    await pressButton('List another');

    expect(app.getPathname()).toBe('/listings/new');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
  });

  test('a collab keeps a title that the user wrote', async () => {
    await openAsSeller('/listings/new');
    fireEvent.changeText(await screen.findByLabelText('Title'), 'My runners');

    await selectCollab();

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('My runners');
  });

  test('a prize links its claim and its collab', async () => {
    marketState.prizes = [
      {
        claimId: 'claim',
        eventTitle: 'Runner raffle',
        collab,
        size: '265',
        fulfilledAt: '2026-01-01T00:00:00Z',
      },
    ];
    await openAsSeller('/listings/new');
    fireEvent.press(await screen.findByRole('switch', { name: 'Runner raffle' }));
    await fillRemainingFields();

    await pressButton('List item');

    expect(api.getRequests('createListing')).toMatchObject([
      { body: { claimId: 'claim', collabId: 'runner' } },
    ]);
  });

  test('the draft survives a failed upload and a restart', async () => {
    api.on('uploadImage', () =>
      Promise.reject(new HttpError(500, 'internal_error', 'Upload failed')),
    );
    const app = await openAsSeller('/listings/new');
    await selectCollab();
    await fillRemainingFields();
    await pressButton('List item');

    await app.restart();

    expect(await screen.findByRole('radio', { name: '270' })).toBeChecked();
    expect(screen.getByLabelText('Price')).toHaveDisplayValue('128,000');
    expect(screen.getByRole('button', { name: 'Collab, Patchwork Runner' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
  });

  test.each([
    ['500', 'Enter a price from ₩1,000 to ₩100,000,000.'],
    ['1,050', 'Enter a price in steps of ₩100.'],
  ])('the price %s blocks saving', async (price, message) => {
    await openAsSeller('/listings/tiger/edit');
    fireEvent.changeText(await screen.findByLabelText('Price'), price);

    await pressButton('Save');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(api.getRequests('updateListing')).toEqual([]);
  });

  test('the sizes are those of the category, plus Other', async () => {
    await openAsSeller('/listings/tiger/edit');

    const sizeChips = await screen.findAllByRole('radio', { name: /^(\d+|Other)$/ });

    expect(sizeChips.map(({ props }) => props.accessibilityLabel)).toEqual([
      '260',
      '265',
      '270',
      'Other',
    ]);
  });

  test('a listing without a photo is not saved', async () => {
    await openAsSeller('/listings/tiger/edit', { photos: [] });

    await pressButton('Save');

    expect(screen.getByText('Add a photo to continue.')).toBeOnTheScreen();
  });

  test('the location fills in the area', async () => {
    await openAsSeller('/listings/new');

    await pressButton('Use my location');

    expect(screen.getByLabelText('Area')).toHaveDisplayValue('Mapo-gu');
  });

  test('a denied location permission links to Settings', async () => {
    const { services } = await openAsSeller('/listings/new');
    services.location.findDistrict.mockResolvedValue({ isDenied: true });
    await pressButton('Use my location');

    await pressButton('Open Settings');

    expect(services.openSettings).toHaveBeenCalledTimes(1);
  });

  test('the area can be typed after a denied location permission', async () => {
    const { services } = await openAsSeller('/listings/tiger/edit', { area: null });
    services.location.findDistrict.mockResolvedValue({ isDenied: true });
    await pressButton('Use my location');

    await typeText('Area', 'Jongno-gu');
    await pressButton('Save');

    expect(api.getRequests('updateListing')).toMatchObject([{ body: { area: 'Jongno-gu' } }]);
  });

  test('an edit keeps the link to an unpublished collab', async () => {
    await openAsSeller('/listings/tiger/edit', { collab: null, collabId: 'unpublished' });

    await pressButton('Save');

    expect(api.getRequests('updateListing').map(({ body }) => 'collabId' in body)).toEqual([false]);
  });

  test('a reserved listing explains why it cannot be edited', async () => {
    await openAsSeller('/listings/tiger/edit', { status: 'reserved' });

    expect(
      await screen.findByText('It’s reserved. To make changes, set it back to active first.'),
    ).toBeOnTheScreen();
  });

  test('another member cannot edit a listing', async () => {
    marketState.listings = [buildListing({ id: 'tiger' })];

    await renderApp({ url: '/listings/tiger/edit' });

    expect(await screen.findByText('Only its seller can edit it.')).toBeOnTheScreen();
  });
});

describe('My listings', () => {
  test('a discount from the row rounds down to a valid price', async () => {
    await openAsSeller('/listings/mine', { priceKrw: 12_300 });
    await pressButton('Change price: Tiger High');
    await pressButton('−10%');

    await pressButton('Save');

    expect(screen.getByText('₩11,000')).toBeOnTheScreen();
  });

  test('a status change from the row updates the counts', async () => {
    await openAsSeller('/listings/mine', { status: 'reserved' });
    fireEvent.press(await screen.findByRole('tab', { name: 'Reserved 1' }));
    await advanceTime(0);

    await pressButton('Back to active: Tiger High');

    expect(await screen.findByRole('tab', { name: 'Active 1' })).toBeOnTheScreen();
    expect(screen.getByText('Nothing reserved')).toBeOnTheScreen();
  });

  test('a search asks the server for the typed word', async () => {
    await openAsSeller('/listings/mine');

    fireEvent.changeText(await screen.findByLabelText('Search my listings'), ' moon ');
    await advanceTime(1000);

    expect(api.getRequests('listMyListings').at(-1)?.query).toMatchObject({ q: 'moon' });
  });

  test('Delete removes the row after a confirmation', async () => {
    await openAsSeller('/listings/mine');
    await pressButton('More: Tiger High');
    await pressButton('Delete');
    expect(api.getRequests('deleteListing')).toEqual([]);

    await pressButton('Delete');

    expect(await screen.findByText('Nothing for sale')).toBeOnTheScreen();
  });
});

describe('Listing detail', () => {
  test.each([
    [
      'active',
      ['Edit: Tiger High', 'Change price: Tiger High', 'Mark reserved: Tiger High', 'Mark sold'],
    ],
    ['reserved', ['Back to active: Tiger High', 'Mark sold']],
    ['sold', []],
  ] as const)(
    'the seller of a listing that is %s gets its actions',
    async (status, expectedNames) => {
      await openAsSeller('/listings/tiger', { status });
      await screen.findByRole('heading', { name: 'Tiger High' });

      const buttons = screen.queryAllByRole('button', { name: /: Tiger High$|^Mark sold$/ });

      expect(buttons.map(({ props }) => props.accessibilityLabel)).toEqual(expectedNames);
    },
  );

  test('the seller has no Chat button', async () => {
    await openAsSeller('/listings/tiger');

    await screen.findByRole('heading', { name: 'Tiger High' });

    expect(screen.queryByRole('button', { name: 'Chat' })).toBeNull();
  });

  test('the seller of a hidden listing sees the banner', async () => {
    await openAsSeller('/listings/tiger', { isHidden: true });

    expect(await screen.findByText(/^This listing is hidden/)).toBeOnTheScreen();
  });

  test('a prize reads Won on Twofold, which is no authenticity check', async () => {
    const wonEvent = { id: 'raffle', title: 'Runner raffle' };
    marketState.listings = [buildListing({ id: 'tiger', isWonOnTwofold: true, wonEvent })];

    await renderApp({ url: '/listings/tiger' });

    expect(await screen.findByRole('link', { name: /^Won on Twofold/ })).toHaveTextContent(
      /isn’t an authenticity check/,
    );
  });

  test('the price is compared with retail', async () => {
    marketState.listings = [buildListing({ id: 'tiger', collab, priceKrw: 197_100 })];

    await renderApp({ url: '/listings/tiger' });

    expect(await screen.findByText('10% below retail')).toBeOnTheScreen();
  });
});
