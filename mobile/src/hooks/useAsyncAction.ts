import { useRef, useState } from 'react';
import { type RequestFailure, toRequestFailure } from '../api/RequestError';

export interface AsyncAction<Arguments extends unknown[] = []> {
  /** Ignored while a previous call is running, so a double tap acts once. */
  runAction: (...actionArguments: Arguments) => void;
  isRunning: boolean;
  error: RequestFailure | null;
}

/** Tracks the progress and failure of something that the user starts. */
export function useAsyncAction<Arguments extends unknown[] = []>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
): AsyncAction<Arguments> {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState<RequestFailure | null>(null);

  function runAction(...actionArguments: Arguments): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    setError(null);
    void action(...actionArguments)
      .catch((cause: unknown) => setError(toRequestFailure(cause)))
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
  }

  return { runAction, isRunning, error };
}
