import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BrandPreview } from '@/api/generated/types.gen';
import { Card } from '@/components/ui/Card';
import { Photo } from '@/components/ui/Photo';
import { Pressable } from '@/components/ui/Pressable';
import { Skeleton } from '@/components/ui/Skeleton';
import { FollowableBrandRow } from '@/features/brands/BrandRow';
import { createStyles } from '@/theme/createStyles';
import { radii, sizes, spacing } from '@/theme/tokens';

const IMAGE_INDEXES = [0, 1, 2];
const IMAGE_ROW_ASPECT_RATIO = 2.7;

export function BrandPreviewCard({ brand }: { brand: BrandPreview }): ReactElement {
  const { t } = useTranslation('discover');
  const styles = useStyles();
  return (
    <Card>
      <FollowableBrandRow brand={brand} isCompact />
      {brand.recentImages.length > 0 && (
        <Pressable
          role="link"
          aria-label={t('collabsOf', { name: brand.name })}
          feedback="fade"
          onPress={() => router.push(`/brands/${brand.id}`)}
          style={styles.imageRow}
        >
          {IMAGE_INDEXES.map((index) => (
            <Photo key={index} photo={brand.recentImages[index]} style={styles.image} />
          ))}
        </Pressable>
      )}
    </Card>
  );
}

export function BrandPreviewSkeleton(): ReactElement {
  return (
    <Card>
      <Skeleton width="60%" height={sizes.touchTarget} radius={radii.thumbnail} />
      <Skeleton aspectRatio={IMAGE_ROW_ASPECT_RATIO} radius={radii.thumbnail} />
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  imageRow: {
    aspectRatio: IMAGE_ROW_ASPECT_RATIO,
    flexDirection: 'row',
    gap: spacing.xxs,
    overflow: 'hidden',
    borderRadius: radii.thumbnail,
  },
  image: { flex: 1, backgroundColor: colors.surfaceMuted },
}));
