import { computeSavings, type UncountedCause } from '@goodspoke/core';
import { type ReactNode, useMemo } from 'react';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { listJourneyPolylines, type LocalJourney } from '../../offline/localJourney';
import { formatDistance, formatDistanceValue } from '../../utils/formatNumber';
import { formatUncountedCauses } from '../../utils/journeyText';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Row } from '../common/Layout';
import { ProgressBar } from '../common/ProgressBar';
import { JourneyMap } from '../map/JourneyMap';
import { SavingsRow } from './SavingsRow';

/** The map and figures of one journey, or of all the parts of one ride. */
export function JourneyOverview({ journeys }: { journeys: LocalJourney[] }): ReactNode {
  const { units, weightKg } = useCurrentUser();
  const pathPolylines = useMemo(() => journeys.flatMap(listJourneyPolylines), [journeys]);

  const sumJourneys = (getValue: (journey: LocalJourney) => number): number =>
    journeys.reduce((sum, journey) => sum + getValue(journey), 0);
  const sumCause = (cause: UncountedCause): number =>
    sumJourneys((journey) => journey.localDetail?.uncountedMeters[cause] ?? 0);
  const onTrailKm = sumJourneys((journey) => journey.trailKm);
  const totalKm = sumJourneys((journey) => journey.totalKm);
  const creditedKm = sumJourneys((journey) =>
    journey.status === 'rejected' ? 0 : journey.trailKm,
  );
  // A rejected ride shows its measured distance, with a banner that explains the rejection.
  const trailKm = creditedKm || onTrailKm;
  const uncountedText =
    journeys.every((journey) => journey.localDetail) &&
    formatUncountedCauses(totalKm - onTrailKm, onTrailKm - trailKm, sumCause, units);

  return (
    <>
      <JourneyMap pathPolylines={pathPolylines} />
      <Card>
        <Row align="baseline" canWrap>
          <AppText variant="hero" testID="journey-trail-distance-text">
            {formatDistanceValue(trailKm, units)}
          </AppText>
          <AppText variant="caption" color="textMuted">
            trail {units} of {formatDistanceValue(totalKm, units)} ridden
          </AppText>
        </Row>
        <ProgressBar
          fraction={trailKm / totalKm}
          label={`${formatDistance(trailKm, units)} of ${formatDistance(totalKm, units)} on the trail`}
        />
        {uncountedText ? (
          <AppText variant="caption" color="textMuted">
            Not counted: {uncountedText}
          </AppText>
        ) : null}
      </Card>
      {creditedKm > 0 && (
        <Card>
          <SavingsRow savings={computeSavings(creditedKm, weightKg)} />
        </Card>
      )}
    </>
  );
}
