import type { ReactElement } from 'react';

import type { FeedItem } from '@/api/generated/types.gen';
import { PaginatedList } from '@/components/PaginatedList';
import { useQueryFailure } from '@/components/QueryView';
import { useCurrentUser } from '@/features/auth/SessionProvider';
import { CollabCard, CollabCardSkeleton } from '@/features/collabs/CollabCard';
import { EmptyFeedView } from '@/features/feed/EmptyFeedView';
import { FollowedBrandsRail } from '@/features/feed/FollowedBrandsRail';
import { useFollowingFeed } from '@/features/feed/queries';
import { PostCard } from '@/features/posts/PostCard';

function renderFeedItem(item: FeedItem): ReactElement {
  switch (item.type) {
    case 'collab':
      return <CollabCard collab={item.collab} />;
    case 'post':
      return <PostCard post={item.post} />;
  }
}

export function FollowingFeed(): ReactElement {
  const list = useFollowingFeed();
  const failure = useQueryFailure(list.query);
  const hasFollows = useCurrentUser().followingCount > 0 || list.items.length > 0;
  return (
    <PaginatedList
      list={list}
      layout="cards"
      header={hasFollows && !failure && <FollowedBrandsRail />}
      renderItem={renderFeedItem}
      getItemType={(item) => item.type}
      skeleton={<CollabCardSkeleton />}
      empty={<EmptyFeedView reason={hasFollows ? 'noUpdates' : 'noFollows'} />}
    />
  );
}
