import { catalogState } from '@test/api/handlers/catalog';
import { buildPage } from '@test/api/buildPage';
import { api } from '@test/api/server';
import { buildCollab } from '@test/builders/catalog';
import { advanceTime, pressButton, renderApp } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

async function typeQuery(text: string) {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
  await advanceTime(250);
  await advanceTime(50);
}

/** Submits each query, and returns to the recent searches. */
async function submitQueries(...queries: string[]) {
  for (const query of queries) {
    fireEvent.changeText(screen.getByRole('searchbox'), query);
    fireEvent(screen.getByRole('searchbox'), 'submitEditing');
  }
  await typeQuery('');
}

function listRecentSearches() {
  return screen.queryAllByText(/^query/i).map((element) => element.children.join(''));
}

test.each([
  ['Posts', 'searchPosts'],
  ['Listings', 'searchListings'],
  ['Members', 'searchUsers'],
] as const)('the %s tab sends the typed text to %s', async (tabName, operationName) => {
  await renderApp({ url: '/search' });
  await typeQuery(' mina ');

  fireEvent.press(screen.getByRole('tab', { name: tabName }));

  await screen.findByText(`No ${tabName.toLowerCase()} for “mina”`);
  expect(api.getRequests(operationName)).toMatchObject([{ query: { q: 'mina' } }]);
});

test('translation syntax in a query is shown as typed', async () => {
  await renderApp({ url: '/search' });

  await typeQuery('$t(placeholder) {{query}} $&');

  expect(
    await screen.findByText('No collabs for “$t(placeholder) {{query}} $&”'),
  ).toBeOnTheScreen();
});

test('"no results" waits while the last syllable may be unfinished', async () => {
  await renderApp({ url: '/search' });

  await typeQuery('하ㄴ');
  expect(api.getRequests('searchCollabs')).toHaveLength(1);
  expect(screen.queryByText(/No collabs for/)).not.toBeOnTheScreen();

  await advanceTime(1000);
  expect(screen.getByText('No collabs for “하ㄴ”')).toBeOnTheScreen();
});

test('a repeated search moves to the top of the recent searches', async () => {
  await renderApp({ url: '/search' });

  await submitQueries('query a', 'query b', 'Query A');

  expect(listRecentSearches()).toEqual(['Query A', 'query b']);
});

test('an eleventh search replaces the oldest', async () => {
  await renderApp({ url: '/search' });

  await submitQueries(...Array.from({ length: 11 }, (_, index) => `query ${index}`));

  expect(listRecentSearches()).toHaveLength(10);
  expect(listRecentSearches().at(-1)).toBe('query 1');
});

test('one recent search can be removed', async () => {
  await renderApp({ url: '/search' });
  await submitQueries('query a', 'query b');

  await pressButton('Remove query b');

  expect(listRecentSearches()).toEqual(['query a']);
});

test('opening a result records the search', async () => {
  catalogState.collabs = [buildCollab({ title: 'Moon Runner' })];
  api.on('searchCollabs', () => buildPage(catalogState.collabs));
  await renderApp({ url: '/search' });
  await typeQuery('query');
  await typeQuery('query moon');

  fireEvent.press(await screen.findByText('Moon Runner'));
  await advanceTime(100);
  await pressButton('Back');
  await typeQuery('');

  expect(listRecentSearches()).toEqual(['query moon']);
});
