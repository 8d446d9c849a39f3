// Dates are shown in UK time, which also decides the month that a ride counts in.
import { getMonth, MINUTE_MS, type Month, SECOND_MS, toUkMoment } from '@goodspoke/core';

/** "June 2027" */
export function formatMonthAndYear(month: Month): string {
  return toUkMoment(month).format('MMMM YYYY');
}

/** "June" */
export function formatMonthName(month: Month): string {
  return toUkMoment(month).format('MMMM');
}

/** "Jun" */
export function formatShortMonthName(month: Month): string {
  return toUkMoment(month).format('MMM');
}

/** "June", with the year unless it is the year of `nowMs`. */
export function formatMonth(month: Month, nowMs: number): string {
  return month.slice(0, 4) === getMonth(nowMs).slice(0, 4)
    ? formatMonthName(month)
    : formatMonthAndYear(month);
}

/** "4 July 2027" */
export function formatDate(timeMs: number): string {
  return toUkMoment(timeMs).format('D MMMM YYYY');
}

/** "Today", "Yesterday", "Thu 17 Jun" or "17 Jun 2026" */
function formatDay(timeMs: number, nowMs: number): string {
  const time = toUkMoment(timeMs);
  const now = toUkMoment(nowMs);
  if (time.isSame(now, 'day')) return 'Today';
  if (time.isSame(now.clone().subtract(1, 'day'), 'day')) return 'Yesterday';
  return time.format(time.year() === now.year() ? 'ddd D MMM' : 'D MMM YYYY');
}

/** "08:12" */
export function formatTime(timeMs: number): string {
  return toUkMoment(timeMs).format('HH:mm');
}

/** "Today, 08:12" */
export function formatDayAndTime(timeMs: number, nowMs: number): string {
  return `${formatDay(timeMs, nowMs)}, ${formatTime(timeMs)}`;
}

/** "today at 08:04" or "Thu 17 Jun at 08:04", for use inside a sentence. */
export function formatTimestamp(timeMs: number, nowMs: number): string {
  const day = formatDay(timeMs, nowMs).replace(/^(Today|Yesterday)$/, (word) => word.toLowerCase());
  return `${day} at ${formatTime(timeMs)}`;
}

/** "1 h 21 min" */
export function formatDuration(durationMs: number): string {
  const minuteCount = Math.max(1, Math.round(durationMs / MINUTE_MS));
  const hourCount = Math.floor(minuteCount / 60);
  return [hourCount > 0 && `${hourCount} h`, minuteCount % 60 > 0 && `${minuteCount % 60} min`]
    .filter(Boolean)
    .join(' ');
}

/** "52:17" or "1:02:17" */
export function formatElapsedTime(durationMs: number): string {
  const secondCount = Math.max(0, Math.floor(durationMs / SECOND_MS));
  const hourCount = Math.floor(secondCount / 3600);
  const minutesAndSeconds = [Math.floor(secondCount / 60) % 60, secondCount % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
  return hourCount > 0 ? `${hourCount}:${minutesAndSeconds}` : minutesAndSeconds;
}
