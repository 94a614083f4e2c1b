import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Review, ReviewReply } from '@/api/generated/types.gen';
import { Avatar } from '@/components/ui/Avatar';
import { MenuButton } from '@/components/ui/MenuButton';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { useCurrentUser } from '@/features/auth/SessionProvider';
import { HiddenBanner } from '@/features/moderation/HiddenBanner';
import { useReportActions } from '@/features/moderation/useReportActions';
import { openReviews } from '@/features/reviews/openReviews';
import { Stars } from '@/features/reviews/Stars';
import { useFormat } from '@/components/useFormat';
import { joinDetails } from '@/lib/text';
import { useIsOnline } from '@/query/online';
import { createStyles } from '@/theme/createStyles';
import { radii, sizes, spacing } from '@/theme/tokens';

interface ReviewItemProps {
  review: Review;
  onReply: (review: Review) => void;
  showsListingTitle?: boolean;
}

export function ReviewItem({
  review,
  onReply,
  showsListingTitle = false,
}: ReviewItemProps): ReactElement {
  const { t } = useTranslation('reviews');
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { comment, listingTitle, reply } = review;
  const canReply = useCurrentUser().id === review.toUserId && reply === null;
  const actions = useReportActions({
    targetType: 'review',
    targetId: review.id,
    ownerId: review.fromUserId,
  });
  return (
    <View style={styles.review}>
      <View style={styles.headerRow}>
        <ReviewHeader review={review} />
        <MenuButton
          label={t('options')}
          actions={actions}
          size="small"
          tone="secondary"
          style={styles.menuButton}
        />
      </View>
      {comment !== null && <Text selectable>{comment}</Text>}
      {showsListingTitle && listingTitle !== null && (
        <Text variant="caption" tone="secondary" numberOfLines={1}>
          {listingTitle}
        </Text>
      )}
      {review.isHidden && <HiddenBanner targetType="review" targetId={review.id} />}
      {reply && <ReplyCard review={review} reply={reply} />}
      {canReply && (
        <TextLink
          label={t('reply.action')}
          disabled={!isOnline}
          onPress={() => onReply(review)}
          style={styles.replyLink}
        />
      )}
    </View>
  );
}

function ReplyCard({ review, reply }: { review: Review; reply: ReviewReply }): ReactElement {
  const { t } = useTranslation('reviews');
  const styles = useStyles();
  const actions = useReportActions({
    targetType: 'reply',
    targetId: reply.id,
    ownerId: review.toUserId,
  });
  return (
    <>
      <View style={styles.reply}>
        <View style={styles.replyText}>
          <Text variant="captionStrong" tone="secondary">
            {t(`reply.toAuthorRole.${review.authorRole}`)}
          </Text>
          <Text variant="label" selectable>
            {reply.body}
          </Text>
        </View>
        <View style={styles.replyMenu}>
          <MenuButton
            label={t('reply.options')}
            actions={actions}
            size="small"
            tone="secondary"
            style={styles.menuButton}
          />
        </View>
      </View>
      {reply.isHidden && <HiddenBanner targetType="reply" targetId={reply.id} />}
    </>
  );
}

/** Opens the author's own reviews, by which a reader can judge the author. */
function ReviewHeader({ review }: { review: Review }): ReactElement {
  const { t } = useTranslation('reviews');
  const styles = useStyles();
  const { formatRelativeTime } = useFormat();
  const { author } = review;
  const name = author?.nickname ?? t('anonymous');
  return (
    <Pressable
      feedback="fade"
      disabled={!author}
      onPress={() => author && openReviews(author.id)}
      style={styles.header}
    >
      <Avatar photo={author?.avatar} name={name} size={40} />
      <View style={styles.labels}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {name}
        </Text>
        <View style={styles.details}>
          <Stars rating={review.rating} />
          <Text variant="caption" tone="secondary">
            {joinDetails(t(`role.${review.authorRole}`), formatRelativeTime(review.createdAt))}
          </Text>
        </View>
      </View>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  review: { gap: spacing.sm },
  headerRow: { flexDirection: 'row', alignItems: 'center' },
  menuButton: { marginRight: -spacing.md },
  header: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  labels: { flex: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  reply: {
    flexDirection: 'row',
    padding: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceMuted,
  },
  replyText: { flex: 1, gap: spacing.xxs },
  replyMenu: { marginTop: -spacing.md },
  replyLink: { alignSelf: 'flex-start', alignItems: 'flex-start', marginVertical: -10 },
}));
