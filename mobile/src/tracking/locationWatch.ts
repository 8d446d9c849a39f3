import { FixTimeline, isValidCoordinate, type TrackPoint } from '@goodspoke/core';
import type { LocationAccuracy, LocationError } from '../platform/location';
import type { PlatformServices } from '../platform/PlatformServices';

interface WatchListener {
  onPoint(point: TrackPoint): void;
  onError(error: LocationError): void;
}

/** Starts the location watch and converts its fixes to track points on the device clock. */
export function startLocationWatch(
  { location, clock }: Pick<PlatformServices, 'location' | 'clock'>,
  accuracy: LocationAccuracy,
  listener: WatchListener,
): void {
  const timeline = new FixTimeline();
  location.startWatch(accuracy, {
    onFix: ({ timestampMs, lat, lon, accuracyM, speedMs }) => {
      if (!isValidCoordinate({ lat, lon })) return;
      const t = timeline.convertFixTime(timestampMs, clock.getTimeMs());
      if (t !== null) listener.onPoint({ t, lat, lon, accuracyM, speedMs });
    },
    onError: (error) => listener.onError(error),
  });
}
