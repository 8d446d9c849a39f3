import type { TrackingMode } from '@goodspoke/core';
import { type ReactNode, useState } from 'react';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import { ErrorBanner } from '../common/Banner';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { SegmentedControl } from '../common/SegmentedControl';
import { TrackingBanners } from './TrackingBanners';

const MODE_OPTIONS: { value: TrackingMode; label: string }[] = [
  { value: 'off', label: 'Off' },
  { value: 'manual', label: 'Manual' },
  { value: 'auto', label: 'Automatic' },
];

// Google Play requires a disclosure before the prompt that names location, the feature and use while closed.
const AUTOMATIC_DISCLOSURE = [
  'Goodspoke collects your location to record your trail rides automatically, even when the app is closed or not in use. Only your path along the trail is uploaded.',
  'Automatic tracking can drain your battery faster. To use it, allow location all the time when your phone asks.',
].join('\n\n');

/** The mode switch with its dialog and banners, shared by the Dashboard and Settings. */
export function TrackingModeControl(): ReactNode {
  const { tracking } = useServices();
  const mode = useAppSelector((state) => state.tracking.status.mode);
  const [isConfirmingAutomatic, setIsConfirmingAutomatic] = useState(false);
  const modeChange = useAsyncAction((newMode: TrackingMode) => tracking.setMode(newMode));

  function selectMode(newMode: TrackingMode): void {
    if (newMode === mode) return;
    if (newMode === 'auto') setIsConfirmingAutomatic(true);
    else modeChange.runAction(newMode);
  }

  return (
    <>
      <SegmentedControl
        label="Tracking mode"
        options={MODE_OPTIONS}
        value={isConfirmingAutomatic ? 'auto' : mode}
        onChange={selectMode}
      />
      <TrackingBanners />
      <ErrorBanner error={modeChange.error} />
      {isConfirmingAutomatic && (
        <ConfirmDialog
          title="Track rides automatically?"
          message={AUTOMATIC_DISCLOSURE}
          confirmLabel="Continue"
          cancelLabel="Not now"
          onConfirm={() => tracking.setMode('auto')}
          onClose={() => setIsConfirmingAutomatic(false)}
        />
      )}
    </>
  );
}
