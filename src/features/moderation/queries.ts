import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  createAppealMutation,
  createReportMutation,
  getHiddenContentOptions,
  getRestrictionOptions,
  getRestrictionQueryKey,
  getTradeDisputeOptions,
  getTradeDisputeQueryKey,
} from '@/api/generated/@tanstack/react-query.gen';
import type { Options } from '@/api/generated/sdk.gen';
import type {
  CreateAppealData,
  CreateReportData,
  HiddenContent,
  Report,
  Restriction,
  TradeDispute,
} from '@/api/generated/types.gen';
import { useWriteMutation, type WriteMutation } from '@/query/useWriteMutation';

type ReportMutation = WriteMutation<Report, Options<CreateReportData>>;

export function useReportMutation(): ReportMutation {
  return useWriteMutation({ ...createReportMutation(), showsError: false });
}

export function useDisputeQuery(tradeId: string): UseQueryResult<TradeDispute> {
  return useQuery({ ...getTradeDisputeOptions({ path: { id: tradeId } }), staleTime: 0 });
}

export function useDisputeMutation(tradeId: string): ReportMutation {
  const { t } = useTranslation('moderation');
  return useWriteMutation({
    ...createReportMutation(),
    invalidates: [getTradeDisputeQueryKey({ path: { id: tradeId } })],
    successMessage: t('dispute.sent'),
    showsError: false,
  });
}

export function useRestrictionQuery(targetId: string): UseQueryResult<Restriction> {
  return useQuery({ ...getRestrictionOptions({ path: { id: targetId } }), staleTime: 0 });
}

export function useHiddenContentQuery(targetId: string): UseQueryResult<HiddenContent> {
  return useQuery({ ...getHiddenContentOptions({ path: { id: targetId } }), staleTime: 0 });
}

export function useAppealMutation(): WriteMutation<Restriction, Options<CreateAppealData>> {
  const { t } = useTranslation('moderation');
  const queryClient = useQueryClient();
  return useWriteMutation({
    ...createAppealMutation(),
    onSuccess: (restriction, { path }) =>
      queryClient.setQueryData(getRestrictionQueryKey({ path }), restriction),
    successMessage: t('appeal.sent'),
    showsError: false,
  });
}
