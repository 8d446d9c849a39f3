import type { Coordinate } from '@goodspoke/core';
import type { Element } from '@xmldom/xmldom';
import type { Shape } from './Shape';
import { createValueError, listElements, parseCoordinate, parseXml } from './xml';

export function parseGpxCoordinate(element: Element): Coordinate {
  const latText = element.getAttribute('lat') ?? '';
  const lonText = element.getAttribute('lon') ?? '';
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
  const document = parseXml(text);
  for (const segment of listElements(document, 'trkseg'))
    yield { kind: 'line', coordinates: listElements(segment, 'trkpt').map(parseGpxCoordinate) };
  for (const route of listElements(document, 'rte')) {
    // Garmin stores the path between route points in <gpxx:rpt> extension elements.
    const points = listElements(route, '*').filter(
      ({ localName }) => localName === 'rtept' || localName === 'rpt',
    );
    yield { kind: 'route', coordinates: points.map(parseGpxCoordinate) };
  }
}
