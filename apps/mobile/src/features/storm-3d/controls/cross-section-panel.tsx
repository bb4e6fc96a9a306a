import type { SectionLine } from '@tornado/model/cross-section';
import { GRID_HEIGHT_M } from '@tornado/model/grid';
import { getProductKey, type Product } from '@tornado/model/product';
import { getPlaneDistanceM } from '@tornado/science/gridding/radar-plane';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../ui/icon';
import { DENSE_MAX_FONT_SCALE } from '../../../ui/max-font-scale';
import { Text } from '../../../ui/text';
import { createThemedStyles } from '../../../ui/theme';
import { RADIUS, SPACING } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import { useSelectableProducts } from '../../forge/use-selectable-products';
import { ProductLegend } from '../../viewer/controls/legend';
import { useViewerLayout } from '../../viewer/layout/use-viewer-layout';
import { getProductInfo, getUnavailableReason } from '../../viewer/products';
import { useViewerFormat, useViewerSession } from '../../viewer/viewer-context';
import { useCrossSection } from '../loading/use-cross-section';
import type { VolumePicture } from '../loading/volume-picture';
import { getHeightTicks } from '../scene/height-ticks';
import { updateGridView } from '../storm-3d-context';
import { CrossSectionImage } from './cross-section-image';
import { ProductSheet } from './product-sheet';

const PLOT_HEIGHT = { phone: 84, tablet: 180 };
const AXIS_WIDTH = 44;
const LABEL_PROPS = { variant: 'caption', maxFontSizeMultiplier: DENSE_MAX_FONT_SCALE } as const;

interface CrossSectionPanelProps {
  picture: VolumePicture;
  product: Product;
  line: SectionLine;
}

/** The slice from A to B. A tap chooses its product, or retries after a failure. */
export function CrossSectionPanel({ picture, product, line }: CrossSectionPanelProps) {
  const styles = useStyles();
  const format = useViewerFormat();
  const { viewerStore } = useViewerSession();
  const { hasSidePanel, isShort } = useViewerLayout();
  const height = hasSidePanel && !isShort ? PLOT_HEIGHT.tablet : PLOT_HEIGHT.phone;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { data, isError, refetch } = useCrossSection(picture, product, line);
  const section = data?.productKey === getProductKey(product) ? data.section : undefined;
  const unavailableReason = getUnavailableReason(product, picture.scan);
  const canRetry = isError && !unavailableReason;
  const status = unavailableReason ?? (canRetry ? 'Didn’t load. Tap to try again.' : 'Loading…');
  const length = format.formatDistance(getPlaneDistanceM(line.start, line.end));
  const productOptions = useSelectableProducts().map((option) => ({
    product: option,
    description: getProductInfo(option).description,
  }));
  const ticks = getHeightTicks(format.unitSystem).filter((_, index) => index % 2 === 0);

  return (
    <>
      <View style={styles.panel}>
        <Touchable
          testID="cross-section"
          aria-label={`Cross-section of ${getProductInfo(product).name}, ${length}. ${section ? 'Change product' : status}`}
          style={[StyleSheet.absoluteFill, styles.target]}
          onPress={() => (canRetry ? void refetch() : setIsSheetOpen(true))}
        >
          <View style={[styles.plot, { height }]}>
            {section ? (
              <CrossSectionImage product={product} section={section} />
            ) : (
              <Text variant="detail" color="muted" style={styles.status}>
                {status}
              </Text>
            )}
          </View>
        </Touchable>
        <View style={styles.labels}>
          <View style={{ height }}>
            {ticks.map(({ heightM, label }) => (
              <Text
                key={label}
                {...LABEL_PROPS}
                color="muted"
                style={[styles.tick, { bottom: (height * heightM) / GRID_HEIGHT_M }]}
              >
                {label}
              </Text>
            ))}
          </View>
          <View style={styles.footer}>
            <Text {...LABEL_PROPS}>A</Text>
            <View style={styles.product}>
              <Text {...LABEL_PROPS} color="accent" numberOfLines={1} style={styles.note}>
                {getProductInfo(product).shortName}
              </Text>
              <Icon icon={ChevronDown} color="accent" size={12} />
            </View>
            <Text {...LABEL_PROPS} color="muted" style={styles.note}>
              {length} · hatched: no scan
            </Text>
            <Text {...LABEL_PROPS}>B</Text>
          </View>
          {product !== 'REF' && <ProductLegend product={product} />}
        </View>
      </View>
      <ProductSheet
        title="Cross-section"
        isOpen={isSheetOpen}
        options={productOptions}
        selectedProduct={product}
        onSelect={(sectionProduct) => updateGridView(viewerStore, { sectionProduct })}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { borderRadius: RADIUS.field, overflow: 'hidden', backgroundColor: colors.page },
  target: { justifyContent: 'flex-start' },
  labels: { pointerEvents: 'none' },
  plot: {
    justifyContent: 'center',
    marginLeft: AXIS_WIDTH,
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
    pointerEvents: 'none',
  },
  status: { textAlign: 'center' },
  tick: {
    position: 'absolute',
    width: AXIS_WIDTH - SPACING.xs,
    marginBottom: -7,
    textAlign: 'right',
  },
  footer: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingVertical: 3,
    paddingLeft: AXIS_WIDTH,
    paddingRight: SPACING.sm,
  },
  product: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 2 },
  note: { flexShrink: 1 },
}));
