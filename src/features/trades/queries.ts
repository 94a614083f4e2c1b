import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import {
  completeTradeMutation,
  getAccountQueryKey,
  getPriceHistoryOptions,
  getTradeOptions,
  listMyTradesInfiniteOptions,
  listMyTradesQueryKey,
} from '@/api/generated/@tanstack/react-query.gen';
import type { Options } from '@/api/generated/sdk.gen';
import type {
  CompleteTradeData,
  Listing,
  PriceHistory,
  Trade,
  TradeRole,
} from '@/api/generated/types.gen';
import { storeListing } from '@/features/market/queries';
import { useCursorList, type CursorList } from '@/query/useCursorList';
import { useWriteMutation, type WriteMutation } from '@/query/useWriteMutation';

/** Disabled while `id` is null. The other party can review at any time, so each visit refetches. */
export function useTradeQuery(id: string | null): UseQueryResult<Trade> {
  return useQuery({
    ...getTradeOptions({ path: { id: id ?? '' } }),
    enabled: id !== null,
    staleTime: 0,
    meta: { persist: true },
  });
}

export function useMyTradeList(role: TradeRole | undefined): CursorList<Trade> {
  return useCursorList({
    ...listMyTradesInfiniteOptions({ query: { role } }),
    staleTime: 0,
    meta: { persist: true },
  });
}

export function usePriceHistoryQuery(collabId: string): UseQueryResult<PriceHistory> {
  return useQuery({ ...getPriceHistoryOptions({ path: { id: collabId } }), staleTime: 0 });
}

export function useCompleteTradeMutation(): WriteMutation<Listing, Options<CompleteTradeData>> {
  const queryClient = useQueryClient();
  return useWriteMutation({
    ...completeTradeMutation(),
    showsError: false,
    invalidates: [listMyTradesQueryKey(), getAccountQueryKey()],
    onSuccess: (listing) => storeListing(queryClient, listing),
  });
}
