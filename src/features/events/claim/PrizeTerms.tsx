import CreditCard from 'lucide-react-native/icons/credit-card';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { EventDetail } from '@/api/generated/types.gen';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/tokens';

interface AddressRowProps {
  address: string;
  details: string | null;
}

/** Unlike a ListRow, it never truncates the address. */
export function AddressRow({ address, details }: AddressRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Icon icon={MapPin} tone="secondary" />
      <View style={styles.texts}>
        <Text selectable>{address}</Text>
        <Text variant="label" tone="secondary">
          {details}
        </Text>
      </View>
    </View>
  );
}

export function PickupLocationRow({ event }: { event: EventDetail }): ReactElement | null {
  if (!event.pickupLocation) return null;
  return <AddressRow address={event.pickupLocation} details={event.pickupHours} />;
}

/** Says where a right to buy is paid. Renders nothing for a gift. */
export function PaymentNotice({ event }: { event: EventDetail }): ReactElement | null {
  const { t } = useTranslation('events');
  if (event.prizeKind !== 'purchase') return null;
  return (
    <Notice
      icon={CreditCard}
      message={t(`detail.payment.${event.fulfillmentMethod}`, { brand: event.brand.name })}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
