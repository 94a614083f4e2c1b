import Copy from 'lucide-react-native/icons/copy';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { copyText } from '@/components/ui/copyText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/tokens';

/** The Copy button is beside the label, which leaves the number a whole line on a small phone. */
export function TrackingNumberRow({ trackingNumber }: { trackingNumber: string }): ReactElement {
  const { t } = useTranslation('events', { keyPrefix: 'claim' });
  return (
    <View style={styles.row}>
      <Icon icon={Truck} tone="secondary" />
      <View style={styles.fill}>
        <View style={styles.labelRow}>
          <Text variant="label" tone="secondary" style={styles.fill}>
            {t('trackingNumber')}
          </Text>
          <IconButton
            icon={Copy}
            label={t('copyTrackingNumber')}
            variant="secondary"
            size="small"
            onPress={() => copyText(trackingNumber)}
          />
        </View>
        <Text variant="bodyStrong" selectable>
          {trackingNumber}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  // The touch target overflows the row, so that it adds less height.
  labelRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -spacing.xs,
    marginRight: -spacing.xs,
  },
});
