import { useIsFocused } from '@react-navigation/native';
import type { CustomProduct } from '@tornado/model/custom-product';
import {
  getPaneChange,
  listCustomProducts,
  replaceCustomProducts,
} from '@tornado/model/radar-view';
import { hasFeature } from '@tornado/model/tiers';
import { useEffect, useRef } from 'react';

import { useTier } from '../account/use-session';
import { useViewerSession } from '../viewer/viewer-context';
import { useCustomProducts } from './use-custom-products';

/**
 * Applies edits, deletions and a lapsed tier to the products that a viewer shows, and selects a
 * product that was created from its picker. A replay keeps the revision that it was opened with
 * until that product changes again.
 */
export function useCustomProductUpdates(isEnabled: boolean): void {
  const { source, viewerStore } = useViewerSession();
  const isUnlocked = hasFeature(useTier(), 'customProducts');
  const isFocused = useIsFocused();
  const products = useCustomProducts();
  const previousProductsRef = useRef(products);

  useEffect(() => {
    if (!isEnabled) return;
    const previousProducts = previousProductsRef.current;
    previousProductsRef.current = products;
    const findPrevious = (product: CustomProduct) =>
      previousProducts.find(({ id }) => id === product.id);
    const findReplacement = (product: CustomProduct) => {
      if (!isUnlocked) return undefined;
      const current = products.find(({ id }) => id === product.id);
      const hasChanged = current?.revision !== findPrevious(product)?.revision;
      return source.isLive || hasChanged ? current : product;
    };

    const { view, updateView, forgePaneIndex } = viewerStore.getState();
    if (listCustomProducts(view).length > 0)
      updateView(replaceCustomProducts(view, findReplacement));
    const newProduct = products.find((product) => !findPrevious(product));
    if (newProduct && forgePaneIndex !== null)
      updateView(getPaneChange(forgePaneIndex, newProduct));
  }, [isEnabled, isUnlocked, products, source, viewerStore]);

  useEffect(() => {
    if (isFocused) viewerStore.setState({ forgePaneIndex: null });
  }, [isFocused, viewerStore]);
}
