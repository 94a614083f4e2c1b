import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { limits } from '@/api/generated/limits.gen';
import type { Review } from '@/api/generated/types.gen';
import { PromptSheet, type Prompt } from '@/components/form/PromptSheet';
import { useReplyMutation } from '@/features/reviews/queries';

interface ReplySheetProps {
  /** Null closes the sheet. */
  review: Review | null;
  onClose: () => void;
}

export function ReplySheet({ review, onClose }: ReplySheetProps): ReactElement {
  const { t } = useTranslation('reviews');
  const reply = useReplyMutation();
  const prompt: Prompt | null = review && {
    title: t('reply.title'),
    message: t('reply.notice'),
    field: { label: t('reply.label'), placeholder: t('reply.placeholder'), multiline: true },
    textLimits: limits.NewReviewReply.body,
    submitLabel: t('reply.submit'),
    onSubmit: (body) => reply.mutateAsync({ path: { id: review.id }, body: { body } }),
  };
  return <PromptSheet prompt={prompt} onClose={onClose} />;
}
