import { memo, type ReactNode } from 'react';
import { Path } from 'react-native-svg';

interface SvgLineProps {
  pathData: string;
  color: string;
  widthMeters: number;
}

export const SvgLine = memo(function MemoizedSvgLine({
  pathData,
  color,
  widthMeters,
}: SvgLineProps): ReactNode {
  return pathData ? (
    <Path
      d={pathData}
      fill="none"
      stroke={color}
      strokeWidth={widthMeters}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  ) : null;
});
