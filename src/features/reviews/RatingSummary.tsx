import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ReviewPage } from '@/api/generated/types.gen';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { RATINGS } from '@/features/reviews/ratings';
import { Stars } from '@/features/reviews/Stars';
import { formatNumber } from '@/lib/numbers';
import { spacing } from '@/theme/tokens';

const DESCENDING_RATINGS = [...RATINGS].reverse();

/** A member's score beside the distribution of their ratings. */
export function RatingSummary({ page }: { page: ReviewPage }): ReactElement {
  const { t } = useTranslation('reviews');
  const { trustScore, ratingCount } = page.user;
  return (
    <Card style={styles.card}>
      <View style={styles.columns}>
        <View style={styles.score}>
          <Text variant="display">{trustScore?.toFixed(1) ?? t('trust.new')}</Text>
          {trustScore !== null && <Stars rating={Math.round(trustScore)} />}
          <Text variant="caption" tone="secondary">
            {t('reviewCount', { count: ratingCount })}
          </Text>
        </View>
        <View style={styles.distribution}>
          {DESCENDING_RATINGS.map((rating) => (
            <RatingBar
              key={rating}
              rating={rating}
              count={page.ratingCounts[rating - 1] ?? 0}
              totalCount={ratingCount}
            />
          ))}
        </View>
      </View>
      {trustScore === null && (
        <Text variant="caption" tone="secondary" align="center">
          {t('trust.newHint')}
        </Text>
      )}
    </Card>
  );
}

interface RatingBarProps {
  rating: number;
  count: number;
  totalCount: number;
}

function RatingBar({ rating, count, totalCount }: RatingBarProps): ReactElement {
  const { t } = useTranslation('reviews');
  return (
    <View style={styles.barRow}>
      <Text aria-hidden variant="captionStrong" style={styles.rating}>
        {rating}
      </Text>
      <ProgressBar
        progress={count / totalCount}
        label={`${t('starCount', { count: rating })}, ${t('reviewCount', { count })}`}
        style={styles.bar}
      />
      <Text aria-hidden variant="caption" tone="secondary" align="right" style={styles.count}>
        {formatNumber(count)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg },
  columns: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  score: { minWidth: 80, alignItems: 'center', gap: spacing.xs },
  distribution: { flex: 1, gap: spacing.xs },
  barRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  rating: { fontVariant: ['tabular-nums'] },
  bar: { flex: 1 },
  count: { minWidth: spacing.xl },
});
