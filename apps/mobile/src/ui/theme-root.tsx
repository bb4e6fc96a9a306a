import type { ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';

import { ThemeNameContext } from './theme';
import { COLORS, type ThemeName } from './tokens';

interface ThemeRootProps {
  preference: ThemeName | 'system';
  children: ReactNode;
}

/** Applies a theme to its children and fills its parent with that theme's page colour. */
export function ThemeRoot({ preference, children }: ThemeRootProps) {
  const systemThemeName = useColorScheme() === 'light' ? 'light' : 'dark';
  const themeName = preference === 'system' ? systemThemeName : preference;
  return (
    <ThemeNameContext value={themeName}>
      <View style={{ flex: 1, backgroundColor: COLORS[themeName].page }}>{children}</View>
    </ThemeNameContext>
  );
}
