import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import type { Collab } from '@/api/generated/types.gen';
import { QueryScreen } from '@/components/QueryView';
import { ShareButton } from '@/components/ShareButton';
import { StudioButton } from '@/components/StudioButton';
import { HeroScreen } from '@/components/ui/HeroScreen';
import { PhotoCarousel } from '@/components/ui/PhotoCarousel';
import { Skeleton } from '@/components/ui/Skeleton';
import { CollabArticlesSection } from '@/features/articles/CollabArticlesSection';
import { useCurrentUser } from '@/features/auth/SessionProvider';
import { CollabDetails } from '@/features/catalog/CollabDetails';
import { CollabOverview } from '@/features/catalog/CollabOverview';
import { useRecordCollabView } from '@/features/catalog/queries';
import { useCollabFooter } from '@/features/catalog/useCollabFooter';
import { useCollabQuery } from '@/features/collabs/queries';
import { CollabEventsSection } from '@/features/events/LinkedEventsSection';
import { LikeButton } from '@/features/likes/LikeButton';
import { CollabListingsSection } from '@/features/market/CollabListingsSection';
import { CollabPostsSection } from '@/features/posts/CollabPostsSection';
import { CollabPriceSection } from '@/features/trades/prices/CollabPriceSection';
import { useRefreshEntity } from '@/query/useRefreshEntity';
import { radii, spacing } from '@/theme/tokens';

const HERO_ASPECT_RATIO = 0.96;

export function CollabScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCollabQuery(id);
  return (
    <QueryScreen query={query} skeleton={<CollabSkeleton />}>
      {(collab) => <CollabContent collab={collab} />}
    </QueryScreen>
  );
}

function CollabContent({ collab }: { collab: Collab }): ReactElement {
  const footer = useCollabFooter(collab);
  const refreshCollab = useRefreshEntity(collab.id);
  const { brandId } = useCurrentUser();
  const isPartnerManager = brandId !== null && collab.partnerIds.includes(brandId);
  useRecordCollabView(collab.id);
  return (
    <HeroScreen
      title={collab.title}
      hero={<PhotoCarousel photos={collab.images} />}
      heroAspectRatio={HERO_ASPECT_RATIO}
      actions={
        <>
          {isPartnerManager && <StudioButton path={`/studio/collabs/${collab.id}`} />}
          {collab.status === 'published' && (
            <>
              <ShareButton title={collab.title} url={collab.shareUrl} />
              <LikeButton type="collab" target={collab} name={collab.title} />
            </>
          )}
        </>
      }
      footer={footer}
      onRefresh={refreshCollab}
    >
      <CollabOverview collab={collab} />
      <CollabEventsSection collab={collab} />
      <CollabDetails collab={collab} />
      <CollabPostsSection collab={collab} />
      <CollabArticlesSection collab={collab} />
      <CollabPriceSection collab={collab} />
      <CollabListingsSection collab={collab} />
    </HeroScreen>
  );
}

function CollabSkeleton(): ReactElement {
  return (
    <HeroScreen heroAspectRatio={HERO_ASPECT_RATIO} gap={spacing.md}>
      <Skeleton width={64} height={24} />
      <Skeleton width="64%" height={26} />
      <Skeleton width="48%" />
      <Skeleton height={126} radius={radii.card} />
    </HeroScreen>
  );
}
