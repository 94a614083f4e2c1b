import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServerTimeSelector } from '@/api/serverClock';
import { Text } from '@/components/ui/Text';
import {
  COUNTDOWN_UNITS,
  getRemainingTime,
  padDigits,
  type CountdownUnit,
} from '@/features/events/countdown';
import { createStyles } from '@/theme/createStyles';
import { radii, spacing } from '@/theme/tokens';
import { maxFontScales } from '@/theme/typography';

interface CountdownProps {
  title: string;
  deadline: string;
}

export function Countdown({ title, deadline }: CountdownProps): ReactElement {
  const { t } = useTranslation('events');
  const styles = useStyles();
  // Omits the seconds, so that a screen reader is not interrupted by every tick.
  const accessibleName = useServerTimeSelector((now) => {
    const { days, hours, minutes } = getRemainingTime(deadline, now);
    return t('countdown.label', { title, days, hours, minutes });
  });
  return (
    <View accessible role="timer" aria-label={accessibleName} style={styles.countdown}>
      <Text variant="labelStrong" tone="secondary">
        {title}
      </Text>
      <View style={styles.cells}>
        {COUNTDOWN_UNITS.map((unit) => (
          <View key={unit} style={styles.cell}>
            <Digits deadline={deadline} unit={unit} />
            <Text variant="caption" tone="secondary" maxFontSizeMultiplier={maxFontScales.compact}>
              {t(`countdown.${unit}`)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

function Digits({ deadline, unit }: { deadline: string; unit: CountdownUnit }): ReactElement {
  const value = useServerTimeSelector((now) => getRemainingTime(deadline, now)[unit]);
  return (
    <Text variant="numericLarge" maxFontSizeMultiplier={maxFontScales.compact}>
      {padDigits(value)}
    </Text>
  );
}

const useStyles = createStyles(({ colors }) => ({
  countdown: { gap: 6 },
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 10,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceMuted,
  },
}));
