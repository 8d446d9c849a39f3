import type Mapbox from '@rnmapbox/maps';
import { memo, type ReactNode, useMemo } from 'react';
import type { MapScene } from '../../platform/map';
import { buildLineGeometry, toPosition } from './geoJson';

export type MapboxLibrary = typeof Mapbox;

const EMPTY_SHAPE: GeoJSON.FeatureCollection = { type: 'FeatureCollection', features: [] };

interface LinesProps {
  mapbox: MapboxLibrary;
  id: string;
  polylines: string[];
  color: string;
  width: number;
  opacity?: number;
}

// Memoised, because ShapeSource serialises its whole shape on each render.
const Lines = memo(function MemoizedLines({
  mapbox: { ShapeSource, LineLayer },
  id,
  polylines,
  color,
  width,
  opacity = 1,
}: LinesProps): ReactNode {
  const geometry = buildLineGeometry(polylines);
  const lineStyle = {
    lineColor: color,
    lineWidth: width,
    lineOpacity: opacity,
    lineCap: 'round',
    lineJoin: 'round',
  } as const;
  return (
    <ShapeSource id={id} shape={geometry.coordinates.length > 0 ? geometry : EMPTY_SHAPE}>
      <LineLayer id={id} style={lineStyle} />
    </ShapeSource>
  );
});

/** Empty layers stay mounted, because Mapbox stacks layers in the order of their mounting. */
export function SceneLayers({
  mapbox,
  trailPolylines,
  pathPolylines,
  activePolyline,
  position,
  colors,
}: MapScene & { mapbox: MapboxLibrary }): ReactNode {
  const { ShapeSource, CircleLayer } = mapbox;
  const activePolylines = useMemo(() => [activePolyline], [activePolyline]);
  const trailProps = { mapbox, polylines: trailPolylines };
  const pathProps = { mapbox, color: colors.path, width: 5 };
  const haloStyle = { circleColor: colors.position, circleRadius: 18, circleOpacity: 0.25 };
  const dotStyle = {
    circleColor: colors.position,
    circleRadius: 7,
    circleStrokeColor: '#FFFFFF',
    circleStrokeWidth: 3,
  };
  return (
    <>
      <Lines id="scene-trail-outline" {...trailProps} color={colors.path} width={9} opacity={0.6} />
      <Lines id="scene-trail" {...trailProps} color={colors.trail} width={7} />
      <Lines id="scene-path" {...pathProps} polylines={pathPolylines} />
      <Lines id="scene-active-path" {...pathProps} polylines={activePolylines} />
      <ShapeSource
        id="scene-position"
        shape={position ? { type: 'Point', coordinates: toPosition(position) } : EMPTY_SHAPE}
      >
        <CircleLayer id="scene-position-halo" style={haloStyle} />
        <CircleLayer id="scene-position-dot" style={dotStyle} />
      </ShapeSource>
    </>
  );
}
