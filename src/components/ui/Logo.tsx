import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { fixedColors } from '@/theme/colors';

/** The mark: two overlapping squares, one for each partner. */
export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 32 32">
      <Rect x={1} y={1} width={21} height={21} rx={7} fill={fixedColors.logoBack} />
      <Rect x={10} y={10} width={21} height={21} rx={7} fill={fixedColors.logoFront} />
      <Path d="M17 10h5v5a7 7 0 0 1-7 7h-5v-5a7 7 0 0 1 7-7z" fill={fixedColors.onAccent} />
    </Svg>
  );
}
