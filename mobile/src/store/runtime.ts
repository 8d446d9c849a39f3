import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';
import type { PlatformServices } from '../platform/PlatformServices';
import { eraseLocalAccount } from './accountThunks';
import { baseApi, SERVER_TAGS } from './endpoints/baseApi';
import { addGuideListeners } from './listeners/guide';
import { addNotificationPermissionListener } from './listeners/notificationPermission';
import { addPersistenceListeners } from './listeners/persistence';
import { addSynchronizationListeners } from './listeners/synchronization';
import { addTargetNotificationListeners } from './listeners/targetNotification';
import { announceAutomaticJourneys } from './notificationThunks';
import { type AppDispatch, rootReducer, type RootState } from './rootReducer';
import { type AppServices, createAppServices } from './services';
import { launchApp } from './sessionThunks';
import { synchronizationStarted, trailChanged } from './slices/appSlice';
import { sessionExpired, userUpdateQueued } from './slices/sessionSlice';
import { rideChanged, trackingStatusChanged } from './slices/trackingSlice';

type AppStore = Store<RootState> & { dispatch: AppDispatch };

export interface AppRuntime {
  store: AppStore;
  services: AppServices;
  /** Resolves when the stored state has been restored. */
  launch: Promise<void>;
}

function createStore(services: AppServices): AppStore {
  const { middleware, startListening } = createListenerMiddleware<
    RootState,
    AppDispatch,
    AppServices
  >({ extra: services });
  addPersistenceListeners(startListening);
  addSynchronizationListeners(startListening);
  addTargetNotificationListeners(startListening);
  addNotificationPermissionListener(startListening);
  addGuideListeners(startListening);
  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      // The debug-build checks walk the whole state on every location fix.
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(middleware)
        .concat(baseApi.middleware),
  });
}

function forwardEvents(store: AppStore, services: AppServices): void {
  const { dispatch } = store;
  services.recorder.changes.subscribe((ride) => dispatch(rideChanged(ride)));
  services.tracking.changes.subscribe((status) => dispatch(trackingStatusChanged(status)));
  services.tracking.modeChanges.subscribe((trackingMode) =>
    dispatch(userUpdateQueued({ trackingMode })),
  );
  services.saveQueue.completions.subscribe((journeys) => {
    services.uploadQueue
      .processQueue()
      .then(() => dispatch(announceAutomaticJourneys(journeys)))
      .catch((error: unknown) => console.error('announceAutomaticJourneys failed', error));
  });
  services.trailCache.changes.subscribe((trail) => dispatch(trailChanged(trail)));
  services.apiClient.sessionExpiries.subscribe((userId) => dispatch(sessionExpired(userId)));
  services.apiClient.accountDeletions.subscribe((userId) => {
    dispatch(eraseLocalAccount(userId)).catch((error: unknown) =>
      console.error('eraseLocalAccount failed', error),
    );
  });
  services.journeys.changes.subscribe(() =>
    dispatch(baseApi.util.invalidateTags(['LocalJourneys'])),
  );
  services.uploadQueue.completions.subscribe(() =>
    dispatch(baseApi.util.invalidateTags([...SERVER_TAGS])),
  );

  function startSynchronization(): void {
    const { app, session } = store.getState();
    if (app.launchStatus === 'ready' && session.user && !session.isExpired) {
      dispatch(synchronizationStarted({ userId: session.user.id }));
    }
  }

  let wasConnected = true;
  services.platform.connectivity.subscribe((isConnected) => {
    if (isConnected && !wasConnected) startSynchronization();
    wasConnected = isConnected;
  });
  services.platform.lifecycle.subscribeToResume(() => {
    void services.tracking.enterForeground();
    startSynchronization();
  });
}

/** Builds and starts everything below the user interface. */
export function createAppRuntime(platform: PlatformServices): AppRuntime {
  const services = createAppServices(platform);
  const store = createStore(services);
  forwardEvents(store, services);
  return { store, services, launch: store.dispatch(launchApp()) };
}
