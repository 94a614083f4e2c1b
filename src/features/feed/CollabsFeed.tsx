import type { ReactElement } from 'react';

import { PaginatedList } from '@/components/PaginatedList';
import { CollabCard, CollabCardSkeleton } from '@/features/collabs/CollabCard';
import { useCollabList } from '@/features/collabs/queries';
import { EmptyFeedView } from '@/features/feed/EmptyFeedView';

export function CollabsFeed(): ReactElement {
  const list = useCollabList();
  return (
    <PaginatedList
      list={list}
      layout="cards"
      renderItem={(collab) => <CollabCard collab={collab} />}
      skeleton={<CollabCardSkeleton />}
      empty={<EmptyFeedView reason="noCollabs" />}
    />
  );
}
