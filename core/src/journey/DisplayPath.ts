import { type Coordinate, simplifyLine } from '../trail/geometry';
import { encodePolyline } from '../trail/polyline';
import { PATH_TOLERANCE_METERS } from './uploadPath';

const MAX_CHUNK_VERTEX_COUNT = 100;

/**
 * The whole ridden path, off-trail stretches included, for drawing on the phone. Completed chunks
 * are encoded once, so the cost of appending a segment does not grow with the ride.
 */
export class DisplayPath {
  /** Replaced, never mutated, so consumers can memoise on its identity. */
  completedPolylines: string[] = [];
  private activeChunk: Coordinate[] = [];

  appendSegment(from: Coordinate, to: Coordinate): void {
    if (this.activeChunk.at(-1) !== from || this.activeChunk.length >= MAX_CHUNK_VERTEX_COUNT) {
      this.completedPolylines = this.listPolylines();
      this.activeChunk = [from];
    }
    this.activeChunk.push(to);
  }

  getActivePolyline(): string {
    return encodePolyline(this.activeChunk);
  }

  listPolylines(): string[] {
    if (this.activeChunk.length === 0) return this.completedPolylines;
    return [
      ...this.completedPolylines,
      encodePolyline(simplifyLine(this.activeChunk, PATH_TOLERANCE_METERS)),
    ];
  }
}
