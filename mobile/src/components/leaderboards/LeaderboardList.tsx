import type { LeaderboardFilter } from '@goodspoke/core';
import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { LeaderboardQuery } from '../../hooks/useLeaderboard';
import { RADIUS, SPACING } from '../../styles/theme';
import { createThemedStyles } from '../../styles/useTheme';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { QueryPlaceholder } from '../common/QueryView';
import { OWNER_LABELS, RankRow } from './RankRow';

const EMPTY_MESSAGES = {
  user: 'Ride the trail to take first place.',
  team: 'A team appears here once one of its members has ridden the trail.',
};

interface LeaderboardListProps {
  filter: LeaderboardFilter;
  query: LeaderboardQuery;
}

export function LeaderboardList({
  filter: { scope, period },
  query,
}: LeaderboardListProps): ReactNode {
  const styles = useStyles();
  const refresh = useAsyncAction(query.refreshData);
  const rows = query.data?.rows ?? [];
  return (
    <FlatList
      tabIndex={0}
      data={rows}
      keyExtractor={(row) => row.refId}
      initialNumToRender={15}
      contentContainerStyle={styles.content}
      refreshing={refresh.isRunning}
      onRefresh={refresh.runAction}
      onEndReached={query.error ? undefined : query.loadNextPage}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.item,
            index === 0 && styles.firstItem,
            index === rows.length - 1 && styles.lastItem,
          ]}
        >
          <RankRow
            rank={item.rank}
            name={item.name}
            distanceText={item.distanceText}
            ownerLabel={item.refId === query.data?.currentRefId ? OWNER_LABELS[scope] : undefined}
            testID="leaderboards-list-row"
          />
        </View>
      )}
      ListEmptyComponent={
        query.data ? (
          <EmptyState
            icon="podium"
            title={`No ${scope === 'team' ? 'team ' : ''}rides yet${period === 'month' ? ' this month' : ''}`}
            message={EMPTY_MESSAGES[scope]}
          />
        ) : (
          <QueryPlaceholder query={query} />
        )
      }
      ListFooterComponent={
        query.data && query.hasNextPage ? (
          <Button
            variant="text"
            label="Show more"
            isLoading={query.isFetching}
            onPress={query.loadNextPage}
          />
        ) : null
      }
      testID="leaderboards-list"
    />
  );
}

// The items' borders join to form one card, which cannot wrap a virtualised list's content.
const useStyles = createThemedStyles((colors) => ({
  content: { flexGrow: 1, paddingHorizontal: SPACING.md },
  item: { borderWidth: 1, borderTopWidth: 0, borderColor: colors.border, overflow: 'hidden' },
  firstItem: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastItem: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
}));
