import type { Coordinate } from '@goodspoke/core';
import type { Element } from '@xmldom/xmldom';
import { assertWithinLimit, GEO_FILE_LIMITS } from './limits';
import type { Shape } from './Shape';
import { createValueError, listElements, parseCoordinate, parseXml } from './xml';

function parseTuple(element: Element, tuple: string, separator: RegExp): Coordinate {
  const [lonText, latText, , extraValue] = tuple.split(separator, 4);
  const coordinate = parseCoordinate(latText, lonText);
  if (coordinate && extraValue === undefined) return coordinate;
  throw createValueError(
    element,
    'position',
    tuple,
    'longitude and latitude in decimal degrees, then an optional altitude',
  );
}

function parseCoordinateList(geometry: Element): Coordinate[] {
  const [element] = listElements(geometry, 'coordinates');
  const text = element?.textContent?.trim();
  if (!element || !text) return [];
  // Whitespace separates tuples, except beside a comma, where Google Earth also accepts it.
  const tuples = text.split(/(?<![\s,])\s+(?![\s,])/, GEO_FILE_LIMITS.pointCount + 1);
  assertWithinLimit('pointCount', tuples.length);
  return tuples.map((tuple) => parseTuple(element, tuple, /,/));
}

function parseTrack(track: Element): Coordinate[] {
  return listElements(track, 'coord').flatMap((element) => {
    const tuple = element.textContent?.trim();
    // KML allows an empty <gx:coord> for a time that has no position.
    return tuple ? parseTuple(element, tuple, /\s+/) : [];
  });
}

export function* readKmlShapes(text: string): Generator<Shape> {
  for (const element of listElements(parseXml(text), '*')) {
    if (element.localName === 'Track') yield { kind: 'line', coordinates: parseTrack(element) };
    if (element.localName === 'LineString')
      yield { kind: 'line', coordinates: parseCoordinateList(element) };
    if (element.localName === 'LinearRing') {
      const isInner = element.parentNode?.localName === 'innerBoundaryIs';
      yield {
        kind: isInner ? 'inner_ring' : 'outer_ring',
        coordinates: parseCoordinateList(element),
      };
    }
  }
}
