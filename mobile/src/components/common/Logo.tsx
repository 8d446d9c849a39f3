import type { ReactNode } from 'react';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { useTheme } from '../../styles/useTheme';

const SPOKE_ANGLES_DEGREES = Array.from({ length: 10 }, (_value, index) => index * 36);

export function Logo({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-50 -50 100 100">
      {SPOKE_ANGLES_DEGREES.map((angle) => (
        <Line
          key={angle}
          y1={-26}
          y2={-44}
          stroke={colors.primary}
          strokeWidth={3}
          strokeLinecap="round"
          transform={`rotate(${angle})`}
        />
      ))}
      <Circle r={46} fill="none" stroke={colors.accent} strokeWidth={7} />
      <Path
        d="M0 17C-6 11-17 4-17-6a9.5 9.5 0 0 1 17-5.5A9.5 9.5 0 0 1 17-6C17 4 6 11 0 17Z"
        fill={colors.warning}
      />
    </Svg>
  );
}
