import { type Coordinate, isValidCoordinate } from '@goodspoke/core';
import proj4 from 'proj4';
import { z } from 'zod';
import { OperatorError } from '../errors';

// EPSG:27700 with the seven-parameter Helmert transformation, accurate to about 2 m.
const BRITISH_NATIONAL_GRID =
  '+proj=tmerc +lat_0=49 +lon_0=-2 +k=0.9996012717 +x_0=400000 +y_0=-100000 +ellps=airy ' +
  '+towgs84=446.448,-125.157,542.06,0.15,0.247,0.842,-20.489 +units=m +no_defs';
const MAX_NESTING_DEPTH = 20;

const positionsSchema = z.array(z.tuple([z.number(), z.number()], z.unknown()));
const childrenSchema = z.array(z.unknown());
const crsSchema = z.object({ crs: z.object({ properties: z.object({ name: z.string() }) }) });

type Positions = z.infer<typeof positionsSchema>;

function parseMember<Output>(
  schema: z.ZodType<Output>,
  node: Record<string, unknown>,
  memberName: string,
): Output {
  const result = schema.safeParse(node[memberName]);
  if (result.success) return result.data;
  const issue = result.error.issues[0];
  throw new OperatorError(
    `Invalid ${String(node.type)} at ${[memberName, ...(issue?.path ?? [])].join('.')}: ${issue?.message}`,
  );
}

/** Points and polygons are ignored. */
function collectLines(value: unknown, depth: number): Positions[] {
  if (depth > MAX_NESTING_DEPTH)
    throw new OperatorError(`GeoJSON nesting exceeds MAX_NESTING_DEPTH (${MAX_NESTING_DEPTH})`);
  const node = Object(value) as Record<string, unknown>;
  switch (node.type) {
    case 'FeatureCollection':
      return parseMember(childrenSchema, node, 'features').flatMap((child) =>
        collectLines(child, depth + 1),
      );
    case 'GeometryCollection':
      return parseMember(childrenSchema, node, 'geometries').flatMap((child) =>
        collectLines(child, depth + 1),
      );
    case 'Feature':
      return collectLines(node.geometry, depth + 1);
    case 'MultiLineString':
      return parseMember(z.array(positionsSchema), node, 'coordinates');
    case 'LineString':
      return [parseMember(positionsSchema, node, 'coordinates')];
    default:
      return [];
  }
}

function createWgs84Converter(geoJson: unknown): (position: [number, number]) => [number, number] {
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

/** Returns every line in `geoJson` in WGS 84. Separate lines are never joined. */
export function extractLines(geoJson: unknown): Coordinate[][] {
  const convertPosition = createWgs84Converter(geoJson);
  return collectLines(geoJson, 0).map((positions) =>
    positions.map(([x, y]) => {
      const [lon, lat] = convertPosition([x, y]);
      if (isValidCoordinate({ lat, lon })) return { lat, lon };
      throw new OperatorError(
        `Position [${x}, ${y}] is outside the longitude or latitude range; British National Grid needs a GeoJSON "crs" member naming EPSG:27700`,
      );
    }),
  );
}
