import { createSignedOutError, toRequestFailure } from '../api/RequestError';
import { buildUserKey } from '../offline/JsonStorage';
import type { AppThunk } from './rootReducer';
import { signOut } from './sessionThunks';
import { accountDeleted } from './slices/appSlice';

/** Erases the signed-in user's data from this device and signs out. */
export function eraseLocalAccount(userId: string): AppThunk {
  return async (dispatch, getState, { tracking, uploadQueue, journeys, recordings, storage }) => {
    if (getState().session.user?.id !== userId) return;
    dispatch(accountDeleted());
    // A ride in progress and an upload in flight both write a journey when they end.
    await tracking.deactivateUser();
    uploadQueue.setUser(null);
    await uploadQueue.processQueue();

    await recordings.deleteByUser(userId);
    await journeys.deleteByUser(userId);
    await storage.deleteByPrefix(buildUserKey(userId, ''));
    await dispatch(signOut());
  };
}

/** Erases nothing locally unless the server has deleted the account. */
export function deleteAccount(): AppThunk {
  return async (dispatch, getState, { apiClient }) => {
    const userId = getState().session.user?.id;
    if (!userId) throw createSignedOutError();
    const sendDeletion = (): Promise<void> =>
      apiClient.requestJson(userId, { method: 'DELETE', path: '/me' }).catch((error: unknown) => {
        if (toRequestFailure(error).code !== 'account_deleted') throw error;
      });
    await sendDeletion().catch((error: unknown) => {
      if (toRequestFailure(error).code !== 'unreachable') throw error;
      // The retry shows whether only the response was lost.
      return sendDeletion();
    });
    await dispatch(eraseLocalAccount(userId));
  };
}
