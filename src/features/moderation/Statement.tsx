import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useFormat } from '@/components/useFormat';
import { spacing } from '@/theme/tokens';

interface StatementProps {
  label: string;
  text: string | null;
  createdAt: string;
}

/** A labeled, dated text, such as a moderator's reason, a report or an appeal. */
export function Statement({ label, text, createdAt }: StatementProps): ReactElement {
  const { formatRelativeTime } = useFormat();
  return (
    <View style={styles.statement}>
      <View style={styles.heading}>
        <Text variant="labelStrong" style={styles.label}>
          {label}
        </Text>
        <Text variant="caption" tone="secondary">
          {formatRelativeTime(createdAt)}
        </Text>
      </View>
      {text !== null && <Text selectable>{text}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  statement: { gap: spacing.xs },
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  label: { flex: 1 },
});
