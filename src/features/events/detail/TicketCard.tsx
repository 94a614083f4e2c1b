import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/ThemeProvider';
import { radii, spacing } from '@/theme/tokens';

const NOTCH_SIZE = 16;

interface TicketCardProps {
  label: string;
  code: string;
  size: string | null;
  hint: string;
}

/** A code on a card in the shape of a perforated ticket. */
export function TicketCard({ label, code, size, hint }: TicketCardProps): ReactElement {
  const { t } = useTranslation('events');
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.card}>
      <View style={styles.body}>
        <View style={styles.labels}>
          <Text variant="labelStrong" tone="accent">
            {label}
          </Text>
          {size !== null && (
            <Text variant="labelStrong" tone="accent">
              {t('size', { size })}
            </Text>
          )}
        </View>
        <Text selectable variant="numericLarge">
          {code}
        </Text>
      </View>
      <View aria-hidden style={styles.perforation}>
        <View style={styles.notch} />
        <View style={styles.line}>
          <Svg width="100%" height={2}>
            <Line
              x1={0}
              y1={1}
              x2="100%"
              y2={1}
              stroke={colors.background}
              strokeWidth={2}
              strokeDasharray="6 5"
            />
          </Svg>
        </View>
        <View style={styles.notch} />
      </View>
      <Text variant="caption" tone="secondary" style={styles.hint}>
        {hint}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.accentMuted },
  body: { gap: spacing.xs, paddingTop: spacing.md, paddingHorizontal: spacing.lg },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  perforation: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginHorizontal: -NOTCH_SIZE / 2,
    marginVertical: spacing.xxs,
  },
  notch: {
    width: NOTCH_SIZE,
    height: NOTCH_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
  line: { flex: 1 },
  hint: { paddingBottom: spacing.md, paddingHorizontal: spacing.lg },
}));
