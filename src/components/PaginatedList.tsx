import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { useQueryFailure } from '@/components/QueryView';
import { useBottomClearance } from '@/components/ui/bottomClearance';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { Spinner } from '@/components/ui/Spinner';
import { StateView } from '@/components/ui/StateView';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { useRefreshControl } from '@/components/ui/useRefreshControl';
import type { CursorList } from '@/query/useCursorList';
import { spacing } from '@/theme/tokens';

const LAYOUTS = {
  rows: { columnCount: 1, gap: 0, margin: spacing.gutter, skeletonCount: 8 },
  fullWidthRows: { columnCount: 1, gap: 0, margin: 0, skeletonCount: 8 },
  cards: { columnCount: 1, gap: spacing.cardGap, margin: spacing.gutter, skeletonCount: 4 },
  grid: { columnCount: 2, gap: spacing.cardGap, margin: spacing.gutter, skeletonCount: 6 },
  masonry: { columnCount: 2, gap: spacing.cardGap, margin: spacing.gutter, skeletonCount: 6 },
  tiles: { columnCount: 3, gap: spacing.xs, margin: spacing.gutter, skeletonCount: 9 },
};

type LayoutName = keyof typeof LAYOUTS;

type PaginatedListProps<Item> = Pick<
  FlashListProps<Item>,
  'getItemType' | 'renderScrollComponent'
> & {
  list: CursorList<Item, unknown>;
  /** Cells are recycled, so an item's state must come from `item`, not from `useState`. */
  renderItem: (item: Item, index: number) => ReactNode;
  /** Required unless items have an `id`. */
  getKey?: (item: Item) => string;
  layout?: LayoutName;
  /** Scrolls with the items, inside the gutters, and stays in every state. */
  header?: ReactNode;
  /** The placeholder of one item. The default suits ListRows. */
  skeleton?: ReactNode;
  /** A StateView that says what to do next. */
  empty: ReactElement;
} & ([Item] extends [{ id: string }] ? unknown : { getKey: unknown });

function getItemId(item: unknown): string {
  return (item as { id: string }).id;
}

function getCellStyle(layout: LayoutName): ViewStyle {
  const { gap } = LAYOUTS[layout];
  return { paddingHorizontal: gap / 2, paddingBottom: gap };
}

/** An infinite list with pull to refresh and its loading, empty, error and offline states. */
export function PaginatedList<Item>({
  list: { items, query, refresh, loadNextPage },
  renderItem,
  getKey = getItemId,
  layout = 'rows',
  header,
  skeleton,
  empty,
  getItemType,
  renderScrollComponent,
}: PaginatedListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  const failure = useQueryFailure(query);
  const refreshControl = useRefreshControl(refresh);
  const paddingBottom = useBottomClearance();
  useScrollToTop(listRef);

  const { columnCount, gap, margin } = LAYOUTS[layout];
  const paddingHorizontal = margin - gap / 2;
  const cellStyle = getCellStyle(layout);
  const placeholder = query.data ? empty : <ListSkeleton layout={layout} item={skeleton} />;

  return (
    <FlashList
      ref={listRef}
      testID="paginated-list"
      // A keyboard can then scroll the skeleton, and rows that have no control.
      tabIndex={0}
      data={failure ? [] : items}
      keyExtractor={getKey}
      getItemType={getItemType}
      renderItem={({ item, index }) => <View style={cellStyle}>{renderItem(item, index)}</View>}
      renderScrollComponent={renderScrollComponent}
      numColumns={columnCount}
      masonry={layout === 'masonry'}
      ListHeaderComponent={header ? <>{header}</> : null}
      ListHeaderComponentStyle={{ paddingHorizontal: spacing.gutter - paddingHorizontal }}
      ListEmptyComponent={failure ? <StateView {...failure} /> : placeholder}
      ListFooterComponent={
        query.hasNextPage && !failure ? (
          <NextPageStatus hasFailed={query.isError && !query.isFetching} onRetry={loadNextPage} />
        ) : null
      }
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      // Otherwise a new first item would be inserted above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingHorizontal, paddingBottom }}
    />
  );
}

function ListSkeleton({ layout, item }: { layout: LayoutName; item: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { columnCount, skeletonCount, margin } = LAYOUTS[layout];
  if (!item) {
    return (
      <View style={{ paddingHorizontal: spacing.gutter - margin }}>
        <SkeletonRows rowCount={skeletonCount} />
      </View>
    );
  }
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.skeleton}>
      {Array.from({ length: skeletonCount }, (_, index) => (
        <View key={index} style={[getCellStyle(layout), { width: `${99.99 / columnCount}%` }]}>
          {item}
        </View>
      ))}
    </View>
  );
}

interface NextPageStatusProps {
  hasFailed: boolean;
  onRetry: () => void;
}

export function NextPageStatus({ hasFailed, onRetry }: NextPageStatusProps): ReactElement {
  const { t } = useTranslation(['shell', 'common']);
  if (!hasFailed) return <Spinner style={styles.footer} />;
  return (
    <View style={styles.footer}>
      <Text variant="label" tone="secondary">
        {t('loadMoreFailed')}
      </Text>
      <TextLink label={t('common:actions.tryAgain')} onPress={onRetry} />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { flexDirection: 'row', flexWrap: 'wrap' },
  footer: { alignItems: 'center', paddingTop: spacing.xl },
});
