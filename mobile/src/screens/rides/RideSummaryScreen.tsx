import { type ReactNode, useState } from 'react';
import { Banner, ErrorBanner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { JourneyOverview } from '../../components/journeys/JourneyOverview';
import { JourneyStatusBanner } from '../../components/journeys/JourneyStatusBanner';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import { formatJourneyTimes, formatJourneyTitle } from '../../utils/journeyText';

export function RideSummaryScreen(): ReactNode {
  const { tracking } = useServices();
  const nowMs = useNow();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const save = useAsyncAction(() => tracking.saveRide());
  const ride = useAppSelector((state) => state.tracking.ride);
  if (ride.phase !== 'stopped') return null;

  const { journeys } = ride;
  const firstJourney = journeys[0];
  const lastJourney = journeys.at(-1);
  if (!firstJourney || !lastJourney) {
    return (
      <Screen
        title="Ride summary"
        testID="ride-summary-screen"
        footer={<Button label="Done" isLoading={save.isRunning} onPress={save.runAction} />}
      >
        <EmptyState
          icon="map-marker-question-outline"
          title="No distance recorded"
          message="We didn’t pick up any movement, so there’s nothing to save. GPS works best outdoors."
        />
        <ErrorBanner error={save.error} />
      </Screen>
    );
  }

  return (
    <Screen
      title={formatJourneyTitle({
        startPlace: firstJourney.startPlace,
        endPlace: lastJourney.endPlace,
      })}
      overline={formatJourneyTimes(
        { startedAt: firstJourney.startedAt, endedAt: lastJourney.endedAt },
        nowMs,
      )}
      testID="ride-summary-screen"
      footer={
        <>
          <ErrorBanner error={save.error} />
          <Button label="Save" isLoading={save.isRunning} onPress={save.runAction} />
          <Button
            variant="dangerText"
            label="Discard"
            isDisabled={save.isRunning}
            onPress={() => setIsConfirmingDiscard(true)}
          />
        </>
      }
    >
      {journeys.every((journey) => journey.status === 'rejected') && (
        <JourneyStatusBanner journey={firstJourney} />
      )}
      {journeys.length > 1 && (
        <Banner
          tone="info"
          message={`This ride lasted over 6 hours, so it will be saved as ${journeys.length} rides.`}
        />
      )}
      <JourneyOverview journeys={journeys} />
      {isConfirmingDiscard && (
        <ConfirmDialog
          isDestructive
          title="Discard this ride?"
          message="It won’t count towards the challenge, and you can’t get it back."
          confirmLabel="Discard ride"
          cancelLabel="Keep ride"
          onConfirm={() => tracking.discardRide()}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Screen>
  );
}
