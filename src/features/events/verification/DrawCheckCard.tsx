import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useStoredVerification } from '@/features/events/verification/useDrawVerification';
import { useVerificationSummary } from '@/features/events/verification/useVerificationSummary';
import { spacing } from '@/theme/tokens';

export function DrawCheckCard({ eventId }: { eventId: string }): ReactElement {
  const [verification] = useStoredVerification(eventId);
  const { icon, tone, title, message } = useVerificationSummary(verification);
  return (
    <Card
      variant="muted"
      onPress={() => router.push(`/events/${eventId}/check`)}
      style={styles.card}
    >
      <View style={styles.titleRow}>
        <Icon icon={icon} tone={tone} size={22} />
        <Text variant="bodyStrong" style={styles.title}>
          {title}
        </Text>
        <Icon icon={ChevronRight} size={18} />
      </View>
      <Text variant="label" tone="secondary">
        {message}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
