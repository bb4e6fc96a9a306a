import type { ColorTable } from '@tornado/model/color-table';
import { getColorTable } from '@tornado/model/color-tables';
import type { Product } from '@tornado/model/product';

import { useTheme } from '../../ui/theme';
import { useViewerState } from './viewer-context';

/** The colours in which this viewer draws `product`. */
export function useColorTable(product: Product): ColorTable {
  const colorSet = useViewerState((state) => state.view.colorSet);
  return getColorTable(product, colorSet, useTheme().name);
}
