import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PicksItem } from '@/api/generated/types.gen';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { Thumbnail } from '@/components/ui/Thumbnail';
import { CollabRow } from '@/features/collabs/CollabRow';
import { useFormat } from '@/i18n/useFormat';
import { spacing } from '@/theme/tokens';

const MAX_HIGHLIGHTED_RANK = 3;

interface RisingRowProps {
  item: PicksItem;
  rank: number;
}

export function RisingRow({ item: { collab, score }, rank }: RisingRowProps): ReactElement | null {
  const { t } = useTranslation('picks');
  const { formatCompactCount } = useFormat();
  if (!collab || score === null) return null;
  const isHighlighted = rank <= MAX_HIGHLIGHTED_RANK;
  return (
    <CollabRow
      collab={collab}
      role="link"
      aria-label={t('rankLabel', { rank, title: collab.title })}
      leading={
        <View style={styles.leading}>
          <Text
            variant="numericMedium"
            tone={isHighlighted ? 'accent' : 'default'}
            align="center"
            style={styles.rank}
          >
            {rank}
          </Text>
          <Thumbnail photo={collab.images[0]} />
        </View>
      }
      trailing={
        <Badge
          icon={TrendingUp}
          label={formatCompactCount(score)}
          tone={isHighlighted ? 'accent' : 'neutral'}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  leading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  rank: { minWidth: 28 },
});
