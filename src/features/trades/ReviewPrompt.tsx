import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Trade } from '@/api/generated/types.gen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useTrustLabels } from '@/features/reviews/labels';
import { useIsOnline } from '@/query/online';
import { spacing } from '@/theme/tokens';

export interface ReviewPromptProps {
  trade: Trade;
  onReview: (trade: Trade) => void;
}

/** The time that is left for a pending review, and the button that starts it. */
export function ReviewPrompt({ trade, onReview }: ReviewPromptProps): ReactElement {
  const { t } = useTranslation('trades');
  const isOnline = useIsOnline();
  const { formatReviewTimeLeft } = useTrustLabels();
  return (
    <Card variant="accent" style={styles.card}>
      <Text variant="labelStrong" tone="accent" style={styles.timeLeft}>
        {formatReviewTimeLeft(trade)}
      </Text>
      <Button
        label={t('leaveReview')}
        aria-label={t('leaveReviewFor', { title: trade.title })}
        size="small"
        disabled={!isOnline}
        onPress={() => onReview(trade)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  timeLeft: { flex: 1 },
});
