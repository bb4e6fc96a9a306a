import { useQueryClient } from '@tanstack/react-query';
import { getViewColors } from '@tornado/model/color-settings';
import type { MomentBundle } from '@tornado/model/saved-moment-bundle';

import { useColorSettings } from '../colors/use-color-settings';
import type { MapLayer } from '../viewer/map-layer';
import { useViewerSession } from '../viewer/viewer-context';
import { collectBundle } from './collect-bundle';

/** `collectBundle` for the surrounding viewer. */
export function useCollectBundle(layers: MapLayer[]): () => Promise<MomentBundle> {
  const queryClient = useQueryClient();
  const session = useViewerSession();
  const colorSettings = useColorSettings();
  return () => collectBundle(session, layers, queryClient, getViewColors(colorSettings));
}
