import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EnterAction, EnteredAction, ReminderAction } from '@/features/events/detail/EntryActions';
import type { EventPhaseProps } from '@/features/events/detail/EventOverview';
import { FooterAction } from '@/features/events/detail/FooterAction';
import type { SizeSelectionProps } from '@/features/events/detail/SizeField';
import { ResultAction } from '@/features/events/result/ResultAction';
import { useFormat } from '@/i18n/useFormat';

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
          label={t('entry.closed')}
          caption={t('entry.resultsAt', { date: formatDateTime(event.announceAt) })}
        />
      );
    case 'drawDue':
      return <FooterAction label={t('statuses.drawDue')} caption={t('entry.drawDue')} />;
    case 'cancelled':
      return (
        <FooterAction label={t('statuses.cancelled')} caption={t('detail.cancelledMessage')} />
      );
    case 'announced':
      return <ResultAction event={event} />;
  }
}
