import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Category } from '@/api/generated/types.gen';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { getCategoryName } from '@/features/collabs/categories';
import { useListingLabels } from '@/features/market/labels';
import { formatList } from '@/features/studio/shared/schemas';
import { useLanguage } from '@/i18n/i18n';
import { spacing } from '@/theme/tokens';

interface CategoryRowProps extends Pick<ListRowProps, 'onPress' | 'action'> {
  category: Category;
  index: number;
}

function useSizeSummary(sizes: string[]): string {
  const { t } = useTranslation('studio', { keyPrefix: 'categories' });
  const { formatSize } = useListingLabels();
  if (sizes.length === 0) return t('noSizes');
  if (sizes.length <= 3) return formatList(sizes.map(formatSize));
  return t('sizeRange', { range: `${sizes[0]} – ${sizes.at(-1)}`, total: sizes.length });
}

export function CategoryRow({ category, index, ...rowProps }: CategoryRowProps): ReactElement {
  const language = useLanguage();
  const sizeSummary = useSizeSummary(category.sizes);
  return (
    <ListRow
      title={getCategoryName(category, language)}
      subtitle={sizeSummary}
      leading={
        <Text variant="numeric" tone="accent" align="center" style={styles.position}>
          {index + 1}
        </Text>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  position: { minWidth: spacing.xl },
});
