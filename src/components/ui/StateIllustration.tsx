import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { Icon, type IconComponent } from '@/components/ui/Icon';
import { useTheme } from '@/theme/ThemeProvider';

const VIEW_BOX = { width: 260, height: 150 };

const PALETTES = {
  accent: { card: 'accentMuted', garment: 'logoBack', tag: 'accent' },
  neutral: { card: 'surfaceMuted', garment: 'illustrationMuted', tag: 'illustrationStrong' },
} as const;

const PATHS = {
  sweater:
    'M-8-25q8 6 16 0l12 4q5 2 6.5 7L34 17q.5 2-1.5 2.5l-5 1q-2 .3-2.5-1.5L18-3v27q0 2-2 2h-32q-2 0-2-2V-3l-7 22q-.5 1.8-2.5 1.5l-5-1q-2-.5-1.5-2.5l7.5-31q1.5-5 6.5-7z',
  sweaterSeams:
    'M-11-24q11 11 22 0M-18 20.5h36M-33 13l9 2.5M33 13l-9 2.5M-12-3l4-4 4 4 4-4 4 4 4-4 4 4',
  tote: 'M-21-9h42q2 0 2.2 2L26 25q.2 4-4 4h-44q-4.2 0-4-4l2.8-32q.2-2 2.2-2z',
  toteHandle: 'M-11-8v-8a11 11 0 0 1 22 0v8',
  toteSeams: 'M-11-9v8M11-9v8M-9 8h18v8q0 4-4 4H-5q-4 0-4-4z',
  tag: 'M115 6h30q6 0 10 4l19 19q4 4 4 10v87q0 18-18 18h-60q-18 0-18-18V39q0-6 4-10l19-19q4-4 10-4z',
  barcode:
    'M109 118v10m4-10v10m2-10v10m6-10v10m5-10v10m2-10v10m6-10v10m4-10v10m2-10v10m6-10v10m5-10v10',
};

interface StateIllustrationProps {
  icon: IconComponent;
  palette?: keyof typeof PALETTES;
  width?: number;
}

/** A garment tag that shows `icon`, between a sweater card and a tote card. */
export function StateIllustration({
  icon,
  palette = 'accent',
  width = VIEW_BOX.width,
}: StateIllustrationProps): ReactElement {
  const { colors } = useTheme();
  const { card, garment, tag } = PALETTES[palette];
  const scale = width / VIEW_BOX.width;
  const cardShape = <Rect x={-44} y={-54} width={88} height={108} rx={16} fill={colors[card]} />;
  const seamProps = { fill: 'none', stroke: colors[card], strokeWidth: 1.75 };

  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={VIEW_BOX.height * scale}
        viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
      >
        <G transform="translate(52 85) rotate(-10)" strokeLinecap="round" strokeLinejoin="round">
          {cardShape}
          <G transform="translate(-5 0) scale(0.9)">
            <Path d={PATHS.sweater} fill={colors[garment]} />
            <Path d={PATHS.sweaterSeams} {...seamProps} />
          </G>
        </G>
        <G transform="translate(208 85) rotate(10)" strokeLinecap="round" strokeLinejoin="round">
          {cardShape}
          <G transform="translate(6 -1) scale(0.9)">
            <Path d={PATHS.toteHandle} fill="none" stroke={colors[garment]} strokeWidth={3} />
            <Path d={PATHS.tote} fill={colors[garment]} />
            <Path d={PATHS.toteSeams} {...seamProps} />
          </G>
        </G>
        <Path d={PATHS.tag} fill={colors[tag]} />
        <Circle cx={130} cy={24} r={5.5} fill={colors.background} />
        <Path d={PATHS.barcode} stroke={colors.onPhotoMuted} strokeWidth={2} />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.iconLayer]}>
        <Icon icon={icon} size={44 * scale} tone="onAccent" strokeWidth={1.75} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  iconLayer: { alignItems: 'center', justifyContent: 'center' },
});
