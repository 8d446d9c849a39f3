import {
  convertMetersToKm,
  getMonth,
  getMonthCloseMs,
  isMonthClosed,
  type Journey,
  MIN_CREDIT_METERS,
  type Month,
  REJECT_REASONS,
} from '@goodspoke/core';
import type { ReactNode } from 'react';
import { useDistanceUnit } from '../../hooks/useDistanceUnit';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import type { LocalJourney } from '../../offline/localJourney';
import { formatDate, formatMonthAndYear } from '../../utils/formatDate';
import { formatDistance } from '../../utils/formatNumber';
import { Banner } from '../common/Banner';

function describeUploadDeadline(month: Month, nowMs: number): string {
  return isMonthClosed(month, nowMs)
    ? `${formatMonthAndYear(month)} has closed, so it will count in all-time totals only.`
    : `Connect by ${formatDate(getMonthCloseMs(month) - 1)} for it to count in its month.`;
}

/** Explains why a journey does not count, or not yet. Renders nothing for one that counts in full. */
export function JourneyStatusBanner({ journey }: { journey: Journey | LocalJourney }): ReactNode {
  const { uploadQueue } = useServices();
  const unit = useDistanceUnit();
  const nowMs = useNow();
  const month = getMonth(Date.parse(journey.startedAt));
  if (journey.status === 'pending_upload') {
    return (
      <Banner
        tone="warning"
        message={`Waiting to upload. This ride is safe on your phone. ${describeUploadDeadline(month, nowMs)}`}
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
        message={`${journey.rejectReason}. A ride needs at least ${formatDistance(minCreditKm, unit)} on the trail, at cycling speed and with a good GPS signal.`}
      />
    );
  }
  if (journey.status === 'rejected') {
    return <Banner tone="danger" message={`This ride doesn’t count: ${journey.rejectReason}`} />;
  }
  return (
    journey.isLateUpload && (
      <Banner
        tone="warning"
        message={`This ride arrived after ${formatMonthAndYear(month)} closed, so it counts in all-time totals only.`}
      />
    )
  );
}
