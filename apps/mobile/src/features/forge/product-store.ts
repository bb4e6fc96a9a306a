import { customProductSchema, type CustomProduct } from '@tornado/model/custom-product';
import { z } from 'zod';

import type { KeyValueStore, StoredValue } from '../../services/key-value-store';

export const MAX_CUSTOM_PRODUCT_COUNT = 50;

/** Sorted by name. Each holds its own colour table, so that one write saves both. */
export const CUSTOM_PRODUCTS: StoredValue<CustomProduct[]> = {
  key: 'custom-products',
  schema: z.array(customProductSchema).max(MAX_CUSTOM_PRODUCT_COUNT),
  defaultValue: [],
};

/** A change takes effect at once, and rejects if it is invalid or cannot be written. */
export function createProductStore(keyValueStore: KeyValueStore) {
  const getProducts = () => keyValueStore.getValue(CUSTOM_PRODUCTS);
  const listOtherProducts = (productId: string) =>
    getProducts().filter(({ id }) => id !== productId);

  return {
    /** Adds the product, or replaces the one with its id. */
    async saveProduct(product: Omit<CustomProduct, 'revision'>): Promise<void> {
      const revision = (getProducts().find(({ id }) => id === product.id)?.revision ?? 0) + 1;
      const products = [...listOtherProducts(product.id), { ...product, revision }].sort(
        (first, second) => first.name.localeCompare(second.name),
      );
      // An invalid list would read as empty at the next launch.
      await keyValueStore.setValue(CUSTOM_PRODUCTS, CUSTOM_PRODUCTS.schema.parse(products));
    },
    deleteProduct: (productId: string) =>
      keyValueStore.setValue(CUSTOM_PRODUCTS, listOtherProducts(productId)),
  };
}
