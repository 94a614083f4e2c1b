import type { Control } from 'react-hook-form';
import * as v from 'valibot';

import { limits } from '@/api/generated/limits.gen';
import type { BrandSummary, Collab } from '@/api/generated/types.gen';
import {
  allowBlank,
  createChoiceSchema,
  createDateTimeSchema,
  createPhotosSchema,
  createPriceSchema,
  createTextSchema,
  createUncheckedSchema,
} from '@/components/form/schemas';
import { createUrlSchema } from '@/features/studio/shared/schemas';
import { i18n } from '@/i18n/i18n';

const fieldLimits = limits.NewCollab;

export const collabSchema = v.object({
  imageUrls: createPhotosSchema(fieldLimits.imageUrls),
  title: createTextSchema(fieldLimits.title),
  partnerIds: v.pipe(
    v.array(createUncheckedSchema<BrandSummary>()),
    v.minLength(fieldLimits.partnerIds.minItems, () =>
      i18n.t('collabs.form.partnerRequired', { ns: 'studio' }),
    ),
    v.transform((partners) => partners.map((partner) => partner.id)),
  ),
  categoryId: createChoiceSchema(),
  releaseAt: createDateTimeSchema(),
  priceKrw: allowBlank(createPriceSchema(fieldLimits.priceKrw)),
  isLimited: v.boolean(),
  description: createTextSchema(fieldLimits.description),
  shopUrl: allowBlank(createUrlSchema(fieldLimits.shopUrl)),
});

export type CollabFormValues = v.InferInput<typeof collabSchema>;
export type CollabFormControl = Control<
  CollabFormValues,
  unknown,
  v.InferOutput<typeof collabSchema>
>;

export function buildNewCollabValues(ownBrand: BrandSummary): CollabFormValues {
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

export function buildCollabValues(collab: Collab): CollabFormValues {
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
