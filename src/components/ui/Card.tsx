import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Pressable } from '@/components/ui/Pressable';
import { createStyles } from '@/theme/createStyles';
import { radii, spacing } from '@/theme/tokens';

interface CardProps {
  variant?: 'outline' | 'muted' | 'accent';
  /** Makes the whole card one button, so it must not contain another. */
  onPress?: () => void;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A padded group whose children are 12 apart. */
export function Card({
  variant = 'outline',
  onPress,
  style,
  ...viewProps
}: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[variant], style];
  if (onPress) return <Pressable onPress={() => onPress()} style={cardStyle} {...viewProps} />;
  return <View style={cardStyle} {...viewProps} />;
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: spacing.md, padding: spacing.md, borderRadius: radii.card },
  outline: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  muted: { padding: spacing.lg, backgroundColor: colors.surfaceMuted },
  accent: { backgroundColor: colors.accentMuted },
}));
