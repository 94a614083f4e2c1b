import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import {
  countModerationQueueOptions,
  createModerationActionMutation,
  createModerationTermMutation,
  deleteModerationTermMutation,
  getModerationCaseOptions,
  getModerationCaseQueryKey,
  listModerationActionsInfiniteOptions,
  listModerationQueueInfiniteOptions,
  listModerationTermsInfiniteOptions,
  listModerationTermsQueryKey,
} from '@/api/generated/@tanstack/react-query.gen';
import type { Options } from '@/api/generated/sdk.gen';
import type {
  AuditEntry,
  CaseSummary,
  CreateModerationActionData,
  CreateModerationTermData,
  DeleteModerationTermData,
  ModerationCase,
  ModerationTerm,
  QueueCounts,
} from '@/api/generated/types.gen';
import { useRefetchOnFocus } from '@/features/studio/shared/useRefetchOnFocus';
import { useCursorList, type CursorList } from '@/query/useCursorList';
import { useWriteMutation, type WriteMutation } from '@/query/useWriteMutation';

export type QueueKind = keyof QueueCounts;

export const QUEUE_KINDS: QueueKind[] = ['reports', 'disputes', 'appeals'];

export function useQueueList(kind?: QueueKind): CursorList<CaseSummary> {
  return useCursorList({
    ...listModerationQueueInfiniteOptions({ query: { kind } }),
    ...useRefetchOnFocus(),
  });
}

export function useQueueCountsQuery(): UseQueryResult<QueueCounts> {
  return useQuery({ ...countModerationQueueOptions(), ...useRefetchOnFocus() });
}

export function useCaseQuery(id: string): UseQueryResult<ModerationCase> {
  return useQuery({ ...getModerationCaseOptions({ path: { id } }), ...useRefetchOnFocus() });
}

/** The case to offer once `summary` is closed: the first in the queue that the moderator can decide. */
export function useNextCase({ targetId, openedAt }: CaseSummary): CaseSummary | undefined {
  const { items } = useQueueList();
  if (openedAt !== null) return undefined;
  return items.find((item) => item.targetId !== targetId && !item.isOwnCase);
}

export function useActionMutation(): WriteMutation<
  AuditEntry,
  Options<CreateModerationActionData>
> {
  const queryClient = useQueryClient();
  return useWriteMutation({
    ...createModerationActionMutation(),
    // A refusal also reloads the case, because another moderator may have decided it.
    onSettled: (_entry, _error, { body }) =>
      void queryClient.invalidateQueries({
        queryKey: getModerationCaseQueryKey({ path: { id: body.targetId } }),
      }),
    showsError: false,
  });
}

export function useAuditLog(): CursorList<AuditEntry> {
  return useCursorList({ ...listModerationActionsInfiniteOptions(), ...useRefetchOnFocus() });
}

export function useTermList(): CursorList<ModerationTerm> {
  return useCursorList({ ...listModerationTermsInfiniteOptions(), ...useRefetchOnFocus() });
}

export function useCreateTermMutation(): WriteMutation<
  ModerationTerm,
  Options<CreateModerationTermData>
> {
  return useWriteMutation({
    ...createModerationTermMutation(),
    invalidates: [listModerationTermsQueryKey()],
    showsError: false,
  });
}

export function useDeleteTermMutation(): WriteMutation<unknown, Options<DeleteModerationTermData>> {
  return useWriteMutation({
    ...deleteModerationTermMutation(),
    invalidates: [listModerationTermsQueryKey()],
  });
}
