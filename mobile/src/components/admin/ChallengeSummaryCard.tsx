import type { MonthChallenge } from '@goodspoke/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useDistanceUnit } from '../../hooks/useDistanceUnit';
import { formatDistance, formatProgressValue } from '../../utils/formatNumber';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Heading } from '../common/Heading';
import { Row } from '../common/Layout';
import { ProgressBar } from '../common/ProgressBar';

export function ChallengeSummaryCard({ challenge }: { challenge: MonthChallenge }): ReactNode {
  const navigation = useNavigation();
  const unit = useDistanceUnit();
  const { month, communityKm, targetKm, charityName } = challenge;
  const openEditor = (): void => navigation.navigate('AdminChallengeEditor', { month });
  if (targetKm === null) {
    return (
      <Card variant="tinted">
        <Heading>No target yet</Heading>
        <AppText color="textMuted">
          Choose a target, a charity and a rate. Rides count even before the target is set
          {communityKm > 0 && `: ${formatDistance(communityKm, unit, 0)} so far`}.
        </AppText>
        <Button label="Set the target" onPress={openEditor} />
      </Card>
    );
  }

  const progressValue = formatProgressValue(communityKm, targetKm, unit, 0);
  const targetText = `of ${formatDistance(targetKm, unit, 0)}`;
  return (
    <Card variant="tinted">
      <Heading>{charityName}</Heading>
      <Row align="baseline" canWrap>
        <AppText variant="hero">{progressValue}</AppText>
        <AppText variant="caption" color="textMuted">
          {targetText}
        </AppText>
      </Row>
      <ProgressBar fraction={communityKm / targetKm} label={`${progressValue} ${targetText}`} />
      <Button
        variant="secondary"
        icon="pencil-outline"
        label="Edit challenge"
        onPress={openEditor}
      />
    </Card>
  );
}
