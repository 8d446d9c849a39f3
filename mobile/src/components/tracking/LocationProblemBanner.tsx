import type { ReactNode } from 'react';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import type { LocationProblem } from '../../tracking/TrackingController';
import { Banner } from '../common/Banner';

const MESSAGES: Record<LocationProblem, string> = {
  denied: 'Goodspoke needs your location to record a ride. Allow it in your phone’s settings.',
  approximate:
    'Goodspoke needs your precise location to tell when you’re on the trail. Turn it on in your phone’s settings.',
  services_disabled: 'Location is switched off on this phone. Turn it on to record a ride.',
};

export function LocationProblemBanner(): ReactNode {
  const { permissions } = useServices().platform;
  const problem = useAppSelector((state) => state.tracking.status.locationProblem);
  return (
    problem && (
      <Banner
        tone="warning"
        message={MESSAGES[problem]}
        actions={[
          { label: 'Open settings', onPress: () => void permissions.openSettings('application') },
        ]}
      />
    )
  );
}
