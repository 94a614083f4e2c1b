import { sneakersCategory, type TestBrand, type TestCollab } from '../../builders/catalog';
import { findById } from '../findById';
import { buildPage } from '../buildPage';
import type { Handlers } from '../server';
import { defineState } from '../state';

export const catalogState = defineState(() => ({
  categories: [sneakersCategory],
  brands: [] as TestBrand[],
  collabs: [] as TestCollab[],
}));

export const handlers: Handlers = {
  listCategories: () => buildPage(catalogState.categories),
  listBrands: ({ query }) => buildPage(catalogState.brands, query.page),
  listFollowedBrands: () => buildPage(catalogState.brands.filter((brand) => brand.isFollowing)),
  getBrand: ({ path }) => findById(catalogState.brands, path.id),
  listCollabs: ({ query }) => buildPage(catalogState.collabs, query.page),
  getCollab: ({ path }) => findById(catalogState.collabs, path.id),
  listFollowingFeed: () => buildPage([]),
  recordCollabView: () => undefined,
  setCollabReminder: () => undefined,
  deleteCollabReminder: () => undefined,
  followTarget: () => undefined,
  unfollowTarget: () => undefined,
  likeTarget: () => undefined,
  unlikeTarget: () => undefined,
};
