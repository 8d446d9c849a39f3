import { isValidCoordinate, type TrackPoint } from '@goodspoke/core';
import type { Element } from '@xmldom/xmldom';
import { OperatorError } from '../errors';
import { parseXml } from './geoFile';

const DEFAULT_ACCURACY_METERS = 8;

function getChildText(element: Element, localName: string): string {
  return element.getElementsByTagNameNS('*', localName)[0]?.textContent?.trim() ?? '';
}

function parseTrackPoint(element: Element): TrackPoint {
  const time = getChildText(element, 'time');
  return {
    // GPX times are UTC; Date.parse would read one without an offset as local time.
    t: Date.parse(/(Z|[+-]\d\d:?\d\d)$/i.test(time) ? time : `${time}Z`),
    lat: parseFloat(element.getAttribute('lat') ?? ''),
    lon: parseFloat(element.getAttribute('lon') ?? ''),
    accuracyM:
      Number(getChildText(element, 'accuracy_horizontal') || getChildText(element, 'accuracy')) ||
      DEFAULT_ACCURACY_METERS,
    speedMs: Number(getChildText(element, 'speed')) || null,
  };
}

/** Reads a GPX recording's timed points. Uses the DOM because togeojson drops per-point accuracy. */
export function parseRecording(gpxText: string): [TrackPoint, ...TrackPoint[]] {
  const elements = [...parseXml(gpxText).getElementsByTagNameNS('*', 'trkpt')];
  const [firstPoint, ...otherPoints] = elements
    .map(parseTrackPoint)
    .filter((point) => Number.isFinite(point.t) && isValidCoordinate(point));
  if (!firstPoint)
    throw new OperatorError(
      `GPX file has no <trkpt> with a position and a <time> (trkpt count: ${elements.length})`,
    );
  return [firstPoint, ...otherPoints];
}
