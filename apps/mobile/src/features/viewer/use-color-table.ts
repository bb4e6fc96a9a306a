import { getViewColors, selectColorTable } from '@tornado/model/color-settings';
import type { ColorTable } from '@tornado/model/color-table';
import type { Product } from '@tornado/model/product';

import { useTheme } from '../../ui/theme';
import { useColorSettings } from '../colors/use-color-settings';
import { useViewerState } from './viewer-context';

/** The colours in which this viewer draws `product`. */
export function useColorTable(product: Product): ColorTable {
  const viewColors = useViewerState((state) => state.view.colors);
  const settings = useColorSettings();
  return selectColorTable(viewColors ?? getViewColors(settings), product, useTheme().name);
}
