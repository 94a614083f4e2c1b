import {
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  createPostMutation,
  deletePostMutation,
  getPostOptions,
  getPostQueryKey,
  listPostsInfiniteOptions,
  listPostsQueryKey,
  listUserPostsInfiniteOptions,
  updatePostMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import type { Options } from '@/api/generated/sdk.gen';
import type {
  CreatePostData,
  DeletePostData,
  Post,
  PostCard,
  UpdatePostData,
} from '@/api/generated/types.gen';
import { useCurrentUser } from '@/features/auth/SessionProvider';
import { patchEntity, removeEntity } from '@/query/entities';
import { useCursorList, type CursorList } from '@/query/useCursorList';
import { useWriteMutation, type WriteMutation } from '@/query/useWriteMutation';

/** Each visit refetches, so that a notification opens the post with its current counts. */
export function usePostQuery(id: string): UseQueryResult<Post> {
  return useQuery({ ...getPostOptions({ path: { id } }), staleTime: 0, meta: { persist: true } });
}

/** Every post, or those that tag `collabId`. */
export function usePostList(collabId?: string): CursorList<PostCard> {
  return useCursorList({
    ...listPostsInfiniteOptions({ query: { collabId } }),
    meta: { persist: collabId === undefined },
  });
}

export function useUserPostList(id: string): CursorList<PostCard> {
  const isCurrentUser = useCurrentUser().id === id;
  return useCursorList({
    ...listUserPostsInfiniteOptions({ path: { id } }),
    meta: { persist: isCurrentUser },
  });
}

/** The second key matches every query about the author, which includes their posts and profile. */
function invalidatePostLists(queryClient: QueryClient, authorId: string): void {
  const queryKeys = [listPostsQueryKey(), [{ path: { id: authorId } }]];
  queryKeys.forEach((queryKey) => void queryClient.invalidateQueries({ queryKey }));
}

function storePost(queryClient: QueryClient, post: Post): void {
  patchEntity<PostCard>(queryClient, post.id, post);
  queryClient.setQueryData(getPostQueryKey({ path: { id: post.id } }), post);
  invalidatePostLists(queryClient, post.authorId);
}

export function useCreatePostMutation(): WriteMutation<Post, Options<CreatePostData>> {
  const queryClient = useQueryClient();
  return useWriteMutation({
    ...createPostMutation(),
    showsError: false,
    onSuccess: (post) => storePost(queryClient, post),
  });
}

export function useUpdatePostMutation(): WriteMutation<Post, Options<UpdatePostData>> {
  const queryClient = useQueryClient();
  return useWriteMutation({
    ...updatePostMutation(),
    showsError: false,
    onSuccess: (post) => storePost(queryClient, post),
  });
}

export function useDeletePostMutation(): WriteMutation<void, Options<DeletePostData>> {
  const { t } = useTranslation('posts');
  const queryClient = useQueryClient();
  const user = useCurrentUser();
  return useWriteMutation({
    ...deletePostMutation(),
    successMessage: t('deletion.done'),
    onSuccess: (_response, { path }) => {
      removeEntity(queryClient, path.id);
      invalidatePostLists(queryClient, user.id);
    },
  });
}
