import type { LatLon } from '@tornado/model/geo';
import { isDimmedInWeakEcho, type Product } from '@tornado/model/product';
import { getPaneProducts } from '@tornado/model/radar-view';
import type { Insets } from '@tornado/render/camera';
import { useMemo } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { useLocation } from '../../services/use-location';
import { MapView, type MapPress } from '../map/map-view';
import type { MapLayer } from './map-layer';
import { PRODUCT_INFO } from './products';
import { useIsLoading } from './status/use-is-loading';
import { useColorTable } from './use-color-table';
import { useFrameState, useViewerSession, useViewerState } from './viewer-context';

interface RadarPanesProps {
  /** Bottom to top. */
  layers: MapLayer[];
  insets: Insets;
}

interface RadarPaneProps extends RadarPanesProps {
  paneIndex: number;
  product: Product;
  ownPosition: LatLon | undefined;
}

/** One map for each product of the view. */
export function RadarPanes(props: RadarPanesProps) {
  const products = useViewerState(useShallow((state) => getPaneProducts(state.view)));
  const { position } = useLocation();
  return products.map((product, index) => (
    <RadarPane key={index} {...props} paneIndex={index} product={product} ownPosition={position} />
  ));
}

function RadarPane({ paneIndex, product, ownPosition, layers, insets }: RadarPaneProps) {
  const { camera, viewerStore } = useViewerSession();
  const site = useViewerState((state) => state.site);
  const isSmoothed = useViewerState((state) => state.view.isSmoothed && product === 'REF');
  const patches = useFrameState((state) => state.picture?.patchesByPane[paneIndex]);
  const reflectivityMask = useFrameState((state) =>
    isDimmedInWeakEcho(product) ? state.picture?.reflectivityMask : undefined,
  );
  const colorTable = useColorTable(product);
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
        ownPosition={ownPosition}
        insets={insets}
        isTileLoadingPaused={isLoading && !patches}
        style={styles.fill}
        onPress={handlePress}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
