import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme';
import { hasUsableData, QueryStatus } from '../layout/QueryView';
import { useRefreshControl } from '../layout/useRefreshControl';
import { Button, Column, EmptyState, FAB_CLEARANCE, Spinner } from '../ui';

const NO_ITEMS = [];
// FlashList would otherwise keep a new first row scrolled out of view.
const SCROLL_ANCHORING = { disabled: true };

const getItemId = (item) => item.id;

const Separator = () => <View style={styles.separator} />;

const NextPageStatus = ({ query }) => {
  if (query.isFetchingNextPage) return <Spinner size="small" />;
  if (!query.isFetchNextPageError) return null;
  return (
    <Button variant="text" icon="refresh" title="Load more" onPress={() => query.fetchNextPage()} />
  );
};

/**
 * A virtualized list with its loading, error, offline and empty states, pull to refresh and paging.
 * It shows `items`, or else `query.data.items`. `empty` is an EmptyState's props.
 */
export const List = ({ query, items, header, empty, hasFab, ...props }) => {
  const isReady = !query || hasUsableData(query);
  const loadNextPage = () => {
    if (query?.hasNextPage && !query.isFetchingNextPage) query.fetchNextPage();
  };
  return (
    <FlashList
      data={isReady ? (items ?? query.data.items) : NO_ITEMS}
      keyExtractor={getItemId}
      ListHeaderComponent={
        header && (
          <Column gap="lg" style={styles.header}>
            {header}
          </Column>
        )
      }
      ListEmptyComponent={isReady ? <EmptyState {...empty} /> : <QueryStatus query={query} />}
      ListFooterComponent={query && <NextPageStatus query={query} />}
      ItemSeparatorComponent={Separator}
      refreshControl={useRefreshControl(query)}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={{
        ...styles.content,
        paddingBottom: hasFab ? FAB_CLEARANCE : spacing.xl,
      }}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  header: { paddingBottom: spacing.md },
  separator: { height: spacing.md },
});
