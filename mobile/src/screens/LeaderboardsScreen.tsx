import type { LeaderboardFilter } from '@goodspoke/core';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../components/common/Layout';
import { OfflineNotice } from '../components/common/OfflineNotice';
import { Screen } from '../components/common/Screen';
import { SegmentedControl } from '../components/common/SegmentedControl';
import { LeaderboardList } from '../components/leaderboards/LeaderboardList';
import { PinnedRow } from '../components/leaderboards/PinnedRow';
import { useLeaderboard } from '../hooks/useLeaderboard';
import { SPACING } from '../styles/theme';

const SCOPE_OPTIONS = [
  { value: 'user', label: 'Riders' },
  { value: 'team', label: 'Teams' },
] as const;
const PERIOD_OPTIONS = [
  { value: 'month', label: 'This month' },
  { value: 'all', label: 'All time' },
] as const;

export function LeaderboardsScreen(): ReactNode {
  const [filter, setFilter] = useState<LeaderboardFilter>({ scope: 'user', period: 'month' });
  const query = useLeaderboard(filter);
  return (
    <Screen
      title="Leaderboards"
      hasOwnScrolling
      footer={query.data && <PinnedRow scope={filter.scope} leaderboard={query.data} />}
      testID="leaderboards-screen"
    >
      <Column gap="sm" style={styles.controls}>
        <SegmentedControl
          label="Leaderboard"
          hasEqualSegments
          options={SCOPE_OPTIONS}
          value={filter.scope}
          onChange={(scope) => setFilter({ ...filter, scope })}
        />
        <SegmentedControl
          label="Period"
          hasEqualSegments
          options={PERIOD_OPTIONS}
          value={filter.period}
          onChange={(period) => setFilter({ ...filter, period })}
        />
        {query.data && (
          <OfflineNotice
            error={query.error}
            fetchedAtMs={query.data.fetchedAtMs}
            onRetry={query.refreshData}
          />
        )}
      </Column>
      {/* The key resets the scroll offset when the filter changes. */}
      <LeaderboardList key={`${filter.scope}:${filter.period}`} filter={filter} query={query} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
