import {
  formatColor,
  getColorTableRange,
  sampleColorTable,
  type ColorTable,
} from '@tornado/model/color-table';
import { HYDROMETEOR_CLASSES } from '@tornado/model/hydrometeor';
import type { Product } from '@tornado/model/product';
import type { ExportLegend } from '@tornado/render/export-card';

import type { Format } from '../../settings/use-format';
import { getLegendTicks } from '../../viewer/controls/legend-ticks';
import { getDisplayUnit, getLegendUnit, getProductInfo } from '../../viewer/products';

export function createExportLegend(
  product: Product,
  colorTable: ColorTable,
  format: Format,
): ExportLegend {
  if (product === 'HCA') {
    return {
      classes: Object.values(HYDROMETEOR_CLASSES).map(({ value, label }) => ({
        label,
        color: formatColor(sampleColorTable(colorTable, value)),
      })),
    };
  }
  const { factor } = getDisplayUnit(product, format);
  const { min, max } = getColorTableRange(colorTable);
  return {
    colorTable,
    unit: getLegendUnit(product, format),
    ticks: getLegendTicks(min * factor, max * factor).map(({ value, position }) => ({
      position,
      label: format.formatNumber(value, getProductInfo(product).fractionDigits),
    })),
  };
}
