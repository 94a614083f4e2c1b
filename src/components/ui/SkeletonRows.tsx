import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';
import { radii, spacing } from '@/theme/tokens';

interface SkeletonRowsProps {
  rowCount?: number;
  /** The side of each row's Avatar or Thumbnail. */
  imageSize?: number;
}

/** The loading state of a list of ListRows. */
export function SkeletonRows({ rowCount = 6, imageSize = 44 }: SkeletonRowsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={imageSize} height={imageSize} radius={radii.thumbnail} />
          <View style={styles.lines}>
            <Skeleton width={index % 2 === 0 ? '62%' : '48%'} />
            <Skeleton width="34%" height={12} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  lines: { flex: 1, gap: spacing.sm },
});
