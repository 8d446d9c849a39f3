import type { ReactNode } from 'react';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { JoinCodeCard } from '../../components/teams/JoinCodeCard';
import { LeaveTeamButton } from '../../components/teams/LeaveTeamButton';
import { MemberList } from '../../components/teams/MemberList';
import { NoTeamActions } from '../../components/teams/NoTeamActions';
import { NoTeamState } from '../../components/teams/NoTeamState';
import { RenameTeamButton } from '../../components/teams/RenameTeamButton';
import { TeamDistanceCard } from '../../components/teams/TeamDistanceCard';
import { useCurrentMonthData } from '../../hooks/useCurrentMonthData';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useServerData } from '../../hooks/useServerData';
import { useGetCurrentTeamQuery } from '../../store/endpoints/teamsApi';

export function TeamsScreen(): ReactNode {
  const { id: userId } = useCurrentUser();
  const query = useServerData(useGetCurrentTeamQuery());
  const team = query.data?.team;
  const hasCurrentMonth =
    useCurrentMonthData({
      ...query,
      data: query.data && { ...query.data, month: team?.month ?? null },
    }).data !== undefined;
  const isCaptain = team?.captainId === userId;
  return (
    <Screen
      title={team ? 'Your team' : 'Teams'}
      dismissButton="back"
      headerAction={isCaptain && <RenameTeamButton teamName={team.name} />}
      footer={team === null && <NoTeamActions />}
      onRefresh={query.refreshData}
      testID="teams-screen"
    >
      <QueryView query={query}>
        {() =>
          team ? (
            <>
              <TeamDistanceCard team={team} hasCurrentMonth={hasCurrentMonth} />
              {isCaptain && <JoinCodeCard team={team} />}
              <MemberList team={team} hasCurrentMonth={hasCurrentMonth} />
              <LeaveTeamButton team={team} />
            </>
          ) : (
            <NoTeamState />
          )
        }
      </QueryView>
    </Screen>
  );
}
