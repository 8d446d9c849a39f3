import type { ReactNode } from 'react';
import { useDistanceUnit } from '../../hooks/useDistanceUnit';
import { useAppDispatch } from '../../hooks/useStore';
import { userUpdateQueued } from '../../store/slices/sessionSlice';
import { SegmentedControl } from '../common/SegmentedControl';

const UNIT_OPTIONS = [
  { value: 'km', label: 'km' },
  { value: 'mi', label: 'miles' },
] as const;

export function DistanceUnitControl(): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <SegmentedControl
      label="Distance unit"
      options={UNIT_OPTIONS}
      value={useDistanceUnit()}
      onChange={(units) => dispatch(userUpdateQueued({ units }))}
    />
  );
}
