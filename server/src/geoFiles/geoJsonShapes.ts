import { type Coordinate, isValidCoordinate } from '@goodspoke/core';
import proj4 from 'proj4';
import { z } from 'zod';
import { OperatorError } from '../errors';
import { assertMatchCountWithinLimit, assertWithinLimit } from './limits';
import type { Shape } from './Shape';

// EPSG:27700 with the seven-parameter Helmert transformation, accurate to about 2 m.
const BRITISH_NATIONAL_GRID =
  '+proj=tmerc +lat_0=49 +lon_0=-2 +k=0.9996012717 +x_0=400000 +y_0=-100000 +ellps=airy ' +
  '+towgs84=446.448,-125.157,542.06,0.15,0.247,0.842,-20.489 +units=m +no_defs';

const crsSchema = z.object({ crs: z.object({ properties: z.object({ name: z.string() }) }) });

type PositionConverter = (position: [number, number]) => [number, number];

function parseJson(text: string): unknown {
  assertMatchCountWithinLimit('jsonValueCount', text, /[[{,]/g);
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new OperatorError(`File is not valid UTF-8 JSON: ${(error as Error).message}`);
  }
}

function createWgs84Converter(geoJson: unknown): PositionConverter {
  const crsName = crsSchema.safeParse(geoJson).data?.crs.properties.name ?? 'CRS84';
  // ETRS89 (EPSG:4258) differs from WGS 84 by under a metre.
  if (/\b(CRS84|4326|4258)$/i.test(crsName)) return (position) => position;
  if (!/\b27700$/.test(crsName)) {
    throw new OperatorError(
      `Unsupported crs "${crsName}"; export as WGS 84 (EPSG:4326) or British National Grid (EPSG:27700)`,
    );
  }
  const converter = proj4(BRITISH_NATIONAL_GRID, 'WGS84');
  return (position) => converter.forward(position);
}

function createStructureError(jsonPath: string, expectedForm: string): OperatorError {
  return new OperatorError(`Invalid GeoJSON at ${jsonPath}: expected ${expectedForm}`);
}

/** Yields each array item with its JSON path. */
function* iterateItems(value: unknown, jsonPath: string): Generator<[unknown, string]> {
  if (!Array.isArray(value)) throw createStructureError(jsonPath, 'an array');
  for (const [index, item] of value.entries()) yield [item, `${jsonPath}[${index}]`];
}

function parsePosition(
  convertPosition: PositionConverter,
  value: unknown,
  jsonPath: string,
): Coordinate {
  const [x, y] = (Array.isArray(value) ? value : []) as [number, number];
  if (!Number.isFinite(x) || !Number.isFinite(y)) {
    throw createStructureError(jsonPath, '[longitude, latitude] as numbers');
  }
  const [lon, lat] = convertPosition([x, y]);
  if (isValidCoordinate({ lat, lon })) return { lat, lon };
  throw new OperatorError(
    `Position [${x}, ${y}] is outside the longitude or latitude range; British National Grid needs a GeoJSON "crs" member naming EPSG:27700`,
  );
}

export function readGeoJsonShapes(text: string): Generator<Shape> {
  const geoJson = parseJson(text);
  const convertPosition = createWgs84Converter(geoJson);

  function parseShape(kind: Shape['kind'], positions: unknown, jsonPath: string): Shape {
    const coordinates = Array.from(iterateItems(positions, jsonPath), (item) =>
      parsePosition(convertPosition, ...item),
    );
    return { kind, coordinates };
  }

  function* readPolygon(rings: unknown, jsonPath: string): Generator<Shape> {
    let ringIndex = 0;
    for (const ring of iterateItems(rings, jsonPath)) {
      yield parseShape(ringIndex++ === 0 ? 'outer_ring' : 'inner_ring', ...ring);
    }
  }

  function* readObject(depth: number, value: unknown, jsonPath: string): Generator<Shape> {
    assertWithinLimit('nestingDepth', depth);
    const object = Object(value) as Record<string, unknown>;
    const getMember = (name: string): [unknown, string] => [object[name], `${jsonPath}.${name}`];
    switch (object.type) {
      case 'FeatureCollection':
        for (const item of iterateItems(...getMember('features'))) {
          yield* readObject(depth + 1, ...item);
        }
        break;
      case 'GeometryCollection':
        for (const item of iterateItems(...getMember('geometries'))) {
          yield* readObject(depth + 1, ...item);
        }
        break;
      case 'Feature':
        if (object.geometry !== null) yield* readObject(depth + 1, ...getMember('geometry'));
        break;
      case 'LineString':
        yield parseShape('line', ...getMember('coordinates'));
        break;
      case 'MultiLineString':
        for (const item of iterateItems(...getMember('coordinates'))) {
          yield parseShape('line', ...item);
        }
        break;
      case 'Polygon':
        yield* readPolygon(...getMember('coordinates'));
        break;
      case 'MultiPolygon':
        for (const item of iterateItems(...getMember('coordinates'))) yield* readPolygon(...item);
        break;
      case 'Point':
      case 'MultiPoint':
        break;
      default:
        throw createStructureError(`${jsonPath}.type`, 'a GeoJSON type, such as "LineString"');
    }
  }

  return readObject(1, geoJson, '$');
}
