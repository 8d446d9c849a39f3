import { toUkMoment } from './ukTime';

export { toUkMoment };

/** A calendar month in UK local time, as `YYYY-MM`. */
export type Month = string;

export const UPLOAD_GRACE_DAY_COUNT = 3;
const MONTH_FORMAT = 'YYYY-MM';

export function getMonth(timeMs: number): Month {
  return toUkMoment(timeMs).format(MONTH_FORMAT);
}

export function addMonths(month: Month, monthCount: number): Month {
  return toUkMoment(month).add(monthCount, 'months').format(MONTH_FORMAT);
}

export function getMonthStartMs(month: Month): number {
  return toUkMoment(month).valueOf();
}

/** Returns 00:00 UK time on the 4th of the next month. Later uploads do not count in `month`. */
export function getMonthCloseMs(month: Month): number {
  return toUkMoment(addMonths(month, 1)).add(UPLOAD_GRACE_DAY_COUNT, 'days').valueOf();
}

export function isMonthClosed(month: Month, nowMs: number): boolean {
  return nowMs >= getMonthCloseMs(month);
}

/** Counts the days left in the month of `nowMs`, including the current day. */
export function countDaysLeft(nowMs: number): number {
  const now = toUkMoment(nowMs);
  return now.daysInMonth() - now.date() + 1;
}
