import { catalogState } from '@test/api/handlers/catalog';
import { marketState } from '@test/api/handlers/market';
import { tradeState } from '@test/api/handlers/trades';
import { buildCollab } from '@test/builders/catalog';
import { buildListing } from '@test/builders/listing';
import { buildPriceHistory, buildTrustProfile } from '@test/builders/trade';
import { pressButton, renderApp } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

import type { Listing } from '@/api/generated/types.gen';
import { computeChartLayout } from '@/features/trades/prices/chartLayout';
import { compareWithMedian } from '@/features/trades/prices/priceComparison';

function openListing(overrides: Partial<Listing> = {}) {
  marketState.listings = [
    buildListing({ id: 'tiger', sellerId: 'jun', priceHistory: buildPriceHistory(), ...overrides }),
  ];
  return renderApp({ url: '/listings/tiger' });
}

describe('the seller card', () => {
  test('it shows the trade record and opens the reviews', async () => {
    const app = await openListing();

    await pressButton(/23 trades · 21 people · since 2024/);

    expect(app.getPathname()).toBe('/users/jun/reviews');
  });

  test.each([
    [5, '5.0'],
    [null, 'New'],
  ])('a score of %s reads "%s"', async (trustScore, expectedText) => {
    await openListing({ seller: buildTrustProfile({ trustScore }) });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('the price of a listing', () => {
  test.each([
    [225_000, 'This listing is 10% below the median'],
    [250_500, 'This listing is at the median'],
    [300_000, 'This listing is 20% above the median'],
    [150_000, 'That’s unusually cheap. Check the item in person before you pay.'],
  ])('%d KRW against a median of 250,000 reads "%s"', async (priceKrw, expectedText) => {
    await openListing({ priceKrw });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('it is not compared with two trades', () => {
    expect(compareWithMedian(150_000, buildPriceHistory({ tradeCount: 2 }))).toBeNull();
  });

  test('the guide in the form fills in the median, rounded to a valid price', async () => {
    catalogState.collabs = [buildCollab({ id: 'tiger' })];
    tradeState.priceHistory = buildPriceHistory({ medianPriceKrw: 250_050 });
    await renderApp({ url: '/listings/new?collabId=tiger' });

    await pressButton(/Median/);

    expect(screen.getByLabelText('Price')).toHaveDisplayValue('250,100');
  });
});

describe('the chart', () => {
  test('a collab shows it with the count and the median', async () => {
    catalogState.collabs = [buildCollab({ id: 'tiger' })];
    tradeState.priceHistory = buildPriceHistory();

    await renderApp({ url: '/collabs/tiger' });

    expect(await screen.findByText('3 trades · median ₩250,000')).toBeOnTheScreen();
  });

  test('a touch selects the nearest trade', async () => {
    await openListing();
    const chart = await screen.findByRole('img', { name: /^Chart of recent trade prices/ });
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });

    fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: 140 } });

    expect(screen.getByText('Mar 1, 2024 · 265 · ₩240,000')).toBeOnTheScreen();
  });

  test('its scale includes the retail price', () => {
    expect(computeChartLayout([300, 200], 100, 112)).toEqual({
      positions: [
        { x: 6, y: 6 },
        { x: 106, y: 34 },
      ],
      retailY: 62,
    });
  });

  test('a single price is centered', () => {
    expect(computeChartLayout([300], null, 112).positions).toEqual([{ x: 56, y: 34 }]);
  });
});
