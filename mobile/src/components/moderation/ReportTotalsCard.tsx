import { type ReportRow, roundToDecimals } from '@goodspoke/core';
import type { ReactNode } from 'react';
import { useDistanceUnit } from '../../hooks/useDistanceUnit';
import { formatDistance, formatMass, formatMoney, formatNumber } from '../../utils/formatNumber';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Heading } from '../common/Heading';
import { FigureGrid } from './FigureGrid';

export function ReportTotalsCard({ rows }: { rows: ReportRow[] }): ReactNode {
  const unit = useDistanceUnit();
  const sumRows = (getValue: (row: ReportRow) => number): number =>
    rows.reduce((sum, row) => sum + getValue(row), 0);
  const totalKm = sumRows((row) => row.communityKm);
  const paidGbp = sumRows((row) => row.donationPaidGbp);
  return (
    <Card variant="tinted" testID="admin-report-totals-card">
      <Heading>All months together</Heading>
      <AppText variant="title">{formatDistance(totalKm, unit)}</AppText>
      <FigureGrid
        figures={[
          // Each rider is new in exactly one month.
          { label: 'Riders', value: formatNumber(sumRows((row) => row.newRiderCount)) },
          { label: 'Rides', value: formatNumber(sumRows((row) => row.journeyCount)) },
          { label: 'CO₂ saved', value: formatMass(sumRows((row) => row.co2SavedKg)) },
          { label: 'Donations paid', value: formatMoney(roundToDecimals(paidGbp, 2)) },
        ]}
      />
    </Card>
  );
}
