import { useWindowDimensions } from 'react-native';

const MAX_INLINE_FONT_SCALE = 1.3;

/** True when the system text size leaves no room for two columns of text. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_INLINE_FONT_SCALE;
}
