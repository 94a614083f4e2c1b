import {
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  createCollabMutation,
  deleteCollabMutation,
  detachCollabPartnerMutation,
  getCollabOptions,
  getCollabQueryKey,
  listCollabsQueryKey,
  listFollowingFeedQueryKey,
  listManagedCollabsInfiniteOptions,
  listManagedCollabsQueryKey,
  publishCollabMutation,
  unpublishCollabMutation,
  updateCollabMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import type { Options } from '@/api/generated/sdk.gen';
import type {
  Collab,
  CollabStatus,
  CreateCollabData,
  DeleteCollabData,
  DetachCollabPartnerData,
  ManagedCollab,
  PublishCollabData,
  UnpublishCollabData,
  UpdateCollabData,
} from '@/api/generated/types.gen';
import { getServerTime } from '@/api/serverClock';
import { useRefetchOnFocus } from '@/features/studio/shared/useRefetchOnFocus';
import type { WriteEffects } from '@/query/queryClient';
import { useCursorList, type CursorList } from '@/query/useCursorList';
import { useWriteMutation, type WriteMutation } from '@/query/useWriteMutation';

const POLL_INTERVAL_MS = 2000;
/** Followers are notified within this time of a publication. */
const FAN_OUT_DURATION_MS = 60_000;

function getCollabQueryKeys(): QueryKey[] {
  return [listManagedCollabsQueryKey(), listCollabsQueryKey(), listFollowingFeedQueryKey()];
}

/** Polls a scheduled collab until it is published, and quickly while its notified count can grow. */
function getPollInterval(collab: Collab | undefined): number | false {
  if (!collab?.publishedAt) return false;
  const elapsedMs = getServerTime() - Date.parse(collab.publishedAt);
  if (elapsedMs > FAN_OUT_DURATION_MS) return false;
  return elapsedMs < -FAN_OUT_DURATION_MS ? FAN_OUT_DURATION_MS : POLL_INTERVAL_MS;
}

export function useManagedCollabList(status?: CollabStatus): CursorList<ManagedCollab> {
  return useCursorList({
    ...listManagedCollabsInfiniteOptions({ query: { status } }),
    ...useRefetchOnFocus(),
  });
}

export function useManagedCollabQuery(id: string): UseQueryResult<Collab> {
  return useQuery({
    ...getCollabOptions({ path: { id } }),
    ...useRefetchOnFocus(),
    refetchInterval: (query) => getPollInterval(query.state.data),
  });
}

/** The cache effects of a write that responds with the collab. */
function useCollabEffects(): WriteEffects & { onSuccess: (collab: Collab) => void } {
  const queryClient = useQueryClient();
  return {
    invalidates: getCollabQueryKeys(),
    onSuccess: (collab) =>
      queryClient.setQueryData(getCollabQueryKey({ path: { id: collab.id } }), collab),
  };
}

export function useCreateCollabMutation(): WriteMutation<Collab, Options<CreateCollabData>> {
  return useWriteMutation({ ...createCollabMutation(), ...useCollabEffects(), showsError: false });
}

export function useUpdateCollabMutation(): WriteMutation<Collab, Options<UpdateCollabData>> {
  const { t } = useTranslation('studio');
  return useWriteMutation({
    ...updateCollabMutation(),
    ...useCollabEffects(),
    successMessage: t('saved'),
    showsError: false,
  });
}

export function usePublishCollabMutation(
  effects: WriteEffects,
): WriteMutation<Collab, Options<PublishCollabData>> {
  return useWriteMutation({ ...publishCollabMutation(), ...useCollabEffects(), ...effects });
}

export function useUnpublishCollabMutation(): WriteMutation<Collab, Options<UnpublishCollabData>> {
  return useWriteMutation({ ...unpublishCollabMutation(), ...useCollabEffects() });
}

export function useDeleteCollabMutation(): WriteMutation<unknown, Options<DeleteCollabData>> {
  const { t } = useTranslation('studio');
  return useWriteMutation({
    ...deleteCollabMutation(),
    invalidates: [listManagedCollabsQueryKey()],
    successMessage: t('draftDeleted'),
  });
}

export function useDetachBrandMutation(
  id: string,
): WriteMutation<unknown, Options<DetachCollabPartnerData>> {
  const { t } = useTranslation('studio');
  return useWriteMutation({
    ...detachCollabPartnerMutation(),
    invalidates: [...getCollabQueryKeys(), getCollabQueryKey({ path: { id } })],
    successMessage: t('collabs.detached'),
  });
}
