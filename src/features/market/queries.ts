import {
  keepPreviousData,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  countListingsOptions,
  countListingsQueryKey,
  createListingMutation,
  deleteListingMutation,
  getListingOptions,
  getListingQueryKey,
  listListablePrizesOptions,
  listListablePrizesQueryKey,
  listListingsInfiniteOptions,
  listListingsQueryKey,
  listMyListingsInfiniteOptions,
  listMyListingsQueryKey,
  listSavedListingsInfiniteOptions,
  listSavedListingsQueryKey,
  listUserListingsInfiniteOptions,
  listUserListingsQueryKey,
  setListingStatusMutation,
  updateListingMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import { saveListing, unsaveListing, type Options } from '@/api/generated/sdk.gen';
import type {
  CountListingsData,
  CreateListingData,
  DeleteListingData,
  ListablePrize,
  Listing,
  ListingCard,
  ListingCount,
  ListingStatus,
  ListListingsData,
  OwnListingPage,
  SetListingStatusData,
  UpdateListingData,
} from '@/api/generated/types.gen';
import { useCurrentUser } from '@/features/auth/SessionProvider';
import { patchEntity, removeEntity } from '@/query/entities';
import { useCursorList, type CursorList } from '@/query/useCursorList';
import { useToggleMutation } from '@/query/useToggleMutation';
import { useWriteMutation, type WriteMutation } from '@/query/useWriteMutation';

/** A status or a price can change at any time, so each visit refetches. */
export function useListingQuery(id: string): UseQueryResult<Listing> {
  return useQuery({
    ...getListingOptions({ path: { id } }),
    staleTime: 0,
    meta: { persist: true },
  });
}

/** Only the unfiltered list is cached for offline use. */
export function useListingList(
  query: NonNullable<ListListingsData['query']>,
): CursorList<ListingCard> {
  const isUnfiltered = Object.values(query).every(
    (value) => value === undefined || value === 'newest',
  );
  return useCursorList({
    ...listListingsInfiniteOptions({ query }),
    meta: { persist: isUnfiltered },
  });
}

/** The active listings of a collab, cheapest first. */
export function useCollabListingList(collabId: string): CursorList<ListingCard> {
  return useListingList({ collabId, status: 'active', sort: 'price_asc' });
}

/** Disabled while `query` is undefined. */
export function useListingCountQuery(
  query: CountListingsData['query'],
): UseQueryResult<ListingCount> {
  return useQuery({
    ...countListingsOptions({ query }),
    enabled: query !== undefined,
    placeholderData: keepPreviousData,
  });
}

export function useMyListingList(
  status: ListingStatus,
  keyword?: string,
): CursorList<ListingCard, OwnListingPage> {
  return useCursorList({
    ...listMyListingsInfiniteOptions({ query: { status, q: keyword } }),
    placeholderData: keepPreviousData,
    meta: { persist: keyword === undefined },
  });
}

export function useUserListingList(id: string): CursorList<ListingCard> {
  return useCursorList(listUserListingsInfiniteOptions({ path: { id } }));
}

export function useSavedListingList(): CursorList<ListingCard> {
  return useCursorList({ ...listSavedListingsInfiniteOptions(), meta: { persist: true } });
}

export function useListablePrizesQuery(): UseQueryResult<ListablePrize[]> {
  return useQuery({ ...listListablePrizesOptions(), select: (page) => page.items });
}

/** `mutate(true)` saves the listing and `mutate(false)` removes the save. */
export function useSaveListingMutation(
  id: string,
  onEnabled: () => void,
): WriteMutation<unknown, boolean> {
  return useToggleMutation({
    entityId: id,
    flagField: 'isSaved',
    countField: 'saveCount',
    saveFlag: (isSaved) => (isSaved ? saveListing : unsaveListing)({ path: { id } }),
    invalidates: [listSavedListingsQueryKey()],
    onEnabled,
  });
}

function invalidateListingLists(queryClient: QueryClient, sellerId: string): void {
  const queryKeys = [
    listListingsQueryKey(),
    countListingsQueryKey(),
    listMyListingsQueryKey(),
    listUserListingsQueryKey({ path: { id: sellerId } }),
    listListablePrizesQueryKey(),
  ];
  queryKeys.forEach((queryKey) => void queryClient.invalidateQueries({ queryKey }));
}

/** Caches the response of a write, and refetches the lists that the listing may enter or leave. */
export function storeListing(queryClient: QueryClient, listing: Listing): void {
  const { id, title, status, priceKrw, previousPriceKrw } = listing;
  patchEntity<ListingCard>(queryClient, id, { title, status, priceKrw, previousPriceKrw });
  queryClient.setQueryData(getListingQueryKey({ path: { id } }), listing);
  invalidateListingLists(queryClient, listing.sellerId);
}

export function useCreateListingMutation(): WriteMutation<Listing, Options<CreateListingData>> {
  const queryClient = useQueryClient();
  return useWriteMutation({
    ...createListingMutation(),
    showsError: false,
    onSuccess: (listing) => storeListing(queryClient, listing),
  });
}

export function useUpdateListingMutation(): WriteMutation<Listing, Options<UpdateListingData>> {
  const queryClient = useQueryClient();
  return useWriteMutation({
    ...updateListingMutation(),
    showsError: false,
    onSuccess: (listing) => storeListing(queryClient, listing),
  });
}

export function useListingStatusMutation(): WriteMutation<Listing, Options<SetListingStatusData>> {
  const queryClient = useQueryClient();
  return useWriteMutation({
    ...setListingStatusMutation(),
    onSuccess: (listing) => storeListing(queryClient, listing),
  });
}

export function useDeleteListingMutation(): WriteMutation<void, Options<DeleteListingData>> {
  const queryClient = useQueryClient();
  const user = useCurrentUser();
  return useWriteMutation({
    ...deleteListingMutation(),
    onSuccess: (_response, { path }) => {
      removeEntity(queryClient, path.id);
      invalidateListingLists(queryClient, user.id);
    },
  });
}
