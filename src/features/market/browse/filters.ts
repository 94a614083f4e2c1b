import type {
  CollabSummary,
  CountListingsData,
  ListingStatus,
  ListListingsData,
} from '@/api/generated/types.gen';

export type ListingSort = NonNullable<NonNullable<ListListingsData['query']>['sort']>;

export interface ListingFilters {
  /** A collab implies its category, so `categoryId` is null while it is set. */
  collab: CollabSummary | null;
  categoryId: string | null;
  sizes: string[];
  minPrice: number | null;
  maxPrice: number | null;
  status: ListingStatus | null;
}

export const NO_FILTERS: ListingFilters = {
  collab: null,
  categoryId: null,
  sizes: [],
  minPrice: null,
  maxPrice: null,
  status: null,
};

type Scope = Pick<ListingFilters, 'collab' | 'categoryId'>;

export function getScopeCategoryId({ collab, categoryId }: Scope): string | null {
  return collab?.categoryId ?? categoryId;
}

/** Sets the collab or the category. A change from one category to another clears the sizes. */
export function applyScope<Filters extends Scope & Pick<ListingFilters, 'sizes'>>(
  filters: Filters,
  { collab = null, categoryId = null }: Partial<Scope>,
): Filters {
  const previousId = getScopeCategoryId(filters);
  const keepsSizes =
    previousId === null || previousId === getScopeCategoryId({ collab, categoryId });
  return { ...filters, collab, categoryId, sizes: keepsSizes ? filters.sizes : [] };
}

/** The `size` parameter is one CSV record. */
function quoteSize(size: string): string {
  return /[",]/.test(size) ? `"${size.replaceAll('"', '""')}"` : size;
}

export function buildFilterQuery(
  filters: ListingFilters,
  keyword: string | undefined,
): NonNullable<CountListingsData['query']> {
  return {
    q: keyword,
    collabId: filters.collab?.id,
    categoryId: filters.categoryId ?? undefined,
    size: filters.sizes.map(quoteSize).join(',') || undefined,
    minPrice: filters.minPrice ?? undefined,
    maxPrice: filters.maxPrice ?? undefined,
    status: filters.status ?? undefined,
  };
}
