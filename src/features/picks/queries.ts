import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getPicksOptions, getPicksSectionOptions } from '@/api/generated/@tanstack/react-query.gen';
import type { Picks, PicksSection } from '@/api/generated/types.gen';

export function usePicksQuery(): UseQueryResult<Picks> {
  return useQuery({ ...getPicksOptions(), meta: { persist: true } });
}

export function usePicksSectionQuery(id: string): UseQueryResult<PicksSection> {
  return useQuery({ ...getPicksSectionOptions({ path: { id } }), staleTime: 0 });
}
