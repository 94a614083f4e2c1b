import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Thumbnail } from '@/components/ui/Thumbnail';
import type { ClaimProps } from '@/features/events/claim/claimProps';
import { useEventLabels } from '@/features/events/labels';
import { joinDetails } from '@/lib/text';
import { spacing } from '@/theme/tokens';

/** The prize being claimed, above a claim form. */
export function PrizeSummary({ event, claim }: ClaimProps): ReactElement {
  const { t } = useTranslation('events');
  const { formatPrize, formatClaimProgress } = useEventLabels();
  return (
    <Card variant="accent" style={styles.card}>
      <Thumbnail photo={event.cover} size={64} />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{event.title}</Text>
        <Text variant="label" tone="secondary">
          {joinDetails(claim.size && t('size', { size: claim.size }), formatPrize(event))}
        </Text>
        <Text variant="labelStrong" tone="accent">
          {formatClaimProgress(claim, event)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, gap: spacing.xxs },
});
