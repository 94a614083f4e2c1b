import { api } from '@test/api/server';
import { buildCollab } from '@test/builders/catalog';
import { buildArticle, buildPicksItem, buildPicksSection } from '@test/builders/editorial';
import { advanceTime, pressButton, renderApp } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import type { PicksSection } from '@/api/generated/types.gen';

function openPicks(overrides: Partial<PicksSection>) {
  const section = buildPicksSection(overrides);
  api.on('getPicks', () => ({ sections: [section], articles: [] }));
  api.on('getPicksSection', () => section);
  return renderApp({ url: '/picks' });
}

test('Picks without sections or articles says what to do next', async () => {
  await renderApp({ url: '/picks' });

  expect(screen.getByRole('button', { name: 'Discover brands' })).toBeOnTheScreen();
});

test('a deal shows its percentage, its reduced price and its original price', async () => {
  const collab = buildCollab({ title: 'Moon Knit', priceKrw: 149_000 });
  await openPicks({ kind: 'discount', items: [buildPicksItem({ collab, discountPct: 30 })] });

  expect(screen.getByRole('link', { name: /^Moon Knit/ })).toHaveTextContent(
    'Moon Knit30%₩104,300₩149,000',
  );
});

test('See all shows the ranks after the fifth', async () => {
  const items = [60, 50, 40, 30, 20, 10].map((score) =>
    buildPicksItem({ collab: buildCollab({ title: `Score ${score}` }), score }),
  );
  await openPicks({ kind: 'rising', title: 'Rising', items });
  expect(screen.queryByText('Score 10')).toBeNull();

  fireEvent.press(screen.getByText('See all'));

  expect(await screen.findByRole('link', { name: 'No. 6, Score 10' })).toBeOnTheScreen();
});

test('a banner opens its article', async () => {
  const article = buildArticle();
  api.on('getArticle', () => article);
  await openPicks({ kind: 'banner', items: [buildPicksItem({ articleId: article.id })] });

  fireEvent.press(screen.getByText('Seoul motifs'));

  expect(await screen.findByText('Look up.')).toBeOnTheScreen();
});

test.each([
  { target: { collabId: 'runner' }, expectedPathname: '/collabs/runner' },
  { target: { eventId: 'raffle' }, expectedPathname: '/events/raffle' },
])('a banner opens $expectedPathname', async ({ target, expectedPathname }) => {
  const app = await openPicks({ kind: 'banner', items: [buildPicksItem(target)] });

  fireEvent.press(screen.getByText('Seoul motifs'));
  await advanceTime(0);

  expect(app.getPathname()).toBe(expectedPathname);
});

test('a recommended product opens its collab', async () => {
  const app = await openPicks({
    items: [buildPicksItem({ collab: buildCollab({ id: 'runner' }) })],
  });

  fireEvent.press(screen.getByText('Patchwork Runner'));
  await advanceTime(0);

  expect(app.getPathname()).toBe('/collabs/runner');
});

test('liking an article counts at once', async () => {
  const article = buildArticle({ likeCount: 4 });
  api.on('getArticle', () => article);
  await renderApp({ url: `/articles/${article.id}` });

  await pressButton('Like this article');

  expect(screen.getByText('5 likes')).toBeOnTheScreen();
});

describe('the banner carousel', () => {
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);

  async function openCarousel({ isMotionReduced = false } = {}) {
    jest
      .spyOn(jest.requireMock('react-native-reanimated'), 'useReducedMotion')
      .mockReturnValue(isMotionReduced);
    await openPicks({ kind: 'banner', items: [buildPicksItem(), buildPicksItem()] });
    scrollTo.mockClear();
  }

  test('advances after five seconds', async () => {
    await openCarousel();

    await advanceTime(5000);

    expect(scrollTo).toHaveBeenCalledWith({ x: 750 });
  });

  test('waits until a touch ends', async () => {
    await openCarousel();

    fireEvent(screen.getByTestId('banner-carousel'), 'touchStart');
    await advanceTime(6000);
    expect(scrollTo).not.toHaveBeenCalled();

    fireEvent(screen.getByTestId('banner-carousel'), 'touchEnd');
    await advanceTime(5000);
    expect(scrollTo).toHaveBeenCalledTimes(1);
  });

  test('stops after Pause', async () => {
    await openCarousel();

    await pressButton('Pause banners');
    await advanceTime(6000);

    expect(scrollTo).not.toHaveBeenCalled();
  });

  test('does not advance with reduced motion', async () => {
    await openCarousel({ isMotionReduced: true });

    await advanceTime(6000);

    expect(scrollTo).not.toHaveBeenCalled();
  });
});
