import { LinearGradient } from 'expo-linear-gradient';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Brand } from '@/api/generated/types.gen';
import { QueryScreen } from '@/components/QueryView';
import { ShareButton } from '@/components/ShareButton';
import { HeroScreen } from '@/components/ui/HeroScreen';
import { Photo } from '@/components/ui/Photo';
import { Skeleton } from '@/components/ui/Skeleton';
import { useBrandQuery } from '@/features/brands/queries';
import { BrandCollabs, BrandCollabsSkeleton } from '@/features/catalog/BrandCollabs';
import { BrandProfile, BrandProfileSkeleton } from '@/features/catalog/BrandProfile';
import { useCollabList } from '@/features/collabs/queries';
import { BrandEventsSection } from '@/features/events/LinkedEventsSection';
import { useRefreshEntity } from '@/query/useRefreshEntity';
import { fixedColors } from '@/theme/colors';

const COVER_ASPECT_RATIO = 1.75;

export function BrandScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useBrandQuery(id);
  const collabs = useCollabList({ brandId: id });
  const refreshBrand = useRefreshEntity(id);

  function loadMoreCollabs(): void {
    const { hasNextPage, fetchStatus } = collabs.query;
    if (hasNextPage && fetchStatus === 'idle') void collabs.query.fetchNextPage();
  }

  return (
    <QueryScreen query={query} skeleton={<BrandSkeleton />}>
      {(brand) => (
        <HeroScreen
          title={brand.name}
          hero={<BrandCover brand={brand} />}
          heroAspectRatio={COVER_ASPECT_RATIO}
          actions={<ShareButton title={brand.name} url={brand.shareUrl} />}
          onRefresh={refreshBrand}
          onEndReached={collabs.query.isError ? undefined : loadMoreCollabs}
        >
          <BrandProfile brand={brand} />
          <BrandEventsSection brand={brand} />
          <BrandCollabs
            list={collabs}
            totalCount={brand.collabCount}
            onLoadMore={loadMoreCollabs}
          />
        </HeroScreen>
      )}
    </QueryScreen>
  );
}

function BrandCover({ brand }: { brand: Brand }): ReactElement {
  if (brand.cover) return <Photo photo={brand.cover} size="full" style={styles.cover} />;
  return (
    <LinearGradient colors={[fixedColors.logoFront, fixedColors.logoBack]} style={styles.cover} />
  );
}

function BrandSkeleton(): ReactElement {
  return (
    <HeroScreen heroAspectRatio={COVER_ASPECT_RATIO}>
      <BrandProfileSkeleton />
      <Skeleton width="28%" height={20} />
      <BrandCollabsSkeleton />
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  cover: { flex: 1 },
});
