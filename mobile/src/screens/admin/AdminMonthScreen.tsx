import type { ReactNode } from 'react';
import { ChallengeSummaryCard } from '../../components/admin/ChallengeSummaryCard';
import { DonationCard } from '../../components/admin/DonationCard';
import { DrawPrizeList } from '../../components/admin/DrawPrizeList';
import { QueryPlaceholder, QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { useServerData } from '../../hooks/useServerData';
import { useGetAdminMonthQuery } from '../../store/endpoints/adminMonthsApi';
import { useListAdminPrizesQuery } from '../../store/endpoints/adminPrizesApi';
import { formatMonthAndYear } from '../../utils/formatDate';
import type { ScreenProps } from '../routes';

export function AdminMonthScreen({ route }: ScreenProps<'AdminMonth'>): ReactNode {
  const { month } = route.params;
  const monthQuery = useServerData(useGetAdminMonthQuery(month));
  const prizeQuery = useServerData(useListAdminPrizesQuery(month));
  const prizes = prizeQuery.data?.prizes;
  return (
    <Screen
      title={formatMonthAndYear(month)}
      dismissButton="back"
      onRefresh={() => Promise.all([monthQuery.refreshData(), prizeQuery.refreshData()])}
      testID="admin-month-screen"
    >
      <QueryView query={monthQuery}>
        {(adminMonth) => (
          <>
            <ChallengeSummaryCard challenge={adminMonth} />
            <DonationCard adminMonth={adminMonth} />
            {prizes ? (
              adminMonth.draws.map((summary) => (
                <DrawPrizeList
                  key={summary.draw}
                  adminMonth={adminMonth}
                  summary={summary}
                  prizes={prizes.filter((prize) => prize.draw === summary.draw)}
                />
              ))
            ) : (
              <QueryPlaceholder query={prizeQuery} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
