import { type ReactNode, useMemo, useState } from 'react';
import { Button } from '../../components/common/Button';
import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { JourneyOverview } from '../../components/journeys/JourneyOverview';
import { JourneyStatusBanner } from '../../components/journeys/JourneyStatusBanner';
import { OverlapCard } from '../../components/journeys/OverlapCard';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useDistanceUnit } from '../../hooks/useDistanceUnit';
import { useNow } from '../../hooks/useNow';
import { useServerData } from '../../hooks/useServerData';
import { useDeleteJourneyMutation, useGetJourneyQuery } from '../../store/endpoints/journeysApi';
import { formatDistance } from '../../utils/formatNumber';
import { formatJourneyTimes, formatJourneyTitle } from '../../utils/journeyText';
import type { ScreenProps } from '../routes';

export function JourneyDetailScreen({ route }: ScreenProps<'JourneyDetail'>): ReactNode {
  const closeScreen = useCloseScreen();
  const nowMs = useNow();
  const unit = useDistanceUnit();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const [deleteJourney] = useDeleteJourneyMutation();
  const query = useServerData(useGetJourneyQuery(route.params.journeyId));
  const journey = query.data;
  const journeys = useMemo(() => (journey ? [journey] : []), [journey]);

  if (!journey) {
    return (
      <Screen title="Ride" dismissButton="back" testID="journey-detail-screen">
        <QueryView query={query}>
          {() => (
            <EmptyState
              icon="delete-outline"
              title="This ride was deleted"
              message="Go back to see your other rides."
            />
          )}
        </QueryView>
      </Screen>
    );
  }

  const consequence =
    journey.status === 'synced'
      ? `${formatDistance(journey.trailKm, unit)} will come off your totals and the community’s.`
      : 'It will be removed from your history.';
  return (
    <Screen
      title={formatJourneyTitle(journey)}
      overline={formatJourneyTimes(journey, nowMs)}
      dismissButton="back"
      testID="journey-detail-screen"
    >
      <JourneyStatusBanner journey={journey} />
      <OverlapCard journey={journey} />
      <JourneyOverview journeys={journeys} />
      <Button
        variant="dangerText"
        icon="delete-outline"
        label="Delete ride"
        onPress={() => setIsConfirmingDeletion(true)}
      />
      {isConfirmingDeletion && (
        <ConfirmDialog
          isDestructive
          title="Delete this ride?"
          message={`${consequence} You can’t undo this.`}
          confirmLabel="Delete ride"
          cancelLabel="Keep ride"
          onConfirm={async () => {
            await deleteJourney(journey.id).unwrap();
            closeScreen();
          }}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Screen>
  );
}
