import { toUkMoment } from '@goodspoke/core';
import type { ReactNode } from 'react';
import { QueryView } from '../components/common/QueryView';
import { Screen } from '../components/common/Screen';
import { ChallengeCard } from '../components/dashboard/ChallengeCard';
import { LatestRide } from '../components/dashboard/LatestRide';
import { MonthCard } from '../components/dashboard/MonthCard';
import { TrackingCard } from '../components/tracking/TrackingCard';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { useNow } from '../hooks/useNow';
import { useServerData } from '../hooks/useServerData';
import { useGetCurrentChallengeQuery } from '../store/endpoints/challengeApi';

function getGreeting(nowMs: number): string {
  const hour = toUkMoment(nowMs).hour();
  if (hour < 12) return 'Good morning';
  return hour < 18 ? 'Good afternoon' : 'Good evening';
}

export function DashboardScreen(): ReactNode {
  const { displayName } = useCurrentUser();
  const nowMs = useNow();
  const query = useServerData(useGetCurrentChallengeQuery());
  return (
    <Screen
      title={displayName ?? ''}
      overline={getGreeting(nowMs)}
      onRefresh={query.refreshData}
      testID="dashboard-screen"
    >
      <QueryView query={query}>
        {(challenge) => (
          <>
            <ChallengeCard challenge={challenge} nowMs={nowMs} />
            <MonthCard entryStatus={challenge.entryStatus} />
          </>
        )}
      </QueryView>
      <TrackingCard />
      <LatestRide nowMs={nowMs} />
    </Screen>
  );
}
