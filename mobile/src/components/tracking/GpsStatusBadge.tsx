import { MAX_ACCURACY_METERS, SECOND_MS } from '@goodspoke/core';
import type { ReactNode } from 'react';
import { useNow } from '../../hooks/useNow';
import type { LiveRide } from '../../tracking/RideRecorder';
import { Badge, type BadgeProps } from '../common/Badge';

const MAX_FIX_AGE_MS = 30 * SECOND_MS;

function describeFix(fix: LiveRide['latestFix'], nowMs: number): BadgeProps {
  if (!fix || nowMs - fix.t > MAX_FIX_AGE_MS) {
    return { label: 'Waiting for GPS', icon: 'crosshairs-question', color: 'textMuted' };
  }
  if (fix.accuracyM > MAX_ACCURACY_METERS) {
    return { label: 'Weak GPS', icon: 'signal-cellular-1', color: 'warning' };
  }
  return fix.isOnTrail
    ? { label: 'On the trail', icon: 'check-circle', color: 'accent' }
    : { label: 'Off the trail', icon: 'map-marker-off-outline', color: 'warning' };
}

export function GpsStatusBadge({ fix }: { fix: LiveRide['latestFix'] }): ReactNode {
  return <Badge {...describeFix(fix, useNow(5 * SECOND_MS))} testID="live-ride-status-text" />;
}
