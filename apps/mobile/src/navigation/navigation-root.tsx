import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { useTheme } from '../ui/theme';

const DOCUMENT_TITLE = { formatter: () => 'Tornado Radar Weather' };
/** Gives each screen an entry in a browser's history. The address stays, so any host can serve it. */
const LINKING = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getPathFromState: () => window.location.pathname,
  getStateFromPath: () => undefined,
};

export function NavigationRoot({ children }: { children: ReactNode }) {
  const { name, colors } = useTheme();
  const navigationTheme = useMemo<Theme>(
    () => ({
      dark: name === 'dark',
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.accent,
        background: colors.page,
        card: colors.surface,
        text: colors.text,
        border: colors.line,
        notification: colors.danger,
      },
    }),
    [colors, name],
  );
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={DOCUMENT_TITLE} linking={LINKING}>
      {children}
    </NavigationContainer>
  );
}
