import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { Appearance, Platform } from 'react-native';

import { useTheme } from '../ui/theme';
import type { ThemeName } from '../ui/tokens';

/** Matches what the system draws (status bar, root view, pickers, share sheet) to the theme. */
export function SystemAppearance({ preference }: { preference: ThemeName | 'system' }) {
  const { name, colors } = useTheme();

  useEffect(() => {
    if (Platform.OS !== 'web')
      Appearance.setColorScheme(preference === 'system' ? 'auto' : preference);
  }, [preference]);
  useEffect(() => void setBackgroundColorAsync(colors.page), [colors.page]);

  return <StatusBar style={name === 'dark' ? 'light' : 'dark'} />;
}
