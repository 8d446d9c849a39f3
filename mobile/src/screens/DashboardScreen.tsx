import { toUkMoment } from '@goodspoke/core';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { QueryView } from '../components/common/QueryView';
import { Screen } from '../components/common/Screen';
import { ChallengeCard } from '../components/dashboard/ChallengeCard';
import { ChallengePlaceholder } from '../components/dashboard/ChallengePlaceholder';
import { DashboardLinks } from '../components/dashboard/DashboardLinks';
import { LatestRide } from '../components/dashboard/LatestRide';
import { MonthCard } from '../components/dashboard/MonthCard';
import { TrackingCard } from '../components/tracking/TrackingCard';
import { useCurrentMonthData } from '../hooks/useCurrentMonthData';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { useNow } from '../hooks/useNow';
import { useServerData } from '../hooks/useServerData';
import { useServices } from '../hooks/useServices';
import { useGetCurrentChallengeQuery } from '../store/endpoints/challengeApi';

/** In a shorter safe area, at 100% text size, the challenge would push Start ride out of view. */
const MIN_CHALLENGE_FIRST_HEIGHT = 760;

function getGreeting(nowMs: number): string {
  const hour = toUkMoment(nowMs).hour();
  if (hour < 12) return 'Good morning';
  return hour < 18 ? 'Good afternoon' : 'Good evening';
}

export function DashboardScreen(): ReactNode {
  const { displayName } = useCurrentUser();
  const { uploadQueue } = useServices();
  const nowMs = useNow();
  const query = useCurrentMonthData(useServerData(useGetCurrentChallengeQuery()));
  const { height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isTrackingFirst =
    (height - insets.top - insets.bottom) / fontScale < MIN_CHALLENGE_FIRST_HEIGHT;
  return (
    <Screen
      title={displayName ?? ''}
      overline={getGreeting(nowMs)}
      onRefresh={() => Promise.all([uploadQueue.retryNow(), query.refreshData()])}
      testID="dashboard-screen"
    >
      {isTrackingFirst && <TrackingCard />}
      <QueryView query={query} placeholder={<ChallengePlaceholder query={query} />}>
        {(challenge) => (
          <>
            <ChallengeCard challenge={challenge} nowMs={nowMs} />
            <MonthCard month={challenge.month} entryStatus={challenge.entryStatus} />
          </>
        )}
      </QueryView>
      {!isTrackingFirst && <TrackingCard />}
      <LatestRide nowMs={nowMs} />
      <DashboardLinks />
    </Screen>
  );
}
