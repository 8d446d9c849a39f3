import type { Journey } from '@goodspoke/core';
import { type ReactNode, useMemo } from 'react';
import { useDistanceUnit } from '../../hooks/useDistanceUnit';
import { listJourneyPolylines, type LocalJourney } from '../../offline/localJourney';
import { formatDayAndTime } from '../../utils/formatDate';
import { formatDistance } from '../../utils/formatNumber';
import { formatJourneyTitle } from '../../utils/journeyText';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { LabelledValue } from '../common/LabelledValue';
import { Row } from '../common/Layout';
import { JourneyStatus } from './JourneyStatus';
import { PathOutline } from './PathOutline';

interface JourneyCardProps {
  journey: Journey | LocalJourney;
  nowMs: number;
  footer?: ReactNode;
  onPress: () => void;
  testID?: string;
}

export function JourneyCard({
  journey,
  nowMs,
  footer,
  onPress,
  testID,
}: JourneyCardProps): ReactNode {
  const unit = useDistanceUnit();
  const polylines = useMemo(
    () => ('localDetail' in journey ? listJourneyPolylines(journey) : [journey.polyline]),
    [journey],
  );
  const startedAtMs = Date.parse(journey.startedAt);
  const isRejected = journey.status === 'rejected';
  return (
    <Card onPress={onPress} testID={testID}>
      <Row>
        <PathOutline polylines={polylines} color={isRejected ? 'textMuted' : 'accent'} />
        <LabelledValue
          value={
            <AppText variant="heading" color={isRejected ? 'textMuted' : 'text'}>
              {formatDistance(journey.trailKm, unit)}
            </AppText>
          }
        >
          <AppText variant="bodyStrong">{formatJourneyTitle(journey)}</AppText>
          <AppText variant="caption" color="textMuted">
            {formatDayAndTime(startedAtMs, nowMs)}
          </AppText>
          <JourneyStatus journey={journey} />
        </LabelledValue>
      </Row>
      {footer}
    </Card>
  );
}
