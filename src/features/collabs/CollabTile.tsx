import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { CollabSummary } from '@/api/generated/types.gen';
import { Badge } from '@/components/ui/Badge';
import { Photo } from '@/components/ui/Photo';
import { Pressable } from '@/components/ui/Pressable';
import { Scrim } from '@/components/ui/Scrim';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/components/useFormat';
import { radii, spacing } from '@/theme/tokens';

const TILE_ASPECT_RATIO = 3 / 4;

interface TileLayoutProps {
  /** Fills a grid cell. By default the tile has the width of an item in a Rail. */
  isInGrid?: boolean;
}

export function CollabTile({
  collab,
  isInGrid = false,
}: TileLayoutProps & { collab: CollabSummary }): ReactElement {
  const { t } = useTranslation('collabs');
  const { formatWon } = useFormat();
  return (
    <Pressable
      role="link"
      onPress={() => router.push(`/collabs/${collab.id}`)}
      style={!isInGrid && styles.railItem}
    >
      <Photo photo={collab.images[0]} style={styles.photo}>
        <Scrim size="compact">
          <Text variant="labelStrong" tone="onPhoto" numberOfLines={2}>
            {collab.title}
          </Text>
          <Text variant="numeric" tone="onPhoto" numberOfLines={1} adjustsFontSizeToFit>
            {collab.priceKrw === null ? t('priceUnknown') : formatWon(collab.priceKrw)}
          </Text>
        </Scrim>
        {collab.isLimited && <Badge label={t('limited')} tone="photoLight" style={styles.badge} />}
      </Photo>
    </Pressable>
  );
}

export function CollabTileSkeleton({ isInGrid = false }: TileLayoutProps): ReactElement {
  return (
    <Skeleton
      aspectRatio={TILE_ASPECT_RATIO}
      radius={radii.card}
      style={!isInGrid && styles.railItem}
    />
  );
}

const styles = StyleSheet.create({
  railItem: { width: 156 },
  photo: { aspectRatio: TILE_ASPECT_RATIO, borderRadius: radii.card },
  badge: { margin: spacing.sm },
});
