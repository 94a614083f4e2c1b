import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { VerificationSummary } from '@/features/events/verification/useVerificationSummary';
import { useTheme } from '@/theme/ThemeProvider';
import { radii, spacing } from '@/theme/tokens';

interface VerificationStatusProps extends VerificationSummary {
  /** From 0 to 100. Shows a progress bar. */
  percent?: number;
}

export function VerificationStatus({
  icon,
  tone,
  title,
  message,
  percent,
}: VerificationStatusProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.status}>
      <View style={[styles.iconTile, { backgroundColor: colors[`${tone}Muted`] }]}>
        <Icon icon={icon} tone={tone} size={36} />
      </View>
      <Text role="heading" aria-live="polite" variant="title" align="center">
        {title}
      </Text>
      <Text tone="secondary" align="center">
        {message}
      </Text>
      {percent !== undefined && (
        <ProgressBar progress={percent / 100} label={message} style={styles.progress} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.sm },
  iconTile: { marginBottom: spacing.sm, padding: 18, borderRadius: radii.hero },
  progress: { alignSelf: 'stretch', marginTop: spacing.sm },
});
