import type { TrackingMode } from '@goodspoke/core';
import type { ReactNode } from 'react';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import { ErrorBanner } from '../common/Banner';
import { SegmentedControl } from '../common/SegmentedControl';
import { LocationProblemBanner } from './LocationProblemBanner';

const MODE_OPTIONS: { value: TrackingMode; label: string }[] = [
  { value: 'off', label: 'Off' },
  { value: 'manual', label: 'Manual' },
];

/** The mode switch with its banners, shared by the Dashboard and Settings. */
export function TrackingModeControl(): ReactNode {
  const { tracking } = useServices();
  const mode = useAppSelector((state) => state.tracking.status.mode);
  const modeChange = useAsyncAction((newMode: TrackingMode) => tracking.setMode(newMode));
  return (
    <>
      <SegmentedControl
        label="Tracking mode"
        options={MODE_OPTIONS}
        value={mode}
        onChange={modeChange.runAction}
      />
      <LocationProblemBanner />
      <ErrorBanner error={modeChange.error} />
    </>
  );
}
