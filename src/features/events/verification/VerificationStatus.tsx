import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { VerificationSummary } from '@/features/events/verification/useVerificationSummary';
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
  return (
    <View style={styles.status}>
      <IconTile
        icon={icon}
        tone={tone}
        size={72}
        iconSize={36}
        radius={radii.hero}
        style={styles.iconTile}
      />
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
  iconTile: { marginBottom: spacing.sm },
  progress: { alignSelf: 'stretch', marginTop: spacing.sm },
});
