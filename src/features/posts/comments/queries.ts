import {
  skipToken,
  useQuery,
  useQueryClient,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';

import {
  createCommentMutation,
  deleteCommentMutation,
  getPostQueryKey,
  listCommentsInfiniteOptions,
  listCommentsQueryKey,
} from '@/api/generated/@tanstack/react-query.gen';
import type { Options } from '@/api/generated/sdk.gen';
import type {
  Comment,
  CreateCommentData,
  DeleteCommentData,
  PostCard,
} from '@/api/generated/types.gen';
import { patchEntity, removeEntity } from '@/query/entities';
import { useCursorList, type CursorList } from '@/query/useCursorList';
import { useWriteMutation, type WriteMutation } from '@/query/useWriteMutation';

export interface CommentList extends CursorList<Comment> {
  /** The user's comments from this visit that no loaded page contains. */
  sentComments: Comment[];
}

function getSentCommentsKey(postId: string): QueryKey {
  return ['sentComments', postId];
}

export function useCommentList(postId: string): CommentList {
  const queryClient = useQueryClient();
  const list = useCursorList({
    ...listCommentsInfiniteOptions({ path: { id: postId } }),
    staleTime: 0,
  });
  const queryKey = getSentCommentsKey(postId);
  const { data: sentComments = [] } = useQuery<Comment[]>({
    queryKey,
    queryFn: skipToken,
    gcTime: 0,
  });
  const loadedIds = new Set(list.items.map(({ id }) => id));
  return {
    ...list,
    sentComments: sentComments.filter(({ id }) => !loadedIds.has(id)),
    refresh: () => {
      queryClient.setQueryData(queryKey, []);
      return list.refresh();
    },
  };
}

function addToCommentCount(queryClient: QueryClient, postId: string, increment: number): void {
  patchEntity<PostCard>(queryClient, postId, ({ commentCount }) => ({
    commentCount: Math.max(0, commentCount + increment),
  }));
}

export function useCreateCommentMutation(
  postId: string,
): WriteMutation<Comment, Options<CreateCommentData>> {
  const queryClient = useQueryClient();
  const path = { id: postId };
  return useWriteMutation({
    ...createCommentMutation(),
    invalidates: [listCommentsQueryKey({ path }), getPostQueryKey({ path })],
    onSuccess: (comment) => {
      queryClient.setQueryData<Comment[]>(getSentCommentsKey(postId), (sent = []) => [
        ...sent,
        comment,
      ]);
      addToCommentCount(queryClient, postId, 1);
    },
  });
}

export function useDeleteCommentMutation(
  postId: string,
): WriteMutation<void, Options<DeleteCommentData>> {
  const queryClient = useQueryClient();
  return useWriteMutation({
    ...deleteCommentMutation(),
    onSuccess: (_response, { path }) => {
      removeEntity(queryClient, path.id);
      addToCommentCount(queryClient, postId, -1);
    },
  });
}
