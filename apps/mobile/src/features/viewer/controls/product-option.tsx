import { getProductKey, type Product } from '@tornado/model/product';
import { getPaneChange, getPaneProducts } from '@tornado/model/radar-view';
import { memo } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { OptionRow } from '../../../ui/list-row';
import { getSelectedScan } from '../frames/frame-state';
import { getProductInfo, getUnavailableReason } from '../products';
import { useColorTable } from '../use-color-table';
import { useFrameState, useViewerState } from '../viewer-context';
import { ColorBar } from './color-bar';

const SWATCH_SIZE = 28;

interface ProductOptionProps {
  paneIndex: number;
  product: Product;
  hasDivider: boolean;
  style?: StyleProp<ViewStyle>;
  onSelect?: () => void;
}

export const ProductOption = memo(function ProductOption(props: ProductOptionProps) {
  const { paneIndex, product, hasDivider, style, onSelect } = props;
  const unavailableReason = useFrameState((state) =>
    getUnavailableReason(product, getSelectedScan(state)),
  );
  const isSelected = useViewerState(
    ({ view }) =>
      getProductKey(getPaneProducts(view)[paneIndex] ?? view.product) === getProductKey(product),
  );
  const updateView = useViewerState((state) => state.updateView);
  return (
    <OptionRow
      title={getProductInfo(product).name}
      subtitle={unavailableReason ?? getProductInfo(product).description}
      leading={<ProductSwatch product={product} />}
      isSelected={isSelected}
      disabled={unavailableReason !== null}
      hasDivider={hasDivider}
      style={style}
      onPress={() => {
        updateView(getPaneChange(paneIndex, product));
        onSelect?.();
      }}
    />
  );
});

export const ProductSwatch = memo(function ProductSwatch({ product }: { product: Product }) {
  return (
    <View aria-hidden style={styles.swatch}>
      <ColorBar colorTable={useColorTable(product)} height={SWATCH_SIZE} />
    </View>
  );
});

const styles = StyleSheet.create({
  swatch: { width: SWATCH_SIZE, borderRadius: 8, overflow: 'hidden' },
});
