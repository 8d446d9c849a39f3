import moment, { type Moment, type MomentInput } from 'moment';
import type {} from 'moment-timezone';
// The build without zone data: the full database would add 729 kB to the app bundle.
import 'moment-timezone/moment-timezone';
import londonZone from './londonZone.json';

const UK_TIME_ZONE = 'Europe/London';

moment.tz.add(londonZone.packed);

/** Converts an instant, or a date string without an offset, to UK local time. */
export function toUkMoment(input: MomentInput): Moment {
  return moment.tz(input, UK_TIME_ZONE);
}
