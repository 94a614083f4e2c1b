import { keepPreviousData } from '@tanstack/react-query';

import {
  searchBrandsInfiniteOptions,
  searchCollabsInfiniteOptions,
  searchListingsInfiniteOptions,
  searchPostsInfiniteOptions,
  searchUsersInfiniteOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import type {
  BrandPreview,
  CollabCard,
  ListingCard,
  PostCard,
  UserCard,
} from '@/api/generated/types.gen';
import { useCursorList, type CursorList } from '@/query/useCursorList';

/** The previous results stay while the next ones load, and a repeated query is sent again. */
const SEARCH_OPTIONS = { placeholderData: keepPreviousData, staleTime: 0 };

export function useCollabSearchList(q: string): CursorList<CollabCard> {
  return useCursorList({ ...searchCollabsInfiniteOptions({ query: { q } }), ...SEARCH_OPTIONS });
}

export function useBrandSearchList(q: string): CursorList<BrandPreview> {
  return useCursorList({ ...searchBrandsInfiniteOptions({ query: { q } }), ...SEARCH_OPTIONS });
}

export function usePostSearchList(q: string): CursorList<PostCard> {
  return useCursorList({ ...searchPostsInfiniteOptions({ query: { q } }), ...SEARCH_OPTIONS });
}

export function useListingSearchList(q: string): CursorList<ListingCard> {
  return useCursorList({ ...searchListingsInfiniteOptions({ query: { q } }), ...SEARCH_OPTIONS });
}

export function useUserSearchList(q: string): CursorList<UserCard> {
  return useCursorList({ ...searchUsersInfiniteOptions({ query: { q } }), ...SEARCH_OPTIONS });
}
