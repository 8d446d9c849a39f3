import { decodePolyline, listTrailTowns } from '@goodspoke/core';
import { memo, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { RADIUS } from '../../styles/theme';
import { createThemedStyles } from '../../styles/useTheme';
import type { Projection, Viewport } from '../../utils/mapGeometry';
import { AppText } from '../common/AppText';

const MARKER_SIZE = 10;

interface TownMarkersProps {
  trailPolylines: string[];
  projection: Projection;
  viewport: Viewport;
}

/** Marks each town that the trail passes, at the trail's nearest vertex. */
export const TownMarkers = memo(function MemoizedTownMarkers({
  trailPolylines,
  projection,
  viewport,
}: TownMarkersProps): ReactNode {
  const styles = useStyles();
  const towns = useMemo(
    () => listTrailTowns(trailPolylines.flatMap(decodePolyline)),
    [trailPolylines],
  );

  return towns.map(({ name, lat, lon }) => {
    const { x, y } = viewport.convertToScreen(projection({ lat, lon }));
    return (
      <View
        key={name}
        style={[styles.town, { left: x - MARKER_SIZE / 2, top: y - MARKER_SIZE / 2 }]}
      >
        <View style={styles.marker} />
        <AppText variant="caption" color="textMuted" allowFontScaling={false} style={styles.label}>
          {name}
        </AppText>
      </View>
    );
  });
});

const useStyles = createThemedStyles((colors) => ({
  town: { position: 'absolute', width: 120 },
  // South-east of the marker, which is clear of the line at every town.
  label: { position: 'absolute', left: 21, top: 6 },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.text,
    backgroundColor: colors.background,
  },
}));
