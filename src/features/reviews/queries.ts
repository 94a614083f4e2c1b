import { keepPreviousData, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  createReviewMutation,
  listUserReviewsInfiniteOptions,
  replyToReviewMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import type { Options } from '@/api/generated/sdk.gen';
import type {
  CreateReviewData,
  ListUserReviewsData,
  ReplyToReviewData,
  Review,
  ReviewPage,
  Trade,
} from '@/api/generated/types.gen';
import { patchEntity } from '@/query/entities';
import { useCursorList, type CursorList } from '@/query/useCursorList';
import { useWriteMutation, type WriteMutation } from '@/query/useWriteMutation';

/** The previous page stays while that of a new `query` loads. */
export function useUserReviewList(
  id: string,
  query: ListUserReviewsData['query'],
): CursorList<Review, ReviewPage> {
  return useCursorList({
    ...listUserReviewsInfiniteOptions({ path: { id }, query }),
    placeholderData: keepPreviousData,
    staleTime: 0,
  });
}

export function useCreateReviewMutation(
  trade: Trade | null,
): WriteMutation<Review, Options<CreateReviewData>> {
  const { t } = useTranslation('reviews');
  const queryClient = useQueryClient();
  return useWriteMutation({
    ...createReviewMutation(),
    showsError: false,
    successMessage: t('form.sent'),
    onSuccess: (writtenReview) => {
      if (trade)
        patchEntity<Trade>(queryClient, trade.id, { reviewState: 'submitted', writtenReview });
    },
  });
}

export function useReplyMutation(): WriteMutation<Review, Options<ReplyToReviewData>> {
  const { t } = useTranslation('reviews');
  const queryClient = useQueryClient();
  return useWriteMutation({
    ...replyToReviewMutation(),
    showsError: false,
    successMessage: t('reply.sent'),
    onSuccess: ({ id, reply }) => patchEntity<Review>(queryClient, id, { reply }),
  });
}
