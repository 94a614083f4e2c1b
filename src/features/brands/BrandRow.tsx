import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { BrandCard } from '@/api/generated/types.gen';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { useBrandSubtitle } from '@/features/brands/useBrandSubtitle';
import { FollowButton } from '@/features/follows/FollowButton';

/** Below this window width the kind and the count do not fit one line beside a Follow button. */
const MIN_WIDTH_FOR_KIND = 380;

interface BrandRowProps extends Partial<ListRowProps> {
  brand: BrandCard;
}

/** By default a press opens the brand's page. */
export function BrandRow({ brand, ...rowProps }: BrandRowProps): ReactElement {
  const subtitle = useBrandSubtitle(brand);
  return (
    <ListRow
      title={brand.name}
      subtitle={subtitle}
      leading={<Avatar photo={brand.logo} name={brand.name} />}
      onPress={() => router.push(`/brands/${brand.id}`)}
      {...rowProps}
    />
  );
}

export function FollowableBrandRow({ brand, ...rowProps }: BrandRowProps): ReactElement {
  const { t } = useTranslation('follows');
  const fullSubtitle = useBrandSubtitle(brand);
  const isWindowNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_KIND;
  return (
    <BrandRow
      brand={brand}
      subtitle={isWindowNarrow ? t('followerCount', { count: brand.followerCount }) : fullSubtitle}
      action={<FollowButton type="brand" target={brand} name={brand.name} />}
      {...rowProps}
    />
  );
}
