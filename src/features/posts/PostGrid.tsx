import type { ReactElement, ReactNode } from 'react';

import type { PostCard } from '@/api/generated/types.gen';
import { PaginatedList } from '@/components/PaginatedList';
import { Skeleton } from '@/components/ui/Skeleton';
import { DEFAULT_FRAME_RATIO } from '@/features/posts/frameRatio';
import { PostCover } from '@/features/posts/PostCover';
import { PostTile, PostTileSkeleton } from '@/features/posts/PostTile';
import type { CursorList } from '@/query/useCursorList';
import { radii } from '@/theme/tokens';

const COVER_SHAPE = { aspectRatio: DEFAULT_FRAME_RATIO, radius: radii.thumbnail };

interface PostGridProps {
  list: CursorList<PostCard, unknown>;
  header?: ReactNode;
  empty: ReactElement;
}

/** Two masonry columns of posts with their authors and likes. */
export function PostGrid(listProps: PostGridProps): ReactElement {
  return (
    <PaginatedList
      layout="masonry"
      renderItem={(post) => <PostTile post={post} />}
      skeleton={<PostTileSkeleton />}
      {...listProps}
    />
  );
}

/** Three columns of covers, for the posts of one member. */
export function PostCoverGrid(listProps: PostGridProps): ReactElement {
  return (
    <PaginatedList
      layout="tiles"
      renderItem={(post) => <PostCover post={post} {...COVER_SHAPE} />}
      skeleton={<Skeleton {...COVER_SHAPE} />}
      {...listProps}
    />
  );
}
