import { type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapViewProps } from '../../platform/map';
import type { DeviceClock } from '../../platform/PlatformServices';
import { SPACING } from '../../styles/theme';
import { type MapboxLibrary, SceneLayers } from './SceneLayers';
import { useCameraStop } from './useCameraStop';

interface TileMapProps extends MapViewProps {
  mapbox: MapboxLibrary;
  clock: DeviceClock;
  styleUrl: string;
}

/** Mapbox draws no layer without its style, so `fallback` covers the map until that has loaded. */
export function TileMap({ mapbox, clock, styleUrl, fallback, ...scene }: TileMapProps): ReactNode {
  const { MapView, Camera } = mapbox;
  const [isStyleLoaded, setIsStyleLoaded] = useState(false);
  // MapView makes a native call whenever a callback's identity changes.
  const handleStyleLoad = useCallback(() => setIsStyleLoaded(true), []);
  const { cameraStop, pauseFollowing } = useCameraStop(scene, clock);
  const [initialStop] = useState({ ...cameraStop, animationDuration: 0 });
  const bottom = scene.insets.bottom + SPACING.sm;

  return (
    <View style={styles.map} onTouchStart={pauseFollowing}>
      <MapView
        style={styles.map}
        styleURL={styleUrl}
        onDidFinishLoadingStyle={handleStyleLoad}
        logoPosition={{ bottom, left: SPACING.md }}
        attributionPosition={{ bottom, right: SPACING.md }}
        scaleBarEnabled={false}
        pitchEnabled={false}
        rotateEnabled={false}
        // A SurfaceView ignores rounded clipping and screen transitions on Android.
        surfaceView={false}
        requestDisallowInterceptTouchEvent
      >
        <Camera defaultSettings={initialStop} {...cameraStop} />
        <SceneLayers mapbox={mapbox} {...scene} />
      </MapView>
      {!isStyleLoaded && <View style={StyleSheet.absoluteFill}>{fallback}</View>}
    </View>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
