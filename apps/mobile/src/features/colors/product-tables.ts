import {
  getProductEntry,
  type ColorSettings,
  type SavedColorTable,
} from '@tornado/model/color-settings';
import type { ColorSet } from '@tornado/model/color-tables';
import { getPatchProduct, type BuiltInProduct } from '@tornado/model/product';

export const COLOR_SET_NAMES: Record<ColorSet, string> = {
  default: 'Default',
  classic: 'Classic',
  colorBlind: 'Color-blind',
};

export function listTables({ savedTables }: ColorSettings): SavedColorTable[] {
  return [...savedTables].sort((first, second) => first.name.localeCompare(second.name));
}

/** The tables that suit `product`. Velocity and storm-relative velocity can use each other's. */
export function listProductTables(
  settings: ColorSettings,
  product: BuiltInProduct,
): SavedColorTable[] {
  return listTables(settings).filter(
    (table) => getPatchProduct(table.product) === getPatchProduct(product),
  );
}

/** The name of the table that `product` is drawn with, or of its built-in set. */
export function getTableName(settings: ColorSettings, product: BuiltInProduct): string {
  const tableId = getProductEntry(settings.colorTableByProduct, product);
  const savedTable = settings.savedTables.find(({ id }) => id === tableId);
  return savedTable?.name ?? COLOR_SET_NAMES[settings.colorSet];
}
