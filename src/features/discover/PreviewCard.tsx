import { router, type Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Image } from '@/api/generated/types.gen';
import { Card } from '@/components/ui/Card';
import { Photo } from '@/components/ui/Photo';
import { Pressable } from '@/components/ui/Pressable';
import { Skeleton } from '@/components/ui/Skeleton';
import { AVATAR_RADIUS_RATIO, radii, sizes, spacing } from '@/theme/tokens';

const IMAGE_INDEXES = [0, 1, 2];
const IMAGE_ROW_ASPECT_RATIO = 2.7;

interface PreviewCardProps {
  images: Image[];
  /** The accessible name of the images, which link to `href`. */
  imagesLabel: string;
  href: Href;
  children: ReactNode;
}

/** The row of a brand or member above up to three of their recent images. */
export function PreviewCard({
  images,
  imagesLabel,
  href,
  children,
}: PreviewCardProps): ReactElement {
  return (
    <Card>
      {children}
      {images.length > 0 && (
        <Pressable
          role="link"
          aria-label={imagesLabel}
          feedback="fade"
          onPress={() => router.push(href)}
          style={styles.imageRow}
        >
          {IMAGE_INDEXES.map((index) =>
            images[index] ? (
              <Photo key={index} photo={images[index]} style={styles.cell} />
            ) : (
              <View key={index} style={styles.cell} />
            ),
          )}
        </Pressable>
      )}
    </Card>
  );
}

export function PreviewCardSkeleton(): ReactElement {
  return (
    <Card>
      <View style={styles.skeletonRow}>
        <Skeleton
          width={sizes.touchTarget}
          height={sizes.touchTarget}
          radius={sizes.touchTarget * AVATAR_RADIUS_RATIO}
        />
        <View style={styles.skeletonTexts}>
          <Skeleton width="48%" />
          <Skeleton width="64%" height={12} />
        </View>
      </View>
      <View style={styles.imageRow}>
        {IMAGE_INDEXES.map((index) => (
          <Skeleton key={index} height="100%" style={styles.cell} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  imageRow: {
    aspectRatio: IMAGE_ROW_ASPECT_RATIO,
    flexDirection: 'row',
    gap: spacing.xs,
  },
  cell: { flex: 1, borderRadius: radii.badge },
  skeletonRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  skeletonTexts: { flex: 1, gap: spacing.sm },
});
