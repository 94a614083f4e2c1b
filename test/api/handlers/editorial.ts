import { paginate } from '../paginate';
import type { Handlers } from '../server';

export const handlers: Handlers = {
  listArticles: () => paginate([]),
  listManagedArticles: () => paginate([]),
  listManagedPicksSections: () => paginate([]),
  getPicks: () => ({ sections: [], articles: [] }),
};
