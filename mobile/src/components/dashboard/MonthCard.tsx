import type { EntryStatus } from '@goodspoke/core';
import type { ReactNode } from 'react';
import { useDistanceUnit } from '../../hooks/useDistanceUnit';
import { useListPendingJourneysQuery } from '../../store/endpoints/journeysApi';
import { formatDistance } from '../../utils/formatNumber';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Heading } from '../common/Heading';
import { Row } from '../common/Layout';

export function MonthCard({ entryStatus }: { entryStatus: EntryStatus }): ReactNode {
  const unit = useDistanceUnit();
  const pendingKm =
    useListPendingJourneysQuery().data?.reduce((sum, journey) => sum + journey.trailKm, 0) ?? 0;
  return (
    <Card>
      <Row justify="space-between" canWrap>
        <Heading>Your month</Heading>
        <AppText variant="figure" testID="dashboard-month-distance-text">
          {formatDistance(entryStatus.monthKm, unit)}
        </AppText>
      </Row>
      {pendingKm > 0 && (
        <AppText variant="caption" color="warning" testID="dashboard-pending-distance-text">
          {formatDistance(pendingKm, unit)} more waiting to upload
        </AppText>
      )}
    </Card>
  );
}
