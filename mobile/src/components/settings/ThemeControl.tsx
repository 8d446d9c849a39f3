import type { ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { preferencesChanged, type ThemePreference } from '../../store/slices/preferencesSlice';
import { SegmentedControl } from '../common/SegmentedControl';

const THEME_OPTIONS: { value: ThemePreference; label: string }[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function ThemeControl(): ReactNode {
  const dispatch = useAppDispatch();
  const currentTheme = useAppSelector((state) => state.preferences.theme);
  return (
    <SegmentedControl
      label="Theme"
      options={THEME_OPTIONS}
      value={currentTheme}
      onChange={(theme) => dispatch(preferencesChanged({ theme }))}
    />
  );
}
