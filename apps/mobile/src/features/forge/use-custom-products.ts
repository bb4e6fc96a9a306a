import type { CustomProduct } from '@tornado/model/custom-product';

import { useStoredValue } from '../../services/use-stored-value';
import { CUSTOM_PRODUCTS } from './product-store';

/** The products saved on this device. They are kept when the tier lapses. */
export function useCustomProducts(): CustomProduct[] {
  return useStoredValue(CUSTOM_PRODUCTS)[0];
}
