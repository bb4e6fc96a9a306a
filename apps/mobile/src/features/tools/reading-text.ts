import { getColorTableRange } from '@tornado/model/color-table';
import type { CustomProduct } from '@tornado/model/custom-product';
import { getFormulaEncoding } from '@tornado/model/formula/encoding';
import { HYDROMETEOR_CLASSES } from '@tornado/model/hydrometeor';
import { isCustomProduct, isVelocityProduct, type Product } from '@tornado/model/product';

import type { Format } from '../settings/use-format';
import { getDisplayUnit, getProductInfo } from '../viewer/products';
import type { GateReading } from './use-gate-reading';

export interface ReadingText {
  value: string;
  unit?: string;
  /** Read by screen readers in place of a symbol. Only a reading without a value has one. */
  reason?: string;
}

const MISSING_VALUE_TEXTS: Record<Extract<GateReading, string>, ReadingText> = {
  belowThreshold: { value: '—', reason: 'no value' },
  rangeFolded: { value: 'RF', reason: 'range folded' },
  notScanned: { value: 'No scan', reason: 'not scanned' },
  absent: { value: 'n/a', reason: 'not in this scan' },
  loading: { value: '…', reason: 'loading' },
  failed: { value: 'Failed', reason: 'didn’t load' },
};

export function formatReading(product: Product, reading: GateReading, format: Format): ReadingText {
  if (typeof reading === 'string') return MISSING_VALUE_TEXTS[reading];
  if (product === 'HCA') {
    const hydrometeor = Object.values(HYDROMETEOR_CLASSES).find(
      ({ value }) => value === reading.value,
    );
    return { value: (hydrometeor ?? HYDROMETEOR_CLASSES.unknown).label };
  }
  return isCustomProduct(product)
    ? formatFormulaValue(product, reading.value, format)
    : formatValue(product, reading.value, format);
}

/** A value beyond the encoded range is known only as a bound. */
function formatFormulaValue(product: CustomProduct, value: number, format: Format): ReadingText {
  const { min, max } = getFormulaEncoding(getColorTableRange(product.colorTable));
  if (value < min) return { value: `Under ${formatValue(product, min, format).value}` };
  if (value > max) return { value: `Over ${formatValue(product, max, format).value}` };
  return formatValue(product, value, format);
}

function formatValue(product: Product, value: number, format: Format): ReadingText {
  const { symbol, factor } = getDisplayUnit(product, format);
  const magnitude = Math.abs(value * factor).toFixed(getProductInfo(product).fractionDigits);
  const positiveSign = isVelocityProduct(product) ? '+' : '';
  const sign = value < 0 ? '−' : positiveSign;
  return { value: Number(magnitude) === 0 ? magnitude : sign + magnitude, unit: symbol };
}
