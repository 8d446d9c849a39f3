import { useEffect, useState } from 'react';
import { useServices } from './useServices';

/** Becomes true `delayMs` after the component mounts. */
export function useHasElapsed(delayMs: number): boolean {
  const { clock } = useServices().platform;
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => clock.setTimeout(() => setHasElapsed(true), delayMs), [clock, delayMs]);
  return hasElapsed;
}
