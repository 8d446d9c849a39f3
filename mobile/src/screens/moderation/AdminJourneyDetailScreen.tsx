import type { ReactNode } from 'react';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { JourneyReview } from '../../components/moderation/JourneyReview';
import { useNow } from '../../hooks/useNow';
import { useServerData } from '../../hooks/useServerData';
import { useGetModeratedJourneyQuery } from '../../store/endpoints/moderationApi';
import { formatJourneyTimes, formatJourneyTitle } from '../../utils/journeyText';
import type { ScreenProps } from '../routes';

export function AdminJourneyDetailScreen({
  navigation,
  route,
}: ScreenProps<'AdminJourneyDetail'>): ReactNode {
  const { journeyId } = route.params;
  const nowMs = useNow();
  const query = useServerData(useGetModeratedJourneyQuery(journeyId));
  const isDeleted = query.error?.status === 404;
  const journey = isDeleted ? undefined : query.data;
  return (
    <Screen
      title={journey ? formatJourneyTitle(journey) : 'Ride'}
      overline={journey && formatJourneyTimes(journey, nowMs)}
      dismissButton="back"
      footer={
        journey?.status === 'synced' && (
          <Button
            variant="dangerText"
            icon="close-circle-outline"
            label="Reject this ride"
            onPress={() =>
              navigation.navigate('AdminJourneyRejection', { journeyId, trailKm: journey.trailKm })
            }
          />
        )
      }
      testID="admin-journey-detail-screen"
    >
      {isDeleted ? (
        <EmptyState
          icon="delete-outline"
          title="The rider deleted this ride"
          message="Go back to see their other rides."
        />
      ) : (
        <QueryView query={query}>{(data) => <JourneyReview journey={data} />}</QueryView>
      )}
    </Screen>
  );
}
