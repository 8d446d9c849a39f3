import type { Coordinate } from '@goodspoke/core';
import type { Shape } from './Shape';
import { createValueError, listElements, parseCoordinate, parseXml, type XmlElement } from './xml';

export function parseGpxCoordinate(element: XmlElement): Coordinate {
  const latText = element.attributes.lat ?? '';
  const lonText = element.attributes.lon ?? '';
  const coordinate = parseCoordinate(latText, lonText);
  if (coordinate) return coordinate;
  throw createValueError(
    element,
    'position',
    `lat=${latText} lon=${lonText}`,
    'decimal degrees, such as lat=50.7 lon=-1.3',
  );
}

export function* readGpxShapes(text: string): Generator<Shape> {
  const document = parseXml(text, ['trkseg', 'trkpt', 'rte', 'rtept', 'rpt']);
  for (const segment of listElements(document, 'trkseg')) {
    yield { kind: 'line', coordinates: listElements(segment, 'trkpt').map(parseGpxCoordinate) };
  }
  for (const route of listElements(document, 'rte')) {
    // Garmin stores the path between route points in <gpxx:rpt> extension elements.
    const points = listElements(route, 'rtept', 'rpt');
    yield { kind: 'route', coordinates: points.map(parseGpxCoordinate) };
  }
}
