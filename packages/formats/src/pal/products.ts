import type { BuiltInProduct } from '@tornado/model/product';
import { MPS_PER_KNOT, MPS_PER_MPH } from '@tornado/model/units';

import type { PalFile } from './pal-file.ts';

const KPH_PER_MPS = 3.6;

/** The first code of each product is the one that is written. */
export const PRODUCT_CODES: Record<BuiltInProduct, [string, ...string[]]> = {
  REF: ['BR', 'DR', 'CR', 'REF', 'REFLECTIVITY', 'PMM'],
  VEL: ['BV', 'DV', 'VEL', 'VELOCITY'],
  SRV: ['SRV', 'SRM'],
  SW: ['SW'],
  ZDR: ['ZDR'],
  CC: ['CC', 'RHO', 'RHOHV'],
  KDP: ['KDP'],
  HCA: ['HCA', 'HC', 'HHC'],
};

/** How many of each speed unit make 1 m/s. */
export const SPEED_SCALES: Record<string, number> = {
  KT: 1 / MPS_PER_KNOT,
  KTS: 1 / MPS_PER_KNOT,
  KNOT: 1 / MPS_PER_KNOT,
  KNOTS: 1 / MPS_PER_KNOT,
  MPH: 1 / MPS_PER_MPH,
  KPH: KPH_PER_MPS,
  KMH: KPH_PER_MPS,
  'KM/H': KPH_PER_MPS,
  MPS: 1,
  'M/S': 1,
};

const PRODUCT_BY_UNITS: Record<string, BuiltInProduct> = {
  DBZ: 'REF',
  DB: 'ZDR',
  '%': 'CC',
  PERCENT: 'CC',
  UNITLESS: 'CC',
  'DEG/KM': 'KDP',
  '°/KM': 'KDP',
};

export interface ProductSuggestion {
  product: BuiltInProduct;
  source: 'productCode' | 'units' | 'fileName';
}

function findProductByCode(code: string): BuiltInProduct | undefined {
  const products = Object.keys(PRODUCT_CODES) as BuiltInProduct[];
  return products.find((product) => PRODUCT_CODES[product].includes(code));
}

function findProductByUnits({ units = '', stops }: PalFile): BuiltInProduct | undefined {
  if (!SPEED_SCALES[units]) return PRODUCT_BY_UNITS[units];
  return stops.some(({ value }) => value < 0) ? 'VEL' : 'SW';
}

/** Undefined if neither the file nor its name points to a product that the app has. */
export function suggestProduct(file: PalFile, fileName = ''): ProductSuggestion | undefined {
  const nameWords = fileName.toUpperCase().split(/[^A-Z]+/);
  const candidates = [
    { source: 'productCode', product: findProductByCode(file.productCode ?? '') },
    { source: 'units', product: findProductByUnits(file) },
    { source: 'fileName', product: nameWords.map(findProductByCode).find(Boolean) },
  ];
  return candidates.find((candidate): candidate is ProductSuggestion => Boolean(candidate.product));
}
