import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { ClaimProps } from '@/features/events/claim/claimProps';
import { createStyles } from '@/theme/createStyles';
import { radii, spacing } from '@/theme/tokens';

/** The progress of a claimed or fulfilled prize. */
export function ClaimSteps({ event, claim }: ClaimProps): ReactElement {
  const { t } = useTranslation('events', { keyPrefix: 'claim' });
  const styles = useStyles();
  const steps = ['won', 'claimed', event.fulfillmentMethod] as const;
  const currentStep = claim.status === 'fulfilled' ? event.fulfillmentMethod : 'claimed';
  return (
    <View
      accessible
      role="img"
      aria-label={t('progress', { step: t(`steps.${currentStep}`) })}
      style={styles.steps}
    >
      {steps.map((step, index) => (
        <View key={step} style={styles.step}>
          <View style={[styles.bar, index <= steps.indexOf(currentStep) && styles.completedBar]} />
          <Text
            variant={step === currentStep ? 'labelStrong' : 'label'}
            tone={step === currentStep ? 'accent' : 'secondary'}
          >
            {t(`steps.${step}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  steps: { flexDirection: 'row', gap: spacing.xs, paddingTop: spacing.xs },
  step: { flex: 1, gap: 6 },
  bar: { height: 6, borderRadius: radii.pill, backgroundColor: colors.border },
  completedBar: { backgroundColor: colors.accent },
}));
