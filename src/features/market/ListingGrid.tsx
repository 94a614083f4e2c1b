import type { ReactElement, ReactNode } from 'react';

import type { ListingCard } from '@/api/generated/types.gen';
import { PaginatedList } from '@/components/PaginatedList';
import { ListingTile, ListingTileSkeleton } from '@/features/market/ListingTile';
import type { CursorList } from '@/query/useCursorList';

interface ListingGridProps {
  list: CursorList<ListingCard>;
  header?: ReactNode;
  empty: ReactElement;
}

export function ListingGrid(listProps: ListingGridProps): ReactElement {
  return (
    <PaginatedList
      layout="grid"
      renderItem={(listing) => <ListingTile listing={listing} />}
      skeleton={<ListingTileSkeleton />}
      {...listProps}
    />
  );
}
