import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  cancelEventMutation,
  createEventMutation,
  createEventNoticeMutation,
  deleteEventMutation,
  getEventOptions,
  getEventQueryKey,
  getEventStatisticsOptions,
  getEventStatisticsQueryKey,
  getStudioEventSummaryOptions,
  getStudioEventSummaryQueryKey,
  listClaimsQueryKey,
  listEventsQueryKey,
  listManagedEventsInfiniteOptions,
  listManagedEventsQueryKey,
  publishEventMutation,
  runDrawMutation,
  updateEventMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import type { Options } from '@/api/generated/sdk.gen';
import type {
  CancelEventData,
  CreateEventData,
  CreateEventNoticeData,
  DeleteEventData,
  DrawProof,
  EventDetail,
  EventNotice,
  EventState,
  EventStatistics,
  ManagedEvent,
  PublishEventData,
  RunDrawData,
  StudioEventSummary,
  UpdateEventData,
} from '@/api/generated/types.gen';
import { SLOW_REQUEST_TIMEOUT_MS } from '@/api/httpClient';
import { useRefetchOnFocus } from '@/features/studio/shared/useRefetchOnFocus';
import { useCursorList, type CursorList } from '@/query/useCursorList';
import { useWriteMutation, type WriteMutation } from '@/query/useWriteMutation';

/** The queries that a change of the event `id` or of its claims makes stale. */
export function getEventQueryKeys(id: string): QueryKey[] {
  const path = { id };
  return [
    getEventQueryKey({ path }),
    getEventStatisticsQueryKey({ path }),
    listClaimsQueryKey({ path }),
    listManagedEventsQueryKey(),
    getStudioEventSummaryQueryKey(),
    listEventsQueryKey(),
  ];
}

export function useEventSummaryQuery(): UseQueryResult<StudioEventSummary> {
  return useQuery({ ...getStudioEventSummaryOptions(), ...useRefetchOnFocus() });
}

export function useManagedEventList(state?: EventState): CursorList<ManagedEvent> {
  return useCursorList({
    ...listManagedEventsInfiniteOptions({ query: { state } }),
    ...useRefetchOnFocus(),
  });
}

export function useManagedEventQuery(id: string): UseQueryResult<EventDetail> {
  return useQuery({ ...getEventOptions({ path: { id } }), ...useRefetchOnFocus() });
}

export function useEventStatisticsQuery(id: string): UseQueryResult<EventStatistics> {
  return useQuery({ ...getEventStatisticsOptions({ path: { id } }), ...useRefetchOnFocus() });
}

export function useCreateEventMutation(): WriteMutation<EventDetail, Options<CreateEventData>> {
  return useWriteMutation({
    ...createEventMutation(),
    invalidates: [listManagedEventsQueryKey()],
    showsError: false,
  });
}

export function useUpdateEventMutation(
  id: string,
): WriteMutation<EventDetail, Options<UpdateEventData>> {
  const { t } = useTranslation('studio');
  return useWriteMutation({
    ...updateEventMutation(),
    invalidates: getEventQueryKeys(id),
    successMessage: t('saved'),
    showsError: false,
  });
}

export function useDeleteEventMutation(): WriteMutation<unknown, Options<DeleteEventData>> {
  const { t } = useTranslation('studio');
  return useWriteMutation({
    ...deleteEventMutation(),
    invalidates: [listManagedEventsQueryKey()],
    successMessage: t('draftDeleted'),
  });
}

export function usePublishEventMutation(
  id: string,
): WriteMutation<EventDetail, Options<PublishEventData>> {
  const { t } = useTranslation('studio');
  return useWriteMutation({
    ...publishEventMutation(),
    invalidates: getEventQueryKeys(id),
    successMessage: t('events.publish.success'),
  });
}

export function useCancelEventMutation(
  id: string,
): WriteMutation<EventDetail, Options<CancelEventData>> {
  const { t } = useTranslation('studio');
  return useWriteMutation({
    ...cancelEventMutation(),
    invalidates: getEventQueryKeys(id),
    successMessage: t('events.cancel.success'),
    showsError: false,
  });
}

export function useCreateNoticeMutation(
  id: string,
): WriteMutation<EventNotice, Options<CreateEventNoticeData>> {
  const { t } = useTranslation('studio');
  return useWriteMutation({
    ...createEventNoticeMutation(),
    invalidates: [getEventQueryKey({ path: { id } })],
    successMessage: t('events.notices.success'),
    showsError: false,
  });
}

export function useRunDrawMutation(
  id: string,
  onSuccess: () => void,
): WriteMutation<DrawProof, Options<RunDrawData>> {
  const { t } = useTranslation('studio');
  return useWriteMutation({
    ...runDrawMutation({ timeout: SLOW_REQUEST_TIMEOUT_MS }),
    invalidates: getEventQueryKeys(id),
    successMessage: t('events.draw.success'),
    onSuccess,
  });
}
