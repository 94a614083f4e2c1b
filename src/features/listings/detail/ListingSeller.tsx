import type { ReactElement } from 'react';

import type { ListingSectionProps } from '@/features/listings/detail/sectionProps';
import { SellerCard } from '@/features/reviews/SellerCard';

export function ListingSeller({ listing }: ListingSectionProps): ReactElement {
  return <SellerCard seller={listing.seller} />;
}
