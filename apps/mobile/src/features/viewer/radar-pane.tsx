import type { LatLon } from '@tornado/model/geo';
import type { Patch } from '@tornado/model/patch';
import { MAX_RADAR_RANGE_M } from '@tornado/model/patch-window';
import { isDimmedInWeakEcho, type Product } from '@tornado/model/product';
import { NO_INSETS, type Insets } from '@tornado/render/camera';
import { useEffect, useMemo } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MapView, type MapPress } from '../map/map-view';
import { useRotationLayers } from '../rotation/use-rotation-layers';
import { StormMotionArrow } from '../storm-motion/storm-motion-arrow';
import { useStormMotion } from '../storm-motion/use-storm-motion';
import { ToolOverlay } from '../tools/tool-overlay';
import { PaneControls } from './layout/pane-controls';
import type { MapLayer } from './map-layer';
import { getProductInfo } from './products';
import { useIsAwaitingPicture } from './status/use-is-awaiting-picture';
import { useColorTable } from './use-color-table';
import { useFrozenValue } from './use-frozen-value';
import { useFrameState, useViewerSession, useViewerState } from './viewer-context';
import { hasTwoPanes } from './viewer-store';

/** With its attribution line. */
const SCALE_BAR_HEIGHT = 46;
/** Drawn during the first download, so that the GPU compiles the radar shader meanwhile. */
const BLANK_PATCH: Patch = {
  sweepTimeMs: 0,
  elevationDeg: 0,
  firstAzimuthDeg: 0,
  azimuthStepDeg: 180,
  azimuthCount: 2,
  firstGateM: 0,
  gateSpacingM: MAX_RADAR_RANGE_M / 2,
  gateCount: 2,
  scale: 1,
  offset: 0,
  codes: new Uint8Array(4),
};

interface RadarPaneProps {
  paneIndex: number;
  product: Product;
  /** Bottom to top. */
  layers: MapLayer[];
  insets: Insets;
  ownPosition: LatLon | undefined;
}

export function RadarPane({ paneIndex, product, ownPosition, layers, insets }: RadarPaneProps) {
  'use memo';
  const { camera, draggedMotion, viewerStore, drawnContent } = useViewerSession();
  const site = useViewerState((state) => state.site);
  const isSplit = useViewerState(hasTwoPanes);
  const paneHeight = useViewerState((state) => state.viewport.height);
  const isSmoothed = useViewerState((state) => state.view.isSmoothed && product === 'REF');
  const hasArrow = useViewerState((state) => state.isAdjustingMotion && product === 'SRV');
  const patches = useFrameState((state) => state.picture?.patchesByPane[paneIndex]);
  const reflectivityMask = useFrameState((state) =>
    isDimmedInWeakEcho(product) ? state.picture?.reflectivityMask : undefined,
  );
  const colorTable = useColorTable(product);
  const isAwaitingPicture = useIsAwaitingPicture();
  const { motion } = useStormMotion(product === 'SRV');
  const stormMotion = product === 'SRV' ? motion : undefined;

  const radar = useMemo(
    () =>
      patches && {
        site,
        patches,
        colorTable,
        isSmoothed,
        reflectivityMask,
        stormMotion,
        isMotionDraggable: hasArrow,
      },
    [site, patches, colorTable, isSmoothed, reflectivityMask, stormMotion, hasArrow],
  );
  // Compiling blocks the page, so it waits until the first patch has been requested.
  const isBlank = useFrameState((state) => state.frames.length > 0) && isAwaitingPicture;
  const blankRadar = useMemo(
    () => (isBlank ? { site, patches: [BLANK_PATCH], colorTable, isSmoothed } : undefined),
    [isBlank, site, colorTable, isSmoothed],
  );
  const rotationLayers = useRotationLayers(product);
  const allLayers = useMemo(() => [...layers, ...rotationLayers], [layers, rotationLayers]);
  const overlays = useMemo(() => allLayers.map((layer) => layer.overlay), [allLayers]);
  useEffect(
    () => drawnContent.setPane(paneIndex, { product, colorTable, radar, layers: allLayers }),
    [drawnContent, paneIndex, product, colorTable, radar, allLayers],
  );
  const isCapturing = useViewerState((state) => state.isCapturing);
  const shownContent = useFrozenValue({ radar, overlays }, isCapturing);
  // Two panes share one scale bar. It sits at the top of the lower one, clear of the chips.
  const splitInsets = {
    ...NO_INSETS,
    left: useSafeAreaInsets().left,
    bottom: paneHeight - SCALE_BAR_HEIGHT,
  };

  const handlePress = (event: MapPress) => {
    // Warning polygons would take every tap on a storm, so a tool yields only to markers.
    if (viewerStore.getState().tool && event.markerId === undefined) {
      camera.animateTo(event.position);
      return;
    }
    for (const layer of [...allLayers].reverse()) {
      if (layer.onPress?.(event)) return;
    }
  };
  const handleLayout = (event: LayoutChangeEvent) => {
    const { width, height } = event.nativeEvent.layout;
    if (width > 0) viewerStore.setState({ viewport: { width, height } });
  };

  return (
    <View style={styles.fill} onLayout={handleLayout}>
      <MapView
        testID="radar-map"
        accessibilityLabel={`${getProductInfo(product).name} radar map from ${site.name}`}
        camera={camera}
        radar={shownContent.radar ?? blankRadar}
        draggedMotion={draggedMotion}
        overlays={shownContent.overlays}
        ownPosition={ownPosition}
        insets={isSplit ? splitInsets : insets}
        hasScaleBar={!isSplit || paneIndex > 0}
        isTileLoadingPaused={isAwaitingPicture}
        style={styles.fill}
        onPress={handlePress}
      >
        <ToolOverlay />
        {isSplit && <PaneControls paneIndex={paneIndex} product={product} />}
        {hasArrow && <StormMotionArrow motion={stormMotion} />}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
