import { MINUTE_MS } from '@goodspoke/core';
import type { ReactNode } from 'react';
import type { PhoneSimulator } from '../phone/PhoneSimulator';
import { ActionButtons } from './ActionButtons';

function describeTracking(simulator: PhoneSimulator): string {
  const { accuracy } = simulator.device.location;
  const { status, ride } = simulator.getTrackingState();
  if (!accuracy) return 'GPS is off. On the phone, press Start ride or choose Automatic.';
  if (status.mode !== 'auto') {
    return 'Recording at high accuracy. Ride, then press Stop on the phone.';
  }
  if (ride.phase === 'recording') {
    return 'Automatic is recording at high accuracy. Stand still or leave the trail to end the ride.';
  }
  return accuracy === 'high'
    ? 'Automatic saw movement near the trail and is checking for cycling, at high accuracy.'
    : 'Automatic is waiting at balanced accuracy. Ride to start it; a walk or a drive will not.';
}

export function RideControls({ simulator }: { simulator: PhoneSimulator }): ReactNode {
  return (
    <>
      <p>{describeTracking(simulator)}</p>
      <ActionButtons
        actions={{
          ...Object.fromEntries(
            [1, 2, 3, 4].map((km) => [
              `${km} km`,
              () => simulator.simulateRide({ distanceMeters: km * 1000 }),
            ]),
          ),
          'Full lap': () => simulator.simulateLap(),
          '5 km off the trail': () =>
            simulator.simulateRide({
              distanceMeters: 5000,
              startMeters: 1000,
              eastOffsetMeters: -500,
            }),
          '3 km at 25 m/s': () => simulator.simulateRide({ distanceMeters: 3000, speedMs: 25 }),
          'Walk 1 km': () => simulator.simulateRide({ distanceMeters: 1000, speedMs: 1.4 }),
          '1 km with weak GPS': () =>
            simulator.simulateRide({ distanceMeters: 1000, accuracyM: 50 }),
          'Stand still for 6 minutes': () => simulator.simulateStop(6 * MINUTE_MS),
        }}
        onGpxFile={(gpxText) => simulator.replayGpx(gpxText)}
      />
    </>
  );
}
