import {
  blockUserMutation,
  listBlocksInfiniteOptions,
  listChatPartnersInfiniteOptions,
  unblockUserMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import type { Options } from '@/api/generated/sdk.gen';
import type {
  BlockUserData,
  ChatPartner,
  UnblockUserData,
  UserBlock,
} from '@/api/generated/types.gen';
import { useCursorList, type CursorList } from '@/query/useCursorList';
import { useWriteMutation, type WriteMutation } from '@/query/useWriteMutation';

/** The empty key matches every query: a block can change any list, count or badge. */
const ALL_QUERY_KEYS = [[]];

export function useBlockList(): CursorList<UserBlock> {
  return useCursorList(listBlocksInfiniteOptions());
}

export function useChatPartnerList(): CursorList<ChatPartner> {
  return useCursorList({ ...listChatPartnersInfiniteOptions(), staleTime: 0 });
}

export function useBlockMutation(
  successMessage: string,
): WriteMutation<void, Options<BlockUserData>> {
  return useWriteMutation({ ...blockUserMutation(), invalidates: ALL_QUERY_KEYS, successMessage });
}

export function useUnblockMutation(
  successMessage: string,
): WriteMutation<void, Options<UnblockUserData>> {
  return useWriteMutation({
    ...unblockUserMutation(),
    invalidates: ALL_QUERY_KEYS,
    successMessage,
  });
}
