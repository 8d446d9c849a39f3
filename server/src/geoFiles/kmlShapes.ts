import type { Coordinate } from '@goodspoke/core';
import { assertWithinLimit, GEO_FILE_LIMITS } from './limits';
import type { Shape } from './Shape';
import { createValueError, listElements, parseCoordinate, parseXml, type XmlElement } from './xml';

const GEOMETRY_NAMES = ['Track', 'LineString', 'LinearRing'];

function parseTuple(element: XmlElement, tuple: string, separator: RegExp): Coordinate {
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

function parseCoordinateList(geometry: XmlElement): Coordinate[] {
  const [element] = listElements(geometry, 'coordinates');
  const text = element?.text.trim();
  if (!element || !text) return [];
  // Whitespace separates tuples, except beside a comma, where Google Earth also accepts it.
  const tuples = text.split(/(?<![\s,])\s+(?![\s,])/, GEO_FILE_LIMITS.pointCount + 1);
  assertWithinLimit('pointCount', tuples.length);
  return tuples.map((tuple) => parseTuple(element, tuple, /,/));
}

function parseTrack(track: XmlElement): Coordinate[] {
  return listElements(track, 'coord').flatMap((element) => {
    const tuple = element.text.trim();
    // KML allows an empty <gx:coord> for a time that has no position.
    return tuple ? parseTuple(element, tuple, /\s+/) : [];
  });
}

export function* readKmlShapes(text: string): Generator<Shape> {
  const document = parseXml(text, [...GEOMETRY_NAMES, 'innerBoundaryIs', 'coordinates', 'coord']);
  for (const element of listElements(document, ...GEOMETRY_NAMES)) {
    if (element.localName === 'Track') yield { kind: 'line', coordinates: parseTrack(element) };
    if (element.localName === 'LineString') {
      yield { kind: 'line', coordinates: parseCoordinateList(element) };
    }
    if (element.localName === 'LinearRing') {
      const isInner = element.parentName === 'innerBoundaryIs';
      yield {
        kind: isInner ? 'inner_ring' : 'outer_ring',
        coordinates: parseCoordinateList(element),
      };
    }
  }
}
