import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServerTime } from '@/api/serverClock';
import { Button } from '@/components/ui/Button';
import { useIsOnline } from '@/query/online';

const TICK_INTERVAL_MS = 250;

interface ResendButtonProps {
  /** Until this server time, the button is disabled and counts down. */
  resendAt: number;
  isBusy: boolean;
  onPress: () => void;
}

export function ResendButton({ resendAt, isBusy, onPress }: ResendButtonProps): ReactElement {
  const { t } = useTranslation('auth');
  const isOnline = useIsOnline();
  const seconds = Math.ceil((resendAt - useServerTime(TICK_INTERVAL_MS)) / 1000);
  return (
    <Button
      variant="tonal"
      size="small"
      icon={RotateCw}
      label={seconds > 0 ? t('verify.resendCountdown', { seconds }) : t('verify.resend')}
      isBusy={isBusy}
      disabled={seconds > 0 || !isOnline}
      onPress={onPress}
    />
  );
}
