import { useQueryClient } from '@tanstack/react-query';

import {
  createListingAlertMutation,
  deleteListingAlertMutation,
  listListingAlertsInfiniteOptions,
  listListingAlertsQueryKey,
  updateListingAlertMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import type { Options } from '@/api/generated/sdk.gen';
import type {
  CreateListingAlertData,
  DeleteListingAlertData,
  ListingAlert,
  UpdateListingAlertData,
} from '@/api/generated/types.gen';
import { removeEntity } from '@/query/entities';
import type { WriteEffects } from '@/query/queryClient';
import { useCursorList, type CursorList } from '@/query/useCursorList';
import { useWriteMutation, type WriteMutation } from '@/query/useWriteMutation';

export function useListingAlertList(): CursorList<ListingAlert> {
  return useCursorList({ ...listListingAlertsInfiniteOptions(), meta: { persist: true } });
}

export function useCreateAlertMutation(
  effects?: WriteEffects,
): WriteMutation<ListingAlert, Options<CreateListingAlertData>> {
  return useWriteMutation({
    ...createListingAlertMutation(),
    invalidates: [listListingAlertsQueryKey()],
    ...effects,
  });
}

export function useUpdateAlertMutation(): WriteMutation<
  ListingAlert,
  Options<UpdateListingAlertData>
> {
  return useWriteMutation({
    ...updateListingAlertMutation(),
    invalidates: [listListingAlertsQueryKey()],
    showsError: false,
  });
}

export function useDeleteAlertMutation(): WriteMutation<void, Options<DeleteListingAlertData>> {
  const queryClient = useQueryClient();
  return useWriteMutation({
    ...deleteListingAlertMutation(),
    onSuccess: (_response, { path }) => removeEntity(queryClient, path.id),
  });
}
