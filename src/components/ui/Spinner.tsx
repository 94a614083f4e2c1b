import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { toneColorNames, type Tone } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';

interface SpinnerProps {
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

export function Spinner({ tone = 'accent', style }: SpinnerProps): ReactElement {
  const { t } = useTranslation();
  const color = useTheme().colors[toneColorNames[tone]];
  return <ActivityIndicator aria-label={t('loading')} color={color} style={style} />;
}
