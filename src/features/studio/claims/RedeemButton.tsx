import { router } from 'expo-router';
import TicketCheck from 'lucide-react-native/icons/ticket-check';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

export function RedeemButton({
  variant,
}: Pick<ComponentProps<typeof Button>, 'variant'>): ReactElement {
  const { t } = useTranslation('studio');
  return (
    <Button
      label={t('claims.redeem.title')}
      icon={TicketCheck}
      variant={variant}
      onPress={() => router.push('/studio/events/redeem')}
    />
  );
}
