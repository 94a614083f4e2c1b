import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryView } from '@/components/QueryView';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import type { CursorList } from '@/query/useCursorList';
import { spacing } from '@/theme/tokens';

const ROW_COUNT = 3;

interface RecentSectionProps<Item> {
  title: string;
  list: CursorList<Item>;
  renderRow: (item: Item) => ReactElement;
  empty: ReactElement;
  onSeeAll: () => void;
}

/** The first rows of `list`, for Studio's first screen. */
export function RecentSection<Item>({
  title,
  list: { items, query },
  renderRow,
  empty,
  onSeeAll,
}: RecentSectionProps<Item>): ReactElement {
  const rows = items
    .slice(0, ROW_COUNT)
    .map((item, index) => <Fragment key={index}>{renderRow(item)}</Fragment>);
  return (
    <View style={styles.section}>
      <SectionHeader title={title} onSeeAll={rows.length > 0 ? onSeeAll : undefined} />
      <QueryView
        query={query}
        skeleton={<SkeletonRows rowCount={ROW_COUNT} imageSize={56} />}
        isCompact
      >
        {() => (rows.length > 0 ? <View>{rows}</View> : empty)}
      </QueryView>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
});
