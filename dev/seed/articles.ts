import { createArticle, likeTarget, publishArticle } from '@/api/generated/sdk.gen';
import type { NewArticleBlock } from '@/api/generated/types.gen';

import { uploadArtwork } from '../stack/users';
import type { SeedContext } from './context';
import { articles, type ArticleSeed, type BlockSeed } from './data/articles';
import { insertBackgroundLikes } from './likes';
import { getTimeHoursAgo } from './times';

export async function seedArticles(context: SeedContext): Promise<void> {
  for (const article of articles) {
    const id = await createDraft(context, article);
    context.addId('article', article.key, id);
    if (!article.publication) continue;
    const { hoursAgo, likeCount } = article.publication;
    await publishArticle({ client: context.getUser('editor').client, path: { id }, body: {} });
    await context.stack.database.query(
      'UPDATE articles SET created_at = $2, updated_at = $2, published_at = $2 WHERE id = $1',
      [id, getTimeHoursAgo(hoursAgo)],
    );
    await insertBackgroundLikes(context, 'article', article.key, likeCount, hoursAgo);
  }
  await likeTarget({
    client: context.getUser('member').client,
    path: { type: 'article', id: context.getId('article', 'moon') },
  });
}

async function createDraft(context: SeedContext, article: ArticleSeed): Promise<string> {
  const editor = context.getUser('editor');
  const { data } = await createArticle({
    client: editor.client,
    body: {
      title: article.title,
      subtitle: article.subtitle,
      coverUrl: await uploadArtwork(editor, article.coverArtwork),
      blocks: await Promise.all(article.blocks.map((block) => buildBlock(context, block))),
      linkedCollabIds: article.collabKeys.map((key) => context.getId('collab', key)),
    },
  });
  return data.id;
}

async function buildBlock(context: SeedContext, block: BlockSeed): Promise<NewArticleBlock> {
  if (block.type === 'collab')
    return { type: 'collab', collabId: context.getId('collab', block.collabKey) };
  if (block.type !== 'image') return block;
  const imageUrl = await uploadArtwork(context.getUser('editor'), block.artwork);
  return { type: 'image', imageUrl, caption: block.caption };
}
