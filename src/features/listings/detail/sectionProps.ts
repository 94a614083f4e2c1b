import type { Listing } from '@/api/generated/types.gen';
import type { SellerAction } from '@/features/listings/selling/useSellerActions';

export interface ListingSectionProps {
  listing: Listing;
  /** Empty unless the viewer is the seller. */
  sellerActions: SellerAction[];
}
