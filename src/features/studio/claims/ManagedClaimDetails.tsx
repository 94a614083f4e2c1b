import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import PackageCheck from 'lucide-react-native/icons/package-check';
import TimerOff from 'lucide-react-native/icons/timer-off';
import Truck from 'lucide-react-native/icons/truck';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DeliveryDetails, FulfillmentMethod, ManagedClaim } from '@/api/generated/types.gen';
import { Icon, type IconComponent } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/components/useFormat';
import { spacing } from '@/theme/tokens';

interface ManagedClaimDetailsProps {
  claim: ManagedClaim;
  method: FulfillmentMethod;
}

/** The delivery details and the dates that matter in the claim's status. */
export function ManagedClaimDetails({ claim, method }: ManagedClaimDetailsProps): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'claims.details' });
  const { formatDateTime } = useFormat();
  const { status, delivery, fulfillBy, fulfilledAt, trackingNumber } = claim;
  return (
    <View style={styles.details}>
      {delivery && (
        <>
          <DetailLine icon={UserRound} text={`${delivery.recipientName} · ${delivery.phone}`} />
          <DetailLine icon={MapPin} text={formatAddress(delivery)} />
        </>
      )}
      {status === 'pending' && (
        <DetailLine icon={Clock} text={t('claimBy', { date: formatDateTime(claim.claimBy) })} />
      )}
      {status === 'claimed' && fulfillBy !== null && (
        <DetailLine
          icon={Clock}
          text={t(`${method}.deadline`, { date: formatDateTime(fulfillBy) })}
        />
      )}
      {fulfilledAt !== null && (
        <DetailLine
          icon={PackageCheck}
          text={t(`${method}.fulfilled`, { date: formatDateTime(fulfilledAt) })}
        />
      )}
      {trackingNumber !== null && <DetailLine icon={Truck} text={trackingNumber} />}
      {status === 'declined' && <DetailLine icon={CircleX} text={t('declined')} />}
      {status === 'expired' && (
        <DetailLine icon={TimerOff} text={claim.expiryReason ?? t('notClaimed')} />
      )}
    </View>
  );
}

function formatAddress({ postalCode, address, addressDetail }: DeliveryDetails): string {
  const fullAddress = addressDetail ? `${address}, ${addressDetail}` : address;
  return postalCode ? `(${postalCode}) ${fullAddress}` : fullAddress;
}

function DetailLine({ icon, text }: { icon: IconComponent; text: string }): ReactElement {
  return (
    <View style={styles.line}>
      <Icon icon={icon} size={16} tone="secondary" />
      <Text variant="label" selectable style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: 6, paddingHorizontal: spacing.xs },
  line: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
