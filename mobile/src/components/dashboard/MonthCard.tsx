import type { EntryStatus, Month } from '@goodspoke/core';
import type { ReactNode } from 'react';
import { useDistanceUnit } from '../../hooks/useDistanceUnit';
import { formatDistance } from '../../utils/formatNumber';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Heading } from '../common/Heading';
import { Row } from '../common/Layout';
import { PendingDistance } from '../stats/PendingDistance';
import { QueuedDeletionNote } from '../stats/QueuedDeletionNote';
import { EntryBadges } from './EntryBadges';

interface MonthCardProps {
  month: Month;
  entryStatus: EntryStatus;
}

export function MonthCard({ month, entryStatus }: MonthCardProps): ReactNode {
  const unit = useDistanceUnit();
  return (
    <Card>
      <Row justify="space-between" canWrap>
        <Heading>Your month</Heading>
        <AppText variant="figure" testID="dashboard-month-distance-text">
          {formatDistance(entryStatus.monthKm, unit)}
        </AppText>
      </Row>
      <QueuedDeletionNote />
      <PendingDistance month={month} testID="dashboard-pending-distance-text" />
      <EntryBadges entryStatus={entryStatus} />
    </Card>
  );
}
