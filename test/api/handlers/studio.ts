import { buildAccount } from '../../builders/account';
import { buildBrand } from '../../builders/catalog';
import { buildPage } from '../buildPage';
import type { Handlers } from '../server';
import { catalogState } from './catalog';

/** Adds the brand "Hanul Athletic" to the catalog, and returns it with a manager's account. */
export function addManagedBrand() {
  const brand = buildBrand();
  catalogState.brands.push(brand);
  return { brand, user: buildAccount({ roles: ['brand_manager'], brand, brandId: brand.id }) };
}

export const handlers: Handlers = {
  listManagedCollabs: () => buildPage([]),
  listManagedEvents: () => buildPage([]),
  listStaff: () => buildPage([]),
  listClaims: () => buildPage([]),
  getStudioEventSummary: () => ({
    entryCount: 0,
    deliveredPercent: null,
    eventsToDraw: [],
    eventsToFulfill: [],
  }),
  getEventStatistics: () => ({
    sizes: [],
    claimCounts: { pending: 0, claimed: 0, fulfilled: 0, declined: 0, expired: 0, overdue: 0 },
  }),
};
