import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { confirmAction } from '@/components/ui/Confirmation';
import { useDeclinePrizeMutation } from '@/features/events/queries';
import { useIsOnline } from '@/query/online';

export function DeclineButton({ eventId }: { eventId: string }): ReactElement {
  const { t } = useTranslation('events', { keyPrefix: 'claim' });
  const isOnline = useIsOnline();
  const { mutate: submitDecline, isPending } = useDeclinePrizeMutation(eventId);

  async function confirmDecline(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('declineTitle'),
      message: t('declineMessage'),
      confirmLabel: t('declineConfirm'),
      cancelLabel: t('declineCancel'),
      isDestructive: true,
    });
    if (isConfirmed) submitDecline();
  }

  return (
    <Button
      label={t('decline')}
      variant="outline"
      isBusy={isPending}
      disabled={!isOnline}
      onPress={() => void confirmDecline()}
    />
  );
}
