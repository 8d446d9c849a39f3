import type { TrackPoint } from '@goodspoke/core';
import { z } from 'zod';
import { OperatorError } from '../errors';
import { parseGpxCoordinate } from './gpxShapes';
import { createValueError, listElements, parseXml, type XmlElement } from './xml';

const DEFAULT_ACCURACY_METERS = 8;
const ELEMENT_NAMES = ['trkseg', 'trkpt', 'time', 'speed', 'accuracy', 'accuracy_horizontal'];

function getChildText(element: XmlElement, localName: string): string {
  return listElements(element, localName)[0]?.text.trim() ?? '';
}

/** Returns 0 if the child is absent or empty. */
function parseChildNumber(element: XmlElement, localName: string): number {
  const text = getChildText(element, localName);
  if (Number.isFinite(Number(text))) return Number(text);
  throw createValueError(element, localName, text, 'a number, such as 4.5');
}

function parseTimeMs(element: XmlElement, time: string): number {
  // GPX times are UTC; Date.parse would read one without an offset as local time.
  const timeMs = Date.parse(/(Z|[+-]\d\d:?\d\d)$/i.test(time) ? time : `${time}Z`);
  // Date.parse also accepts 30 February, and reads 01/02/2027 month first.
  if (z.regexes.date.test(time.slice(0, 10)) && Number.isFinite(timeMs)) return timeMs;
  throw createValueError(element, 'time', time, 'ISO 8601, such as 2027-06-15T08:00:00Z');
}

/** Skips points without a time, which belong to a planned track. */
function parseTrackPoints(segment: XmlElement): TrackPoint[] {
  return listElements(segment, 'trkpt').flatMap((element) => {
    const time = getChildText(element, 'time');
    if (!time) return [];
    return {
      ...parseGpxCoordinate(element),
      t: parseTimeMs(element, time),
      accuracyM:
        parseChildNumber(element, 'accuracy_horizontal') ||
        parseChildNumber(element, 'accuracy') ||
        DEFAULT_ACCURACY_METERS,
      speedMs: parseChildNumber(element, 'speed') || null,
    };
  });
}

/** Reads a GPX recording's timed points, with its segments in time order. */
export function parseRecording(gpxText: string): [TrackPoint, ...TrackPoint[]] {
  const [firstPoint, ...otherPoints] = listElements(parseXml(gpxText, ELEMENT_NAMES), 'trkseg')
    .map(parseTrackPoints)
    .sort((left, right) => (left[0]?.t ?? 0) - (right[0]?.t ?? 0))
    .flat();
  if (!firstPoint) throw new OperatorError('GPX file has no <trkpt> with a <time> in a <trkseg>');
  return [firstPoint, ...otherPoints];
}
