import type { NotificationText } from '../platform/PlatformServices';
import type { AppThunk } from './rootReducer';

/** Shows a local notification, unless the user has turned them off in Settings. */
export function notifyUser(id: string, text: NotificationText): AppThunk {
  return async (_dispatch, getState, { platform }) => {
    if (getState().preferences.areNotificationsEnabled)
      await platform.notifier.displayNotification(id, text);
  };
}
