import { createContext, use } from 'react';
import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';

import { COLORS, type Colors, type ThemeName } from './tokens';

export interface Theme {
  name: ThemeName;
  colors: Colors;
}

const THEMES: Record<ThemeName, Theme> = {
  dark: { name: 'dark', colors: COLORS.dark },
  light: { name: 'light', colors: COLORS.light },
};

/** The root provides the user's choice. A screen that is always dark provides its own value. */
export const ThemeNameContext = createContext<ThemeName>('dark');

export function useTheme(): Theme {
  return THEMES[use(ThemeNameContext)];
}

/** Builds a style sheet once per theme, and returns a hook that selects the current one. */
export function createThemedStyles<
  const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(createStyles: (colors: Colors) => Styles): () => Styles {
  const stylesByTheme = { dark: createStyles(COLORS.dark), light: createStyles(COLORS.light) };
  return function useStyles() {
    return stylesByTheme[use(ThemeNameContext)];
  };
}
