import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TrustProfile } from '@/api/generated/types.gen';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useTrustLabels } from '@/features/reviews/labels';
import { openReviews } from '@/features/reviews/openReviews';
import { TrustScore } from '@/features/reviews/TrustScore';
import { spacing } from '@/theme/tokens';

export function SellerCard({ seller }: { seller: TrustProfile }): ReactElement {
  const { formatTradeRecord } = useTrustLabels();
  return (
    <Card onPress={() => openReviews(seller.id)} style={styles.card}>
      <Avatar photo={seller.avatar} name={seller.nickname} size={48} />
      <View style={styles.labels}>
        <View style={styles.heading}>
          <Text variant="bodyStrong" numberOfLines={1} style={styles.labels}>
            {seller.nickname}
          </Text>
          <TrustScore score={seller.trustScore} />
        </View>
        <Text variant="caption" tone="secondary">
          {formatTradeRecord(seller)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  labels: { flex: 1 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
