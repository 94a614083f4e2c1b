import type { Comment, Post } from '@/api/generated/types.gen';

import { buildId } from './id';
import { buildImage } from './image';

export function buildPost(overrides: Partial<Post> = {}): Post {
  const { id = buildId(), authorId = buildId(), taggedCollabs = [] } = overrides;
  return {
    id,
    authorId,
    author: {
      id: authorId,
      nickname: 'hyun_fit',
      avatar: null,
      followerCount: 12,
      isFollowing: false,
    },
    photos: [buildImage()],
    caption: 'Trench season',
    taggedCollabs,
    taggedCollabIds: taggedCollabs.map((collab) => collab.id),
    tags: taggedCollabs.map((collab) => ({ id: collab.id, title: collab.title, cover: null })),
    likeCount: 0,
    isLiked: false,
    commentCount: 0,
    hidden: false,
    shareUrl: `https://api.example.com/share/post/${id}`,
    createdAt: '2027-01-08T03:00:00Z',
    editedAt: null,
    ...overrides,
  };
}

export function buildComment(overrides: Partial<Comment> = {}): Comment {
  const { authorId = buildId() } = overrides;
  return {
    id: buildId(),
    postId: buildId(),
    authorId,
    author: { id: authorId, nickname: 'mingle', avatar: null },
    body: 'That coat with those runners!',
    isHidden: false,
    deleted: false,
    createdAt: '2027-01-08T04:00:00Z',
    ...overrides,
  };
}
