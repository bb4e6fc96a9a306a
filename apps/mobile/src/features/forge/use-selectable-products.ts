import type { CustomProduct } from '@tornado/model/custom-product';
import { builtInProductSchema, getProductKey, type Product } from '@tornado/model/product';
import { hasFeature } from '@tornado/model/tiers';

import { useTier } from '../account/use-session';
import { useViewerSession } from '../viewer/viewer-context';
import { useCustomProducts } from './use-custom-products';

function useUnlockedProducts(): CustomProduct[] {
  const products = useCustomProducts();
  return hasFeature(useTier(), 'customProducts') ? products : [];
}

/** The custom products that came with a saved moment or a link, less those the user can choose anyway. */
export function useCarriedProducts(): CustomProduct[] {
  const { source, initialCustomProducts } = useViewerSession();
  const ownKeys = useUnlockedProducts().map(getProductKey);
  if (source.isLive) return [];
  return initialCustomProducts.filter((product) => !ownKeys.includes(getProductKey(product)));
}

export function useSelectableProducts(): Product[] {
  return [...builtInProductSchema.options, ...useCarriedProducts(), ...useUnlockedProducts()];
}
