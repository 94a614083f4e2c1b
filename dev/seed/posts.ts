import { createComment, createPost, likeTarget } from '@/api/generated/sdk.gen';

import { uploadArtwork } from '../stack/users';
import type { SeedContext } from './context';
import posts from './data/posts.json';
import { insertBackgroundLikes } from './likes';
import { backdateNotifications } from './notifications';
import { getTimeHoursAgo } from './times';

type PostSeed = (typeof posts)[number];

export async function seedPosts(context: SeedContext): Promise<void> {
  await Promise.all(posts.map((post) => seedPost(context, post)));
}

async function seedPost(context: SeedContext, post: PostSeed): Promise<void> {
  const { key, postedHoursAgo } = post;
  const author = context.getUser(post.authorKey);
  const { data } = await createPost({
    client: author.client,
    body: {
      caption: post.caption,
      photoUrls: await Promise.all(post.artworkNames.map((name) => uploadArtwork(author, name))),
      taggedCollabIds: post.collabKeys.map((collabKey) => context.getId('collab', collabKey)),
    },
  });
  context.addId('post', key, data.id);
  await context.stack.database.query('UPDATE posts SET created_at = $2 WHERE id = $1', [
    data.id,
    getTimeHoursAgo(postedHoursAgo),
  ]);
  await insertBackgroundLikes(context, 'post', key, post.backgroundLikeCount, postedHoursAgo);
  await seedCommenterLikes(context, post);
  await seedComments(context, post);
}

/** The first two commenters also like the post. */
async function seedCommenterLikes(context: SeedContext, post: PostSeed): Promise<void> {
  const id = context.getId('post', post.key);
  const otherComments = post.comments.filter(({ authorKey }) => authorKey !== post.authorKey);
  for (const { authorKey } of otherComments.slice(0, 2)) {
    await likeTarget({ client: context.getUser(authorKey).client, path: { type: 'post', id } });
  }
  await backdateNotifications(context, id, getTimeHoursAgo(post.postedHoursAgo * 0.9));
}

/** Spreads the comments evenly between the post's time and now. */
async function seedComments(context: SeedContext, post: PostSeed): Promise<void> {
  const path = { id: context.getId('post', post.key) };
  const intervalHours = post.postedHoursAgo / (post.comments.length + 1);
  for (const [index, { authorKey, body }] of post.comments.entries()) {
    const { client } = context.getUser(authorKey);
    const { data } = await createComment({ client, path, body: { body } });
    const time = getTimeHoursAgo(post.postedHoursAgo - (index + 1) * intervalHours);
    await context.stack.database.query('UPDATE comments SET created_at = $2 WHERE id = $1', [
      data.id,
      time,
    ]);
    await backdateNotifications(context, data.id, time);
  }
}
