import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { type Colors, PALETTES, type ThemeName } from './theme';

export const ThemeContext = createContext<ThemeName>('light');

export function useTheme(): { colors: Colors; isDark: boolean } {
  const themeName = useContext(ThemeContext);
  return { colors: PALETTES[themeName], isDark: themeName === 'dark' };
}

/** Builds the style sheet once per theme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(buildStyles(PALETTES.light)),
    dark: StyleSheet.create(buildStyles(PALETTES.dark)),
  };
  return function useStyles() {
    return sheets[useContext(ThemeContext)];
  };
}
