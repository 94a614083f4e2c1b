import type { UseFormReturn } from 'react-hook-form';
import * as v from 'valibot';

import { limits } from '@/api/generated/limits.gen';
import type { CollabSummary, Listing, ListingCondition } from '@/api/generated/types.gen';
import {
  createChoiceSchema,
  createPhotosSchema,
  createPriceSchema,
  createTextSchema,
  createUncheckedSchema,
} from '@/components/form/schemas';

export const listingSchema = v.object({
  photoUrls: createPhotosSchema(limits.NewListing.photoUrls),
  collab: createUncheckedSchema<CollabSummary | null>(),
  claimId: v.nullable(v.string()),
  title: createTextSchema(limits.NewListing.title),
  categoryId: createChoiceSchema(),
  size: createChoiceSchema(),
  condition: createChoiceSchema<ListingCondition>(),
  priceKrw: createPriceSchema(limits.NewListing.priceKrw),
  description: createTextSchema(limits.NewListing.description),
  area: createTextSchema(limits.NewListing.area),
});

export type ListingValues = v.InferInput<typeof listingSchema>;

export interface ListingFieldProps {
  form: UseFormReturn<ListingValues, unknown, v.InferOutput<typeof listingSchema>>;
}

export function buildNewValues(collab: CollabSummary | null, area: string): ListingValues {
  return {
    photoUrls: [],
    collab,
    claimId: null,
    title: collab?.title ?? '',
    categoryId: collab?.categoryId ?? '',
    size: '',
    condition: '',
    priceKrw: '',
    description: '',
    area,
  };
}

export function buildEditValues(listing: Listing): ListingValues {
  return {
    photoUrls: listing.photos,
    collab: listing.collab,
    claimId: listing.claimId,
    title: listing.title,
    categoryId: listing.categoryId,
    size: listing.size,
    condition: listing.condition,
    priceKrw: String(listing.priceKrw),
    description: listing.description,
    area: listing.area ?? '',
  };
}
