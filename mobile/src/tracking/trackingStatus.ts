import type { TrackingMode } from '@goodspoke/core';
import type { LocationPermission } from '../platform/location';

export type LocationProblem = Exclude<LocationPermission, 'foreground' | 'background'>;

export interface TrackingStatus {
  mode: TrackingMode;
  /** Why nothing can be recorded in any mode. */
  locationProblem: LocationProblem | null;
  /** Automatic fell back to Manual for lack of background location permission. */
  isAutomaticDenied: boolean;
  /** The background service did not start, so recording may stop when the screen locks. */
  hasServiceError: boolean;
  /** A finished ride is waiting in memory because SQLite refused it. */
  hasSaveError: boolean;
}

export const INITIAL_TRACKING_STATUS: TrackingStatus = {
  mode: 'manual',
  locationProblem: null,
  isAutomaticDenied: false,
  hasServiceError: false,
  hasSaveError: false,
};

export function findLocationProblem(permission: LocationPermission): LocationProblem | null {
  return permission === 'foreground' || permission === 'background' ? null : permission;
}
