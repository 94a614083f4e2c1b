import { catalogState } from '@test/api/handlers/catalog';
import { marketState } from '@test/api/handlers/market';
import { api, HttpError } from '@test/api/server';
import { buildCollab, sneakersCategory } from '@test/builders/catalog';
import { buildListing, buildListingAlert } from '@test/builders/listing';
import { advanceTime, pressButton, renderApp } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

function getLastListQuery() {
  return api.getRequests('listListings').at(-1)?.query;
}

async function selectChip(role: 'radio' | 'checkbox', name: string) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(300);
}

async function openMarket() {
  marketState.listings = [buildListing(), buildListing({ title: 'Moon Knit', status: 'sold' })];
  const app = await renderApp({ url: '/market' });
  await screen.findByText('Tiger High');
  return app;
}

test('Market says that Twofold is an intermediary', async () => {
  await openMarket();

  expect(screen.getByText(/^Twofold is an intermediary/)).toBeOnTheScreen();
});

test('a tile shows its listing’s status', async () => {
  await openMarket();

  expect(screen.getByRole('link', { name: /Moon Knit/ })).toHaveTextContent(/^Sold/);
});

test('a collab requests its active listings, cheapest first', async () => {
  catalogState.collabs = [buildCollab({ id: 'runner' })];
  marketState.listings = [buildListing()];

  await renderApp({ url: '/collabs/runner' });

  await screen.findByText('Tiger High');
  expect(getLastListQuery()).toEqual({ collabId: 'runner', status: 'active', sort: 'price_asc' });
});

describe('filters', () => {
  test('the sheet counts the results before they are applied', async () => {
    await openMarket();
    await pressButton('Filters');

    await selectChip('radio', 'Sold');

    expect(await screen.findByRole('button', { name: 'Show 1 result' })).toBeOnTheScreen();
    expect(getLastListQuery()).toEqual({ sort: 'newest' });
  });

  test('a category chip narrows the query', async () => {
    await openMarket();

    await selectChip('radio', 'Sneakers');

    expect(getLastListQuery()).toEqual({ categoryId: sneakersCategory.id, sort: 'newest' });
  });

  test('a keyword, sizes, a typed price and a sort make one query', async () => {
    await openMarket();
    await pressButton('Search the market');
    fireEvent.changeText(screen.getByPlaceholderText('Search the market'), ' tiger ');
    await pressButton('Filters');
    await selectChip('checkbox', '265');
    await selectChip('checkbox', '270');
    fireEvent.changeText(screen.getByLabelText('Maximum price'), '250000원');
    await pressButton(/^Show/);
    await pressButton('Sort by: Newest');

    await selectChip('radio', 'Lowest price');

    expect(getLastListQuery()).toEqual({
      q: 'tiger',
      size: '265,270',
      maxPrice: '250000',
      sort: 'price_asc',
    });
  });

  test('a maximum below the minimum is not applied', async () => {
    await openMarket();
    await pressButton('Filters');
    fireEvent.changeText(screen.getByLabelText('Minimum price'), '2,000');
    fireEvent.changeText(screen.getByLabelText('Maximum price'), '1,000');

    await pressButton('Show results');

    expect(screen.getByText('Must be at least the minimum.')).toBeOnTheScreen();
    expect(getLastListQuery()).toEqual({ sort: 'newest' });
  });

  test('closing the sheet discards its changes', async () => {
    await openMarket();
    await pressButton('Filters');
    await selectChip('checkbox', '265');
    await pressButton('Close');

    await pressButton('Filters');

    expect(screen.getByRole('checkbox', { name: '265' })).not.toBeChecked();
  });

  test('a selected size stays removable in a category that lacks it', async () => {
    catalogState.categories.push({ id: 'tops', name: 'Tops', nameKo: '상의', sizes: ['S', 'M'] });
    await openMarket();
    await pressButton('Filters');
    await selectChip('checkbox', '265');

    fireEvent.press(screen.getAllByRole('radio', { name: 'Tops' }).at(-1)!);
    await screen.findByRole('checkbox', { name: 'S' });

    expect(screen.getByRole('checkbox', { name: '265' })).toBeChecked();
  });

  test('an empty result offers to clear the filters', async () => {
    await openMarket();
    await pressButton('Filters');
    await selectChip('radio', 'Reserved');
    await pressButton('Show 0 results');

    await pressButton('Clear filters');

    expect(screen.getByText('Tiger High')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  test('only the pressed listing is saved', async () => {
    await openMarket();

    await pressButton('Save Tiger High');

    expect(screen.getByRole('button', { name: 'Remove Tiger High from saved' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save Moon Knit' })).toBeOnTheScreen();
  });

  test('a refused save rolls back', async () => {
    api.on('saveListing', () =>
      Promise.reject(new HttpError(404, 'not_found', 'No longer available')),
    );
    await openMarket();

    await pressButton('Save Tiger High');

    expect(screen.getByText('No longer available')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save Tiger High' })).toBeOnTheScreen();
  });

  test('saving is disabled offline', async () => {
    const app = await openMarket();

    await app.setOnline(false);

    expect(screen.getByRole('button', { name: 'Save Tiger High' })).toBeDisabled();
  });
});

describe('alerts', () => {
  const collab = buildCollab({ id: 'runner' });

  function openAlerts() {
    marketState.alerts = [buildListingAlert({ collab, size: '265', maxPriceKrw: 200_000 })];
    return renderApp({ url: '/listings/alerts' });
  }

  test('Collab detail sets an alert with a size and a maximum price', async () => {
    catalogState.collabs = [collab];
    await renderApp({ url: '/collabs/runner' });
    await pressButton('Set an alert');
    await selectChip('radio', '270');
    fireEvent.changeText(screen.getByLabelText('Maximum price'), '₩230,000');

    await pressButton('Notify me');

    expect(api.getRequests('createListingAlert')).toMatchObject([
      { body: { collabId: 'runner', size: '270', maxPriceKrw: 230_000 } },
    ]);
  });

  test('a saved alert asks for push permission in its own words', async () => {
    await openAlerts();
    await pressButton(/265 · Up to ₩200,000/);

    await pressButton('Save');

    expect(
      await screen.findByRole('heading', { name: 'Hear as soon as it’s listed' }),
    ).toBeOnTheScreen();
  });

  test('editing the size keeps the maximum price', async () => {
    await openAlerts();
    await pressButton(/265 · Up to ₩200,000/);
    await selectChip('radio', 'Any size');

    await pressButton('Save');

    expect(api.getRequests('updateListingAlert')).toMatchObject([
      { body: { size: null, maxPriceKrw: 200_000 } },
    ]);
  });

  test('Undo restores a deleted alert', async () => {
    await openAlerts();
    await pressButton('Delete the alert for Patchwork Runner');

    await pressButton('Undo');

    expect(api.getRequests('createListingAlert')).toMatchObject([
      { body: { collabId: 'runner', size: '265', maxPriceKrw: 200_000 } },
    ]);
  });
});
