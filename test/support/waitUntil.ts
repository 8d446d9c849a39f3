import { setTimeout as waitFor } from 'node:timers/promises';

/** Polls in real time until `getValue` returns a truthy value, and returns it. */
export async function waitUntil(getValue, timeoutMs = 45_000) {
  const deadlineMs = Date.now() + timeoutMs;
  while (Date.now() < deadlineMs) {
    const value = await getValue();
    if (value) return value;
    await waitFor(25);
  }
  throw new Error(`condition not met within timeoutMs ${timeoutMs}: ${getValue}`);
}
