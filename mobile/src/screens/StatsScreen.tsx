import { getMonth } from '@goodspoke/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { QueryView } from '../components/common/QueryView';
import { Screen } from '../components/common/Screen';
import { DistanceUnitControl } from '../components/stats/DistanceUnitControl';
import { FormulasCard } from '../components/stats/FormulasCard';
import { MonthlyChart } from '../components/stats/MonthlyChart';
import { TotalsCard } from '../components/stats/TotalsCard';
import { useCurrentMonthData } from '../hooks/useCurrentMonthData';
import { useNow } from '../hooks/useNow';
import { useServerData } from '../hooks/useServerData';
import { useListPendingJourneysQuery } from '../store/endpoints/journeysApi';
import { useGetUserStatsQuery } from '../store/endpoints/statsApi';

export function StatsScreen(): ReactNode {
  const navigation = useNavigation();
  const currentMonth = getMonth(useNow());
  const query = useServerData(useGetUserStatsQuery());
  const monthTotals = useCurrentMonthData(query).data?.monthTotals;
  const hasPendingJourneys = Boolean(useListPendingJourneysQuery().data?.length);
  return (
    <Screen
      title="Stats"
      headerAction={<DistanceUnitControl />}
      onRefresh={query.refreshData}
      testID="stats-screen"
    >
      <QueryView query={query}>
        {(stats) =>
          stats.allTimeTotals.journeyCount > 0 || hasPendingJourneys ? (
            <>
              <TotalsCard
                title="This month"
                totals={monthTotals}
                month={currentMonth}
                testIdPrefix="stats-month"
              />
              <TotalsCard
                title="All time"
                totals={stats.allTimeTotals}
                testIdPrefix="stats-all-time"
              />
              <MonthlyChart stats={stats} currentMonth={currentMonth} />
              <FormulasCard />
            </>
          ) : (
            <EmptyState
              icon="chart-bar"
              title="No rides yet"
              message="Ride the trail to see your distance, the money and CO₂ you save, and the calories you burn."
            >
              <Button
                label="Go to Dashboard"
                onPress={() => navigation.navigate('Tabs', { screen: 'Dashboard' })}
              />
            </EmptyState>
          )
        }
      </QueryView>
    </Screen>
  );
}
