import type {
  ListablePrize,
  Listing,
  ListingAlert,
  ListingStatus,
} from '@/api/generated/types.gen';

import { buildListing, buildListingAlert } from '../../builders/listing';
import { findById } from '../findById';
import { buildPage } from '../buildPage';
import type { Handlers } from '../server';
import { defineState } from '../state';

export const marketState = defineState(() => ({
  listings: [] as Listing[],
  alerts: [] as ListingAlert[],
  prizes: [] as ListablePrize[],
}));

function filterByStatus(status: ListingStatus | null | undefined) {
  return marketState.listings.filter((listing) => !status || listing.status === status);
}

export const handlers: Handlers = {
  listListings: ({ query }) => buildPage(filterByStatus(query.status), query.page),
  countListings: ({ query }) => ({ count: filterByStatus(query.status).length, isCapped: false }),
  listMyListings: ({ query }) => ({
    ...buildPage(filterByStatus(query.status), query.page),
    counts: {
      active: filterByStatus('active').length,
      reserved: filterByStatus('reserved').length,
      sold: filterByStatus('sold').length,
    },
  }),
  listUserListings: ({ path }) =>
    buildPage(marketState.listings.filter((listing) => listing.sellerId === path.id)),
  listSavedListings: () => buildPage(marketState.listings.filter((listing) => listing.isSaved)),
  listListablePrizes: () => buildPage(marketState.prizes),
  getListing: ({ path }) => findById(marketState.listings, path.id),
  createListing: ({ body }) => {
    const listing = buildListing({ title: body.title, priceKrw: body.priceKrw });
    marketState.listings.unshift(listing);
    return listing;
  },
  updateListing: ({ path, body }) => Object.assign(findById(marketState.listings, path.id), body),
  setListingStatus: ({ path, body }) =>
    Object.assign(findById(marketState.listings, path.id), body),
  deleteListing: ({ path }) => {
    marketState.listings = marketState.listings.filter((listing) => listing.id !== path.id);
  },
  saveListing: () => undefined,
  unsaveListing: () => undefined,
  listListingAlerts: () => buildPage(marketState.alerts),
  createListingAlert: ({ body }) => buildListingAlert(body),
  updateListingAlert: ({ path, body }) =>
    Object.assign(findById(marketState.alerts, path.id), body),
  deleteListingAlert: () => undefined,
};
