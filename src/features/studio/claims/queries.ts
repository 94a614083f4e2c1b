import { useTranslation } from 'react-i18next';

import {
  expireClaimMutation,
  fulfillClaimMutation,
  listClaimsInfiniteOptions,
  redeemPickupCodeMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import { exportClaims, type Options } from '@/api/generated/sdk.gen';
import type {
  ClaimStatus,
  EventSummary,
  ExpireClaimData,
  FulfillClaimData,
  ManagedClaim,
  RedeemPickupCodeData,
} from '@/api/generated/types.gen';
import { SLOW_REQUEST_TIMEOUT_MS } from '@/api/httpClient';
import { getEventQueryKeys } from '@/features/studio/events/queries';
import { useRefetchOnFocus } from '@/features/studio/shared/useRefetchOnFocus';
import type { WriteEffects } from '@/query/queryClient';
import { useCursorList, type CursorList } from '@/query/useCursorList';
import { useWriteMutation, type WriteMutation } from '@/query/useWriteMutation';
import { useServices } from '@/services/ServicesContext';

const BYTE_ORDER_MARK = '\uFEFF';

export function useClaimList(
  eventId: string,
  status: ClaimStatus | undefined,
): CursorList<ManagedClaim> {
  return useCursorList({
    ...listClaimsInfiniteOptions({ path: { id: eventId }, query: { status } }),
    ...useRefetchOnFocus(),
  });
}

export function useFulfillClaimMutation(
  eventId: string,
  effects: WriteEffects,
): WriteMutation<ManagedClaim, Options<FulfillClaimData>> {
  return useWriteMutation({
    ...fulfillClaimMutation(),
    invalidates: getEventQueryKeys(eventId),
    ...effects,
  });
}

export function useExpireClaimMutation(
  eventId: string,
): WriteMutation<ManagedClaim, Options<ExpireClaimData>> {
  const { t } = useTranslation('studio');
  return useWriteMutation({
    ...expireClaimMutation(),
    invalidates: getEventQueryKeys(eventId),
    successMessage: t('claims.expire.success'),
    showsError: false,
  });
}

export function useRedeemCodeMutation(): WriteMutation<
  ManagedClaim,
  Options<RedeemPickupCodeData>
> {
  return useWriteMutation({ ...redeemPickupCodeMutation(), showsError: false });
}

/** Downloads an event's claims as CSV and opens the share sheet. */
export function useExportClaimsMutation(): WriteMutation<void, EventSummary> {
  const services = useServices();
  return useWriteMutation({
    mutationFn: async ({ id, title }: EventSummary) => {
      const { data: csv } = await exportClaims({ path: { id }, timeout: SLOW_REQUEST_TIMEOUT_MS });
      const titleWords = title.match(/[\w가-힣]+/g) ?? [];
      await services.shareFile({
        fileName: `${[...titleWords, 'winners'].join('-')}.csv`,
        mimeType: 'text/csv',
        // Decoding the response can remove the mark, which Excel needs for Korean text.
        content: csv.startsWith(BYTE_ORDER_MARK) ? csv : BYTE_ORDER_MARK + csv,
      });
    },
  });
}
