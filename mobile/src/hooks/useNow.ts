import { MINUTE_MS } from '@goodspoke/core';
import { useEffect, useReducer } from 'react';
import { useServices } from './useServices';

/** Returns the device time, and renders again every `intervalMs` and on resume. */
export function useNow(intervalMs: number = MINUTE_MS): number {
  const { clock, lifecycle } = useServices().platform;
  const [tickCount, incrementTickCount] = useReducer((count: number) => count + 1, 0);
  useEffect(() => clock.setTimeout(incrementTickCount, intervalMs), [clock, intervalMs, tickCount]);
  useEffect(() => lifecycle.subscribeToResume(incrementTickCount), [lifecycle]);
  return clock.getTimeMs();
}
