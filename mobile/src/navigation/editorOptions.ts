import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

/**
 * Editors look modal but are pushed. A native modal and a Dialog above it are nested iOS
 * presentations, and dismissing both in one render can leave the lower one on screen.
 */
export const EDITOR_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  gestureEnabled: false,
};
