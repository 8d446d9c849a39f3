import type { ReactNode } from 'react';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import type { LocationProblem } from '../../tracking/trackingStatus';
import { Banner } from '../common/Banner';

const LOCATION_MESSAGES: Record<LocationProblem, string> = {
  denied: 'Goodspoke needs your location to record a ride. Allow it in your phone’s settings.',
  approximate:
    'Goodspoke needs your precise location to tell when you’re on the trail. Turn it on in your phone’s settings.',
  services_disabled: 'Location is switched off on this phone. Turn it on to record a ride.',
};

/** One banner for each current problem with permissions, background recording or storage. */
export function TrackingBanners(): ReactNode {
  const { platform, tracking } = useServices();
  const { locationProblem, isAutomaticDenied, hasServiceError, hasSaveError } = useAppSelector(
    (state) => state.tracking.status,
  );
  const hasWriteError = useAppSelector(
    ({ tracking: { ride } }) => ride.phase === 'recording' && ride.hasWriteError,
  );
  const settingsAction = {
    label: 'Open settings',
    onPress: (): void => void platform.permissions.openSettings('application'),
  };
  return (
    <>
      {locationProblem && (
        <Banner
          tone="warning"
          message={LOCATION_MESSAGES[locationProblem]}
          actions={[settingsAction]}
        />
      )}
      {isAutomaticDenied && !locationProblem && (
        <Banner
          tone="warning"
          message="Automatic needs your location all the time, so we’ve switched to Manual. Allow it in your phone’s settings, then choose Automatic again."
          actions={[
            settingsAction,
            { label: 'Not now', onPress: () => tracking.dismissAutomaticDenial() },
          ]}
          testID="tracking-automatic-denied-banner"
        />
      )}
      {hasServiceError && (
        <Banner
          tone="warning"
          message="Your phone may stop recording when the screen locks. Keep Goodspoke open, or let it run in the background in your phone’s settings."
          actions={[settingsAction]}
        />
      )}
      {(hasWriteError || hasSaveError) && (
        <Banner
          tone="danger"
          message="We can’t save your ride to this phone just now. Keep Goodspoke running and free up some storage; we’ll keep trying."
        />
      )}
    </>
  );
}
