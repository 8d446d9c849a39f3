import { useEffect } from 'react';
import { useServices } from './useServices';

/** Tells the tracking controller whether the app is visible. A headless process mounts no component. */
export function useForegroundReporting(): void {
  const { tracking, platform } = useServices();
  useEffect(() => {
    const unsubscribe = platform.lifecycle.subscribeToVisibility((isInForeground) => {
      if (isInForeground) void tracking.enterForeground();
      else tracking.leaveForeground();
    });
    return () => {
      unsubscribe();
      tracking.leaveForeground();
    };
  }, [tracking, platform]);
}
