import { productSchema, type Product } from '@tornado/model/product';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, useCallback, useState } from 'react';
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
  const closeSheet = useCallback(() => setIsOpen(false), []);
  return (
    <>
      <SelectedProductChip onPress={() => setIsOpen(true)} />
      <ViewerSheet title="Product" isOpen={isOpen} onClose={closeSheet}>
        <ProductOptions onSelect={closeSheet} />
      </ViewerSheet>
    </>
  );
}

function SelectedProductChip({ onPress }: { onPress: () => void }) {
  const { name, shortName } = useViewerState((state) => PRODUCT_INFO[state.view.product]);
  return (
    <Chip
      label={shortName}
      aria-label={`Product: ${name}`}
      trailingIcon={ChevronDown}
      style={styles.chip}
      onPress={onPress}
    />
  );
}

export function ProductOptions({ onSelect }: { onSelect?: () => void }) {
  const scan = useFrameState(getSelectedScan);
  return (
    <View role="radiogroup" aria-label="Product">
      {productSchema.options.map((product, index) => (
        <ProductOption
          key={product}
          product={product}
          unavailableReason={getUnavailableReason(product, scan)}
          hasDivider={index > 0}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
}

interface ProductOptionProps {
  product: Product;
  unavailableReason: string | null;
  hasDivider: boolean;
  onSelect?: () => void;
}

const ProductOption = memo(function ProductOption(props: ProductOptionProps) {
  const { product, unavailableReason, hasDivider, onSelect } = props;
  const isSelected = useViewerState((state) => state.view.product === product);
  const updateView = useViewerState((state) => state.updateView);
  return (
    <OptionRow
      title={PRODUCT_INFO[product].name}
      subtitle={unavailableReason ?? PRODUCT_INFO[product].description}
      leading={<ProductSwatch product={product} />}
      isSelected={isSelected}
      disabled={unavailableReason !== null}
      hasDivider={hasDivider}
      onPress={() => {
        updateView({ product });
        onSelect?.();
      }}
    />
  );
});

const ProductSwatch = memo(function ProductSwatch({ product }: { product: Product }) {
  return (
    <View aria-hidden style={styles.swatch}>
      <ColorBar colorTable={useColorTable(product)} height={SWATCH_SIZE} />
    </View>
  );
});

const styles = StyleSheet.create({
  chip: { flex: 1 },
  swatch: { width: SWATCH_SIZE, borderRadius: 8, overflow: 'hidden' },
});
