import {
  getAccountQueryKey,
  listFollowedBrandsQueryKey,
  listFollowingFeedQueryKey,
} from '@/api/generated/@tanstack/react-query.gen';
import { followTarget, unfollowTarget } from '@/api/generated/sdk.gen';
import type { FollowTargetData } from '@/api/generated/types.gen';
import { useCurrentUser } from '@/features/auth/SessionProvider';
import { usePushPrompt } from '@/features/push/usePushPrompt';
import { useToggleMutation } from '@/query/useToggleMutation';
import type { WriteMutation } from '@/query/useWriteMutation';

export type FollowTargetType = FollowTargetData['path']['type'];

/** `mutate(true)` follows the target and `mutate(false)` unfollows it. */
export function useFollowMutation(
  type: FollowTargetType,
  id: string,
): WriteMutation<unknown, boolean> {
  const user = useCurrentUser();
  const promptForPush = usePushPrompt();
  return useToggleMutation({
    entityId: id,
    flagField: 'isFollowing',
    countField: 'followerCount',
    saveFlag: (isFollowing) =>
      (isFollowing ? followTarget : unfollowTarget)({ path: { type, id } }),
    invalidates: [
      listFollowingFeedQueryKey(),
      listFollowedBrandsQueryKey({ path: { id: user.id } }),
      getAccountQueryKey(),
    ],
    onEnabled: () => promptForPush('follow'),
  });
}
