import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';

import { limits } from '@/api/generated/limits.gen';
import type { Trade } from '@/api/generated/types.gen';
import { FormTextField } from '@/components/form/FormTextField';
import { createTextSchema } from '@/components/form/schemas';
import { SubmitButton } from '@/components/form/SubmitButton';
import { getDiscardWarningProps } from '@/components/form/useDiscardWarning';
import { useSheetForm } from '@/components/form/useSheetForm';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Thumbnail } from '@/components/ui/Thumbnail';
import { useTrustLabels } from '@/features/reviews/labels';
import { useCreateReviewMutation } from '@/features/reviews/queries';
import { QuickPhrases } from '@/features/reviews/QuickPhrases';
import { MAX_CRITICAL_RATING } from '@/features/reviews/ratings';
import { StarsInput } from '@/features/reviews/Stars';
import { joinDetails } from '@/lib/text';
import { spacing } from '@/theme/tokens';

const reviewSchema = v.object({
  rating: v.number(),
  comment: createTextSchema(limits.NewReview.comment),
});

interface ReviewSheetProps {
  /** Null closes the sheet. */
  trade: Trade | null;
  onClose: () => void;
}

export function ReviewSheet({ trade, onClose }: ReviewSheetProps): ReactElement {
  const { t } = useTranslation('reviews');
  const creation = useCreateReviewMutation(trade);
  const form = useSheetForm(trade !== null, {
    schema: reviewSchema,
    defaultValues: { rating: 0, comment: '' },
    onSubmit: async (values) =>
      trade && creation.mutateAsync({ body: { listingId: trade.listingId, ...values } }),
    onSuccess: onClose,
  });
  const { control } = form;
  const { field: rating } = useController({ control, name: 'rating' });
  const { field: comment } = useController({ control, name: 'comment' });
  const hasRating = rating.value > 0;
  const hasComment = comment.value.trim() !== '';

  return (
    <Sheet
      isOpen={trade !== null}
      {...getDiscardWarningProps(hasComment, onClose)}
      title={t('form.label')}
      isHeaderHidden

      footer={
        <SubmitButton
          form={form}
          label={hasRating ? t('form.submit') : t('form.ratingRequired')}
          disabled={!hasRating}
        />
      }
    >
      {trade && (
        <>
          <ReviewHeading trade={trade} />
          <StarsInput rating={rating.value} onChange={rating.onChange} />
          <View style={styles.comment}>
            <QuickPhrases
              authorRole={trade.role}
              isCritical={hasRating && rating.value <= MAX_CRITICAL_RATING}
              comment={comment.value}
              onCommentChange={comment.onChange}
            />
            <FormTextField
              control={control}
              name="comment"
              label={t('form.comment')}
              isLabelHidden
              placeholder={t('form.commentPlaceholder')}
              maxCharacters={limits.NewReview.comment.maxLength}
              multiline
            />
            <View style={styles.notice}>
              <Icon icon={Eye} size={18} tone="secondary" />
              <Text variant="label" tone="secondary" style={styles.noticeText}>
                {t('form.notice')}
              </Text>
            </View>
          </View>
        </>
      )}
    </Sheet>
  );
}

function ReviewHeading({ trade }: { trade: Trade }): ReactElement {
  const { t } = useTranslation('reviews');
  const { formatReviewTimeLeft } = useTrustLabels();
  const { partner } = trade;
  return (
    <View style={styles.heading}>
      {partner ? (
        <Avatar photo={partner.avatar} name={partner.nickname} size={64} />
      ) : (
        <Thumbnail photo={trade.photo} size={64} />
      )}
      <Text role="heading" variant="title" align="center" style={styles.title}>
        {partner ? t('form.title', { nickname: partner.nickname }) : t('form.anonymousTitle')}
      </Text>
      <Text variant="label" tone="secondary" align="center">
        {joinDetails(trade.title, formatReviewTimeLeft(trade))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.sm },
  title: { maxWidth: 270 },
  comment: { gap: spacing.xs },
  notice: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  noticeText: { flex: 1 },
});
