import type { Month, StatsTotal } from '@goodspoke/core';
import type { ReactNode } from 'react';
import { useDistanceUnit } from '../../hooks/useDistanceUnit';
import { formatCount, formatDistance } from '../../utils/formatNumber';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Heading } from '../common/Heading';
import { Column, Row } from '../common/Layout';
import { SavingsRow } from '../journeys/SavingsRow';
import { PendingDistance } from './PendingDistance';
import { QueuedDeletionNote } from './QueuedDeletionNote';

interface TotalsCardProps {
  title: string;
  /** Undefined when the stored totals belong to an earlier month. */
  totals: StatsTotal | undefined;
  /** Omit for all time. */
  month?: Month;
  testIdPrefix: string;
}

export function TotalsCard({ title, totals, month, testIdPrefix }: TotalsCardProps): ReactNode {
  const unit = useDistanceUnit();
  return (
    <Card testID={`${testIdPrefix}-card`}>
      <Row justify="space-between" canWrap>
        <Column>
          <Heading>{title}</Heading>
          <AppText variant="caption" color="textMuted">
            {totals ? formatCount(totals.journeyCount, 'ride') : 'Not updated yet'}
          </AppText>
        </Column>
        {totals && (
          <AppText variant="figure" testID={`${testIdPrefix}-distance-text`}>
            {formatDistance(totals.km, unit)}
          </AppText>
        )}
      </Row>
      <QueuedDeletionNote />
      <PendingDistance month={month} />
      {totals && <SavingsRow savings={totals} />}
    </Card>
  );
}
