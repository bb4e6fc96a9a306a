import { getColorTableRange } from '@tornado/model/color-table';
import { getFormulaEncoding } from '@tornado/model/formula/encoding';
import {
  isCustomProduct,
  listInputProducts,
  type BuiltInProduct,
  type Product,
} from '@tornado/model/product';

import type { Format } from '../settings/use-format';
import { BUNDLE_REVISION, type Scan } from './frames/frame-source';
import { getTiltsDeg } from './frames/timeline';

interface ProductInfo {
  name: string;
  /** Fits the dock's chip. */
  shortName: string;
  description: string;
  /** A unit symbol, or `velocity` for m/s shown in the user's unit. */
  unit: string;
  fractionDigits: number;
  isDualPol: boolean;
}

export const PRODUCT_INFO: Record<BuiltInProduct, ProductInfo> = {
  REF: {
    name: 'Reflectivity',
    shortName: 'Reflectivity',
    description: 'How heavy the rain and hail are',
    unit: 'dBZ',
    fractionDigits: 0,
    isDualPol: false,
  },
  VEL: {
    name: 'Velocity',
    shortName: 'Velocity',
    description: 'Wind toward or away from the radar',
    unit: 'velocity',
    fractionDigits: 0,
    isDualPol: false,
  },
  SRV: {
    name: 'Storm-relative velocity',
    shortName: 'Storm-rel.',
    description: 'Wind minus storm motion, to show rotation',
    unit: 'velocity',
    fractionDigits: 0,
    isDualPol: false,
  },
  SW: {
    name: 'Spectrum width',
    shortName: 'Spec. width',
    description: 'How turbulent the wind is',
    unit: 'velocity',
    fractionDigits: 0,
    isDualPol: false,
  },
  ZDR: {
    name: 'Differential reflectivity (ZDR)',
    shortName: 'ZDR',
    description: 'High in big drops, near zero in hail',
    unit: 'dB',
    fractionDigits: 1,
    isDualPol: true,
  },
  CC: {
    name: 'Correlation coefficient (CC)',
    shortName: 'Correlation',
    description: 'High in rain, low in possible debris',
    unit: '',
    fractionDigits: 2,
    isDualPol: true,
  },
  KDP: {
    name: 'Specific differential phase (KDP)',
    shortName: 'KDP',
    description: 'How much liquid rain, even among hail',
    unit: '°/km',
    fractionDigits: 1,
    isDualPol: true,
  },
  HCA: {
    name: 'Hydrometeor classification',
    shortName: 'Classes',
    description: 'Rain, hail, snow or possible debris',
    unit: '',
    fractionDigits: 0,
    isDualPol: true,
  },
};

export function getProductInfo(product: Product): ProductInfo {
  if (!isCustomProduct(product)) return PRODUCT_INFO[product];
  return {
    name: product.name,
    shortName: product.name,
    description: product.expression,
    unit: '',
    fractionDigits: getFormulaEncoding(getColorTableRange(product.colorTable)).fractionDigits,
    isDualPol: listInputProducts(product).some((input) => PRODUCT_INFO[input].isDualPol),
  };
}

/** The label at the start of a legend. */
export function getLegendUnit(product: Product, format: Format): string {
  return isCustomProduct(product) ? 'Value' : getDisplayUnit(product, format).symbol || product;
}

/** The unit in which the user reads `product`, and the factor that converts a gate's value to it. */
export function getDisplayUnit(
  product: Product,
  format: Format,
): { symbol: string; factor: number } {
  const { unit } = getProductInfo(product);
  if (unit !== 'velocity') return { symbol: unit, factor: 1 };
  return { symbol: format.getUnit(unit).symbol, factor: format.convertQuantity(unit, 1) };
}

/** Why `scan` cannot show `product`; null if it can, or if its cuts are not all known yet. */
export function getUnavailableReason(product: Product, scan: Scan | undefined): string | null {
  if (!scan?.detail || scan.detail.completeCutCount !== undefined) return null;
  if (getTiltsDeg(scan, product).length > 0) return null;
  if (scan.revision === BUNDLE_REVISION) return 'Not saved with this moment';
  return getProductInfo(product).isDualPol
    ? 'Needs dual polarization, which this scan lacks'
    : 'Not recorded in this scan';
}
