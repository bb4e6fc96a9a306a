import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Skia, useTypeface } from '@shopify/react-native-skia';
import { MAP_THEMES } from '@tornado/render/map-theme';
import type { RenderContext } from '@tornado/render/painter';
import { ResourceCache } from '@tornado/render/resource-cache';
import { useMemo } from 'react';

import { useTheme } from '../../ui/theme';

/** One budget for all maps, which also lets two panes share textures. */
const resources = new ResourceCache();

export function useRenderContext(): RenderContext {
  const theme = MAP_THEMES[useTheme().name];
  const typeface = useTypeface(Inter_600SemiBold);
  return useMemo(() => ({ skia: Skia, resources, theme, typeface }), [theme, typeface]);
}
