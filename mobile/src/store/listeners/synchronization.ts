import { userSchema } from '@goodspoke/core';
import { isAnyOf } from '@reduxjs/toolkit';
import { Mutex } from '../../utils/Mutex';
import { baseApi, SERVER_TAGS } from '../endpoints/baseApi';
import type { AppThunk, StartListening } from '../rootReducer';
import { synchronizationStarted } from '../slices/appSlice';
import { queuedUpdateSent, userReceived, userUpdateQueued } from '../slices/sessionSlice';

/** Sends the queued settings if there are any, and reads the current user either way. */
function synchronizeUser(): AppThunk {
  return async (dispatch, getState, { apiClient }) => {
    const { session } = getState();
    if (!session.user) return;
    const user = await apiClient.requestJson(session.user.id, {
      path: '/me',
      schema: userSchema,
      ...(session.queuedUpdate && { method: 'PUT', body: session.queuedUpdate }),
    });
    // The response is stale if the user changed locally while the request ran.
    if (getState().session !== session) return;
    dispatch(queuedUpdateSent());
    dispatch(userReceived(user));
  };
}

/** A failed step is not an error: it keeps its stored value and runs again at the next synchronisation. */
export function addSynchronizationListeners(startListening: StartListening): void {
  const userMutex = new Mutex();
  startListening({
    matcher: isAnyOf(synchronizationStarted, userUpdateQueued),
    effect: async (_action, { dispatch }) => {
      await Promise.allSettled([userMutex.runExclusive(() => dispatch(synchronizeUser()))]);
    },
  });

  startListening({
    actionCreator: synchronizationStarted,
    effect: async ({ payload }, { dispatch, extra }) => {
      dispatch(baseApi.util.invalidateTags([...SERVER_TAGS]));
      await Promise.allSettled([
        extra.uploadQueue.retryNow(),
        extra.trailCache.refreshTrail(payload.userId),
      ]);
    },
  });
}
