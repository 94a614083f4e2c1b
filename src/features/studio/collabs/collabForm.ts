import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { limits } from '@/api/generated/limits.gen';
import type { BrandSummary, Collab } from '@/api/generated/types.gen';
import {
  allowBlank,
  createChoiceSchema,
  createDateTimeSchema,
  createPhotosSchema,
  createPriceSchema,
  createTextSchema,
} from '@/components/form/schemas';
import { createUrlSchema } from '@/features/studio/shared/schemas';
import { i18n } from '@/i18n/i18n';

const fieldLimits = limits.NewCollab;

export const collabSchema = z.object({
  imageUrls: createPhotosSchema(fieldLimits.imageUrls),
  title: createTextSchema(fieldLimits.title),
  partnerIds: z
    .array(z.custom<BrandSummary>())
    .min(fieldLimits.partnerIds.minItems, {
      error: () => i18n.t('collabs.form.partnerRequired', { ns: 'studio' }),
    })
    .transform((partners) => partners.map((partner) => partner.id)),
  categoryId: createChoiceSchema(),
  releaseAt: createDateTimeSchema(),
  priceKrw: allowBlank(createPriceSchema(fieldLimits.priceKrw)),
  isLimited: z.boolean(),
  description: createTextSchema(fieldLimits.description),
  shopUrl: allowBlank(createUrlSchema(fieldLimits.shopUrl)),
});

export type CollabFormValues = z.input<typeof collabSchema>;
export type CollabFormControl = Control<CollabFormValues, unknown, z.output<typeof collabSchema>>;

export function getNewCollabValues(ownBrand: BrandSummary): CollabFormValues {
  return {
    imageUrls: [],
    title: '',
    partnerIds: [ownBrand],
    categoryId: '',
    releaseAt: '',
    priceKrw: '',
    isLimited: true,
    description: '',
    shopUrl: '',
  };
}

export function getCollabValues(collab: Collab): CollabFormValues {
  return {
    imageUrls: collab.images,
    title: collab.title,
    partnerIds: collab.partners,
    categoryId: collab.categoryId,
    releaseAt: collab.releaseAt,
    priceKrw: collab.priceKrw?.toString() ?? '',
    isLimited: collab.isLimited,
    description: collab.description,
    shopUrl: collab.shopUrl ?? '',
  };
}
