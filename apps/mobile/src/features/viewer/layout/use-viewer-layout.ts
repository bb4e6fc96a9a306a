import type { Insets } from '@tornado/render/camera';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MARGIN, SIZE } from '../../../ui/tokens';

const MIN_TABLET_WIDTH = 740;
const MIN_LANDSCAPE_WIDTH = 560;
const MIN_REGULAR_WIDTH = 385;
const MIN_REGULAR_HEIGHT = 700;

interface ViewerLayout {
  /** Tablets and landscape phones get a side panel in place of the dock. */
  hasSidePanel: boolean;
  /** A storm is wider than it is tall, so an upright tablet keeps the dock in 3D. */
  has3dSidePanel: boolean;
  /** A small phone, or any phone in landscape. */
  isShort: boolean;
  /** A small phone, a phone in landscape, or large text: controls drop icons and long names. */
  isNarrow: boolean;
  /** The edges of the map that floating controls cover. */
  mapInsets: Insets;
}

export function useViewerLayout(): ViewerLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const { top, left } = useSafeAreaInsets();
  const mapInsets = useMemo(() => {
    const controlSize = MARGIN.map + SIZE.touchTarget;
    return { top: top + controlSize, right: 0, bottom: 0, left: left + controlSize };
  }, [top, left]);
  const hasSidePanel = width >= (width > height ? MIN_LANDSCAPE_WIDTH : MIN_TABLET_WIDTH);
  const has3dSidePanel = hasSidePanel && width > height;
  const isShort = height < MIN_REGULAR_HEIGHT;
  const isNarrow = width / fontScale < MIN_REGULAR_WIDTH || (hasSidePanel && isShort);
  return { hasSidePanel, has3dSidePanel, isShort, isNarrow, mapInsets };
}
