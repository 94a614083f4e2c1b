import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { EventDetail } from '@/api/generated/types.gen';
import { confirmAction } from '@/components/ui/Confirmation';
import { playHaptic } from '@/components/ui/haptics';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { FooterAction } from '@/features/events/detail/FooterAction';
import { SizeField, type SizeSelectionProps } from '@/features/events/detail/SizeField';
import {
  useCreateEntryMutation,
  useEventReminderMutation,
  useWithdrawEntryMutation,
} from '@/features/events/queries';
import { useFormat } from '@/components/useFormat';
import { useIsOnline } from '@/query/online';
import { spacing } from '@/theme/tokens';

export function ReminderAction({ event }: { event: EventDetail }): ReactElement {
  const { t } = useTranslation('events');
  const { formatDateTime } = useFormat();
  const { mutate: setHasReminder } = useEventReminderMutation(event.id);

  function toggleReminder(): void {
    playHaptic('toggle');
    setHasReminder(!event.hasReminder);
  }

  return (
    <FooterAction
      label={t(event.hasReminder ? 'statuses.reminderOn' : 'entry.remind')}
      icon={event.hasReminder ? BellRing : Bell}
      variant={event.hasReminder ? 'tonal' : 'primary'}
      caption={t('opens', { date: formatDateTime(event.startsAt) })}
      onPress={toggleReminder}
    />
  );
}

/** Asks for the size in a sheet if none is selected, because the screen's field may be out of view. */
export function EnterAction(sizeSelection: SizeSelectionProps): ReactElement {
  const { event, size } = sizeSelection;
  const { t } = useTranslation('events');
  const { mutate: enterEvent, isPending } = useCreateEntryMutation(event.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const needsSize = event.sizes.length > 0 && size === undefined;

  function submitEntry(): void {
    setIsSheetOpen(false);
    enterEvent({ size });
  }

  if (event.entryRestriction) {
    const reason =
      event.entryRestriction === 'own_brand'
        ? t('entry.ownBrand')
        : t('detail.accountAge', { count: event.minAccountAgeDays });
    return <FooterAction label={t('entry.enter')} caption={reason} />;
  }
  return (
    <>
      <FooterAction
        label={
          size === undefined || isSheetOpen ? t('entry.enter') : t('entry.enterWithSize', { size })
        }
        caption={
          event.entryCount > 0 ? t('entry.count', { count: event.entryCount }) : t('entry.first')
        }
        isBusy={isPending}
        onPress={needsSize ? (): void => setIsSheetOpen(true) : submitEntry}
      />
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('entry.chooseSize')}
        footer={
          size === undefined ? (
            <FooterAction label={t('entry.enter')} />
          ) : (
            <FooterAction label={t('entry.enterWithSize', { size })} onPress={submitEntry} />
          )
        }
      >
        <SizeField {...sizeSelection} isInSheet />
      </Sheet>
    </>
  );
}

/** Withdraw is outside the button's area, so that a double tap on Enter cannot reach it. */
export function EnteredAction({ event }: { event: EventDetail }): ReactElement {
  const { t } = useTranslation('events');
  const { formatDateTime } = useFormat();
  const isOnline = useIsOnline();
  const withdrawal = useWithdrawEntryMutation(event.id);

  async function confirmWithdrawal(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('entry.withdrawTitle'),
      message: t('entry.withdrawMessage', { date: formatDateTime(event.endsAt) }),
      confirmLabel: t('entry.withdrawConfirm'),
      cancelLabel: t('entry.withdrawCancel'),
      isDestructive: true,
    });
    if (isConfirmed) withdrawal.mutate();
  }

  return (
    <>
      <FooterAction
        label={t('statuses.entered')}
        icon={Check}
        isBusy={withdrawal.isPending}
        variant="secondary"
      />
      <View style={styles.captionRow}>
        <Text variant="caption" tone="secondary" style={styles.caption}>
          {t('entry.resultsAt', { date: formatDateTime(event.announceAt) })}
        </Text>
        <TextLink
          label={t('entry.withdraw')}
          disabled={!isOnline || withdrawal.isPending}
          onPress={confirmWithdrawal}
          style={styles.link}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  captionRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  caption: { flexShrink: 1 },
  link: { marginVertical: -spacing.sm },
});
