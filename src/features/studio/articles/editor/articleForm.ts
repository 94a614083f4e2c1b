import type { Control, UseFormReturn } from 'react-hook-form';
import * as v from 'valibot';

import { limits } from '@/api/generated/limits.gen';
import type {
  Article,
  CollabSummary,
  NewArticle,
  NewArticleBlock,
} from '@/api/generated/types.gen';
import {
  createTextSchema,
  createUncheckedSchema,
  optionalPhotoSchema,
} from '@/components/form/schemas';
import type { FormPhoto } from '@/components/photos/formPhoto';

const blockLimits = limits.NewArticleBlock;

/** A block can be blank in the form. `buildArticleBody` omits it. */
function createBlockTextSchema({ maxLength }: { maxLength: number }): v.GenericSchema<string> {
  return createTextSchema({ maxLength });
}

/** `collab` is null while the collab `collabId` is unpublished, or `collabId` is empty. */
const collabReferenceSchema = v.object({
  collabId: v.string(),
  collab: createUncheckedSchema<CollabSummary | null>(),
});

const blockSchema = v.variant('type', [
  v.object({ type: v.literal('heading'), text: createBlockTextSchema(blockLimits.heading.text) }),
  v.object({
    type: v.literal('paragraph'),
    text: createBlockTextSchema(blockLimits.paragraph.text),
  }),
  v.object({ type: v.literal('tip'), text: createBlockTextSchema(blockLimits.tip.text) }),
  v.object({
    type: v.literal('quote'),
    text: createBlockTextSchema(blockLimits.quote.text),
    attribution: createBlockTextSchema(blockLimits.quote.attribution),
  }),
  v.object({
    type: v.literal('image'),
    image: optionalPhotoSchema,
    caption: createBlockTextSchema(blockLimits.image.caption),
  }),
  v.object({ type: v.literal('collab'), ...collabReferenceSchema.entries }),
]);

export const articleSchema = v.object({
  /** The saved article that the other fields were edited from. A stored draft includes it. */
  base: createUncheckedSchema<Article | null>(),
  cover: optionalPhotoSchema,
  title: createTextSchema(limits.NewArticle.title),
  subtitle: createTextSchema(limits.NewArticle.subtitle),
  blocks: v.array(blockSchema),
  linkedCollabs: v.array(collabReferenceSchema),
});

export type CollabReference = v.InferInput<typeof collabReferenceSchema>;
export type BlockValues = v.InferInput<typeof blockSchema>;
export type ArticleValues = v.InferInput<typeof articleSchema>;
export type ArticleForm = UseFormReturn<ArticleValues>;
export type ArticleControl = Control<ArticleValues>;

type UploadPhoto = (photo: FormPhoto) => Promise<string>;

export function buildArticleValues(article: Article | null): ArticleValues {
  return {
    base: article,
    cover: article?.cover ?? null,
    title: article?.title ?? '',
    subtitle: article?.subtitle ?? '',
    blocks: article?.blocks.length ? article.blocks : [{ type: 'paragraph', text: '' }],
    linkedCollabs: (article?.linkedCollabIds ?? []).map((collabId) => ({
      collabId,
      collab: article?.linkedCollabs.find(({ id }) => id === collabId) ?? null,
    })),
  };
}

export function isBlockBlank(block: BlockValues): boolean {
  return Object.entries(block).every(([name, value]) => name === 'type' || !value);
}

/** Returns null for a block without its text, photo or collab. */
async function buildBlock(
  block: BlockValues,
  uploadPhoto: UploadPhoto,
): Promise<NewArticleBlock | null> {
  switch (block.type) {
    case 'image':
      if (!block.image) return null;
      return { type: 'image', imageUrl: await uploadPhoto(block.image), caption: block.caption };
    case 'collab':
      return block.collabId ? { type: 'collab', collabId: block.collabId } : null;
    default:
      return block.text.trim() ? block : null;
  }
}

export async function buildArticleBody(
  { title, subtitle, cover, blocks, linkedCollabs }: ArticleValues,
  uploadPhoto: UploadPhoto,
): Promise<NewArticle> {
  const requestBlocks = await Promise.all(blocks.map((block) => buildBlock(block, uploadPhoto)));
  return {
    title,
    subtitle,
    coverUrl: cover && (await uploadPhoto(cover)),
    blocks: requestBlocks.filter((block) => block !== null),
    linkedCollabIds: linkedCollabs.map(({ collabId }) => collabId),
  };
}
