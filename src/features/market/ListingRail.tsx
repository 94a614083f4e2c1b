import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ListingCard } from '@/api/generated/types.gen';
import { Rail } from '@/components/ui/Rail';
import { ListingTile } from '@/features/market/ListingTile';

const MAX_TILE_COUNT = 8;

export function ListingRail({ listings }: { listings: ListingCard[] }): ReactElement {
  return (
    <Rail>
      {listings.slice(0, MAX_TILE_COUNT).map((listing) => (
        <View key={listing.id} style={styles.item}>
          <ListingTile listing={listing} />
        </View>
      ))}
    </Rail>
  );
}

const styles = StyleSheet.create({
  item: { width: 156 },
});
