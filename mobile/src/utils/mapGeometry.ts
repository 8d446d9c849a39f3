import {
  type Coordinate,
  createProjection,
  decodePolyline,
  type PlanarPoint,
} from '@goodspoke/core';

export interface Bounds {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

export type Projection = (coordinate: Coordinate) => PlanarPoint;

export interface ProjectedLines {
  /** SVG path data, in metres. */
  pathData: string;
  bounds: Bounds;
}

export interface Viewport {
  /** Screen points per metre. */
  scale: number;
  /** The SVG transform from metres to screen points. */
  transform: string;
  convertToScreen(point: PlanarPoint): PlanarPoint;
}

const EMPTY_BOUNDS: Bounds = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
const MIN_EXTENT_METERS = 200;

/** Projects to metres from the first vertex of `polylines`, with `y` increasing southwards as in SVG. */
export function createSvgProjection(polylines: string[]): Projection {
  const projectCoordinate = createProjection(
    decodePolyline(polylines[0] ?? '')[0] ?? { lat: 0, lon: 0 },
  );
  return (coordinate) => {
    const { x, y } = projectCoordinate(coordinate);
    return { x, y: -y };
  };
}

export function getPointBounds({ x, y }: PlanarPoint): Bounds {
  return { minX: x, minY: y, maxX: x, maxY: y };
}

export function mergeBounds(boundsList: Bounds[]): Bounds {
  return boundsList.reduce(
    (merged, bounds) => ({
      minX: Math.min(merged.minX, bounds.minX),
      minY: Math.min(merged.minY, bounds.minY),
      maxX: Math.max(merged.maxX, bounds.maxX),
      maxY: Math.max(merged.maxY, bounds.maxY),
    }),
    EMPTY_BOUNDS,
  );
}

export function measureLongestSide({ minX, minY, maxX, maxY }: Bounds): number {
  return Math.max(maxX - minX, maxY - minY);
}

export function projectPolylines(polylines: string[], projection: Projection): ProjectedLines {
  const lines = polylines
    .filter(Boolean)
    .map((polyline) => decodePolyline(polyline).map(projection));
  return {
    pathData: lines
      .map((line) => `M${line.map(({ x, y }) => `${Math.round(x)} ${Math.round(y)}`).join('L')}`)
      .join(''),
    bounds: mergeBounds(lines.flat().map(getPointBounds)),
  };
}

/** Centres `content` (metres) in `frame` (screen points) at its true aspect ratio. */
export function fitViewport(content: Bounds, frame: Bounds): Viewport {
  const scale = Math.min(
    Math.max(1, frame.maxX - frame.minX) / Math.max(MIN_EXTENT_METERS, content.maxX - content.minX),
    Math.max(1, frame.maxY - frame.minY) / Math.max(MIN_EXTENT_METERS, content.maxY - content.minY),
  );
  const offsetX = (frame.minX + frame.maxX - (content.minX + content.maxX) * scale) / 2;
  const offsetY = (frame.minY + frame.maxY - (content.minY + content.maxY) * scale) / 2;
  return {
    scale,
    transform: `translate(${offsetX} ${offsetY}) scale(${scale})`,
    convertToScreen: ({ x, y }) => ({ x: x * scale + offsetX, y: y * scale + offsetY }),
  };
}
