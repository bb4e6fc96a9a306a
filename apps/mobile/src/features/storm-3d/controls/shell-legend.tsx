import { formatColor } from '@tornado/model/color-table';
import type { GridProduct } from '@tornado/model/grid';
import { getShells } from '@tornado/render/volume/shells';
import { StyleSheet, View } from 'react-native';

import { DENSE_MAX_FONT_SCALE } from '../../../ui/max-font-scale';
import { Text } from '../../../ui/text';
import { ThemeNameContext } from '../../../ui/theme';
import { RADIUS } from '../../../ui/tokens';
import { getDisplayUnit, PRODUCT_INFO } from '../../viewer/products';
import { useColorTable } from '../../viewer/use-color-table';
import { useViewerFormat } from '../../viewer/viewer-context';

const BAR_HEIGHT = 8;

/** One swatch for each shell of `product`, with its value. */
export function ShellLegend({ product, minValue = -Infinity }: ShellLegendProps) {
  const format = useViewerFormat();
  const { factor } = getDisplayUnit(product, format);
  const shells = getShells(product, useColorTable(product));
  return (
    <View style={styles.legend}>
      <ThemeNameContext value="dark">
        <ShellSwatches product={product} minValue={minValue} />
      </ThemeNameContext>
      <View style={styles.row}>
        {shells.map(({ value }) => (
          <Text
            key={value}
            variant="caption"
            color="muted"
            maxFontSizeMultiplier={DENSE_MAX_FONT_SCALE}
            style={styles.label}
          >
            {format.formatNumber(value * factor, PRODUCT_INFO[product].fractionDigits)}
          </Text>
        ))}
      </View>
    </View>
  );
}

interface ShellLegendProps {
  product: GridProduct;
  /** Shells below this value are dimmed. */
  minValue?: number;
}

function ShellSwatches({ product, minValue }: Required<ShellLegendProps>) {
  return (
    <View style={[styles.row, styles.bar]}>
      {getShells(product, useColorTable(product)).map(({ value, rgba }) => (
        <View
          key={value}
          style={[
            styles.swatch,
            value < minValue && styles.dimmed,
            { backgroundColor: formatColor(rgba) },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { gap: 6 },
  row: { flexDirection: 'row' },
  bar: { height: BAR_HEIGHT, gap: 1, borderRadius: RADIUS.pill, overflow: 'hidden' },
  swatch: { flex: 1 },
  dimmed: { opacity: 0.2 },
  label: { flex: 1, textAlign: 'center' },
});
