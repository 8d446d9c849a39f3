import { AUTOMATIC_END_TIMEOUT_MS, convertMetersToKm, MINUTE_MS, SECOND_MS } from '@goodspoke/core';
import type { ReactNode } from 'react';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDistanceUnit } from '../../hooks/useDistanceUnit';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import type { LiveRide } from '../../tracking/RideRecorder';
import { formatElapsedTime } from '../../utils/formatDate';
import { formatDistance, formatDistanceValue } from '../../utils/formatNumber';
import { AppText } from '../common/AppText';
import { ErrorBanner } from '../common/Banner';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Layout';

export function LiveRideCard({ ride }: { ride: LiveRide }): ReactNode {
  const { tracking } = useServices();
  const unit = useDistanceUnit();
  const stop = useAsyncAction(() => tracking.stopRide());
  const figures = [
    { label: 'Elapsed', value: formatElapsedTime(useNow(SECOND_MS) - ride.startedAtMs) },
    { label: 'Total', value: formatDistance(convertMetersToKm(ride.totalMeters), unit, 2) },
  ];
  return (
    <Card>
      <Column accessible align="center">
        <AppText variant="caption" color="textMuted">
          Trail distance
        </AppText>
        <Row align="baseline">
          <AppText variant="hero" testID="live-ride-trail-distance-text">
            {formatDistanceValue(convertMetersToKm(ride.trailMeters), unit, 2)}
          </AppText>
          <AppText variant="heading">{unit}</AppText>
        </Row>
      </Column>
      <Row justify="space-around" canWrap>
        {figures.map(({ label, value }) => (
          <Column key={label} accessible align="center">
            <AppText variant="figure">{value}</AppText>
            <AppText variant="caption" color="textMuted">
              {label}
            </AppText>
          </Column>
        ))}
      </Row>
      {ride.source === 'auto' && (
        <AppText variant="caption" color="textMuted" align="center">
          Saves itself {AUTOMATIC_END_TIMEOUT_MS / MINUTE_MS} minutes after you finish.
        </AppText>
      )}
      <ErrorBanner error={stop.error} />
      <Button
        icon="stop"
        label={ride.source === 'auto' ? 'Stop and save' : 'Stop'}
        isLoading={stop.isRunning}
        onPress={stop.runAction}
      />
    </Card>
  );
}
