import type { ReactNode } from 'react';
import { type MapSceneOptions, useMapScene } from '../../hooks/useMapScene';
import { useServices } from '../../hooks/useServices';
import { PlainMap } from './PlainMap';

/** The platform's map, which falls back to the plain one. Fills its parent. */
export function TrailMap(options: MapSceneOptions): ReactNode {
  const { MapView } = useServices().platform;
  const scene = useMapScene(options);
  return <MapView {...scene} fallback={<PlainMap {...scene} />} />;
}
