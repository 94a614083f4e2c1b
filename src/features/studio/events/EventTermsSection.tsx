import Calendar from 'lucide-react-native/icons/calendar';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Lock from 'lucide-react-native/icons/lock';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Store from 'lucide-react-native/icons/store';
import Trophy from 'lucide-react-native/icons/trophy';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { EventDetail } from '@/api/generated/types.gen';
import { InfoRow } from '@/components/ui/InfoRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useEventLabels } from '@/features/events/labels';
import { useFormat } from '@/components/useFormat';

export function EventTermsSection({ event }: { event: EventDetail }): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'events' });
  const { formatDateTime } = useFormat();
  const { formatPrize } = useEventLabels();
  const isPickup = event.fulfillmentMethod === 'pickup';
  return (
    <Section title={t('terms')}>
      {event.hasFrozenTerms && event.state === 'open' && (
        <Notice icon={Lock} title={t('frozen.title')} message={t('frozen.message')} />
      )}
      <View>
        <InfoRow
          icon={Calendar}
          label={t('form.startsAt')}
          value={formatDateTime(event.startsAt)}
        />
        <InfoRow
          icon={CalendarCheck}
          label={t('form.endsAt')}
          value={formatDateTime(event.endsAt)}
        />
        <InfoRow
          icon={Megaphone}
          label={t('form.announceAt')}
          value={formatDateTime(event.announceAt)}
        />
        <InfoRow
          icon={Trophy}
          label={t('winnerCount', { count: event.winnerCount })}
          value={formatPrize(event)}
        />
        <InfoRow
          icon={isPickup ? Store : Truck}
          label={t('form.fulfillment')}
          value={t(`methods.${event.fulfillmentMethod}`)}
        />
      </View>
    </Section>
  );
}
