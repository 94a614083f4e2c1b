import type { Comment, Post } from '@/api/generated/types.gen';

import { buildComment, buildPost } from '../../builders/post';
import { findById } from '../findById';
import { buildPage } from '../buildPage';
import type { Handlers } from '../server';
import { defineState } from '../state';

export const postState = defineState(() => ({ posts: [] as Post[], comments: [] as Comment[] }));

export const handlers: Handlers = {
  listPosts: ({ query: { collabId, page } }) =>
    buildPage(
      postState.posts.filter((post) => !collabId || post.taggedCollabIds.includes(collabId)),
      page,
    ),
  listUserPosts: ({ path, query }) =>
    buildPage(
      postState.posts.filter((post) => post.authorId === path.id),
      query.page,
    ),
  getPost: ({ path }) => findById(postState.posts, path.id),
  createPost: ({ body }) => {
    const post = buildPost({ caption: body.caption });
    postState.posts.unshift(post);
    return post;
  },
  updatePost: ({ path, body }) => Object.assign(findById(postState.posts, path.id), body),
  deletePost: ({ path }) => {
    postState.posts = postState.posts.filter((post) => post.id !== path.id);
  },
  listComments: ({ query }) => buildPage(postState.comments, query.page),
  createComment: ({ path, body }) => {
    const comment = buildComment({ ...body, postId: path.id });
    postState.comments.push(comment);
    findById(postState.posts, path.id).commentCount += 1;
    return comment;
  },
  deleteComment: ({ path }) => {
    postState.comments = postState.comments.filter((comment) => comment.id !== path.id);
  },
};
