import {
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getDrawProofOptions,
  getEventOptions,
  getEventQueryKey,
  listEventsInfiniteOptions,
  listEventsQueryKey,
  listMyEntriesInfiniteOptions,
  listMyEntriesQueryKey,
  listWinnersInfiniteOptions,
  listWinnersQueryKey,
} from '@/api/generated/@tanstack/react-query.gen';
import {
  claimPrize,
  createEntry,
  declinePrize,
  deleteEventReminder,
  setEventReminder,
  withdrawEntry,
} from '@/api/generated/sdk.gen';
import type {
  Claim,
  ClaimRequest,
  DeliveryDetails,
  DrawProof,
  Entry,
  EntryWithEvent,
  EventCard,
  EventDetail,
  EventPage,
  EventSummary,
  ListEventsData,
  NewEntry,
  Winner,
} from '@/api/generated/types.gen';
import { playHaptic } from '@/components/ui/haptics';
import { useRecentSizes } from '@/features/events/detail/useRecentSizes';
import type { EventPhase } from '@/features/events/phase';
import { useStoredTicket } from '@/features/events/verification/useStoredTicket';
import { usePushPrompt } from '@/features/push/usePushPrompt';
import { patchEntity } from '@/query/entities';
import { useCursorList, type CursorList } from '@/query/useCursorList';
import { useToggleMutation } from '@/query/useToggleMutation';
import { useWriteMutation, type WriteMutation } from '@/query/useWriteMutation';
import { useSocketEvent } from '@/realtime/hooks';

/** Updates the entry count, and shows the draw to members who did not enter and get no notification. */
const POLL_INTERVAL_MS = 30_000;

function getAffectedQueryKeys(id: string): QueryKey[] {
  return [getEventQueryKey({ path: { id } }), listEventsQueryKey(), listMyEntriesQueryKey()];
}

export function useEventList(query: ListEventsData['query']): CursorList<EventCard, EventPage> {
  useLiveEventLists();
  return useCursorList({
    ...listEventsInfiniteOptions({ query }),
    meta: { persist: query?.state !== undefined },
  });
}

export function useEventQuery(id: string): UseQueryResult<EventDetail> {
  const isFocused = useIsFocused();
  return useQuery({
    ...getEventOptions({ path: { id } }),
    meta: { persist: true },
    staleTime: 0,
    refetchInterval: ({ state: { data } }) =>
      isFocused && data && !data.drawnAt && !data.cancelledAt ? POLL_INTERVAL_MS : false,
  });
}

export function useEntryList(): CursorList<EntryWithEvent> {
  useLiveEventLists();
  return useCursorList({ ...listMyEntriesInfiniteOptions(), meta: { persist: true } });
}

/** The delivery details of a recent prize, until the server erases them. */
export function useRecentDelivery(): DeliveryDetails | undefined {
  return useEntryList().items.flatMap(({ claim }) => claim?.delivery ?? [])[0];
}

export function useWinnerList(id: string, isPromotion: boolean): CursorList<Winner> {
  return useCursorList(listWinnersInfiniteOptions({ path: { id }, query: { isPromotion } }));
}

export function useDrawProofQuery(id: string): UseQueryResult<DrawProof> {
  return useQuery(getDrawProofOptions({ path: { id } }));
}

/** Refetches `event` and the lists once the clock has moved it out of its cached `state`. */
export function useRefetchOnTransition({ id, state }: EventSummary, phase: EventPhase): void {
  const queryClient = useQueryClient();
  const currentState = phase === 'drawDue' || phase === 'cancelled' ? 'closed' : phase;
  useEffect(() => {
    if (currentState === state) return;
    for (const queryKey of getAffectedQueryKeys(id)) {
      void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
    }
  }, [queryClient, id, state, currentState]);
}

/** Refetches the event and entry lists on each notification about an event. */
function useLiveEventLists(): void {
  const queryClient = useQueryClient();
  useSocketEvent('notification:new', ({ targetType }) => {
    if (targetType !== 'event') return;
    for (const queryKey of [listEventsQueryKey(), listMyEntriesQueryKey()]) {
      void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
    }
  });
}

export function useEventReminderMutation(id: string): WriteMutation<unknown, boolean> {
  const promptForPush = usePushPrompt();
  return useToggleMutation({
    entityId: id,
    flagField: 'hasReminder',
    saveFlag: (isOn) => (isOn ? setEventReminder : deleteEventReminder)({ path: { id } }),
    onEnabled: () => promptForPush('reminder'),
  });
}

export function useCreateEntryMutation(id: string): WriteMutation<Entry, NewEntry> {
  const { t } = useTranslation('events');
  const queryClient = useQueryClient();
  const promptForPush = usePushPrompt();
  const { storeTicket } = useStoredTicket(id);
  const { addRecentSize } = useRecentSizes();
  return useWriteMutation({
    mutationFn: async (body: NewEntry) => (await createEntry({ path: { id }, body })).data,
    invalidates: getAffectedQueryKeys(id),
    successMessage: t('entry.success'),
    onSuccess: (entry) => {
      storeTicket(entry);
      if (entry.size) addRecentSize(entry.size);
      patchEntity<EventCard>(queryClient, id, { entry });
      playHaptic('success');
      promptForPush('entry');
    },
    // A refusal can mean that the event was cancelled or edited.
    onError: () =>
      void queryClient.invalidateQueries({ queryKey: getEventQueryKey({ path: { id } }) }),
  });
}

export function useWithdrawEntryMutation(id: string): WriteMutation<unknown> {
  const { t } = useTranslation('events');
  const queryClient = useQueryClient();
  const { clearTicket } = useStoredTicket(id);
  return useWriteMutation<unknown>({
    mutationFn: () => withdrawEntry({ path: { id } }),
    invalidates: getAffectedQueryKeys(id),
    successMessage: t('entry.withdrawn'),
    onSuccess: () => {
      clearTicket();
      patchEntity<EventCard>(queryClient, id, { entry: null });
    },
  });
}

export function useClaimPrizeMutation(id: string): WriteMutation<Claim, ClaimRequest> {
  const queryClient = useQueryClient();
  return useWriteMutation({
    mutationFn: async (body: ClaimRequest) => (await claimPrize({ path: { id }, body })).data,
    invalidates: getAffectedQueryKeys(id),
    showsError: false,
    onSuccess: (claim) => patchEntity<Claim>(queryClient, claim.id, claim),
  });
}

export function useDeclinePrizeMutation(id: string): WriteMutation<Claim> {
  const queryClient = useQueryClient();
  return useWriteMutation({
    mutationFn: async () => (await declinePrize({ path: { id } })).data,
    invalidates: [...getAffectedQueryKeys(id), listWinnersQueryKey({ path: { id } })],
    onSuccess: (claim) => patchEntity<Claim>(queryClient, claim.id, claim),
  });
}
