import type { MonthChallenge } from '@goodspoke/core';
import type { ReactNode } from 'react';
import { AppText } from '../common/AppText';

/** For a reached target. Renders nothing unless the total has since fallen below it. */
export function RemovedDistanceNote({
  communityKm,
  targetKm,
}: Pick<MonthChallenge, 'communityKm' | 'targetKm'>): ReactNode {
  return (
    communityKm < (targetKm ?? 0) && (
      <AppText variant="caption" color="textMuted">
        Some rides were deleted or rejected after the target was reached. The donation still stands.
      </AppText>
    )
  );
}
