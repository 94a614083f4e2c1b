import { router, type Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Image } from '@/api/generated/types.gen';
import { Card } from '@/components/ui/Card';
import { Photo } from '@/components/ui/Photo';
import { Pressable } from '@/components/ui/Pressable';
import { Skeleton } from '@/components/ui/Skeleton';
import { radii, sizes, spacing } from '@/theme/tokens';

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
      <Skeleton width="60%" height={sizes.touchTarget} radius={radii.thumbnail} />
      <Skeleton aspectRatio={IMAGE_ROW_ASPECT_RATIO} radius={radii.thumbnail} />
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
});
