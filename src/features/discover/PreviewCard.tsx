import { router, type Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Image } from '@/api/generated/types.gen';
import { Card } from '@/components/ui/Card';
import { Photo } from '@/components/ui/Photo';
import { Pressable } from '@/components/ui/Pressable';
import { Skeleton } from '@/components/ui/Skeleton';
import { AVATAR_RADIUS_RATIO, radii, sizes, spacing } from '@/theme/tokens';

const MAX_IMAGE_COUNT = 3;
/** By image count. The images share the row's width, so fewer of them need a taller row. */
const ROW_ASPECT_RATIOS: Record<number, number> = { 1: 4 / 3, 2: 1.8, 3: 2.7 };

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
  const visibleImages = images.slice(0, MAX_IMAGE_COUNT);
  return (
    <Card>
      {children}
      {visibleImages.length > 0 && (
        <Pressable
          role="link"
          aria-label={imagesLabel}
          feedback="fade"
          onPress={() => router.push(href)}
          style={[styles.imageRow, { aspectRatio: ROW_ASPECT_RATIOS[visibleImages.length] }]}
        >
          {visibleImages.map((image, index) => (
            <Photo key={index} photo={image} style={styles.cell} />
          ))}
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
      <View style={[styles.imageRow, { aspectRatio: ROW_ASPECT_RATIOS[MAX_IMAGE_COUNT] }]}>
        {Array.from({ length: MAX_IMAGE_COUNT }, (_, index) => (
          <Skeleton key={index} height="100%" style={styles.cell} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  imageRow: { flexDirection: 'row', gap: spacing.xs },
  cell: { flex: 1, borderRadius: radii.badge },
  skeletonRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  skeletonTexts: { flex: 1, gap: spacing.sm },
});
