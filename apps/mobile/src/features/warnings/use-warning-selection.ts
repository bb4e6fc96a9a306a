import type { MapCamera } from '@tornado/model/radar-view';
import type { Warning } from '@tornado/model/warning';
import { getCameraForBounds, type Insets } from '@tornado/render/camera';
import { getPolygonBounds, getPolygonCenter } from '@tornado/science/polygons';
import { useCallback, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { SPACING } from '../../ui/tokens';
import { findNearestSite } from '../sites/nearest-site';
import { useViewerLayout } from '../viewer/layout/use-viewer-layout';
import { useViewerSession } from '../viewer/viewer-context';

const MAX_ZOOM = 10;
const TYPICAL_SHEET_HEIGHT = 540;
const MIN_PREVIEW_HEIGHT = 100;

interface Selection {
  warning: Warning;
  /** Restored when the sheet closes without a zoom. */
  previousCamera: MapCamera;
}

export type WarningSelection = ReturnType<typeof useWarningSelection>;

/** Which warning the Alert sheet shows, and how the map follows it. */
export function useWarningSelection() {
  'use memo';
  const { viewerStore, source } = useViewerSession();
  const { mapInsets } = useViewerLayout();
  const windowHeight = useWindowDimensions().height;
  const [selection, setSelection] = useState<Selection>();

  const getFittedCamera = useCallback(
    ({ polygons }: Warning, visibleHeight: number) => {
      const { viewport } = viewerStore.getState();
      const top = mapInsets.top + SPACING.sm;
      const fittedHeight = Math.max(
        MIN_PREVIEW_HEIGHT,
        Math.min(visibleHeight, viewport.height) - top - SPACING.lg,
      );
      const padding: Insets = {
        top,
        right: SPACING.xl,
        bottom: viewport.height - top - fittedHeight,
        left: SPACING.xl,
      };
      return getCameraForBounds(getPolygonBounds(polygons), viewport, {
        padding,
        maxZoom: MAX_ZOOM,
      });
    },
    [viewerStore, mapInsets.top],
  );

  /** Opens the sheet, with the warning fitted above it. */
  const openWarning = useCallback(
    (warning: Warning) => {
      const { view, updateView } = viewerStore.getState();
      setSelection({ warning, previousCamera: view.camera });
      updateView({ camera: getFittedCamera(warning, windowHeight - TYPICAL_SHEET_HEIGHT) });
    },
    [viewerStore, getFittedCamera, windowHeight],
  );

  function closeWarning() {
    if (selection) viewerStore.getState().updateView({ camera: { ...selection.previousCamera } });
    setSelection(undefined);
  }

  /** Leaves the sheet and 3D, and fills the map with the warning, on the nearest radar when live. */
  function zoomToWarning(warning: Warning) {
    const { site, updateView, selectSite } = viewerStore.getState();
    const camera = getFittedCamera(warning, windowHeight);
    updateView({ mode: '2d', gridView: null });
    const nearestSite = source.isLive && findNearestSite(getPolygonCenter(warning.polygons));
    if (nearestSite && nearestSite !== site) selectSite(nearestSite, camera);
    else updateView({ camera });
    setSelection(undefined);
  }

  return { selectedWarning: selection?.warning, openWarning, closeWarning, zoomToWarning };
}
