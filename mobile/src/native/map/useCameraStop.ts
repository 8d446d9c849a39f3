import { type Coordinate, SECOND_MS } from '@goodspoke/core';
import type { CameraStop } from '@rnmapbox/maps';
import { useEffect, useMemo, useState } from 'react';
import type { MapScene } from '../../platform/map';
import type { DeviceClock } from '../../platform/PlatformServices';
import { SPACING } from '../../styles/theme';
import { measureCameraBounds, toPosition } from './geoJson';

const FOLLOW_ZOOM_LEVEL = 15;
const FOLLOW_PAUSE_MS = 15 * SECOND_MS;

interface CameraControl {
  cameraStop: CameraStop;
  /** Keeps `cameraStop` unchanged for FOLLOW_PAUSE_MS, so that a fix does not undo a gesture. */
  pauseFollowing: () => void;
}

/** Follows `position`. Without one, fits the path, or the trail if the path is empty. */
export function useCameraStop(
  { trailPolylines, pathPolylines, position, insets }: MapScene,
  clock: DeviceClock,
): CameraControl {
  const [pause, setPause] = useState<{ target: Coordinate | null } | null>(null);
  useEffect(
    () => (pause ? clock.setTimeout(() => setPause(null), FOLLOW_PAUSE_MS) : undefined),
    [pause, clock],
  );
  const target = pause ? pause.target : position;

  const cameraStop = useMemo((): CameraStop => {
    const padding = {
      paddingTop: insets.top + SPACING.xl,
      paddingBottom: insets.bottom + SPACING.xl,
      paddingLeft: SPACING.xl,
      paddingRight: SPACING.xl,
    };
    if (!target) {
      const bounds = measureCameraBounds(pathPolylines) ?? measureCameraBounds(trailPolylines);
      return { padding, bounds, animationMode: 'none', animationDuration: 0 };
    }
    return {
      padding,
      centerCoordinate: toPosition(target),
      zoomLevel: FOLLOW_ZOOM_LEVEL,
      animationMode: 'easeTo',
      animationDuration: SECOND_MS / 2,
    };
  }, [target, pathPolylines, trailPolylines, insets.top, insets.bottom]);

  return { cameraStop, pauseFollowing: () => setPause({ target }) };
}
