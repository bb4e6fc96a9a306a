import type { GridProduct } from '@tornado/model/grid';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Chip } from '../../../ui/chip';
import { PRODUCT_INFO } from '../../viewer/products';
import { useViewerSession, useViewerState } from '../../viewer/viewer-context';
import { updateGridView } from '../storm-3d-context';
import { ProductSheet } from './product-sheet';

const OPTIONS: { product: GridProduct; description: string }[] = [
  { product: 'REF', description: 'The rain and hail core inside the anvil' },
  { product: 'SRV', description: 'Strong wind toward and away from the radar' },
  { product: 'CC', description: 'Low values in strong echo: possible debris, or hail' },
];

export function ColorPicker() {
  const { viewerStore } = useViewerSession();
  const colorProduct = useViewerState((state) => state.view.gridView?.colorProduct ?? 'REF');
  const [isOpen, setIsOpen] = useState(false);
  const showsShortName = useWindowDimensions().fontScale <= 1 && colorProduct === 'REF';
  const label = showsShortName ? PRODUCT_INFO.REF.shortName : colorProduct;
  return (
    <>
      <Chip
        label={label}
        aria-label={`Color by: ${label}`}
        trailingIcon={ChevronDown}
        style={styles.chip}
        onPress={() => setIsOpen(true)}
      />
      <ProductSheet
        title="Color the storm by"
        isOpen={isOpen}
        options={OPTIONS}
        selectedProduct={colorProduct}
        onSelect={(product) =>
          updateGridView(viewerStore, { colorProduct: product, sectionProduct: product })
        }
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ chip: { flex: 1 } });
