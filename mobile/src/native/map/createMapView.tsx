import { type ComponentType, type ReactNode, useEffect, useState } from 'react';
import type { MapViewProps } from '../../platform/map';
import type { DeviceClock } from '../../platform/PlatformServices';
import type { MapboxLibrary } from './SceneLayers';
import { TileMap } from './TileMap';

const LIGHT_STYLE_URL = 'mapbox://styles/mapbox/outdoors-v12';
const DARK_STYLE_URL = 'mapbox://styles/mapbox/dark-v11';

export function createMapView(
  mapbox: MapboxLibrary,
  accessToken: string | undefined,
  clock: DeviceClock,
): ComponentType<MapViewProps> {
  // Android crashes if a map is created without a token, and setTelemetryEnabled creates one.
  if (!accessToken) return ({ fallback }) => fallback;

  let initialization: Promise<void> | undefined;
  const initializeMapbox = (): Promise<void> =>
    (initialization ??= mapbox
      .setAccessToken(accessToken)
      .then(() => mapbox.setTelemetryEnabled(false)));

  return function MapboxMapView(props): ReactNode {
    const [isInitialized, setIsInitialized] = useState(false);
    useEffect(() => {
      initializeMapbox().then(
        () => setIsInitialized(true),
        (error: unknown) => console.error('initializeMapbox failed', error),
      );
    }, []);
    if (!isInitialized) return props.fallback;

    const styleUrl = props.isDark ? DARK_STYLE_URL : LIGHT_STYLE_URL;
    return <TileMap key={styleUrl} {...props} mapbox={mapbox} clock={clock} styleUrl={styleUrl} />;
  };
}
