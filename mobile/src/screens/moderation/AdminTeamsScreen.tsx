import { DEFAULT_DISPLAY_NAME } from '@goodspoke/core';
import { type ReactNode, useState } from 'react';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { PagedList } from '../../components/moderation/PagedList';
import { SearchField } from '../../components/moderation/SearchField';
import { SearchResultCard } from '../../components/moderation/SearchResultCard';
import { useDistanceUnit } from '../../hooks/useDistanceUnit';
import { usePagedData } from '../../hooks/usePagedData';
import { useSearchModeratedTeamsInfiniteQuery } from '../../store/endpoints/moderationApi';
import { formatCount, formatDistance } from '../../utils/formatNumber';
import type { ScreenProps } from '../routes';

export function AdminTeamsScreen({ navigation }: ScreenProps<'AdminTeams'>): ReactNode {
  const unit = useDistanceUnit();
  const [query, setQuery] = useState('');
  const teamPages = useSearchModeratedTeamsInfiniteQuery(query);
  const teams = usePagedData(teamPages, (page) => page.teams);
  return (
    <Screen title="Teams" dismissButton="back" hasOwnScrolling testID="admin-teams-screen">
      <SearchField label="Find a team to rename" placeholder="Team name" onSearch={setQuery} />
      <PagedList
        key={query}
        query={teams}
        emptyState={
          <EmptyState
            icon="account-group-outline"
            title={query ? 'No teams found' : 'No teams yet'}
            message={
              query
                ? 'Check the spelling, or try part of the name.'
                : 'Teams will appear here when riders create them.'
            }
          />
        }
        renderCard={({ id: teamId, name, captainName, memberCount, allTimeKm }) => (
          <SearchResultCard
            title={name}
            subtitle={`Captain: ${captainName ?? DEFAULT_DISPLAY_NAME}`}
            facts={[formatCount(memberCount, 'rider'), formatDistance(allTimeKm, unit)]}
            actionIcon="pencil-outline"
            onPress={() => navigation.navigate('AdminTeamRename', { teamId, name })}
            testID="admin-teams-team-card"
          />
        )}
      />
    </Screen>
  );
}
