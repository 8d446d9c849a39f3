import CheapRuler from 'cheap-ruler';
import Flatbush from 'flatbush';
import type { Trail } from '../api/trail';
import {
  type Coordinate,
  interpolateCoordinate,
  listEdges,
  measureDistanceMeters,
} from './geometry';
import { decodePolyline } from './polyline';

export const ON_TRAIL_RADIUS_METERS = 40;
const MAX_SAMPLE_SPACING_METERS = 20;

type LonLat = [lon: number, lat: number];
type Edge = [from: LonLat, to: LonLat];

/** A spatial index over the edges of one trail version. */
export class TrailIndex {
  readonly version: string;
  private readonly edges: Edge[];
  private readonly tree: Flatbush;
  private readonly ruler: CheapRuler;
  /** Consecutive queries usually match the same edge, which avoids the tree search. */
  private lastMatchedEdgeIndex = 0;

  constructor(trail: Trail) {
    this.version = trail.version;
    this.edges = trail.segments.flatMap((segment) =>
      listEdges(decodePolyline(segment.polyline).map(({ lat, lon }): LonLat => [lon, lat])),
    );
    this.tree = new Flatbush(this.edges.length);
    for (const [from, to] of this.edges) {
      this.tree.add(
        Math.min(from[0], to[0]),
        Math.min(from[1], to[1]),
        Math.max(from[0], to[0]),
        Math.max(from[1], to[1]),
      );
    }
    this.tree.finish();
    this.ruler = new CheapRuler((this.tree.minY + this.tree.maxY) / 2, 'meters');
  }

  isOnTrail(coordinate: Coordinate): boolean {
    return this.isWithinRadius(coordinate, ON_TRAIL_RADIUS_METERS);
  }

  isWithinRadius({ lat, lon }: Coordinate, radiusMeters: number): boolean {
    const point: LonLat = [lon, lat];
    if (this.measureEdgeDistance(point, this.lastMatchedEdgeIndex) <= radiusMeters) return true;
    const [west, south, east, north] = this.ruler.bufferPoint(point, radiusMeters);
    for (const edgeIndex of this.tree.search(west, south, east, north)) {
      if (this.measureEdgeDistance(point, edgeIndex) <= radiusMeters) {
        this.lastMatchedEdgeIndex = edgeIndex;
        return true;
      }
    }
    return false;
  }

  /**
   * Returns the metres of the straight segment that lie on the trail. Sampling the interior
   * credits a signal gap along the trail but not a shortcut across the loop.
   */
  measureOnTrailDistance(from: Coordinate, to: Coordinate): number {
    const segmentMeters = measureDistanceMeters(from, to);
    const sampleCount = Math.max(1, Math.ceil(segmentMeters / MAX_SAMPLE_SPACING_METERS));
    let onTrailCount = 0;
    for (let index = 0; index < sampleCount; index++) {
      if (this.isOnTrail(interpolateCoordinate(from, to, (index + 0.5) / sampleCount))) {
        onTrailCount++;
      }
    }
    return segmentMeters * (onTrailCount / sampleCount);
  }

  private measureEdgeDistance(point: LonLat, edgeIndex: number): number {
    const edge = this.edges[edgeIndex] as Edge;
    return this.ruler.pointToSegmentDistance(point, edge[0], edge[1]);
  }
}
