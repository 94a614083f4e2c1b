import Star from 'lucide-react-native/icons/star';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Review, TrustProfile } from '@/api/generated/types.gen';
import { PaginatedList } from '@/components/PaginatedList';
import { Avatar } from '@/components/ui/Avatar';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { ListRow } from '@/components/ui/ListRow';
import { StateView } from '@/components/ui/StateView';
import { useTrustLabels } from '@/features/reviews/labels';
import { useUserReviewList } from '@/features/reviews/queries';
import { MAX_CRITICAL_RATING } from '@/features/reviews/ratings';
import { RatingSummary } from '@/features/reviews/RatingSummary';
import { ReplySheet } from '@/features/reviews/ReplySheet';
import { ReviewItem } from '@/features/reviews/ReviewItem';
import { createStyles } from '@/theme/createStyles';
import { spacing } from '@/theme/tokens';

const FILTERS = ['all', 'buyers', 'sellers', 'critical'] as const;

const FILTER_QUERIES = {
  all: {},
  buyers: { authorRole: 'buyer' },
  sellers: { authorRole: 'seller' },
  critical: { maxRating: MAX_CRITICAL_RATING },
} as const;

interface ReviewListProps {
  userId: string;
  /** Replaces the row with the member's name and trade record. */
  header?: ReactNode;
}

/** The reviews about a member, under their rating distribution. */
export function ReviewList({ userId, header }: ReviewListProps): ReactElement {
  const { t } = useTranslation('reviews');
  const styles = useStyles();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const [repliedReview, setRepliedReview] = useState<Review | null>(null);
  const list = useUserReviewList(userId, FILTER_QUERIES[filter]);
  const firstPage = list.query.data?.pages[0];

  return (
    <>
      <PaginatedList
        list={list}
        header={
          <>
            {header ?? (firstPage && <MemberRow user={firstPage.user} />)}
            {firstPage && firstPage.user.ratingCount > 0 && (
              <View style={styles.summary}>
                <RatingSummary page={firstPage} />
                <ChoiceChips
                  label={t('filters.label')}
                  options={FILTERS.map((value) => ({ value, label: t(`filters.${value}`) }))}
                  value={filter}
                  onChange={setFilter}
                  isScrollable
                />
              </View>
            )}
          </>
        }
        renderItem={(review, index) => (
          <View style={[styles.row, index > 0 && styles.dividedRow]}>
            <ReviewItem review={review} onReply={setRepliedReview} showsListingTitle />
          </View>
        )}
        empty={
          filter === 'all' ? (
            <StateView
              kind="empty"
              icon={Star}
              title={t('empty.title')}
              message={t('empty.message')}
            />
          ) : (
            <StateView
              kind="empty"
              icon={Star}
              title={t('noMatches.title')}
              action={{ label: t('noMatches.action'), onPress: () => setFilter('all') }}
              isCompact
            />
          )
        }
      />
      <ReplySheet review={repliedReview} onClose={() => setRepliedReview(null)} />
    </>
  );
}

function MemberRow({ user }: { user: TrustProfile }): ReactElement {
  const { formatTradeRecord } = useTrustLabels();
  return (
    <ListRow
      title={user.nickname}
      subtitle={formatTradeRecord(user)}
      leading={<Avatar photo={user.avatar} name={user.nickname} size={56} />}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  summary: { gap: spacing.md, paddingTop: spacing.sm },
  row: { paddingVertical: spacing.lg },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.border },
}));
