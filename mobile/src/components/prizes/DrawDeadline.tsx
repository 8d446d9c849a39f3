import { addMonths, getMonthStartMs, type PrizeOverview } from '@goodspoke/core';
import type { ReactNode } from 'react';
import { formatDate, formatMonthName } from '../../utils/formatDate';
import { AppText } from '../common/AppText';
import { Heading } from '../common/Heading';
import { Column } from '../common/Layout';

export function DrawDeadline({
  month,
  closesAt,
}: Pick<PrizeOverview, 'month' | 'closesAt'>): ReactNode {
  // Both bounds are exclusive midnights, so the last included day is the one before.
  const lastRideDate = formatDate(getMonthStartMs(addMonths(month, 1)) - 1);
  const lastUploadDate = formatDate(Date.parse(closesAt) - 1);
  return (
    <Column gap="xs">
      <Heading>{formatMonthName(month)} draws</Heading>
      <AppText variant="caption" color="textMuted" testID="prizes-deadline-text">
        Entry is free and automatic. Rides count until the end of {lastRideDate}, and must be
        uploaded by the end of {lastUploadDate}.
      </AppText>
    </Column>
  );
}
