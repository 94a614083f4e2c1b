import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { Thumbnail } from '@/components/ui/Thumbnail';
import { ReviewPrompt, type ReviewPromptProps } from '@/features/trades/ReviewPrompt';
import { useFormat } from '@/components/useFormat';
import { joinDetails } from '@/lib/text';
import { createStyles } from '@/theme/createStyles';
import { spacing } from '@/theme/tokens';

const BADGE_TONES = { submitted: 'success', expired: 'neutral', voided: 'warning' } as const;

export function TradeRow({ trade, onReview }: ReviewPromptProps): ReactElement {
  const { t } = useTranslation(['trades', 'reviews']);
  const styles = useStyles();
  const { formatDate, formatWon } = useFormat();
  const { reviewState } = trade;
  return (
    <View style={styles.row}>
      <Pressable
        feedback="fade"
        onPress={() => router.push(`/trades/${trade.id}`)}
        style={styles.summary}
      >
        <Thumbnail photo={trade.photo} size={72} />
        <View style={styles.labels}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {trade.title}
          </Text>
          <Text variant="label" tone="secondary" numberOfLines={1}>
            {joinDetails(
              t(`completedOn.${trade.role}`, { date: formatDate(trade.completedAt) }),
              trade.partner?.nickname ?? t('reviews:anonymous'),
            )}
          </Text>
          <View style={styles.outcome}>
            <Text variant="numeric">{formatWon(trade.priceKrw)}</Text>
            {reviewState !== 'pending' && (
              <Badge label={t(`reviewState.${reviewState}`)} tone={BADGE_TONES[reviewState]} />
            )}
          </View>
        </View>
      </Pressable>
      {reviewState === 'pending' && <ReviewPrompt trade={trade} onReview={onReview} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    gap: spacing.md,
    paddingVertical: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1, gap: spacing.xxs },
  outcome: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginTop: spacing.xxs,
  },
}));
