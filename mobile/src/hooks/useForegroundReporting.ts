import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from './useServices';

/** Tells the tracking controller whether the app is visible. A headless process mounts no component. */
export function useForegroundReporting(): void {
  const { tracking } = useServices();
  useEffect(() => {
    function reportState(state: string): void {
      if (state === 'background') tracking.leaveForeground();
      else if (state === 'active') void tracking.enterForeground();
    }

    // iOS reports `inactive` or `unknown` while it launches in the foreground.
    reportState(AppState.currentState === 'background' ? 'background' : 'active');
    const subscription = AppState.addEventListener('change', reportState);
    return () => {
      subscription.remove();
      tracking.leaveForeground();
    };
  }, [tracking]);
}
