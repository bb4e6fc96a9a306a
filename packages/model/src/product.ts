import { z } from 'zod';

import { customProductSchema, type CustomProduct } from './custom-product.ts';
import { formulaQuerySchema, getFormulaQuery } from './formula-api.ts';
import { parseFormula } from './formula/parse.ts';
import { listFormulaInputs, type BaseProduct } from './formula/syntax.ts';

/**
 * Products that the server sends as patches. Units: REF dBZ; VEL (dealiased) and RAW_VEL (as
 * measured) m/s, positive away from the radar; SW m/s; ZDR dB; CC a fraction; KDP °/km; HCA a value
 * of HYDROMETEOR_CLASSES.
 */
export const patchProductSchema = z.enum([
  'REF',
  'VEL',
  'RAW_VEL',
  'SW',
  'ZDR',
  'CC',
  'KDP',
  'HCA',
]);
export type PatchProduct = z.infer<typeof patchProductSchema>;

/** Identifies what a patch holds: a built-in product, or the values of a formula. */
export const sweepProductSchema = z.union([patchProductSchema, formulaQuerySchema]);
export type SweepProduct = z.infer<typeof sweepProductSchema>;

/** SRV is storm-relative velocity, in m/s. */
export const builtInProductSchema = z.enum(['REF', 'VEL', 'SRV', 'SW', 'ZDR', 'CC', 'KDP', 'HCA']);
export type BuiltInProduct = z.infer<typeof builtInProductSchema>;

/** Anything that a user can select. */
export const productSchema = z.union([builtInProductSchema, customProductSchema]);
export type Product = z.infer<typeof productSchema>;

export function isCustomProduct(product: Product): product is CustomProduct {
  return typeof product !== 'string';
}

/** Equal for equal products. Two revisions of a custom product are different products. */
export function getProductKey(product: Product): string {
  return isCustomProduct(product) ? `${product.id}/${product.revision}` : product;
}

export function isVelocityProduct(product: Product): boolean {
  return product === 'VEL' || product === 'SRV';
}

/** The patch from which the shader draws `product`. SRV is always dealiased. */
export function getPatchProduct(product: BuiltInProduct, isDealiased = true): PatchProduct {
  if (product === 'SRV') return 'VEL';
  return product === 'VEL' && !isDealiased ? 'RAW_VEL' : product;
}

export function getSweepProduct(product: Product, isDealiased = true): SweepProduct {
  return isCustomProduct(product)
    ? getFormulaQuery(product)
    : getPatchProduct(product, isDealiased);
}

const inputsByProduct = new WeakMap<CustomProduct, BaseProduct[]>();

/** What a cut must have to show `product`. Memoised, as the timeline asks for every cut. */
export function listInputProducts(product: CustomProduct): BaseProduct[] {
  const inputs =
    inputsByProduct.get(product) ?? listFormulaInputs(parseFormula(product.expression));
  inputsByProduct.set(product, inputs);
  return inputs;
}

/** Only the Doppler sweep's short range makes range-folded gates common. */
export function canBeRangeFolded(product: Product): boolean {
  if (isCustomProduct(product)) return listInputProducts(product).some(canBeRangeFolded);
  return isVelocityProduct(product) || product === 'SW';
}

/** Whether `product` is mostly noise where reflectivity is low, and so is drawn dimmed there. */
export function isDimmedInWeakEcho(product: Product): boolean {
  return product === 'CC';
}
