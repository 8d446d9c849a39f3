import type { Journey } from '@goodspoke/core';
import type { ReactNode } from 'react';
import type { LocalJourney } from '../../offline/localJourney';
import { AppText } from '../common/AppText';
import type { BadgeProps } from '../common/Badge';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';

function describeStatus({
  status,
  rejectReason,
  isLateUpload,
}: Journey | LocalJourney): BadgeProps {
  if (status === 'pending_upload') {
    return { label: 'Waiting to upload', icon: 'cloud-upload-outline', color: 'warning' };
  }
  if (status === 'rejected') {
    return { label: rejectReason ?? 'Not counted', icon: 'close-circle-outline', color: 'danger' };
  }
  if (isLateUpload) {
    return {
      label: 'Uploaded late: all-time totals only',
      icon: 'clock-alert-outline',
      color: 'warning',
    };
  }
  return { label: 'Synced', icon: 'check-circle-outline', color: 'success' };
}

export function JourneyStatus({ journey }: { journey: Journey | LocalJourney }): ReactNode {
  const { label, icon, color } = describeStatus(journey);
  return (
    <Row gap="xs">
      <Icon name={icon} size={16} color={color} />
      <Column isFlexible>
        <AppText variant="caption" color={color} numberOfLines={2}>
          {label}
        </AppText>
      </Column>
    </Row>
  );
}
