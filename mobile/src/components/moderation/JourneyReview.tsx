import {
  type Journey,
  MAX_USUAL_SPEED_METERS_PER_SECOND,
  MIN_USUAL_SPEED_METERS_PER_SECOND,
} from '@goodspoke/core';
import { type ReactNode, useMemo } from 'react';
import { useDistanceUnit } from '../../hooks/useDistanceUnit';
import { formatDuration } from '../../utils/formatDate';
import { formatDistance } from '../../utils/formatNumber';
import { formatSpeed, measureJourneySpeed } from '../../utils/journeySpeed';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Card } from '../common/Card';
import { JourneyStatusBanner } from '../journeys/JourneyStatusBanner';
import { JourneyMap } from '../map/JourneyMap';
import { FigureGrid } from './FigureGrid';

const ANOMALY_CAUSES = {
  fast: 'a vehicle, or a very strong cyclist',
  slow: 'a walk, or a ride with a long stop',
};

/** What an admin needs to judge a journey: its map, distances and average speed. */
export function JourneyReview({ journey }: { journey: Journey }): ReactNode {
  const unit = useDistanceUnit();
  const pathPolylines = useMemo(() => [journey.polyline], [journey.polyline]);
  const { durationMs, metersPerSecond, anomaly } = measureJourneySpeed(journey);
  const usualSpeeds = `${formatSpeed(MIN_USUAL_SPEED_METERS_PER_SECOND, unit)} to ${formatSpeed(MAX_USUAL_SPEED_METERS_PER_SECOND, unit)}`;
  return (
    <>
      <JourneyStatusBanner journey={journey} />
      {anomaly && journey.status === 'synced' && (
        <Banner
          tone="warning"
          message={`Unusually ${anomaly}. Most rides average ${usualSpeeds}. This could be ${ANOMALY_CAUSES[anomaly]}.`}
        />
      )}
      <JourneyMap pathPolylines={pathPolylines} />
      <Card testID="admin-journey-figures-card">
        <FigureGrid
          figures={[
            { label: 'Average speed', value: formatSpeed(metersPerSecond, unit) },
            { label: 'Time, with stops', value: formatDuration(durationMs) },
            { label: 'On the trail', value: formatDistance(journey.trailKm, unit) },
            { label: 'Whole ride', value: formatDistance(journey.totalKm, unit) },
          ]}
        />
      </Card>
      <AppText variant="caption" color="textMuted">
        {journey.source === 'auto' ? 'Recorded automatically.' : 'Started by the rider.'} To protect
        their privacy, the map shows only the part on the trail.
      </AppText>
    </>
  );
}
