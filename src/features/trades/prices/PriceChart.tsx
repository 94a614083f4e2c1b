import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import type { PriceHistory } from '@/api/generated/types.gen';
import { Text } from '@/components/ui/Text';
import { useListingLabels } from '@/features/market/labels';
import {
  CHART_HEIGHT,
  computeChartLayout,
  findNearestIndex,
} from '@/features/trades/prices/chartLayout';
import { useFormat } from '@/components/useFormat';
import { joinDetails } from '@/lib/text';
import { useTheme } from '@/theme/ThemeProvider';
import { spacing } from '@/theme/tokens';

const LEGEND_LINE_WIDTH = 15;

/** Trade prices against the retail price. A touch moves the marker from the latest trade. */
export function PriceChart({ history }: { history: PriceHistory }): ReactElement {
  const { t } = useTranslation('trades');
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const [touchX, setTouchX] = useState<number | null>(null);

  const prices = history.points.map((point) => point.priceKrw);
  const { positions, retailY } = computeChartLayout(prices, history.retailPriceKrw, width);
  const selectedIndex = touchX === null ? prices.length - 1 : findNearestIndex(positions, touchX);
  const marker = positions[selectedIndex];
  const linePath = `M${positions.map(({ x, y }) => `${x} ${y}`).join('L')}`;
  const areaPath = `${linePath}V${retailY ?? CHART_HEIGHT}H${positions[0]?.x}Z`;

  function trackTouch({ nativeEvent }: GestureResponderEvent): void {
    setTouchX(nativeEvent.locationX);
  }

  return (
    <View>
      <View
        accessible
        role="img"
        aria-label={t('prices.chart', { min: Math.min(...prices), max: Math.max(...prices) })}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={trackTouch}
        onResponderMove={trackTouch}
        onResponderTerminate={() => setTouchX(null)}
        style={styles.canvas}
      >
        {width > 0 && marker && (
          <Svg width={width} height={CHART_HEIGHT}>
            <Path d={areaPath} fill={colors.accentMuted} />
            {retailY !== null && <RetailLine y={retailY} width={width} />}
            <Path
              d={linePath}
              fill="none"
              stroke={colors.accentText}
              strokeWidth={2.5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
            <Circle cx={marker.x} cy={marker.y} r={5} fill={colors.accentText} />
          </Svg>
        )}
      </View>
      <ChartLegend history={history} selectedIndex={selectedIndex} />
    </View>
  );
}

function RetailLine({ y, width }: { y: number; width: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Line x1={0} x2={width} y1={y} y2={y} stroke={colors.borderStrong} strokeDasharray="3 3" />
  );
}

interface ChartLegendProps {
  history: PriceHistory;
  selectedIndex: number;
}

function ChartLegend({ history, selectedIndex }: ChartLegendProps): ReactElement {
  const { t } = useTranslation('trades');
  const { formatRelativeDay, formatWon } = useFormat();
  const { formatSize } = useListingLabels();
  const point = history.points[selectedIndex];
  return (
    <View style={styles.legend}>
      {history.retailPriceKrw !== null && (
        <>
          <Svg width={LEGEND_LINE_WIDTH} height={2}>
            <RetailLine y={1} width={LEGEND_LINE_WIDTH} />
          </Svg>
          <Text variant="caption" tone="secondary">
            {t('prices.retail', { price: history.retailPriceKrw })}
          </Text>
        </>
      )}
      {point && (
        <Text variant="captionStrong" tone="accent" align="right" style={styles.selectedPoint}>
          {joinDetails(
            formatRelativeDay(point.completedAt),
            formatSize(point.size),
            formatWon(point.priceKrw),
          )}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // `locationX` is relative to the touched view, so the shapes must not receive touches.
  canvas: { height: CHART_HEIGHT, pointerEvents: 'box-only' },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
    marginTop: spacing.xs,
  },
  selectedPoint: { flexGrow: 1 },
});
