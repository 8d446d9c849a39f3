import { DRAW_NAMES } from '@goodspoke/core';
import type { ReactNode } from 'react';
import { DrawActionButton } from '../../components/admin/DrawActionButton';
import { DrawStatusBanner } from '../../components/admin/DrawStatusBanner';
import { PoolList } from '../../components/admin/PoolList';
import { PrizeResultCard } from '../../components/admin/PrizeResultCard';
import { OfflineNotice } from '../../components/common/OfflineNotice';
import { QueryPlaceholder } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { useServerData } from '../../hooks/useServerData';
import { useGetDrawQuery } from '../../store/endpoints/adminPrizesApi';
import { formatMonthAndYear } from '../../utils/formatDate';
import type { ScreenProps } from '../routes';

export function AdminDrawScreen({ route }: ScreenProps<'AdminDraw'>): ReactNode {
  const { month, draw } = route.params;
  const query = useServerData(useGetDrawQuery({ month, draw }));
  const { data: detail, error, refreshData } = query;
  return (
    <Screen
      title={DRAW_NAMES[draw]}
      overline={formatMonthAndYear(month)}
      dismissButton="back"
      hasOwnScrolling={detail !== undefined}
      footer={detail?.drawnAt === null && <DrawActionButton detail={detail} />}
      testID="admin-draw-screen"
    >
      {detail ? (
        <PoolList detail={detail} onRefresh={refreshData}>
          <OfflineNotice error={error} fetchedAtMs={undefined} onRetry={refreshData} />
          <DrawStatusBanner detail={detail} />
          {detail.prizes.map((prize) => (
            <PrizeResultCard key={prize.id} prize={prize} />
          ))}
        </PoolList>
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </Screen>
  );
}
