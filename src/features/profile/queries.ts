import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import {
  getProfileOptions,
  getProfileQueryKey,
  listFollowedUsersInfiniteOptions,
  listFollowersInfiniteOptions,
  listMyLikesInfiniteOptions,
  updateAccountMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import type { Options } from '@/api/generated/sdk.gen';
import type {
  Account,
  LikedItem,
  Profile,
  UpdateAccountData,
  UserCard,
} from '@/api/generated/types.gen';
import { useCurrentUser, useSession } from '@/features/auth/SessionProvider';
import type { LikeTargetType } from '@/features/likes/queries';
import { patchEntity } from '@/query/entities';
import { useCursorList, type CursorList } from '@/query/useCursorList';
import { useWriteMutation, type WriteMutation } from '@/query/useWriteMutation';

/** Refetches whenever the screen regains focus, because other screens change the counts. */
export function useProfileQuery(id: string): UseQueryResult<Profile> {
  const isFocused = useIsFocused();
  const isCurrentUser = useCurrentUser().id === id;
  return useQuery({
    ...getProfileOptions({ path: { id } }),
    enabled: isFocused,
    staleTime: 0,
    meta: { persist: isCurrentUser },
  });
}

/** Returns `list` with a pull to refresh that also reloads the profile above it. */
export function useProfileRefresh<Item>(userId: string, list: CursorList<Item>): CursorList<Item> {
  const queryClient = useQueryClient();
  const queryKey = getProfileQueryKey({ path: { id: userId } });
  return {
    ...list,
    refresh: () => Promise.all([list.refresh(), queryClient.refetchQueries({ queryKey })]),
  };
}

export function useFollowerList(id: string): CursorList<UserCard> {
  return useCursorList({ ...listFollowersInfiniteOptions({ path: { id } }), staleTime: 0 });
}

/** An unfollowed member stays until the next visit, so that a mistaken press can be undone. */
export function useFollowedUserList(id: string): CursorList<UserCard> {
  return useCursorList({ ...listFollowedUsersInfiniteOptions({ path: { id } }), staleTime: 0 });
}

export function useLikedList(type: LikeTargetType): CursorList<LikedItem> {
  return useCursorList({
    ...listMyLikesInfiniteOptions({ query: { type } }),
    meta: { persist: true },
  });
}

export function useUpdateProfileMutation(): WriteMutation<Account, Options<UpdateAccountData>> {
  const queryClient = useQueryClient();
  const { updateUser } = useSession();
  return useWriteMutation({
    ...updateAccountMutation(),
    showsError: false,
    onSuccess: (account) => {
      const { id, nickname, avatar, bio } = account;
      patchEntity<Account>(queryClient, id, { nickname, avatar, bio });
      return updateUser(account);
    },
  });
}
