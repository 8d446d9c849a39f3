import { DEFAULT_DISPLAY_NAME } from '@goodspoke/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../components/common/EmptyState';
import { Heading } from '../../components/common/Heading';
import { IconButton } from '../../components/common/IconButton';
import { Column } from '../../components/common/Layout';
import { QueryPlaceholder } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { JourneyCard } from '../../components/journeys/JourneyCard';
import { JourneySpeedLabel } from '../../components/moderation/JourneySpeedLabel';
import { PagedList } from '../../components/moderation/PagedList';
import { RiderProfile } from '../../components/moderation/RiderProfile';
import { useNow } from '../../hooks/useNow';
import { usePagedData } from '../../hooks/usePagedData';
import { useServerData } from '../../hooks/useServerData';
import {
  useGetModeratedUserQuery,
  useListModeratedJourneysInfiniteQuery,
} from '../../store/endpoints/moderationApi';
import { SPACING } from '../../styles/theme';
import type { ScreenProps } from '../routes';

export function AdminRiderDetailScreen({
  navigation,
  route,
}: ScreenProps<'AdminRiderDetail'>): ReactNode {
  const { userId } = route.params;
  const nowMs = useNow();
  const userQuery = useServerData(useGetModeratedUserQuery(userId));
  const journeyPages = useListModeratedJourneysInfiniteQuery(userId);
  const journeys = usePagedData(journeyPages, (page) => page.journeys);
  const user = userQuery.data;
  const isDeleted = userQuery.error?.status === 404;

  if (!user || isDeleted) {
    return (
      <Screen title="Rider" dismissButton="back" testID="admin-rider-detail-screen">
        {isDeleted ? (
          <EmptyState
            icon="account-off-outline"
            title="This rider deleted their account"
            message="Their details and rides are no longer kept."
          />
        ) : (
          <QueryPlaceholder query={userQuery} />
        )}
      </Screen>
    );
  }

  const { displayName } = user;
  return (
    <Screen
      title={displayName ?? DEFAULT_DISPLAY_NAME}
      overline={user.role === 'admin' ? 'Organiser' : 'Rider'}
      dismissButton="back"
      headerAction={
        displayName !== null && (
          <IconButton
            icon="pencil-outline"
            label="Rename rider"
            color="accent"
            onPress={() => navigation.navigate('AdminRiderRename', { userId, displayName })}
          />
        )
      }
      hasOwnScrolling
      testID="admin-rider-detail-screen"
    >
      <PagedList
        query={journeys}
        onRefresh={async () => {
          await Promise.all([userQuery.refreshData(), journeys.refreshData()]);
        }}
        header={
          <Column gap="md" style={styles.header}>
            <RiderProfile user={user} />
            <Heading>Rides</Heading>
          </Column>
        }
        emptyState={
          <EmptyState
            icon="bike"
            title="No rides yet"
            message="Their rides will appear here once their phone has uploaded them."
          />
        }
        renderCard={(journey) => (
          <JourneyCard
            journey={journey}
            nowMs={nowMs}
            footer={<JourneySpeedLabel journey={journey} />}
            onPress={() => navigation.navigate('AdminJourneyDetail', { journeyId: journey.id })}
            testID="admin-rider-journey-card"
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACING.sm } });
