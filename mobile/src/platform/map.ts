import type { Coordinate } from '@goodspoke/core';
import type { ReactNode } from 'react';

export interface MapScene {
  trailPolylines: string[];
  /** Keeps its identity between most fixes, so work on it can be memoised. */
  pathPolylines: string[];
  /** The short end of the path, which changes with each fix. */
  activePolyline: string;
  /** The rider's position during a ride. The camera follows it; without one, it fits the path. */
  position: Coordinate | null;
  /** Points of the map that are covered by other views. */
  insets: { top: number; bottom: number };
  colors: { background: string; trail: string; path: string; position: string };
  isDark: boolean;
}

export interface MapViewProps extends MapScene {
  /** The same scene on a plain background, to show whenever tiles are unavailable. */
  fallback: ReactNode;
}
