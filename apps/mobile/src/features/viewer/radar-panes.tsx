import { getPaneProducts } from '@tornado/model/radar-view';
import type { Insets } from '@tornado/render/camera';
import { Fragment } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { useLocation } from '../../services/use-location';
import { createThemedStyles } from '../../ui/theme';
import { Legend } from './controls/legend';
import type { MapLayer } from './map-layer';
import { RadarPane } from './radar-pane';
import { useViewerState } from './viewer-context';

interface RadarPanesProps {
  /** Bottom to top. Rotation markers are drawn above them. */
  layers: MapLayer[];
  insets: Insets;
}

/** One map for each product of the view. The last pane's legend is the dock's. */
export function RadarPanes({ layers, insets }: RadarPanesProps) {
  const styles = useStyles();
  const products = useViewerState(useShallow((state) => getPaneProducts(state.view)));
  const { position } = useLocation();

  return products.map((product, index) => (
    <Fragment key={index}>
      <RadarPane
        paneIndex={index}
        product={product}
        layers={layers}
        insets={insets}
        ownPosition={position}
      />
      {index < products.length - 1 && (
        <View style={styles.legend}>
          <Legend paneIndex={index} />
        </View>
      )}
    </Fragment>
  ));
}

const useStyles = createThemedStyles((colors) => ({
  legend: { paddingBottom: 2, backgroundColor: colors.surface },
}));
