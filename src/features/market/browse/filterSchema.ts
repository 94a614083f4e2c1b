import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { limits } from '@/api/generated/limits.gen';
import { allowBlank, createPriceSchema } from '@/components/form/schemas';
import type { ListingFilters } from '@/features/market/browse/filters';
import { i18n } from '@/i18n/i18n';

export const filterSchema = z
  .object({
    collab: z.custom<ListingFilters['collab']>(),
    categoryId: z.string().nullable(),
    sizes: z.array(z.string()),
    minPrice: allowBlank(createPriceSchema(limits.list_listings.minPrice)),
    maxPrice: allowBlank(createPriceSchema(limits.list_listings.maxPrice)),
    status: z.custom<ListingFilters['status']>(),
  })
  .refine(({ minPrice, maxPrice }) => (minPrice ?? 0) <= (maxPrice ?? Infinity), {
    path: ['maxPrice'],
    error: () => i18n.t('filters.rangeInverted', { ns: 'market' }),
  });

type FilterValues = z.input<typeof filterSchema>;

export type FilterForm = UseFormReturn<FilterValues, unknown, ListingFilters>;

export function buildFilterValues(filters: ListingFilters): FilterValues {
  return {
    ...filters,
    minPrice: String(filters.minPrice ?? ''),
    maxPrice: String(filters.maxPrice ?? ''),
  };
}
