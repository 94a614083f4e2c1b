import type { Control, UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { limits } from '@/api/generated/limits.gen';
import type {
  Article,
  CollabSummary,
  NewArticle,
  NewArticleBlock,
} from '@/api/generated/types.gen';
import { createTextSchema, optionalPhotoSchema } from '@/components/form/schemas';
import type { FormPhoto } from '@/components/photos/formPhoto';

const blockLimits = limits.NewArticleBlock;

/** A block can be blank in the form. `buildArticleBody` omits it. */
function createBlockTextSchema({ maxLength }: { maxLength: number }): z.ZodType<string, string> {
  return createTextSchema({ maxLength });
}

/** `collab` is null while the collab `collabId` is unpublished, or `collabId` is empty. */
const collabReferenceSchema = z.object({
  collabId: z.string(),
  collab: z.custom<CollabSummary | null>(),
});

const blockSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('heading'), text: createBlockTextSchema(blockLimits.heading.text) }),
  z.object({
    type: z.literal('paragraph'),
    text: createBlockTextSchema(blockLimits.paragraph.text),
  }),
  z.object({ type: z.literal('tip'), text: createBlockTextSchema(blockLimits.tip.text) }),
  z.object({
    type: z.literal('quote'),
    text: createBlockTextSchema(blockLimits.quote.text),
    attribution: createBlockTextSchema(blockLimits.quote.attribution),
  }),
  z.object({
    type: z.literal('image'),
    image: optionalPhotoSchema,
    caption: createBlockTextSchema(blockLimits.image.caption),
  }),
  collabReferenceSchema.extend({ type: z.literal('collab') }),
]);

export const articleSchema = z.object({
  /** The saved article that the other fields were edited from. A stored draft includes it. */
  base: z.custom<Article | null>(),
  cover: optionalPhotoSchema,
  title: createTextSchema(limits.NewArticle.title),
  subtitle: createTextSchema(limits.NewArticle.subtitle),
  blocks: z.array(blockSchema),
  linkedCollabs: z.array(collabReferenceSchema),
});

export type CollabReference = z.input<typeof collabReferenceSchema>;
export type BlockValues = z.input<typeof blockSchema>;
export type ArticleValues = z.input<typeof articleSchema>;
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
