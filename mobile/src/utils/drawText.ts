import {
  DISTANCE_DRAW_MIN_KM,
  type DistanceUnit,
  type DrawKind,
  TOP_DRAW_MAX_RANK,
} from '@goodspoke/core';
import { formatDistance } from './formatNumber';

export function describeEntryRule(draw: DrawKind, unit: DistanceUnit): string {
  return draw === 'top20'
    ? `For the month’s top ${TOP_DRAW_MAX_RANK} riders, including ties.`
    : `For everyone who rides ${formatDistance(DISTANCE_DRAW_MIN_KM, unit, unit === 'km' ? 0 : 1)} of the trail in the month.`;
}
