import { countDaysLeft, type MonthChallenge } from '@goodspoke/core';
import type { ReactNode } from 'react';
import { useDistanceUnit } from '../../hooks/useDistanceUnit';
import { formatMonth } from '../../utils/formatDate';
import {
  formatCount,
  formatDistance,
  formatDistanceValue,
  formatMoney,
} from '../../utils/formatNumber';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Heading } from '../common/Heading';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { ProgressBar } from '../common/ProgressBar';

export function ChallengeCard({
  challenge,
  nowMs,
}: {
  challenge: MonthChallenge;
  nowMs: number;
}): ReactNode {
  const unit = useDistanceUnit();
  const { month, communityKm, targetKm, donationGbp, charityName } = challenge;
  const targetText =
    targetKm === null ? `${unit} ridden together` : `of ${formatDistance(targetKm, unit, 0)}`;
  return (
    <Card variant="tinted">
      <Row justify="space-between" canWrap>
        <Heading>{formatMonth(month, nowMs)} challenge</Heading>
        <AppText variant="caption" color="textMuted">
          {formatCount(countDaysLeft(nowMs), 'day')} left
        </AppText>
      </Row>
      <Row align="baseline" canWrap>
        <AppText variant="hero" testID="dashboard-community-distance-text">
          {formatDistanceValue(communityKm, unit, 0)}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {targetText}
        </AppText>
      </Row>
      {targetKm !== null && (
        <ProgressBar
          fraction={communityKm / targetKm}
          label={`${formatDistanceValue(communityKm, unit, 0)} ${targetText}`}
        />
      )}
      <Row>
        <Icon name="hand-heart" color="warning" size={28} />
        <Column isFlexible>
          <AppText>
            {donationGbp === null ? (
              "This month's target is coming soon. Your rides already count."
            ) : (
              <>
                <AppText variant="bodyStrong">{formatMoney(donationGbp)}</AppText> goes to{' '}
                <AppText variant="bodyStrong">{charityName}</AppText> when we reach the target
              </>
            )}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}
