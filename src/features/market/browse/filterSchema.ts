import type { UseFormReturn } from 'react-hook-form';
import * as v from 'valibot';

import { limits } from '@/api/generated/limits.gen';
import { allowBlank, createPriceSchema, createUncheckedSchema } from '@/components/form/schemas';
import type { ListingFilters } from '@/features/market/browse/filters';
import { i18n } from '@/i18n/i18n';

export const filterSchema = v.pipe(
  v.object({
    collab: createUncheckedSchema<ListingFilters['collab']>(),
    categoryId: v.nullable(v.string()),
    sizes: v.array(v.string()),
    minPrice: allowBlank(createPriceSchema(limits.list_listings.minPrice)),
    maxPrice: allowBlank(createPriceSchema(limits.list_listings.maxPrice)),
    status: createUncheckedSchema<ListingFilters['status']>(),
  }),
  v.forward(
    v.check(
      ({ minPrice, maxPrice }) => (minPrice ?? 0) <= (maxPrice ?? Infinity),
      () => i18n.t('filters.rangeInverted', { ns: 'market' }),
    ),
    ['maxPrice'],
  ),
);

type FilterValues = v.InferInput<typeof filterSchema>;

export type FilterForm = UseFormReturn<FilterValues, unknown, ListingFilters>;

export function buildFilterValues(filters: ListingFilters): FilterValues {
  return {
    ...filters,
    minPrice: String(filters.minPrice ?? ''),
    maxPrice: String(filters.maxPrice ?? ''),
  };
}
