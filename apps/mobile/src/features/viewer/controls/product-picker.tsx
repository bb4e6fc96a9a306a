import { productSchema, type Product } from '@tornado/model/product';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../ui/chip';
import { OptionRow } from '../../../ui/list-row';
import { getSelectedScan } from '../frames/frame-state';
import { ViewerSheet } from '../layout/viewer-sheet';
import { getUnavailableReason, PRODUCT_INFO } from '../products';
import { useColorTable } from '../use-color-table';
import { useFrameState, useViewerState } from '../viewer-context';
import { ColorBar } from './color-bar';

const SWATCH_SIZE = 28;

export function ProductChip() {
  const [isOpen, setIsOpen] = useState(false);
  const { name, shortName } = useViewerState((state) => PRODUCT_INFO[state.view.product]);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <Chip
        label={shortName}
        aria-label={`Product: ${name}`}
        trailingIcon={ChevronDown}
        style={styles.chip}
        onPress={() => setIsOpen(true)}
      />
      <ViewerSheet title="Product" isOpen={isOpen} onClose={closeSheet}>
        <ProductOptions onSelect={closeSheet} />
      </ViewerSheet>
    </>
  );
}

export function ProductOptions({ onSelect }: { onSelect?: () => void }) {
  const selectedProduct = useViewerState((state) => state.view.product);
  const updateView = useViewerState((state) => state.updateView);
  const scan = useFrameState(getSelectedScan);
  return (
    <View role="radiogroup" aria-label="Product">
      {productSchema.options.map((product, index) => {
        const unavailableReason = getUnavailableReason(product, scan);
        return (
          <OptionRow
            key={product}
            title={PRODUCT_INFO[product].name}
            subtitle={unavailableReason ?? PRODUCT_INFO[product].description}
            leading={<ProductSwatch product={product} />}
            isSelected={product === selectedProduct}
            disabled={unavailableReason !== null}
            hasDivider={index > 0}
            onPress={() => {
              updateView({ product });
              onSelect?.();
            }}
          />
        );
      })}
    </View>
  );
}

function ProductSwatch({ product }: { product: Product }) {
  return (
    <View aria-hidden style={styles.swatch}>
      <ColorBar colorTable={useColorTable(product)} height={SWATCH_SIZE} />
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { flex: 1 },
  swatch: { width: SWATCH_SIZE, borderRadius: 8, overflow: 'hidden' },
});
