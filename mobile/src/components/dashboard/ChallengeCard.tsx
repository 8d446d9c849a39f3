import { countDaysLeft, getMonth, type MonthChallenge } from '@goodspoke/core';
import type { ReactNode } from 'react';
import { useDistanceUnit } from '../../hooks/useDistanceUnit';
import { formatMonth } from '../../utils/formatDate';
import {
  formatCount,
  formatDistance,
  formatDistanceValue,
  formatProgressValue,
} from '../../utils/formatNumber';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Heading } from '../common/Heading';
import { Row } from '../common/Layout';
import { ProgressBar } from '../common/ProgressBar';
import { CharityRow } from './CharityRow';

const UNIT_NAMES = { km: 'km', mi: 'miles' };

interface ChallengeCardProps {
  challenge: MonthChallenge;
  nowMs: number;
}

export function ChallengeCard({ challenge, nowMs }: ChallengeCardProps): ReactNode {
  const unit = useDistanceUnit();
  const { month, communityKm, targetKm } = challenge;
  const isReached = challenge.targetReachedAt !== null;
  const [distanceText, targetText] =
    targetKm === null
      ? [formatDistanceValue(communityKm, unit), `${UNIT_NAMES[unit]} ridden together`]
      : [
          formatProgressValue(communityKm, targetKm, unit, 0),
          `of ${formatDistance(targetKm, unit, 0)}`,
        ];
  return (
    <Card variant="tinted" testID="dashboard-challenge-card">
      <Row justify="space-between" canWrap>
        <Heading>{formatMonth(month, nowMs)} challenge</Heading>
        {month === getMonth(nowMs) && (
          <AppText variant="caption" color="textMuted">
            {formatCount(countDaysLeft(nowMs), 'day')} left
          </AppText>
        )}
      </Row>
      <Row align="baseline" canWrap>
        <AppText variant="hero" testID="dashboard-community-distance-text">
          {distanceText}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {targetText}
        </AppText>
      </Row>
      {targetKm !== null && (
        <ProgressBar fraction={communityKm / targetKm} label={`${distanceText} ${targetText}`} />
      )}
      {isReached && (
        <Row canWrap>
          <Badge
            icon="party-popper"
            color="accent"
            label="Target reached"
            testID="dashboard-target-reached-badge"
          />
        </Row>
      )}
      {isReached && communityKm < (targetKm ?? 0) && (
        <AppText variant="caption" color="textMuted">
          Some rides have been removed since, but the donation stands.
        </AppText>
      )}
      <CharityRow challenge={challenge} />
    </Card>
  );
}
