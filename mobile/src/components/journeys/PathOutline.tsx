import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import Svg, { G } from 'react-native-svg';
import { type ColorName, RADIUS } from '../../styles/theme';
import { createThemedStyles, useTheme } from '../../styles/useTheme';
import { createSvgProjection, fitViewport, projectPolylines } from '../../utils/mapGeometry';
import { Icon } from '../common/Icon';
import { SvgLine } from '../map/SvgLine';

const SIZE = 52;
const FRAME = { minX: 10, minY: 10, maxX: SIZE - 10, maxY: SIZE - 10 };

/** A thumbnail of a path at its true aspect ratio. */
export function PathOutline({
  polylines,
  color,
}: {
  polylines: string[];
  color: ColorName;
}): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { pathData, bounds } = useMemo(
    () => projectPolylines(polylines, createSvgProjection(polylines)),
    [polylines],
  );
  const { transform, scale } = fitViewport(bounds, FRAME);
  return (
    <View aria-hidden style={styles.tile}>
      {pathData ? (
        <Svg width={SIZE} height={SIZE}>
          <G transform={transform}>
            <SvgLine pathData={pathData} color={colors[color]} widthMeters={2.5 / scale} />
          </G>
        </Svg>
      ) : (
        <Icon name="bike" color={color} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.input,
    backgroundColor: colors.surfaceTint,
  },
}));
