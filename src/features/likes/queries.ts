import { listMyLikesQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { likeTarget, unlikeTarget } from '@/api/generated/sdk.gen';
import type { LikeTargetData } from '@/api/generated/types.gen';
import { useToggleMutation } from '@/query/useToggleMutation';
import type { WriteMutation } from '@/query/useWriteMutation';

export type LikeTargetType = LikeTargetData['path']['type'];

/** `mutate(true)` likes the target and `mutate(false)` removes the like. */
export function useLikeMutation(type: LikeTargetType, id: string): WriteMutation<unknown, boolean> {
  return useToggleMutation({
    entityId: id,
    flagField: 'isLiked',
    countField: 'likeCount',
    saveFlag: (isLiked) => (isLiked ? likeTarget : unlikeTarget)({ path: { type, id } }),
    invalidates: [listMyLikesQueryKey({ query: { type } })],
  });
}
