import type { Coordinate } from '@goodspoke/core';

/** A sequence of WGS 84 positions in a trail file. Rings belong to polygons; `route` is a GPX <rte>. */
export interface Shape {
  kind: 'line' | 'route' | 'outer_ring' | 'inner_ring';
  coordinates: Coordinate[];
}
