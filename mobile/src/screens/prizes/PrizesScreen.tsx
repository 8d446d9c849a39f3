import { DRAW_KINDS } from '@goodspoke/core';
import type { ReactNode } from 'react';
import { PublicPageLinks } from '../../components/about/PublicPageLinks';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { DrawCard } from '../../components/prizes/DrawCard';
import { DrawDeadline } from '../../components/prizes/DrawDeadline';
import { PastWinnerList } from '../../components/prizes/PastWinnerList';
import { RecentWins } from '../../components/prizes/RecentWins';
import { useCurrentMonthData } from '../../hooks/useCurrentMonthData';
import { useServerData } from '../../hooks/useServerData';
import { useGetPrizeOverviewQuery } from '../../store/endpoints/prizesApi';

export function PrizesScreen(): ReactNode {
  const query = useCurrentMonthData(useServerData(useGetPrizeOverviewQuery()));
  return (
    <Screen
      title="Prizes"
      dismissButton="back"
      onRefresh={query.refreshData}
      testID="prizes-screen"
    >
      <QueryView query={query}>
        {({ month, closesAt, prizes, entryStatus, pastWinners, pendingDrawMonth }) => (
          <>
            <RecentWins pastWinners={pastWinners} />
            <DrawDeadline month={month} closesAt={closesAt} />
            {DRAW_KINDS.map((draw) => (
              <DrawCard
                key={draw}
                draw={draw}
                entryStatus={entryStatus}
                prizes={prizes.filter((prize) => prize.draw === draw)}
              />
            ))}
            <PublicPageLinks />
            <PastWinnerList pastWinners={pastWinners} pendingDrawMonth={pendingDrawMonth} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
