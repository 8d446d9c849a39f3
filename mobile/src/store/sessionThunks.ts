import type { User } from '@goodspoke/core';
import { migrateDatabase } from '../offline/migrations';
import { baseApi } from './endpoints/baseApi';
import {
  buildResponseKeyPrefix,
  PREFERENCES_KEY,
  RESPONSE_KEY_PREFIX,
  SESSION_KEY,
} from './listeners/persistence';
import type { AppThunk } from './rootReducer';
import { launchStatusChanged, synchronizationStarted } from './slices/appSlice';
import { type Preferences, preferencesChanged } from './slices/preferencesSlice';
import { type CachedResponse, responsesCached } from './slices/responseCacheSlice';
import {
  sessionEnded,
  sessionRestored,
  sessionStarted,
  type SessionState,
} from './slices/sessionSlice';

/** Restores everything from the device, without the network. */
export function launchApp(): AppThunk {
  return async (
    dispatch,
    _getState,
    { platform, storage, trailCache, apiClient, uploadQueue, tracking },
  ) => {
    dispatch(launchStatusChanged('loading'));
    try {
      dispatch(preferencesChanged((await storage.readValue<Preferences>(PREFERENCES_KEY)) ?? {}));
      await migrateDatabase(platform.database);
      const hasTrail = await trailCache.restoreTrail();
      const session = await storage.readValue<SessionState>(SESSION_KEY);
      if (session?.user && hasTrail) {
        const userId = session.user.id;
        dispatch(sessionRestored(session));
        dispatch(
          responsesCached(
            await storage.readByPrefix<CachedResponse>(buildResponseKeyPrefix(userId)),
          ),
        );
        uploadQueue.setUser(userId);
        await tracking.activateUser(userId);
        dispatch(synchronizationStarted({ userId }));
      } else {
        // The iOS keychain survives uninstalling the app.
        await apiClient.signOut();
      }
      dispatch(launchStatusChanged('ready'));
    } catch (error) {
      console.error('launchApp failed', error);
      dispatch(launchStatusChanged('failed'));
    }
  };
}

/** Saves any ride and clears cached responses. Queued uploads and deletions stay for that user. */
function endSession(): AppThunk {
  return async (dispatch, _getState, { storage, uploadQueue, tracking }) => {
    await tracking.deactivateUser();
    uploadQueue.setUser(null);
    dispatch(sessionEnded());
    dispatch(baseApi.util.resetApiState());
    await storage.deleteByPrefix(RESPONSE_KEY_PREFIX);
  };
}

/** Completes sign-in for a user whose code has been verified. Can be repeated after a failure. */
export function startSession(user: User): AppThunk {
  return async (dispatch, getState, { trailCache, uploadQueue, tracking }) => {
    await trailCache.refreshTrail(user.id);
    const previousUser = getState().session.user;
    if (previousUser && previousUser.id !== user.id) await dispatch(endSession());
    uploadQueue.setUser(user.id);
    await tracking.activateUser(user.id);
    dispatch(sessionStarted(user));
    dispatch(synchronizationStarted({ userId: user.id }));
  };
}

export function signOut(): AppThunk {
  return async (dispatch, _getState, { apiClient }) => {
    await dispatch(endSession());
    await apiClient.signOut();
  };
}
