import type { AppStateStatic, AppStateStatus } from 'react-native';
import type { AppLifecycle, Unsubscribe } from '../platform/PlatformServices';

export function createLifecycle(appState: AppStateStatic): AppLifecycle {
  function subscribeToState(listener: (state: AppStateStatus) => void): Unsubscribe {
    const subscription = appState.addEventListener('change', listener);
    return () => subscription.remove();
  }

  return {
    subscribeToResume: (listener) => subscribeToState((state) => state === 'active' && listener()),
    subscribeToVisibility: (listener) => {
      // iOS reports `inactive` or `unknown` while it launches in the foreground.
      listener(appState.currentState !== 'background');
      return subscribeToState((state) => {
        if (state === 'active' || state === 'background') listener(state === 'active');
      });
    },
  };
}
