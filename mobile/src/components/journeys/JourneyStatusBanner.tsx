import {
  convertMetersToKm,
  getMonth,
  type Journey,
  MIN_CREDIT_METERS,
  REJECT_REASONS,
} from '@goodspoke/core';
import type { ReactNode } from 'react';
import { useDistanceUnit } from '../../hooks/useDistanceUnit';
import { useServices } from '../../hooks/useServices';
import type { LocalJourney } from '../../offline/localJourney';
import { formatMonthAndYear } from '../../utils/formatDate';
import { formatDistance } from '../../utils/formatNumber';
import { Banner } from '../common/Banner';

/** Explains why a journey does not count, or not yet. Renders nothing for one that counts in full. */
export function JourneyStatusBanner({ journey }: { journey: Journey | LocalJourney }): ReactNode {
  const { uploadQueue } = useServices();
  const unit = useDistanceUnit();
  if (journey.status === 'pending_upload') {
    return (
      <Banner
        tone="warning"
        message="Waiting to upload. This ride is safe on your phone and will count once you’re connected."
        actions={[{ label: 'Upload now', onPress: () => void uploadQueue.retryNow() }]}
      />
    );
  }
  const minCreditKm = convertMetersToKm(MIN_CREDIT_METERS);
  // An admin can give the same reason for a longer journey.
  if (journey.rejectReason === REJECT_REASONS.notOnTrail && journey.trailKm < minCreditKm) {
    return (
      <Banner
        tone="danger"
        message={`${journey.rejectReason}. A ride needs at least ${formatDistance(minCreditKm, unit)} of cycling on the trail to count.`}
      />
    );
  }
  if (journey.status === 'rejected')
    return <Banner tone="danger" message={`This ride doesn’t count: ${journey.rejectReason}`} />;
  return (
    journey.isLateUpload && (
      <Banner
        tone="warning"
        message={`This ride arrived after ${formatMonthAndYear(getMonth(Date.parse(journey.startedAt)))} closed, so it counts in all-time totals only.`}
      />
    )
  );
}
