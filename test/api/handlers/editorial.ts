import { buildPage } from '../buildPage';
import type { Handlers } from '../server';

export const handlers: Handlers = {
  listArticles: () => buildPage([]),
  listManagedArticles: () => buildPage([]),
  listManagedPicksSections: () => buildPage([]),
  getPicks: () => ({ sections: [], articles: [] }),
};
