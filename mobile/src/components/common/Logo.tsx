import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../styles/useTheme';
// Generated from brand/logo.svg by `npm run icons`.
import geometry from './logoGeometry.json';

export function Logo({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox={geometry.viewBox}>
      <Path {...geometry.spokes} fill="none" stroke={colors.primary} strokeLinecap="round" />
      <Circle {...geometry.rim} fill="none" stroke={colors.accent} />
      <Path {...geometry.heart} fill={colors.warning} />
    </Svg>
  );
}
