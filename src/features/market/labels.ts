import { useTranslation } from 'react-i18next';

import type { Category, ListingCondition } from '@/api/generated/types.gen';
import type { Option } from '@/components/ui/types';

export const LISTING_STATUSES = ['active', 'reserved', 'sold'] as const;

/** The size that every category accepts. */
const OTHER_SIZE = 'Other';
const FREE_SIZE = 'FREE';

interface ListingLabels {
  formatSize: (size: string) => string;
  formatCondition: (condition: ListingCondition) => string;
  /** `Up to ₩100,000`, `₩100,000 and up`, both bounds, or `Any price`. */
  formatPriceRange: (min: number | null, max: number | null) => string;
  listSizeOptions: (categories: readonly Category[]) => Option<string>[];
}

/** The distinct sizes of `categories`, followed by "Other". */
export function listSizes(categories: readonly Category[]): string[] {
  return [...new Set([...categories.flatMap((category) => category.sizes), OTHER_SIZE])];
}

export function useListingLabels(): ListingLabels {
  const { t } = useTranslation('market');

  function formatSize(size: string): string {
    if (size === FREE_SIZE) return t('size.free');
    return size === OTHER_SIZE ? t('size.other') : size;
  }

  function formatPriceRange(min: number | null, max: number | null): string {
    if (min === null) return max === null ? t('alerts.anyPrice') : t('filters.priceUpTo', { max });
    return max === null ? t('filters.priceFrom', { min }) : t('filters.priceBetween', { min, max });
  }

  return {
    formatSize,
    formatCondition: (condition) => t(`condition.${condition}`),
    formatPriceRange,
    listSizeOptions: (categories) =>
      listSizes(categories).map((size) => ({ value: size, label: formatSize(size) })),
  };
}
