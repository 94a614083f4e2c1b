import { router } from 'expo-router';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Collab } from '@/api/generated/types.gen';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { playHaptic } from '@/components/ui/haptics';
import { useReminderMutation } from '@/features/catalog/queries';
import { useIsReleased } from '@/features/collabs/labels';
import { useCollabEventLabel } from '@/features/collabs/useCollabEventLabel';
import { buildReleaseReminder } from '@/features/push/reminderBuilders';
import { useDeviceReminder } from '@/features/push/useDeviceReminder';
import { useIsOnline } from '@/query/online';
import { useServices } from '@/services/ServicesContext';

/** The buttons of the bottom bar, or null when the collab has no action. */
export function useCollabFooter(collab: Collab): ReactElement | null {
  const isReleased = useIsReleased(collab.releaseAt);
  useDeviceReminder(buildReleaseReminder(collab));
  const { currentEvent, shopUrl } = collab;
  const eventLabel = useCollabEventLabel(currentEvent);
  const mainButton =
    currentEvent && eventLabel ? (
      <Button label={eventLabel} onPress={() => router.push(`/events/${currentEvent.id}`)} />
    ) : (
      shopUrl !== null && <ShopButton url={shopUrl} />
    );
  if (isReleased && !mainButton) return null;
  return (
    <ButtonRow>
      {!isReleased && <ReminderButton collab={collab} isPrimary={!mainButton} />}
      {mainButton}
    </ButtonRow>
  );
}

function ReminderButton({
  collab,
  isPrimary,
}: {
  collab: Collab;
  isPrimary: boolean;
}): ReactElement {
  const { t } = useTranslation('collabs');
  const isOnline = useIsOnline();
  const { mutate: setHasReminder } = useReminderMutation(collab.id);
  const inactiveVariant = isPrimary ? 'primary' : 'secondary';

  function toggleReminder(): void {
    playHaptic('toggle');
    setHasReminder(!collab.hasReminder);
  }

  return (
    <Button
      label={t(collab.hasReminder ? 'detail.reminderOn' : 'detail.remind')}
      icon={collab.hasReminder ? BellRing : Bell}
      variant={collab.hasReminder ? 'tonal' : inactiveVariant}
      disabled={!isOnline || collab.status !== 'published'}
      onPress={toggleReminder}
    />
  );
}

function ShopButton({ url }: { url: string }): ReactElement {
  const { t } = useTranslation('collabs');
  const services = useServices();
  return (
    <Button
      label={t('detail.shop')}
      icon={ArrowUpRight}
      onPress={() => services.openWebPage(url)}
    />
  );
}
