import { addMonths, getMonth, type Month } from '@goodspoke/core';
import type { Dependencies } from '@goodspoke/server/src/dependencies';

export const PAST_MONTH_COUNT = 6;
export const FUTURE_MONTH_COUNT = 3;

/** Returns the months from `firstOffset` to `lastOffset`, relative to the current month. */
export function listDemoMonths(
  { clock }: Dependencies,
  firstOffset: number,
  lastOffset: number,
): Month[] {
  return Array.from({ length: lastOffset - firstOffset + 1 }, (_value, index) =>
    addMonths(getMonth(clock.getTimeMs()), firstOffset + index),
  );
}

/** Lets the real services create data as of `timeMs`. */
export function freezeClock(dependencies: Dependencies, timeMs: number): Dependencies {
  return { ...dependencies, clock: { getTimeMs: () => timeMs } };
}
