import { z } from 'zod';

/**
 * Products that the server sends as patches. Units: REF dBZ; VEL m/s, positive away from the
 * radar; SW m/s; ZDR dB; CC a fraction.
 */
export const patchProductSchema = z.enum(['REF', 'VEL', 'SW', 'ZDR', 'CC']);
export type PatchProduct = z.infer<typeof patchProductSchema>;

/** Products that a user can select. */
export const productSchema = z.enum([...patchProductSchema.options]);
export type Product = z.infer<typeof productSchema>;

/** The patch from which the shader draws `product`. */
export function getPatchProduct(product: Product): PatchProduct {
  return product;
}

/** Whether `product` is mostly noise where reflectivity is low, and so is drawn dimmed there. */
export function isDimmedInWeakEcho(product: Product): boolean {
  return product === 'CC';
}
