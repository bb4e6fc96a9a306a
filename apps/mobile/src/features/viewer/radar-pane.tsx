import { isDimmedInWeakEcho, type Product } from '@tornado/model/product';
import type { Insets } from '@tornado/render/camera';
import { useMemo } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { useLocation } from '../../services/use-location';
import { MapView, type MapPress } from '../map/map-view';
import type { MapLayer } from './map-layer';
import { PRODUCT_INFO } from './products';
import { useIsLoading } from './status/use-is-loading';
import { useColorTable } from './use-color-table';
import { useFrameState, useViewerSession, useViewerState } from './viewer-context';

interface RadarPaneProps {
  paneIndex: number;
  product: Product;
  /** Bottom to top. */
  layers: MapLayer[];
  insets: Insets;
}

/** One map, showing one product of the viewer's picture. */
export function RadarPane({ paneIndex, product, layers, insets }: RadarPaneProps) {
  const { camera, viewerStore } = useViewerSession();
  const site = useViewerState((state) => state.site);
  const isSmoothed = useViewerState((state) => state.view.isSmoothed && product === 'REF');
  const patches = useFrameState((state) => state.picture?.patchesByPane[paneIndex]);
  const reflectivityMask = useFrameState((state) =>
    isDimmedInWeakEcho(product) ? state.picture?.reflectivityMask : undefined,
  );
  const colorTable = useColorTable(product);
  const { position } = useLocation();
  const isLoading = useIsLoading();

  const radar = useMemo(
    () => patches && { site, patches, colorTable, isSmoothed, reflectivityMask },
    [site, patches, colorTable, isSmoothed, reflectivityMask],
  );
  const overlays = useMemo(() => layers.map((layer) => layer.overlay), [layers]);

  const handlePress = (event: MapPress) => {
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
        overlays={overlays}
        ownPosition={position}
        insets={insets}
        isTileLoadingPaused={isLoading && !patches}
        style={styles.fill}
        onPress={handlePress}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
