import Shield from 'lucide-react-native/icons/shield';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import type { IconComponent } from '@/components/ui/Icon';
import type { Verification } from '@/features/events/verification/verifyDraw';

export interface VerificationSummary {
  icon: IconComponent;
  tone: 'accent' | 'success' | 'warning' | 'danger';
  title: string;
  message: string;
}

/** Describes `verification` to the member. For null it invites them to run one. */
export function useVerificationSummary(verification: Verification | null): VerificationSummary {
  const { t } = useTranslation('events', { keyPrefix: 'check' });
  if (!verification) {
    return { icon: Shield, tone: 'accent', title: t('title'), message: t('invitation') };
  }
  const { failedStep, rank, ticketCount } = verification;
  if (failedStep) {
    return {
      icon: ShieldAlert,
      tone: 'danger',
      title: t('failed'),
      message: t(`failures.${failedStep}`),
    };
  }
  const message = rank === null ? t('matched') : t('ranked', { rank, total: ticketCount });
  return { icon: ShieldCheck, tone: 'success', title: t('passed'), message };
}
