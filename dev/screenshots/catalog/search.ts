import type { Screen } from '../screen';

function buildResultsScreen(name: string, tab: string, query: string): Screen {
  return {
    name,
    path: `/search?tab=${tab}`,
    steps: async ({ page }): Promise<void> => {
      await page.getByRole('searchbox').fill(query);
      await page.getByRole('tablist').waitFor();
    },
  };
}

export const screens: Screen[] = [
  { name: 'start', path: '/search' },
  {
    name: 'recent',
    path: '/search',
    steps: async ({ page, strings }): Promise<void> => {
      for (const query of ['tiger high', '조각보', 'sneaker']) {
        await page.getByRole('searchbox').fill(query);
        await page.getByRole('searchbox').press('Enter');
      }
      await page.getByRole('searchbox').clear();
      await page.getByText(strings.search.recent.clear).waitFor();
    },
  },
  buildResultsScreen('collabs', 'collabs', '하ㄴ'),
  buildResultsScreen('brands', 'brands', 'o'),
  buildResultsScreen('posts', 'posts', 'sneaker'),
  buildResultsScreen('listings', 'listings', 'runner'),
  buildResultsScreen('users', 'users', 'jun'),
  buildResultsScreen('no-results', 'listings', 'velvet loafer'),
];
