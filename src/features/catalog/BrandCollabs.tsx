import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CollabCard } from '@/api/generated/types.gen';
import { NextPageStatus } from '@/components/PaginatedList';
import { QueryView } from '@/components/QueryView';
import { Section } from '@/components/ui/Section';
import { StateView } from '@/components/ui/StateView';
import { Text } from '@/components/ui/Text';
import { TileGrid } from '@/components/ui/TileGrid';
import { CollabTile, CollabTileSkeleton } from '@/features/collabs/CollabTile';
import { formatNumber } from '@/lib/numbers';
import type { CursorList } from '@/query/useCursorList';

interface BrandCollabsProps {
  list: CursorList<CollabCard>;
  totalCount: number;
  onLoadMore: () => void;
}

export function BrandCollabs({
  list: { items, query },
  totalCount,
  onLoadMore,
}: BrandCollabsProps): ReactElement {
  const { t } = useTranslation('brands');
  return (
    <Section
      title={t('page.collabs')}
      trailing={
        totalCount > 0 && (
          <Text variant="bodyStrong" tone="secondary">
            {formatNumber(totalCount)}
          </Text>
        )
      }
    >
      <QueryView query={query} skeleton={<BrandCollabsSkeleton />} isCompact>
        {() =>
          items.length === 0 ? (
            <StateView
              kind="empty"
              title={t('page.empty.title')}
              message={t('page.empty.message')}
              isCompact
            />
          ) : (
            <TileGrid>
              {items.map((collab) => (
                <CollabTile key={collab.id} collab={collab} isInGrid />
              ))}
            </TileGrid>
          )
        }
      </QueryView>
      {query.hasNextPage && (
        <NextPageStatus hasFailed={query.isError && !query.isFetching} onRetry={onLoadMore} />
      )}
    </Section>
  );
}

export function BrandCollabsSkeleton(): ReactElement {
  return (
    <TileGrid>
      <CollabTileSkeleton isInGrid />
      <CollabTileSkeleton isInGrid />
    </TileGrid>
  );
}
