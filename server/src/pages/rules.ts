import {
  CODE_DIGIT_COUNT,
  CODE_LIFETIME_MINUTES,
  convertKmToUnit,
  convertMetersToKm,
  DISTANCE_DRAW_MIN_METERS,
  getMonth,
  getMonthCloseMs,
  HOUR_MS,
  MAX_ACCURACY_METERS,
  MAX_SPEED_METERS_PER_SECOND,
  MIN_CREDIT_METERS,
  ON_TRAIL_RADIUS_METERS,
  SECOND_MS,
  TOP_DRAW_MAX_RANK,
  toUkMoment,
  UPLOAD_GRACE_DAY_COUNT,
} from '@goodspoke/core';

const MAX_SPEED_KPH = convertMetersToKm((MAX_SPEED_METERS_PER_SECOND * HOUR_MS) / SECOND_MS);

/** The figures that the pages quote, so that their text follows the code. */
export const RULE_THRESHOLDS = {
  topDrawMaxRank: TOP_DRAW_MAX_RANK,
  distanceDrawMinKm: convertMetersToKm(DISTANCE_DRAW_MIN_METERS),
  uploadGraceDayCount: UPLOAD_GRACE_DAY_COUNT,
  onTrailRadiusMeters: ON_TRAIL_RADIUS_METERS,
  maxAccuracyMeters: MAX_ACCURACY_METERS,
  minCreditMeters: MIN_CREDIT_METERS,
  maxSpeedKph: MAX_SPEED_KPH,
  maxSpeedMph: Math.round(convertKmToUnit(MAX_SPEED_KPH, 'mi')),
  codeDigitCount: CODE_DIGIT_COUNT,
  codeLifetimeMinutes: CODE_LIFETIME_MINUTES,
};

export function describeCurrentDraw(nowMs: number): { monthName: string; closingTime: string } {
  return {
    monthName: toUkMoment(nowMs).format('MMMM YYYY'),
    // The last minute before the close, because "midnight on the 4th" is ambiguous.
    closingTime: toUkMoment(getMonthCloseMs(getMonth(nowMs)) - 1).format(
      'h:mma [UK time on] D MMMM YYYY',
    ),
  };
}
