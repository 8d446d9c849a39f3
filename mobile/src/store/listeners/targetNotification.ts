import type { DistanceUnit, MonthChallenge } from '@goodspoke/core';
import { isAnyOf } from '@reduxjs/toolkit';
import type { NotificationText } from '../../platform/PlatformServices';
import { formatMonthName } from '../../utils/formatDate';
import { formatDistance, formatMoney } from '../../utils/formatNumber';
import { Mutex } from '../../utils/Mutex';
import { challengeApi } from '../endpoints/challengeApi';
import { notifyUser } from '../notificationThunks';
import type { AppThunk, StartListening } from '../rootReducer';
import { synchronizationStarted } from '../slices/appSlice';
import { sessionEnded } from '../slices/sessionSlice';

/** Maps each month to the `targetReachedAt` last notified on this device, whoever was signed in. */
const NOTIFIED_TARGETS_KEY = 'notifiedTargets';

function buildNotificationText(
  { month, targetKm, donationGbp, charityName }: MonthChallenge,
  unit: DistanceUnit,
): NotificationText {
  return {
    title: `${formatMonthName(month)} target reached!`,
    body: `Together we rode ${formatDistance(targetKm ?? 0, unit, 0)}, so ${formatMoney(donationGbp ?? 0)} goes to ${charityName}.`,
  };
}

function notifyIfNewlyReached(challenge: MonthChallenge): AppThunk {
  return async (dispatch, getState, { storage, platform }) => {
    const { month, targetReachedAt } = challenge;
    const { user } = getState().session;
    if (!user || !targetReachedAt || Date.parse(targetReachedAt) < Date.parse(user.createdAt)) {
      return;
    }
    const notifiedTargets = await storage.readValue<Record<string, string>>(NOTIFIED_TARGETS_KEY);
    if (notifiedTargets?.[month] === targetReachedAt) return;
    // The first synchronisation on a device precedes the permission prompt; a later one notifies.
    if (!(await platform.permissions.checkNotifications())) return;
    // Write first: with full storage, the notification would otherwise repeat at every refresh.
    await storage.writeValue(NOTIFIED_TARGETS_KEY, {
      ...notifiedTargets,
      [month]: targetReachedAt,
    });
    await dispatch(notifyUser(`target-${month}`, buildNotificationText(challenge, user.units)));
  };
}

export function addTargetNotificationListeners(startListening: StartListening): void {
  const { getCurrentChallenge } = challengeApi.endpoints;

  // Invalidation refetches only subscribed queries, and no screen is mounted in the background.
  let subscription: { unsubscribe: () => void } | null = null;
  startListening({
    matcher: isAnyOf(synchronizationStarted, sessionEnded),
    effect: (action, { dispatch }) => {
      const previousSubscription = subscription;
      subscription = sessionEnded.match(action) ? null : dispatch(getCurrentChallenge.initiate());
      previousSubscription?.unsubscribe();
    },
  });

  const mutex = new Mutex();
  startListening({
    matcher: getCurrentChallenge.matchFulfilled,
    effect: ({ payload: challenge }, { dispatch }) =>
      mutex.runExclusive(async () => {
        if (challenge.previousChallenge) {
          await dispatch(notifyIfNewlyReached(challenge.previousChallenge));
        }
        await dispatch(notifyIfNewlyReached(challenge));
      }),
  });
}
