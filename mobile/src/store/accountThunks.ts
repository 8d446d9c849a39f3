import { createSignedOutError, toRequestFailure } from '../api/RequestError';
import { buildUserKey } from '../offline/JsonStorage';
import type { AppThunk } from './rootReducer';
import { signOut } from './sessionThunks';

/** Erases the signed-in user's data from this device and signs out. */
function eraseLocalAccount(userId: string): AppThunk {
  return async (dispatch, _getState, { tracking, uploadQueue, journeys, recordings, storage }) => {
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
      apiClient.requestJson(userId, { method: 'DELETE', path: '/me' });
    try {
      await sendDeletion();
    } catch (error) {
      if (toRequestFailure(error).code !== 'unreachable') throw error;
      // If only the response was lost, the account no longer exists and the retry returns 401.
      await sendDeletion().catch((retryError: unknown) => {
        if (toRequestFailure(retryError).status !== 401) throw retryError;
      });
    }
    await dispatch(eraseLocalAccount(userId));
  };
}
