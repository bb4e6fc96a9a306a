import { Skia } from '@shopify/react-native-skia';
import { MAP_THEMES } from '@tornado/render/map-theme';
import type { RenderContext } from '@tornado/render/painter';
import { ResourceCache } from '@tornado/render/resource-cache';
import { use, useMemo } from 'react';

import { useTheme } from '../../ui/theme';
import { TypefaceContext } from './typeface-provider';

/** One budget for all maps, which also lets two panes share textures. */
const resources = new ResourceCache();

export function useRenderContext(): RenderContext {
  const theme = MAP_THEMES[useTheme().name];
  const typeface = use(TypefaceContext);
  return useMemo(() => ({ skia: Skia, resources, theme, typeface }), [theme, typeface]);
}
