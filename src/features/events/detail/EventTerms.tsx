import Clock from 'lucide-react-native/icons/clock';
import Megaphone from 'lucide-react-native/icons/megaphone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Store from 'lucide-react-native/icons/store';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { EventDetail } from '@/api/generated/types.gen';
import { Card } from '@/components/ui/Card';
import { InfoRow } from '@/components/ui/InfoRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { CollabRow } from '@/features/collabs/CollabRow';
import { PaymentNotice, PickupLocationRow } from '@/features/events/claim/PrizeTerms';
import { useFormat } from '@/components/useFormat';

export function NoticesSection({ event }: { event: EventDetail }): ReactElement | null {
  const { t } = useTranslation('events');
  const { formatDateTime } = useFormat();
  if (event.notices.length === 0) return null;
  return (
    <Section title={t('detail.notices')}>
      {event.notices.map(({ id, body, createdAt }) => (
        <Notice key={id} icon={Megaphone} title={formatDateTime(createdAt)} message={body} />
      ))}
    </Section>
  );
}

export function PrizeSection({ event }: { event: EventDetail }): ReactElement {
  const { t } = useTranslation('events');
  const method = event.fulfillmentMethod;
  return (
    <Section title={t('detail.prize')}>
      {event.collab && (
        <Card>
          <CollabRow collab={event.collab} isCompact />
        </Card>
      )}
      <View>
        <InfoRow
          icon={Clock}
          label={t('detail.claimPeriod')}
          value={t('detail.hourCount', { count: event.claimPeriodHours })}
        />
        <InfoRow
          icon={method === 'pickup' ? Store : Truck}
          label={t('detail.method')}
          value={t(`methods.${method}`)}
        />
      </View>
      <PickupLocationRow event={event} />
      <PaymentNotice event={event} />
    </Section>
  );
}

export function RulesSection({ event }: { event: EventDetail }): ReactElement {
  const { t } = useTranslation('events');
  return (
    <Section title={t('detail.rules')}>
      <Text selectable>{event.rules}</Text>
      {event.minAccountAgeDays > 0 && (
        <Text>{t('detail.accountAge', { count: event.minAccountAgeDays })}</Text>
      )}
      {!event.drawnAt && !event.cancelledAt && (
        <Notice
          icon={ShieldCheck}
          title={t('detail.sealedTitle')}
          message={t('detail.sealedMessage')}
        />
      )}
      <Text variant="caption" tone="secondary">
        {t('detail.footer', { organizer: event.organizerName, brand: event.brand.name })}
      </Text>
    </Section>
  );
}
