import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';
import { themedStyles } from '../../constants/theme.js';
import { usePullToRefresh } from '../../hooks/usePullToRefresh.js';
import QueryState from './QueryState.js';
import Skeleton from './Skeleton.js';

const idOf = (item) => item.id;
// New rows arrive at the top, where they should be seen.
const FOLLOW_NEW_ROWS = { disabled: true };

/**
 * The rows of a list query, loading more as the end nears. Put it in a `<Screen scroll={false}>`.
 * `items` replaces the query's own data, for lists that are filtered or added to on the phone.
 */
export default function PagedList({
  query,
  items = query.data,
  renderItem,
  keyOf = idOf,
  header,
  empty,
  ...props
}) {
  const styles = useStyles();
  const refreshControl = usePullToRefresh();

  async function loadMore() {
    if (!query.hasNextPage || query.isFetchingNextPage) return;
    // Asking for a page would cancel a refresh under way, and leave the rows above out of date.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <FlashList
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item }) => <View style={styles.row}>{renderItem(item)}</View>}
      ListHeaderComponent={header && <View style={styles.row}>{header}</View>}
      ListEmptyComponent={
        <View style={styles.row}>
          <QueryState query={query}>{() => empty}</QueryState>
        </View>
      }
      ListFooterComponent={
        query.isFetchingNextPage ? (
          <View style={styles.row}>
            <Skeleton rows={1} />
          </View>
        ) : null
      }
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={FOLLOW_NEW_ROWS}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const useStyles = themedStyles(({ column, spacing }) => ({
  content: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  row: { ...column, gap: spacing.md, paddingHorizontal: spacing.edge, paddingBottom: spacing.md },
}));
