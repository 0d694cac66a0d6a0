/** Virtualized lists with pull-to-refresh. Rows are recycled, so a row must not keep item state. */
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { spacing } from '../../theme';
import { QueryFallback } from './QueryView';
import { RowsSkeleton } from './Skeleton';
import { TextButton } from './TextButton';

interface ListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  /** Required when rows have different layouts, so that a row is recycled only within its type. */
  getType?: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  empty: ReactNode;
  onEndReached?: () => void;
}

export function List<Item>({
  items,
  getKey,
  getType,
  renderItem,
  header,
  footer,
  empty,
  onEndReached,
}: ListProps<Item>): ReactNode {
  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      getItemType={getType}
      renderItem={({ item, index }) => <View style={styles.gutter}>{renderItem(item, index)}</View>}
      ListHeaderComponent={<View style={styles.gutter}>{header}</View>}
      ListEmptyComponent={<View style={styles.gutter}>{empty}</View>}
      ListFooterComponent={<View style={[styles.gutter, styles.footer]}>{footer}</View>}
      onEndReached={onEndReached}
      onEndReachedThreshold={0.5}
      refreshControl={useRefreshControl()}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}

interface PagedListProps<Item> extends Omit<ListProps<Item>, 'footer' | 'onEndReached'> {
  /** Supplies the loading state and further pages. `items` is `pages.items`, or rows derived from it. */
  pages: PagedQuery<unknown>;
  skeleton?: ReactNode;
}

export function PagedList<Item>({
  pages: { query, firstPage },
  skeleton,
  empty,
  ...props
}: PagedListProps<Item>): ReactNode {
  const { t } = useTranslation();

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  // The button is the way to retry a page that failed to load.
  const loadMoreButton = query.hasNextPage && (
    <TextButton label={t('common.loadMore')} onPress={loadNextPage} />
  );
  return (
    <List
      {...props}
      empty={firstPage ? empty : <QueryFallback query={query} skeleton={skeleton} />}
      footer={query.isFetchingNextPage ? <RowsSkeleton rowCount={2} /> : loadMoreButton}
      onEndReached={loadNextPage}
    />
  );
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: spacing.gutter },
  footer: { paddingBottom: spacing.gutter },
});
