import {
  type Coordinate,
  createProjection,
  decodePolyline,
  listTrailTowns,
  type PlanarPoint,
  roundToDecimals,
  simplifyLine,
  type Trail,
} from '@goodspoke/core';

// In SVG user units. The margin leaves room for town labels.
const VIEW_SIZE = 360;
const MARGIN = { x: 92, y: 16 };
const SIMPLIFICATION_TOLERANCE = 0.3;

export interface TrailOutline {
  viewSize: number;
  pathData: string;
  towns: (PlanarPoint & { name: string })[];
}

const outlineCache = new WeakMap<Trail, TrailOutline>();

function measureRange(values: number[]): { center: number; extent: number } {
  const min = values.reduce((left, right) => Math.min(left, right));
  const max = values.reduce((left, right) => Math.max(left, right));
  return { center: (min + max) / 2, extent: max - min };
}

function buildTrailOutline({ segments }: Trail): TrailOutline {
  const lines = segments.map(({ polyline }) => decodePolyline(polyline));
  const vertices = lines.flat();
  const projectCoordinate = createProjection(vertices[0] as Coordinate);
  const points = vertices.map(projectCoordinate);
  const xRange = measureRange(points.map(({ x }) => x));
  const yRange = measureRange(points.map(({ y }) => y));
  const metersPerUnit = Math.max(
    xRange.extent / (VIEW_SIZE - 2 * MARGIN.x),
    yRange.extent / (VIEW_SIZE - 2 * MARGIN.y),
  );

  function convertToView(coordinate: Coordinate): PlanarPoint {
    const { x, y } = projectCoordinate(coordinate);
    return {
      x: roundToDecimals(VIEW_SIZE / 2 + (x - xRange.center) / metersPerUnit, 1),
      y: roundToDecimals(VIEW_SIZE / 2 - (y - yRange.center) / metersPerUnit, 1),
    };
  }

  return {
    viewSize: VIEW_SIZE,
    pathData: lines
      .map((line) =>
        simplifyLine(line, SIMPLIFICATION_TOLERANCE * metersPerUnit).map(convertToView),
      )
      .map((line) => `M${line.map(({ x, y }) => `${x},${y}`).join(' ')}`)
      .join(''),
    towns: listTrailTowns(vertices).map((town) => ({ name: town.name, ...convertToView(town) })),
  };
}

/** Returns the trail centred in a square SVG view, at its true aspect ratio. */
export function getTrailOutline(trail: Trail): TrailOutline {
  const outline = outlineCache.get(trail) ?? buildTrailOutline(trail);
  outlineCache.set(trail, outline);
  return outline;
}
