import type { DistanceUnit } from '@goodspoke/core';
import { useAppSelector } from './useStore';

export function useDistanceUnit(): DistanceUnit {
  return useAppSelector((state) => state.session.user?.units ?? 'km');
}
