import { builtInProductSchema, isCustomProduct, type Product } from '@tornado/model/product';
import { getPaneProducts, type RadarView } from '@tornado/model/radar-view';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useCallback, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Chip } from '../../../ui/chip';
import { SegmentedControl } from '../../../ui/segmented-control';
import { CustomProductOptions } from '../../forge/custom-product-options';
import { useViewerLayout } from '../layout/use-viewer-layout';
import { ViewerSheet } from '../layout/viewer-sheet';
import { getProductInfo } from '../products';
import { useViewerState } from '../viewer-context';
import { hasTwoPanes } from '../viewer-store';
import { ProductOption } from './product-option';

const MIN_FULL_NAME_WIDTH = 360;
const PANE_OPTIONS = [
  { value: 'upper', label: 'Upper pane' },
  { value: 'lower', label: 'Lower pane' },
] as const;

function getShortName(product: Product, { isDealiased }: RadarView): string {
  return product === 'VEL' && !isDealiased ? 'Raw velocity' : getProductInfo(product).shortName;
}

/** Keeps the visible `label` in the accessible name, which voice control matches against. */
function expandLabel(label: string, fullName: string): string {
  const hasLabel = ` ${fullName} `.includes(` ${label} `);
  return hasLabel ? fullName : `${fullName}, ${label}`;
}

/** The dock's chip, which covers both panes. */
export function ProductChip() {
  const [paneIndex, setPaneIndex] = useState<number | null>(null);
  return (
    <>
      <SelectedProductChip onPress={() => setPaneIndex(0)} />
      <ProductSheet paneIndex={paneIndex} onChangePane={setPaneIndex} />
    </>
  );
}

function SelectedProductChip({ onPress }: { onPress: () => void }) {
  const { isNarrow } = useViewerLayout();
  const { width, fontScale } = useWindowDimensions();
  const isAbbreviated = width < MIN_FULL_NAME_WIDTH || (isNarrow && fontScale > 1);
  const label = useViewerState(({ view }) =>
    view.secondProduct || isAbbreviated
      ? getPaneProducts(view)
          .map((product) => (isCustomProduct(product) ? product.name : product))
          .join(isAbbreviated ? '+' : ' + ')
      : getShortName(view.product, view),
  );
  const names = useViewerState(({ view }) =>
    getPaneProducts(view)
      .map((product) => getProductInfo(product).name)
      .join(' and '),
  );
  return (
    <Chip
      label={label}
      aria-label={`Product: ${expandLabel(label, names)}`}
      trailingIcon={ChevronDown}
      style={styles.chip}
      onPress={onPress}
    />
  );
}

/** The chip on one of two panes. */
export function PaneProductChip({ paneIndex, product }: { paneIndex: number; product: Product }) {
  const [openPaneIndex, setOpenPaneIndex] = useState<number | null>(null);
  const label = useViewerState(({ view }) => getShortName(product, view));
  return (
    <>
      <Chip
        variant="floating"
        label={label}
        aria-label={`${PANE_OPTIONS[paneIndex]?.label}: ${expandLabel(label, getProductInfo(product).name)}`}
        trailingIcon={ChevronDown}
        onPress={() => setOpenPaneIndex(paneIndex)}
      />
      <ProductSheet paneIndex={openPaneIndex} onChangePane={setOpenPaneIndex} />
    </>
  );
}

interface ProductSheetProps {
  /** Null while the sheet is closed. */
  paneIndex: number | null;
  onChangePane: (paneIndex: number | null) => void;
}

function ProductSheet({ paneIndex, onChangePane }: ProductSheetProps) {
  const isSplit = useViewerState(hasTwoPanes);
  const closeSheet = useCallback(() => onChangePane(null), [onChangePane]);
  return (
    <ViewerSheet title="Product" isOpen={paneIndex !== null} onClose={closeSheet}>
      {isSplit && (
        <SegmentedControl
          label="Pane"
          options={PANE_OPTIONS}
          value={paneIndex === 1 ? 'lower' : 'upper'}
          onChange={(pane) => onChangePane(pane === 'lower' ? 1 : 0)}
        />
      )}
      <ProductOptions paneIndex={paneIndex ?? 0} onSelect={closeSheet} />
    </ViewerSheet>
  );
}

export function ProductOptions({
  paneIndex,
  onSelect,
}: {
  paneIndex: number;
  onSelect?: () => void;
}) {
  return (
    <View role="radiogroup" aria-label="Product">
      {builtInProductSchema.options.map((product, index) => (
        <ProductOption
          key={product}
          paneIndex={paneIndex}
          product={product}
          hasDivider={index > 0}
          onSelect={onSelect}
        />
      ))}
      <CustomProductOptions paneIndex={paneIndex} onSelect={onSelect} />
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { flex: 1 },
});
