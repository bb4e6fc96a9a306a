import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';

import { useTheme } from '../ui/theme';
import { LINKING } from './linking';

const DOCUMENT_TITLE = { formatter: () => 'Tornado Radar Weather' };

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
