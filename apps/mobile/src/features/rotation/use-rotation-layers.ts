import { isVelocityProduct, type Product } from '@tornado/model/product';
import { getMetersPerPoint } from '@tornado/render/camera';
import type { MapOverlay } from '@tornado/render/overlay';
import { useMemo } from 'react';

import { useTheme } from '../../ui/theme';
import { createOfficialMarkersQuery, createRotationQuery } from '../viewer/frames/scan-queries';
import type { MapLayer } from '../viewer/map-layer';
import { useLoopPrefetch } from '../viewer/use-scan-query';
import {
  useFrameState,
  useViewerFormat,
  useViewerSession,
  useViewerState,
} from '../viewer/viewer-context';
import type { ViewerStore } from '../viewer/viewer-store';
import { createCoupletOverlay } from './couplet-overlay';
import type { RotationMarker } from './marker';
import { createOfficialOverlay } from './official-overlay';
import { useCouplets } from './use-couplets';
import { useOfficialMarkers } from './use-official-markers';

function createLayer(
  overlay: MapOverlay,
  markers: RotationMarker[],
  viewerStore: ViewerStore,
): MapLayer {
  return {
    overlay,
    onPress: ({ markerId }) => {
      const selectedMarker = markers.find(({ id }) => id === markerId);
      if (selectedMarker) viewerStore.setState({ selectedMarker, isPlaying: false });
      return selectedMarker !== undefined;
    },
  };
}

/** The official markers, then ours. A layer without markers is left out. */
export function useRotationLayers(product: Product): MapLayer[] {
  const officialLayer = useOfficialLayer();
  const coupletLayer = useCoupletLayer(!isVelocityProduct(product));
  return useMemo(
    () => [officialLayer, coupletLayer].filter((layer) => layer !== null),
    [officialLayer, coupletLayer],
  );
}

function useOfficialLayer(): MapLayer | null {
  const { viewerStore } = useViewerSession();
  const format = useViewerFormat();
  const layers = useOfficialMarkers();
  useLoopPrefetch(
    createOfficialMarkersQuery,
    Object.values(layers).some(({ status }) => status !== 'off'),
  );

  return useMemo(() => {
    const markers = Object.values(layers).flatMap((layer) => layer.markers);
    if (markers.length === 0) return null;
    return createLayer(createOfficialOverlay(layers, format), markers, viewerStore);
  }, [layers, format, viewerStore]);
}

function useCoupletLayer(outlinesDebris: boolean): MapLayer | null {
  const { viewerStore } = useViewerSession();
  const format = useViewerFormat();
  const themeName = useTheme().name;
  const { status, markers } = useCouplets();
  const tiltDeg = useFrameState((state) => state.picture?.tiltDeg);
  // Taken at the radar's latitude, so that a pan does not rebuild the overlay.
  const metersPerPoint = useViewerState(({ site, view }) =>
    getMetersPerPoint({ ...view.camera, lat: site.lat }),
  );
  useLoopPrefetch(createRotationQuery, status !== 'off');

  return useMemo(() => {
    if (markers.length === 0) return null;
    const overlay = createCoupletOverlay(markers, {
      tiltDeg,
      outlinesDebris,
      metersPerPoint,
      format,
      themeName,
    });
    return createLayer(overlay, markers, viewerStore);
  }, [markers, tiltDeg, outlinesDebris, metersPerPoint, format, themeName, viewerStore]);
}
