import { sneakersCategory, type TestBrand, type TestCollab } from '../../builders/catalog';
import { findById } from '../findById';
import { paginate } from '../paginate';
import type { Handlers } from '../server';
import { defineState } from '../state';

export const catalogState = defineState(() => ({
  categories: [sneakersCategory],
  brands: [] as TestBrand[],
  collabs: [] as TestCollab[],
}));

export const handlers: Handlers = {
  listCategories: () => paginate(catalogState.categories),
  listBrands: ({ query }) => paginate(catalogState.brands, query.page),
  listFollowedBrands: () => paginate(catalogState.brands.filter((brand) => brand.isFollowing)),
  getBrand: ({ path }) => findById(catalogState.brands, path.id),
  listCollabs: ({ query }) => paginate(catalogState.collabs, query.page),
  getCollab: ({ path }) => findById(catalogState.collabs, path.id),
  listFollowingFeed: () => paginate([]),
  recordCollabView: () => undefined,
  setCollabReminder: () => undefined,
  deleteCollabReminder: () => undefined,
  followTarget: () => undefined,
  unfollowTarget: () => undefined,
  likeTarget: () => undefined,
  unlikeTarget: () => undefined,
};
