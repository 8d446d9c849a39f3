import type { Journey } from '@goodspoke/core';
import type { ReactNode } from 'react';
import { useDistanceUnit } from '../../hooks/useDistanceUnit';
import { formatSpeed, measureJourneySpeed } from '../../utils/journeySpeed';
import { Badge } from '../common/Badge';
import { Row } from '../common/Layout';

export function JourneySpeedLabel({ journey }: { journey: Journey }): ReactNode {
  const { metersPerSecond, anomaly } = measureJourneySpeed(journey);
  const speed = formatSpeed(metersPerSecond, useDistanceUnit());
  return (
    <Row>
      {anomaly ? (
        <Badge icon="alert-outline" color="warning" label={`Unusually ${anomaly}: ${speed}`} />
      ) : (
        <Badge icon="speedometer" color="textMuted" label={`Average ${speed}`} />
      )}
    </Row>
  );
}
