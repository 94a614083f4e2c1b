import { useLocalSearchParams } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Listing } from '@/api/generated/types.gen';
import { QueryScreen } from '@/components/QueryView';
import { ShareButton } from '@/components/ShareButton';
import { goBack } from '@/components/ui/goBack';
import { HeroScreen } from '@/components/ui/HeroScreen';
import { MenuButton } from '@/components/ui/MenuButton';
import { Notice } from '@/components/ui/Notice';
import { PhotoCarousel } from '@/components/ui/PhotoCarousel';
import { Skeleton } from '@/components/ui/Skeleton';
import { useCurrentUser } from '@/features/auth/SessionProvider';
import { useBlockActions } from '@/features/blocks/useBlockActions';
import { ListingThreadsSection } from '@/features/chat/ListingThreadsSection';
import { ListingBottomBar } from '@/features/listings/detail/ListingBottomBar';
import { ListingCollab } from '@/features/listings/detail/ListingCollab';
import { ListingDescription } from '@/features/listings/detail/ListingDescription';
import { ListingOverview } from '@/features/listings/detail/ListingOverview';
import { useSellerActions } from '@/features/listings/selling/useSellerActions';
import { useListingQuery } from '@/features/market/queries';
import { HiddenBanner } from '@/features/moderation/HiddenBanner';
import { useReportActions } from '@/features/moderation/useReportActions';
import { SellerCard } from '@/features/reviews/SellerCard';
import { ListingTradeSection } from '@/features/trades/ListingTradeSection';
import { ListingPriceSection } from '@/features/trades/prices/ListingPriceSection';
import { useRefreshEntity } from '@/query/useRefreshEntity';
import { radii, sizes, spacing } from '@/theme/tokens';

const HERO_ASPECT_RATIO = 1.04;
const SECTION_GAP = 20;

export function ListingScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useListingQuery(id);
  return (
    <QueryScreen query={query} skeleton={<ListingSkeleton />}>
      {(listing) => <ListingContent listing={listing} />}
    </QueryScreen>
  );
}

function ListingContent({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation('market');
  const isSeller = useCurrentUser().id === listing.sellerId;
  const refreshListing = useRefreshEntity(listing.id);
  const { listActions, sheets } = useSellerActions(goBack);
  const sellerActions = isSeller ? listActions(listing) : [];
  const reportActions = useReportActions({
    targetType: 'listing',
    targetId: listing.id,
    ownerId: listing.sellerId,
  });
  const blockActions = useBlockActions(listing.seller, goBack);

  return (
    <HeroScreen
      title={listing.title}
      hero={<PhotoCarousel photos={listing.photos} />}
      heroAspectRatio={HERO_ASPECT_RATIO}
      gap={SECTION_GAP}
      actions={
        <>
          <ShareButton title={listing.title} url={listing.shareUrl} />
          <MenuButton actions={[...sellerActions, ...reportActions, ...blockActions]} />
        </>
      }
      footer={<ListingBottomBar listing={listing} sellerActions={sellerActions} />}
      onRefresh={refreshListing}
    >
      {listing.isHidden && <HiddenBanner targetType="listing" targetId={listing.id} />}
      <ListingOverview listing={listing} sellerActions={sellerActions} />
      <ListingTradeSection listing={listing} />
      <ListingThreadsSection listing={listing} />
      <SellerCard seller={listing.seller} />
      <ListingPriceSection listing={listing} />
      <ListingDescription listing={listing} />
      <ListingCollab listing={listing} isSeller={isSeller} />
      {!isSeller && (
        <Notice
          icon={ShieldCheck}
          title={t('detail.safetyTitle')}
          message={t('detail.safetyMessage')}
        />
      )}
      {sheets}
    </HeroScreen>
  );
}

function ListingSkeleton(): ReactElement {
  return (
    <HeroScreen
      heroAspectRatio={HERO_ASPECT_RATIO}
      gap={spacing.md}
      footer={<Skeleton height={sizes.button} radius={radii.button} />}
    >
      <Skeleton width={120} height={24} />
      <Skeleton width="72%" height={26} />
      <Skeleton width="52%" />
      <Skeleton height={72} radius={radii.card} />
      <Skeleton width="36%" height={20} />
      <Skeleton />
      <Skeleton width="64%" />
    </HeroScreen>
  );
}
