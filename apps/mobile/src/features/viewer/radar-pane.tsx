import type { LatLon } from '@tornado/model/geo';
import { isDimmedInWeakEcho, type Product } from '@tornado/model/product';
import type { Insets } from '@tornado/render/camera';
import { useMemo } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { SIZE } from '../../ui/tokens';
import { MapView, type MapPress } from '../map/map-view';
import { StormMotionArrow } from '../storm-motion/storm-motion-arrow';
import { useStormMotion } from '../storm-motion/use-storm-motion';
import { ToolOverlay } from '../tools/tool-overlay';
import { PANE_CHIP_WIDTH, PaneControls } from './layout/pane-controls';
import type { MapLayer } from './map-layer';
import { PRODUCT_INFO } from './products';
import { useIsLoading } from './status/use-is-loading';
import { useColorTable } from './use-color-table';
import { useFrameState, useViewerSession, useViewerState } from './viewer-context';
import { hasTwoPanes } from './viewer-store';

interface RadarPaneProps {
  paneIndex: number;
  product: Product;
  /** Bottom to top. */
  layers: MapLayer[];
  insets: Insets;
  ownPosition: LatLon | undefined;
}

export function RadarPane({ paneIndex, product, ownPosition, layers, insets }: RadarPaneProps) {
  const { camera, draggedMotion, viewerStore } = useViewerSession();
  const site = useViewerState((state) => state.site);
  const isSplit = useViewerState(hasTwoPanes);
  const isSmoothed = useViewerState((state) => state.view.isSmoothed && product === 'REF');
  const hasArrow = useViewerState((state) => state.isAdjustingMotion && product === 'SRV');
  const patches = useFrameState((state) => state.picture?.patchesByPane[paneIndex]);
  const reflectivityMask = useFrameState((state) =>
    isDimmedInWeakEcho(product) ? state.picture?.reflectivityMask : undefined,
  );
  const colorTable = useColorTable(product);
  const isLoading = useIsLoading();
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
  const overlays = useMemo(() => layers.map((layer) => layer.overlay), [layers]);

  const handlePress = (event: MapPress) => {
    // Warning polygons would take every tap on a storm, so a tool yields only to markers.
    if (viewerStore.getState().tool && event.markerId === undefined) {
      camera.animateTo(event.position);
      return;
    }
    for (const layer of [...layers].reverse()) {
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
        accessibilityLabel={`${PRODUCT_INFO[product].name} radar map from ${site.name}`}
        camera={camera}
        radar={radar}
        draggedMotion={draggedMotion}
        overlays={overlays}
        ownPosition={ownPosition}
        insets={
          isSplit ? { ...insets, left: insets.left + PANE_CHIP_WIDTH - SIZE.touchTarget } : insets
        }
        isTileLoadingPaused={isLoading && !patches}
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
