// The user's colour tables and choices, and the copy of them that a saved or shared view carries.
import { z } from 'zod';

import { colorTableSchema, type ColorTable } from './color-table.ts';
import { colorSetSchema, getColorTable, type ColorScheme } from './color-tables.ts';
import {
  builtInProductSchema,
  isCustomProduct,
  type BuiltInProduct,
  type Product,
} from './product.ts';

export const MAX_COLOR_TABLE_COUNT = 200;
export const MAX_COLOR_TABLE_NAME_LENGTH = 60;

export const colorTableNameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name')
  .max(MAX_COLOR_TABLE_NAME_LENGTH, `Use ${MAX_COLOR_TABLE_NAME_LENGTH} characters or fewer`);

const savedColorTableSchema = z.object({
  id: z.string(),
  name: colorTableNameSchema,
  /** The product that the table was made for, and in whose unit its values are. */
  product: builtInProductSchema,
  table: colorTableSchema,
});
export type SavedColorTable = z.infer<typeof savedColorTableSchema>;

export const colorSettingsSchema = z.object({
  /** Colours every product that has no table assigned. */
  colorSet: colorSetSchema,
  savedTables: z.array(savedColorTableSchema).max(MAX_COLOR_TABLE_COUNT),
  /** The id of the saved table that each product uses. */
  colorTableByProduct: z.partialRecord(builtInProductSchema, z.string()),
});
export type ColorSettings = z.infer<typeof colorSettingsSchema>;

/** Holds the tables themselves, so that it outlives them, and no names, since links publish it. */
export const viewColorsSchema = z.object({
  colorSet: colorSetSchema,
  tableByProduct: z.partialRecord(builtInProductSchema, colorTableSchema),
});
export type ViewColors = z.infer<typeof viewColorsSchema>;

export function getViewColors(settings: ColorSettings): ViewColors {
  const entries = Object.entries(settings.colorTableByProduct).flatMap(([product, tableId]) => {
    const savedTable = settings.savedTables.find(({ id }) => id === tableId);
    return savedTable ? [[product, savedTable.table] as const] : [];
  });
  return { colorSet: settings.colorSet, tableByProduct: Object.fromEntries(entries) };
}

/** Storm-relative velocity follows velocity unless it has an entry of its own. */
export function getProductEntry<Value>(
  valueByProduct: Partial<Record<BuiltInProduct, Value>>,
  product: BuiltInProduct,
): Value | undefined {
  return valueByProduct[product] ?? (product === 'SRV' ? valueByProduct.VEL : undefined);
}

export function selectColorTable(
  { colorSet, tableByProduct }: ViewColors,
  product: Product,
  scheme: ColorScheme,
): ColorTable {
  if (isCustomProduct(product)) return product.colorTable;
  return getProductEntry(tableByProduct, product) ?? getColorTable(product, colorSet, scheme);
}
