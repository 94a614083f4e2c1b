import { buildPage } from '../buildPage';
import type { Handlers } from '../server';

export const handlers: Handlers = {
  searchCollabs: () => buildPage([]),
  searchBrands: () => buildPage([]),
  searchPosts: () => buildPage([]),
  searchListings: () => buildPage([]),
  searchUsers: () => buildPage([]),
};
