import type { Team } from '@goodspoke/core';
import type { ReactNode } from 'react';
import { useDistanceUnit } from '../../hooks/useDistanceUnit';
import { useNow } from '../../hooks/useNow';
import { formatMonth } from '../../utils/formatDate';
import { formatDistance, formatDistanceValue } from '../../utils/formatNumber';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Heading } from '../common/Heading';
import { Row } from '../common/Layout';

export function TeamDistanceCard({ team }: { team: Team }): ReactNode {
  const unit = useDistanceUnit();
  const nowMs = useNow();
  return (
    <Card variant="tinted">
      <Heading variant="figure" color="accent">
        {team.name}
      </Heading>
      <Row align="baseline" canWrap>
        <AppText variant="hero" testID="team-month-distance-text">
          {formatDistanceValue(team.monthKm, unit)}
        </AppText>
        <AppText color="textMuted">
          {unit} in {formatMonth(team.month, nowMs)}
        </AppText>
      </Row>
      <AppText color="textMuted">
        <AppText variant="bodyStrong">{formatDistance(team.allTimeKm, unit)}</AppText> all time
      </AppText>
    </Card>
  );
}
