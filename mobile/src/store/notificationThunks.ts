import type { LocalJourney } from '../offline/localJourney';
import type { NotificationText } from '../platform/PlatformServices';
import { formatDistance } from '../utils/formatNumber';
import { formatJourneyTitle } from '../utils/journeyText';
import type { AppThunk } from './rootReducer';

/** Shows a local notification, unless the user has turned them off in Settings. */
export function notifyUser(id: string, text: NotificationText): AppThunk {
  return async (_dispatch, getState, { platform }) => {
    if (getState().preferences.areNotificationsEnabled) {
      await platform.notifier.displayNotification(id, text);
    }
  };
}

/** Announces each automatic journey that counts. Call after the upload attempt, which may reject it. */
export function announceAutomaticJourneys(savedJourneys: LocalJourney[]): AppThunk {
  return async (dispatch, getState, { journeys }) => {
    const { user } = getState().session;
    if (!user || getState().app.isAccountDeleted) return;
    for (const { id } of savedJourneys) {
      const journey = await journeys.findById(user.id, id);
      if (journey?.source !== 'auto' || journey.status === 'rejected') continue;
      const outcome =
        journey.status === 'synced' ? 'It’s been added to your total.' : 'It’s waiting to upload.';
      await dispatch(
        notifyUser(`journey:${id}`, {
          title: `Ride saved: ${formatDistance(journey.trailKm, user.units)} on the trail`,
          body: `${formatJourneyTitle(journey)}. ${outcome}`,
        }),
      );
    }
  };
}
