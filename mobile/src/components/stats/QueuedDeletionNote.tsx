import type { ReactNode } from 'react';
import { useCountQueuedDeletionsQuery } from '../../store/endpoints/journeysApi';
import { AppText } from '../common/AppText';

/** Explains totals that still include deleted journeys. Renders nothing when none is queued. */
export function QueuedDeletionNote(): ReactNode {
  const deletionCount = useCountQueuedDeletionsQuery().data ?? 0;
  return (
    deletionCount > 0 && (
      <AppText variant="caption" color="warning">
        A deletion is waiting to be sent. Totals will update once you’re connected.
      </AppText>
    )
  );
}
