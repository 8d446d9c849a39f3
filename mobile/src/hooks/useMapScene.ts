import type { MapScene } from '../platform/map';
import { useTheme } from '../styles/useTheme';
import { useAppSelector } from './useStore';

const NO_POLYLINES: string[] = [];

export interface MapSceneOptions extends Partial<
  Pick<MapScene, 'pathPolylines' | 'activePolyline' | 'position' | 'insets'>
> {
  colors?: Partial<MapScene['colors']>;
}

/** Completes `options` with the current trail and theme. */
export function useMapScene(options: MapSceneOptions): MapScene {
  const { colors, isDark } = useTheme();
  return {
    trailPolylines: useAppSelector((state) => state.app.trailPolylines),
    pathPolylines: NO_POLYLINES,
    activePolyline: '',
    position: null,
    insets: { top: 0, bottom: 0 },
    isDark,
    ...options,
    colors: {
      background: colors.background,
      trail: colors.accentMuted,
      path: colors.accent,
      position: colors.accent,
      ...options.colors,
    },
  };
}
