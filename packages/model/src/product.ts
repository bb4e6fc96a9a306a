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

/** Products that a user can select. SRV is storm-relative velocity, in m/s. */
export const productSchema = z.enum(['REF', 'VEL', 'SRV', 'SW', 'ZDR', 'CC', 'KDP', 'HCA']);
export type Product = z.infer<typeof productSchema>;

/** The patch from which the shader draws `product`. SRV is always dealiased. */
export function getPatchProduct(product: Product, isDealiased = true): PatchProduct {
  if (product === 'SRV') return 'VEL';
  return product === 'VEL' && !isDealiased ? 'RAW_VEL' : product;
}

/** Whether `product` is mostly noise where reflectivity is low, and so is drawn dimmed there. */
export function isDimmedInWeakEcho(product: Product): boolean {
  return product === 'CC';
}
