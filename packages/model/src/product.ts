import { z } from 'zod';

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

/** Products that a user can select. */
export const productSchema = z.enum(['REF', 'VEL', 'SW', 'ZDR', 'CC']);
export type Product = z.infer<typeof productSchema>;

/** The patch from which the shader draws `product`. */
export function getPatchProduct(product: Product): PatchProduct {
  return product;
}

/** Whether `product` is mostly noise where reflectivity is low, and so is drawn dimmed there. */
export function isDimmedInWeakEcho(product: Product): boolean {
  return product === 'CC';
}
