import { HYDROMETEOR_CLASSES } from '@tornado/model/hydrometeor';
import { getPatchProduct, type Product } from '@tornado/model/product';

import type { Format } from '../settings/use-format';
import { getDisplayUnit, PRODUCT_INFO } from '../viewer/products';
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
  const { symbol, factor } = getDisplayUnit(product, format);
  const magnitude = Math.abs(reading.value * factor).toFixed(PRODUCT_INFO[product].fractionDigits);
  const positiveSign = getPatchProduct(product) === 'VEL' ? '+' : '';
  const sign = reading.value < 0 ? '−' : positiveSign;
  return { value: Number(magnitude) === 0 ? magnitude : sign + magnitude, unit: symbol };
}
