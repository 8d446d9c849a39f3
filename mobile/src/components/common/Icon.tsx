import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ComponentProps, ReactNode } from 'react';
import type { ColorName } from '../../styles/theme';
import { useTheme } from '../../styles/useTheme';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the neighbouring text or the button's label carries the meaning. */
export function Icon({ name, size = 24, color = 'accent' }: IconProps): ReactNode {
  return (
    <MaterialDesignIcons aria-hidden name={name} size={size} color={useTheme().colors[color]} />
  );
}
