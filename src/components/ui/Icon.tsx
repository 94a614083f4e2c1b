import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { toneColorNames, type Tone } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  tone?: Tone;
  strokeWidth?: number;
  isFilled?: boolean;
}

/** A decorative icon; the control around it supplies the accessible name. */
export function Icon({
  icon: Glyph,
  size = 20,
  tone = 'default',
  strokeWidth = 2,
  isFilled = false,
}: IconProps): ReactElement {
  const color = useTheme().colors[toneColorNames[tone]];
  return (
    <View aria-hidden>
      <Glyph size={size} color={color} strokeWidth={strokeWidth} fill={isFilled ? color : 'none'} />
    </View>
  );
}
