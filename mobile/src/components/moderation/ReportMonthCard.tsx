import { isMonthClosed, type ReportRow } from '@goodspoke/core';
import type { ReactNode } from 'react';
import { useDistanceUnit } from '../../hooks/useDistanceUnit';
import { formatMonthAndYear } from '../../utils/formatDate';
import {
  formatDistance,
  formatMass,
  formatMoney,
  formatNumber,
  formatProgressValue,
} from '../../utils/formatNumber';
import { RemovedDistanceNote } from '../admin/RemovedDistanceNote';
import { AppText } from '../common/AppText';
import { Badge, type BadgeProps } from '../common/Badge';
import { Card } from '../common/Card';
import { Heading } from '../common/Heading';
import { Column, Row } from '../common/Layout';
import { ProgressBar } from '../common/ProgressBar';
import { FigureGrid } from './FigureGrid';

function describeTargetStatus(row: ReportRow, nowMs: number): BadgeProps {
  if (row.isTargetReached) {
    return { label: 'Target reached', icon: 'check-circle', color: 'accent' };
  }
  if (row.targetKm === null) {
    return { label: 'No target', icon: 'flag-off-outline', color: 'textMuted' };
  }
  return isMonthClosed(row.month, nowMs)
    ? { label: 'Target missed', icon: 'flag-outline', color: 'textMuted' }
    : { label: 'In progress', icon: 'progress-clock', color: 'textMuted' };
}

export function ReportMonthCard({ row, nowMs }: { row: ReportRow; nowMs: number }): ReactNode {
  const unit = useDistanceUnit();
  const monthName = formatMonthAndYear(row.month);
  return (
    <Card testID="admin-report-month-card">
      <Row justify="space-between" canWrap>
        <Heading>{monthName}</Heading>
        <Badge {...describeTargetStatus(row, nowMs)} />
      </Row>
      <Column>
        <AppText variant="figure">
          {formatProgressValue(row.communityKm, row.targetKm ?? 0, unit)} {unit}
        </AppText>
        {row.targetKm !== null && (
          <Column gap="sm">
            <AppText variant="caption" color="textMuted">
              of {formatDistance(row.targetKm, unit, Number.isInteger(row.targetKm) ? 0 : 1)} for{' '}
              {row.charityName}
            </AppText>
            <ProgressBar
              fraction={row.communityKm / row.targetKm}
              label={`Progress towards the ${monthName} target`}
            />
          </Column>
        )}
      </Column>
      {row.isTargetReached && <RemovedDistanceNote {...row} />}
      <FigureGrid
        figures={[
          { label: 'Riders', value: formatNumber(row.riderCount) },
          { label: 'New riders', value: formatNumber(row.newRiderCount) },
          { label: 'Rides', value: formatNumber(row.journeyCount) },
          { label: 'CO₂ saved', value: formatMass(row.co2SavedKg) },
          { label: 'Donation due', value: formatMoney(row.donationDueGbp) },
          { label: 'Donation paid', value: formatMoney(row.donationPaidGbp) },
          { label: 'Prizes awarded', value: formatNumber(row.awardedPrizeCount) },
        ]}
      />
    </Card>
  );
}
