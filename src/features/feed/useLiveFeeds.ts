import { useQueryClient } from '@tanstack/react-query';

import {
  listCollabsQueryKey,
  listFollowingFeedQueryKey,
} from '@/api/generated/@tanstack/react-query.gen';
import { useSocketEvent } from '@/realtime/hooks';

/** Reloads the feeds when a followed brand announces a collab. */
export function useLiveFeeds(): void {
  const queryClient = useQueryClient();
  useSocketEvent('notification:new', ({ kind }) => {
    if (kind !== 'new_collab') return;
    void queryClient.invalidateQueries({ queryKey: listCollabsQueryKey() });
    void queryClient.invalidateQueries({ queryKey: listFollowingFeedQueryKey() });
  });
}
