import type { Control } from 'react-hook-form';
import * as v from 'valibot';

import { limits } from '@/api/generated/limits.gen';
import type {
  Image,
  ManagedPicksItem,
  ManagedPicksSection,
  NewPicksItem,
  PicksSectionKind,
} from '@/api/generated/types.gen';
import {
  allowBlank,
  createDateTimeSchema,
  createIntegerSchema,
  createTextSchema,
  createUncheckedSchema,
  optionalPhotoSchema,
} from '@/components/form/schemas';
import type { FormPhoto } from '@/components/photos/formPhoto';
import { i18n } from '@/i18n/i18n';
import type { Language } from '@/lib/language';

/** What the form shows of an item's collab, event or article. */
interface ItemTarget {
  title: string;
  image: Image | null;
  priceKrw?: number | null;
  isAvailable: boolean;
}

/** The server refuses a blank discount in a discount section. */
export const discountSchema = v.pipe(
  v.string(),
  v.transform((text) => text.replace('%', '')),
  allowBlank(createIntegerSchema(limits.NewPicksItem.discountPct)),
);

const itemSchema = v.object({
  target: createUncheckedSchema<ItemTarget>(),
  collabId: v.nullable(v.string()),
  eventId: v.nullable(v.string()),
  articleId: v.nullable(v.string()),
  image: optionalPhotoSchema,
  title: createTextSchema(limits.NewPicksItem.title),
  subtitle: createTextSchema(limits.NewPicksItem.subtitle),
  discountPct: discountSchema,
  startsAt: allowBlank(createDateTimeSchema()),
  endsAt: allowBlank(createDateTimeSchema()),
});

export const sectionSchema = v.object({
  /** The saved section that the other fields were edited from. */
  base: createUncheckedSchema<ManagedPicksSection | null>(),
  kind: createUncheckedSchema<PicksSectionKind>(),
  title: createTextSchema(limits.NewPicksSection.title),
  titleKo: allowBlank(createTextSchema(limits.NewPicksSection.titleKo)),
  categoryId: allowBlank(v.string()),
  active: v.boolean(),
  items: v.array(itemSchema),
});

export type ItemValues = v.InferInput<typeof itemSchema>;
export type SectionValues = v.InferInput<typeof sectionSchema>;
export type SectionControl = Control<SectionValues, unknown, v.InferOutput<typeof sectionSchema>>;
export type TargetSelection = Pick<ItemValues, 'target'> &
  ({ collabId: string } | { eventId: string } | { articleId: string });

export function buildNewItemValues(selection: TargetSelection): ItemValues {
  return {
    collabId: null,
    eventId: null,
    articleId: null,
    image: null,
    title: '',
    subtitle: '',
    discountPct: '',
    startsAt: '',
    endsAt: '',
    ...selection,
  };
}

function buildItemValues({
  status,
  targetTitle,
  targetImage,
  priceKrw,
  ...item
}: ManagedPicksItem): ItemValues {
  return {
    ...item,
    target: {
      title: targetTitle,
      image: targetImage,
      priceKrw,
      isAvailable: status !== 'unavailable',
    },
    discountPct: item.discountPct?.toString() ?? '',
    startsAt: item.startsAt ?? '',
    endsAt: item.endsAt ?? '',
  };
}

export function buildNewSectionValues(kind: PicksSectionKind): SectionValues {
  const getDefaultTitle = (language: Language): string =>
    kind === 'category' ? '' : i18n.getFixedT(language, 'studio')(`picks.kinds.${kind}.title`);
  return {
    base: null,
    kind,
    title: getDefaultTitle('en'),
    titleKo: getDefaultTitle('ko'),
    categoryId: '',
    active: true,
    items: [],
  };
}

export function buildSectionValues(section: ManagedPicksSection): SectionValues {
  return {
    base: section,
    kind: section.kind,
    title: section.title,
    titleKo: section.titleKo ?? '',
    categoryId: section.categoryId ?? '',
    active: section.active,
    items: section.items.map(buildItemValues),
  };
}

export async function buildItemBody(
  item: v.InferOutput<typeof itemSchema>,
  uploadPhoto: (photo: FormPhoto) => Promise<string>,
): Promise<NewPicksItem> {
  const { collabId, eventId, articleId, title, subtitle, discountPct, startsAt, endsAt } = item;
  const imageUrl = item.image && (await uploadPhoto(item.image));
  return { collabId, eventId, articleId, imageUrl, title, subtitle, discountPct, startsAt, endsAt };
}
