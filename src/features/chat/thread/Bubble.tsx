import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { createStyles } from '@/theme/createStyles';
import { radii, spacing } from '@/theme/tokens';

const BUBBLE_RADIUS = 20;
const TONES = { own: 'onAccent', received: 'default', hidden: 'secondary' } as const;

interface BubbleProps {
  text: string;
  variant: keyof typeof TONES;
}

export function Bubble({ text, variant }: BubbleProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.bubble, styles[variant]]}>
      <Text tone={TONES[variant]}>{text}</Text>
    </View>
  );
}

/** The layout that stored and outgoing messages share. */
export const messageStyles = StyleSheet.create({
  row: { alignItems: 'flex-start', gap: spacing.xs, paddingBottom: spacing.xs },
  ownRow: { alignItems: 'flex-end' },
  text: { maxWidth: '80%' },
  notice: { width: '88%' },
  photo: { width: 184, aspectRatio: 1, overflow: 'hidden', borderRadius: radii.card },
  status: { paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
});

const useStyles = createStyles(({ colors }) => ({
  bubble: { paddingHorizontal: 14, paddingVertical: 11, borderRadius: BUBBLE_RADIUS },
  own: { backgroundColor: colors.accent },
  received: { backgroundColor: colors.surfaceMuted },
  hidden: { borderWidth: 1, borderColor: colors.border },
}));
