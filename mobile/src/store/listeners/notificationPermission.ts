import type { StartListening } from '../rootReducer';
import { preferencesChanged } from '../slices/preferencesSlice';

/** Requests notification permission once per device, as soon as a user has a profile. */
export function addNotificationPermissionListener(startListening: StartListening): void {
  startListening({
    predicate: (_action, { session, preferences }) =>
      Boolean(session.user?.displayName) && !preferences.hasRequestedNotificationPermission,
    effect: async (_action, { dispatch, extra }) => {
      dispatch(preferencesChanged({ hasRequestedNotificationPermission: true }));
      await extra.platform.permissions.requestNotifications();
    },
  });
}
