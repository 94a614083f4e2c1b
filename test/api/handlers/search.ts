import { paginate } from '../paginate';
import type { Handlers } from '../server';

export const handlers: Handlers = {
  searchCollabs: () => paginate([]),
  searchBrands: () => paginate([]),
  searchPosts: () => paginate([]),
  searchListings: () => paginate([]),
  searchUsers: () => paginate([]),
};
