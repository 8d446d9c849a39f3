import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { PagedData } from '../../hooks/usePagedData';
import { SPACING } from '../../styles/theme';
import { Button } from '../common/Button';
import { OfflineNotice } from '../common/OfflineNotice';
import { QueryPlaceholder } from '../common/QueryView';
import { SCREEN_CONTENT_STYLE } from '../common/Screen';

interface PagedListProps<Item> {
  query: PagedData<Item>;
  header?: ReactNode;
  emptyState: ReactElement;
  renderCard: (item: Item) => ReactNode;
  /** Replaces `query.refreshData` when `header` has data of its own. */
  onRefresh?: () => Promise<void>;
}

/** A virtualised card list with paging, pull to refresh, and loading, error and offline states. */
export function PagedList<Item extends { id: string | number }>({
  query,
  header,
  emptyState,
  renderCard,
  onRefresh = query.refreshData,
}: PagedListProps<Item>): ReactNode {
  const refresh = useAsyncAction(onRefresh);
  return (
    <FlatList
      tabIndex={0}
      data={query.data}
      keyExtractor={(item) => String(item.id)}
      renderItem={({ item }) => <View style={styles.item}>{renderCard(item)}</View>}
      contentContainerStyle={SCREEN_CONTENT_STYLE}
      keyboardShouldPersistTaps="handled"
      refreshing={refresh.isRunning}
      onRefresh={refresh.runAction}
      onEndReached={query.error ? undefined : query.loadNextPage}
      ListHeaderComponent={
        <>
          {query.data && (
            <OfflineNotice error={query.error} fetchedAtMs={undefined} onRetry={onRefresh} />
          )}
          {header}
        </>
      }
      ListEmptyComponent={query.data ? emptyState : <QueryPlaceholder query={query} />}
      ListFooterComponent={
        query.hasNextPage ? (
          <Button
            variant="text"
            label={query.error ? 'Couldn’t load more. Try again' : 'Show more'}
            isLoading={query.isFetchingNextPage}
            onPress={query.loadNextPage}
          />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({ item: { paddingBottom: SPACING.sm } });
