import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconComponent } from '@/components/ui/Icon';
import { useTheme } from '@/theme/ThemeProvider';
import { radii, sizes } from '@/theme/tokens';

const BACKGROUND_COLOR_NAMES = {
  accent: 'accentMuted',
  onAccent: 'accent',
  secondary: 'surfaceMuted',
  success: 'successMuted',
  warning: 'warningMuted',
  danger: 'dangerMuted',
} as const;

interface IconTileProps {
  icon: IconComponent;
  /** The color of the icon, which selects the background. */
  tone?: keyof typeof BACKGROUND_COLOR_NAMES;
  size?: number;
  iconSize?: number;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

/** A decorative icon on a rounded square. */
export function IconTile({
  icon,
  tone = 'accent',
  size = sizes.touchTarget,
  iconSize,
  radius = radii.thumbnail,
  style,
}: IconTileProps): ReactElement {
  const backgroundColor = useTheme().colors[BACKGROUND_COLOR_NAMES[tone]];
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: radius, backgroundColor },
        style,
      ]}
    >
      <Icon icon={icon} tone={tone} size={iconSize} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
