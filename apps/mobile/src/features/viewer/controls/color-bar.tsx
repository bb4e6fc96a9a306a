import { getGradientStops, type ColorTable } from '@tornado/model/color-table';
import { View } from 'react-native';

const gradients = new WeakMap<ColorTable, string>();

/** Cached, because sampling a banded table would take a large share of a product switch. */
function getGradient(colorTable: ColorTable): string {
  let gradient = gradients.get(colorTable);
  if (!gradient) {
    const stops = getGradientStops(colorTable).map(
      ({ color, position }) => `${color} ${(position * 100).toFixed(2)}%`,
    );
    gradient = `linear-gradient(to right, ${stops.join(', ')})`;
    gradients.set(colorTable, gradient);
  }
  return gradient;
}

/** A colour table from its lowest value to its highest, as wide as the parent. */
export function ColorBar({ colorTable, height }: { colorTable: ColorTable; height: number }) {
  return <View style={{ height, backgroundImage: getGradient(colorTable) }} />;
}
