import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { EventDetail } from '@/api/generated/types.gen';
import { useCurrentUser } from '@/features/auth/SessionProvider';
import { EnterAction, EnteredAction, ReminderAction } from '@/features/events/detail/EntryActions';
import type { EventPhaseProps } from '@/features/events/detail/EventOverview';
import { FooterAction } from '@/features/events/detail/FooterAction';
import type { SizeSelectionProps } from '@/features/events/detail/SizeField';
import { ResultAction } from '@/features/events/result/ResultAction';
import { useFormat } from '@/components/useFormat';

export function EventFooter({
  phase,
  ...sizeSelection
}: EventPhaseProps & SizeSelectionProps): ReactElement {
  const { event } = sizeSelection;
  const { t } = useTranslation('events');
  const { formatDateTime } = useFormat();
  switch (phase) {
    case 'draft':
      return <FooterAction label={t('entry.draft')} />;
    case 'upcoming':
      return <ReminderAction event={event} />;
    case 'open':
      return event.entry ? <EnteredAction event={event} /> : <EnterAction {...sizeSelection} />;
    case 'closed':
      return (
        <FooterAction
          label={t(event.entry ? 'statuses.entered' : 'entry.closed')}
          icon={event.entry ? Check : undefined}
          variant={event.entry ? 'secondary' : 'primary'}
          caption={t('entry.resultsAt', { date: formatDateTime(event.announceAt) })}
        />
      );
    case 'drawDue':
      return <DrawDueAction event={event} />;
    case 'cancelled':
      return (
        <FooterAction label={t('statuses.cancelled')} caption={t('detail.cancelledMessage')} />
      );
    case 'announced':
      return <ResultAction event={event} />;
  }
}

/** The reminder to draw opens this screen, so it leads the brand's manager on to Studio. */
function DrawDueAction({ event }: { event: EventDetail }): ReactElement {
  const { t } = useTranslation('events');
  const isManager = useCurrentUser().brandId === event.brandId;
  return (
    <FooterAction
      label={t(isManager ? 'entry.drawInStudio' : 'statuses.drawDue')}
      caption={t('entry.drawDue')}
      onPress={isManager ? (): void => router.dismissTo(`/studio/events/${event.id}`) : undefined}
    />
  );
}
