import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  getBrandOptions,
  listBrandsInfiniteOptions,
  listFollowedBrandsInfiniteOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import type { Brand, BrandCard, BrandPreview, ListBrandsData } from '@/api/generated/types.gen';
import { useCursorList, type CursorList } from '@/query/useCursorList';

export function useBrandQuery(id: string): UseQueryResult<Brand> {
  return useQuery({ ...getBrandOptions({ path: { id } }), meta: { persist: true } });
}

/** The previous results stay while those of a new `filter` load. */
export function useBrandList(filter: ListBrandsData['query']): CursorList<BrandPreview> {
  return useCursorList({
    ...listBrandsInfiniteOptions({ query: filter }),
    placeholderData: keepPreviousData,
    meta: { persist: !filter?.q },
  });
}

export function useFollowedBrandList(userId: string): CursorList<BrandCard> {
  return useCursorList({
    ...listFollowedBrandsInfiniteOptions({ path: { id: userId } }),
    meta: { persist: true },
  });
}
