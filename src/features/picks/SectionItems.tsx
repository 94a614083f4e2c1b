import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PicksSection } from '@/api/generated/types.gen';
import { Rail } from '@/components/ui/Rail';
import { TileGrid } from '@/components/ui/TileGrid';
import { CollabTile } from '@/features/collabs/CollabTile';
import { BannerCarousel } from '@/features/picks/BannerCarousel';
import { DiscountTile } from '@/features/picks/DiscountTile';
import { RisingRow } from '@/features/picks/RisingRow';

const COLLAPSED_RANK_COUNT = 5;

interface SectionItemsProps {
  section: PicksSection;
  /** Lays every item out vertically, for the section's own screen. */
  isExpanded?: boolean;
}

export function SectionItems({
  section: { kind, items },
  isExpanded = false,
}: SectionItemsProps): ReactElement {
  const Tiles = isExpanded ? TileGrid : Rail;
  switch (kind) {
    case 'banner':
      return <BannerCarousel banners={items} />;
    case 'category':
      return (
        <Tiles>
          {items.map(
            ({ collab }) =>
              collab && <CollabTile key={collab.id} collab={collab} isInGrid={isExpanded} />,
          )}
        </Tiles>
      );
    case 'discount':
      return (
        <Tiles>
          {items.map((item) => (
            <DiscountTile key={item.collabId} item={item} isInGrid={isExpanded} />
          ))}
        </Tiles>
      );
    case 'rising':
      return (
        <View>
          {(isExpanded ? items : items.slice(0, COLLAPSED_RANK_COUNT)).map((item, index) => (
            <RisingRow key={item.collabId} item={item} rank={index + 1} />
          ))}
        </View>
      );
  }
}
