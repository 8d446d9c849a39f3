import { REJECT_REASONS } from '@goodspoke/core';
import type { ReactNode } from 'react';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import type { LocalJourney } from '../../offline/localJourney';
import { useReuploadJourneyMutation } from '../../store/endpoints/journeysApi';
import { AppText } from '../common/AppText';
import { ErrorBanner } from '../common/Banner';
import { Button } from '../common/Button';
import { Card } from '../common/Card';

/** Lets the user choose which of two overlapping journeys counts. Renders nothing for any other. */
export function OverlapCard({ journey }: { journey: LocalJourney }): ReactNode {
  const closeScreen = useCloseScreen();
  const [reuploadJourney] = useReuploadJourneyMutation();
  const reupload = useAsyncAction(async () => {
    await reuploadJourney(journey).unwrap();
    closeScreen();
  });
  if (journey.rejectReason !== REJECT_REASONS.overlap) return null;
  return (
    <Card>
      <AppText variant="caption" color="textMuted">
        Another of your rides covers the same time, perhaps from a second phone. To count this one
        instead, delete the other ride, then upload this one again.
      </AppText>
      <ErrorBanner error={reupload.error} />
      <Button
        variant="secondary"
        label="Upload again"
        isLoading={reupload.isRunning}
        onPress={reupload.runAction}
      />
    </Card>
  );
}
