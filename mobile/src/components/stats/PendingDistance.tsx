import { getMonth, type Month } from '@goodspoke/core';
import type { ReactNode } from 'react';
import { useDistanceUnit } from '../../hooks/useDistanceUnit';
import { useListPendingJourneysQuery } from '../../store/endpoints/journeysApi';
import { formatDistance } from '../../utils/formatNumber';
import { AppText } from '../common/AppText';

interface PendingDistanceProps {
  /** Omit to include every month. */
  month?: Month;
  testID?: string;
}

/** The distance that the totals do not include yet. Renders nothing when there is none. */
export function PendingDistance({ month, testID }: PendingDistanceProps): ReactNode {
  const unit = useDistanceUnit();
  const pendingKm = (useListPendingJourneysQuery().data ?? [])
    .filter(({ startedAt }) => !month || getMonth(Date.parse(startedAt)) === month)
    .reduce((sum, { trailKm }) => sum + trailKm, 0);
  return (
    pendingKm > 0 && (
      <AppText variant="caption" color="warning" testID={testID}>
        {formatDistance(pendingKm, unit)} more waiting to upload
      </AppText>
    )
  );
}
