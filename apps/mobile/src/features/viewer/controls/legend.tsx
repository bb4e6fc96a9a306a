import { getColorTableRange } from '@tornado/model/color-table';
import {
  canBeRangeFolded,
  isCustomProduct,
  isVelocityProduct,
  type Product,
} from '@tornado/model/product';
import { getPaneProducts } from '@tornado/model/radar-view';
import { StyleSheet, View } from 'react-native';

import { DENSE_MAX_FONT_SCALE } from '../../../ui/max-font-scale';
import { Text } from '../../../ui/text';
import { MARGIN, SPACING } from '../../../ui/tokens';
import { getDisplayUnit, getLegendUnit, getProductInfo } from '../products';
import { useColorTable } from '../use-color-table';
import { useViewerFormat, useViewerState } from '../viewer-context';
import { ClassLegend } from './class-legend';
import { ColorBar } from './color-bar';
import { getLegendTicks } from './legend-ticks';

const BAR_HEIGHT = 5;
const TICK_WIDTH = 80;
const MIN_POSITION_BESIDE_LONG_UNIT = 0.19;
const MAX_POSITION_BESIDE_KEY = 0.82;
/** Larger labels would overlap their neighbours. */
const LABEL_PROPS = {
  variant: 'caption',
  color: 'muted',
  maxFontSizeMultiplier: DENSE_MAX_FONT_SCALE,
} as const;

/** Defaults to the last pane, which borders the dock. */
export function Legend({ paneIndex = -1 }: { paneIndex?: number }) {
  const product = useViewerState(({ view }) => getPaneProducts(view).at(paneIndex) ?? view.product);
  return <ProductLegend product={product} />;
}

export function ProductLegend({ product }: { product: Product }) {
  return product === 'HCA' ? <ClassLegend /> : <ScaleLegend product={product} />;
}

/** A custom product's unit label is long, and the range-folded key takes the other end. */
function hasRoomForTick(product: Product, position: number): boolean {
  if (isCustomProduct(product) && position < MIN_POSITION_BESIDE_LONG_UNIT) return false;
  return !canBeRangeFolded(product) || position <= MAX_POSITION_BESIDE_KEY;
}

function ScaleLegend({ product }: { product: Product }) {
  const format = useViewerFormat();
  const colorTable = useColorTable(product);
  const { symbol, factor } = getDisplayUnit(product, format);
  const { min, max } = getColorTableRange(colorTable);
  const ticks = getLegendTicks(min * factor, max * factor).filter(({ position }) =>
    hasRoomForTick(product, position),
  );

  const formatValue = (value: number) =>
    format.formatNumber(value, getProductInfo(product).fractionDigits);
  const formatTick = (value: number, index: number) => {
    if (!isVelocityProduct(product)) return formatValue(value);
    const speed = formatValue(Math.abs(value));
    if (index === 0 && value < 0) return `${speed} toward`;
    return index === ticks.length - 1 && value > 0 ? `${speed} away` : speed;
  };
  const range = `${formatValue(min * factor)} to ${formatValue(max * factor)} ${symbol}`.trim();

  return (
    <View accessible role="img" aria-label={`Legend: ${range}`}>
      <ColorBar colorTable={colorTable} height={BAR_HEIGHT} />
      <View style={styles.labels}>
        <Text {...LABEL_PROPS} style={styles.unit}>
          {getLegendUnit(product, format)}
        </Text>
        {ticks.map(({ value, position }, index) => (
          <Text key={index} {...LABEL_PROPS} style={[styles.tick, { left: `${position * 100}%` }]}>
            {formatTick(value, index)}
          </Text>
        ))}
        {canBeRangeFolded(product) && (
          <View style={styles.rangeFolded}>
            <View style={[styles.swatch, { backgroundColor: colorTable.rangeFoldedColor }]} />
            <Text {...LABEL_PROPS}>RF</Text>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { marginTop: 2, overflow: 'hidden' },
  unit: { marginLeft: MARGIN.map },
  rangeFolded: {
    position: 'absolute',
    right: MARGIN.map,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xxs,
  },
  swatch: { width: 8, height: 8, borderRadius: 2 },
  tick: {
    position: 'absolute',
    width: TICK_WIDTH,
    marginLeft: -TICK_WIDTH / 2,
    textAlign: 'center',
  },
});
