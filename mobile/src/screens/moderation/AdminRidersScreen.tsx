import { DEFAULT_DISPLAY_NAME } from '@goodspoke/core';
import { type ReactNode, useState } from 'react';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { PagedList } from '../../components/moderation/PagedList';
import { SearchField } from '../../components/moderation/SearchField';
import { SearchResultCard } from '../../components/moderation/SearchResultCard';
import { useDistanceUnit } from '../../hooks/useDistanceUnit';
import { usePagedData } from '../../hooks/usePagedData';
import { useSearchModeratedUsersInfiniteQuery } from '../../store/endpoints/moderationApi';
import { formatCount, formatDistance } from '../../utils/formatNumber';
import type { ScreenProps } from '../routes';

export function AdminRidersScreen({ navigation }: ScreenProps<'AdminRiders'>): ReactNode {
  const unit = useDistanceUnit();
  const [query, setQuery] = useState('');
  const userPages = useSearchModeratedUsersInfiniteQuery(query);
  const users = usePagedData(userPages, (page) => page.users);
  return (
    <Screen title="Riders" dismissButton="back" hasOwnScrolling testID="admin-riders-screen">
      <SearchField label="Find a rider" placeholder="Name or e-mail address" onSearch={setQuery} />
      <PagedList
        key={query}
        query={users}
        emptyState={
          <EmptyState
            icon="account-search-outline"
            title="No riders found"
            message="Check the spelling, or try part of their name or e-mail address."
          />
        }
        renderCard={(user) => (
          <SearchResultCard
            title={user.displayName ?? DEFAULT_DISPLAY_NAME}
            subtitle={user.email}
            facts={[
              user.role === 'admin' ? 'Organiser' : null,
              formatCount(user.journeyCount, 'ride'),
              formatDistance(user.allTimeKm, unit),
            ]}
            actionIcon="chevron-right"
            onPress={() => navigation.navigate('AdminRiderDetail', { userId: user.id })}
            testID="admin-riders-rider-card"
          />
        )}
      />
    </Screen>
  );
}
