import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CollabSummary } from '@/api/generated/types.gen';
import { Text } from '@/components/ui/Text';
import { useReleaseLabel } from '@/features/collabs/labels';
import { useFormat } from '@/components/useFormat';
import { spacing } from '@/theme/tokens';

interface ReleaseLineProps {
  collab: Pick<CollabSummary, 'releaseAt' | 'priceKrw'>;
  /** Replaces the retail price. */
  price?: ReactNode;
  isOnPhoto?: boolean;
}

/** The release date and the price, which moves to a second line when both do not fit. */
export function ReleaseLine({ collab, price, isOnPhoto = false }: ReleaseLineProps): ReactElement {
  const { formatWon } = useFormat();
  const releaseLabel = useReleaseLabel(collab.releaseAt);
  const retailPrice = collab.priceKrw !== null && (
    <Text
      variant={isOnPhoto ? 'numeric' : 'numericMedium'}
      tone={isOnPhoto ? 'onPhoto' : 'default'}
    >
      {formatWon(collab.priceKrw)}
    </Text>
  );
  return (
    <View style={styles.line}>
      <Text variant={isOnPhoto ? 'label' : 'body'} tone={isOnPhoto ? 'onPhoto' : 'secondary'}>
        {releaseLabel}
      </Text>
      {price ?? retailPrice}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.xxs,
  },
});
