import { convertMetersToKm, type DistanceUnit } from '@goodspoke/core';
import type { ReactNode } from 'react';
import { shallowEqual } from 'react-redux';
import { useDistanceUnit } from '../../hooks/useDistanceUnit';
import { useAppSelector } from '../../hooks/useStore';
import type { RootState } from '../../store/rootReducer';
import type { ColorName } from '../../styles/theme';
import { formatDistance } from '../../utils/formatNumber';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Column, Row } from '../common/Layout';

interface StatusDescription {
  icon: IconName;
  color: ColorName;
  title: string;
  detail: string;
}

function describeStatus(
  { status, ride }: RootState['tracking'],
  unit: DistanceUnit,
): StatusDescription | null {
  if (ride.phase === 'recording') {
    const detail = `${formatDistance(convertMetersToKm(ride.trailMeters), unit)} on the trail so far`;
    return { icon: 'record-circle-outline', color: 'danger', title: 'Recording your ride', detail };
  }
  if (status.mode === 'manual') return null;
  if (status.mode === 'off') {
    const detail = 'Your rides aren’t being recorded.';
    return { icon: 'map-marker-off-outline', color: 'textMuted', title: 'Tracking is off', detail };
  }
  if (status.locationProblem) {
    const detail = 'Rides can’t be recorded without your location.';
    return { icon: 'pause-circle-outline', color: 'warning', title: 'Paused', detail };
  }
  const detail =
    'Recording starts when you cycle on the trail. Reopen Goodspoke if you quit it or restart your phone.';
  return { icon: 'radar', color: 'accent', title: 'Waiting for a ride', detail };
}

/** Says whether tracking is off, waiting or recording. Renders nothing in Manual mode between rides. */
export function TrackingStatusRow(): ReactNode {
  const unit = useDistanceUnit();
  const description = useAppSelector((state) => describeStatus(state.tracking, unit), shallowEqual);
  return (
    description && (
      <Row accessible align="flex-start">
        <Icon name={description.icon} color={description.color} />
        <Column isFlexible>
          <AppText variant="bodyStrong" testID="dashboard-tracking-status-text">
            {description.title}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {description.detail}
          </AppText>
        </Column>
      </Row>
    )
  );
}
