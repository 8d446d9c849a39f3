import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';
import type { MapScene } from '../../platform/map';
import {
  type Bounds,
  createSvgProjection,
  fitViewport,
  getPointBounds,
  measureLongestSide,
  mergeBounds,
  projectPolylines,
} from '../../utils/mapGeometry';
import { SvgLine } from './SvgLine';
import { TownMarkers } from './TownMarkers';

const PADDING = { vertical: 20, left: 36, rightWithLabels: 84 };
const MAX_ZOOM_OUT_FACTOR = 1.5;

/** Shows the whole trail and the ride, or only the ride when it is far from the trail. */
function selectVisibleBounds(trailBounds: Bounds, rideBounds: Bounds): Bounds {
  const bounds = mergeBounds([trailBounds, rideBounds]);
  return measureLongestSide(bounds) <= MAX_ZOOM_OUT_FACTOR * measureLongestSide(trailBounds)
    ? bounds
    : rideBounds;
}

/** Draws a scene without tiles. */
export function PlainMap({
  trailPolylines,
  pathPolylines,
  activePolyline,
  position,
  insets,
  colors,
}: MapScene): ReactNode {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const projection = useMemo(() => createSvgProjection(trailPolylines), [trailPolylines]);
  const trail = useMemo(
    () => projectPolylines(trailPolylines, projection),
    [trailPolylines, projection],
  );
  const path = useMemo(
    () => projectPolylines(pathPolylines, projection),
    [pathPolylines, projection],
  );
  const activePath = useMemo(
    () => projectPolylines([activePolyline], projection),
    [activePolyline, projection],
  );

  const rideBounds = mergeBounds([
    path.bounds,
    activePath.bounds,
    ...(position ? [getPointBounds(projection(position))] : []),
  ]);
  const { minX, minY, maxX, maxY } = selectVisibleBounds(trail.bounds, rideBounds);
  const viewport = useMemo(
    () =>
      fitViewport(
        { minX, minY, maxX, maxY },
        {
          minX: PADDING.left,
          minY: insets.top + PADDING.vertical,
          maxX: width - PADDING.rightWithLabels,
          maxY: height - insets.bottom - PADDING.vertical,
        },
      ),
    [minX, minY, maxX, maxY, width, height, insets.top, insets.bottom],
  );
  const positionPoint = position && viewport.convertToScreen(projection(position));

  return (
    <View
      accessible
      role="img"
      aria-label={
        path.pathData || activePath.pathData ? 'Map of the ride and the trail' : 'Map of the trail'
      }
      onLayout={(event) => setSize(event.nativeEvent.layout)}
      style={[styles.map, { backgroundColor: colors.background }]}
    >
      {width > 0 && (
        <>
          <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
            <G transform={viewport.transform}>
              <SvgLine
                pathData={trail.pathData}
                color={colors.trail}
                widthMeters={6 / viewport.scale}
              />
              <SvgLine
                pathData={path.pathData}
                color={colors.path}
                widthMeters={4 / viewport.scale}
              />
              <SvgLine
                pathData={activePath.pathData}
                color={colors.path}
                widthMeters={4 / viewport.scale}
              />
            </G>
          </Svg>
          <TownMarkers
            trailPolylines={trailPolylines}
            projection={projection}
            viewport={viewport}
          />
          {positionPoint && (
            <Svg
              width={36}
              height={36}
              style={[styles.position, { left: positionPoint.x - 18, top: positionPoint.y - 18 }]}
            >
              <Circle cx={18} cy={18} r={18} fill={colors.position} opacity={0.25} />
              <Circle
                cx={18}
                cy={18}
                r={8}
                fill={colors.position}
                stroke="#FFFFFF"
                strokeWidth={3}
              />
            </Svg>
          )}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  position: { position: 'absolute' },
});
