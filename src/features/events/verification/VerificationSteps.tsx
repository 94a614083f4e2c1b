import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import {
  VERIFICATION_STEPS,
  type Verification,
  type VerificationStep,
} from '@/features/events/verification/verifyDraw';
import { spacing } from '@/theme/tokens';

const STATE_ICONS = {
  passed: { icon: CircleCheck, tone: 'success' },
  failed: { icon: CircleX, tone: 'danger' },
  unchecked: { icon: CircleDashed, tone: 'secondary' },
} as const;

const TICKET_STEPS: VerificationStep[] = ['inclusion', 'result'];

function getStepState(
  step: VerificationStep,
  verification: Verification | null,
): keyof typeof STATE_ICONS {
  if (!verification) return 'unchecked';
  const { failedStep } = verification;
  if (failedStep === null) return 'passed';
  if (failedStep === step) return 'failed';
  return VERIFICATION_STEPS.indexOf(step) < VERIFICATION_STEPS.indexOf(failedStep)
    ? 'passed'
    : 'unchecked';
}

interface VerificationStepsProps {
  verification: Verification | null;
  hasTicket: boolean;
  excludedCount: number;
}

export function VerificationSteps({
  verification,
  hasTicket,
  excludedCount,
}: VerificationStepsProps): ReactElement {
  const { t } = useTranslation('events', { keyPrefix: 'check' });
  const steps = VERIFICATION_STEPS.filter((step) => hasTicket || !TICKET_STEPS.includes(step));
  return (
    <Card style={styles.card}>
      {steps.map((step) => {
        const state = getStepState(step, verification);
        return (
          <View key={step} accessible style={styles.step}>
            <View role="img" aria-label={t(`stepStates.${state}`)}>
              <Icon {...STATE_ICONS[state]} />
            </View>
            <Text
              tone={state === 'passed' ? 'default' : STATE_ICONS[state].tone}
              style={styles.label}
            >
              {t(`steps.${step}`)}
            </Text>
          </View>
        );
      })}
      {excludedCount > 0 && (
        <Text variant="caption" tone="secondary">
          {t('excluded', { count: excludedCount })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg },
  step: { flexDirection: 'row', gap: spacing.md },
  label: { flex: 1 },
});
