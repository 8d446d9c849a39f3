import type { Team } from '@goodspoke/core';
import type { ReactNode } from 'react';
import { useDistanceUnit } from '../../hooks/useDistanceUnit';
import { formatMonthName } from '../../utils/formatDate';
import { formatDistance, formatDistanceValue } from '../../utils/formatNumber';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Heading } from '../common/Heading';
import { Row } from '../common/Layout';

interface TeamDistanceCardProps {
  team: Team;
  /** False when `team` was stored in an earlier month; only all-time distances are shown then. */
  hasCurrentMonth: boolean;
}

export function TeamDistanceCard({ team, hasCurrentMonth }: TeamDistanceCardProps): ReactNode {
  const unit = useDistanceUnit();
  return (
    <Card variant="tinted">
      <Heading variant="figure" color="accent">
        {team.name}
      </Heading>
      <Row align="baseline" canWrap>
        <AppText variant="hero" testID="team-distance-text">
          {formatDistanceValue(hasCurrentMonth ? team.monthKm : team.allTimeKm, unit)}
        </AppText>
        <AppText color="textMuted">
          {unit} {hasCurrentMonth ? `in ${formatMonthName(team.month)}` : 'all time'}
        </AppText>
      </Row>
      {hasCurrentMonth && (
        <AppText color="textMuted">
          <AppText variant="bodyStrong">{formatDistance(team.allTimeKm, unit)}</AppText> all time
        </AppText>
      )}
    </Card>
  );
}
