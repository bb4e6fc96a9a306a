import {
  colorSettingsSchema,
  type ColorSettings,
  type SavedColorTable,
} from '@tornado/model/color-settings';
import type { ColorSet } from '@tornado/model/color-tables';
import type { BuiltInProduct } from '@tornado/model/product';

import type { KeyValueStore, StoredValue } from '../../services/key-value-store';

/** One value, so that a table and its assignments are written together. */
export const COLOR_SETTINGS: StoredValue<ColorSettings> = {
  key: 'color-settings',
  schema: colorSettingsSchema,
  defaultValue: { colorSet: 'default', savedTables: [], colorTableByProduct: {} },
};

/** A change takes effect at once, and rejects if it is invalid or cannot be written. */
export interface ColorStore {
  getSettings: () => ColorSettings;
  selectColorSet: (colorSet: ColorSet) => Promise<void>;
  /** Adds the table, or replaces the one with its id. `isAssigned` also assigns it to its product. */
  saveTable: (savedTable: SavedColorTable, options?: { isAssigned: boolean }) => Promise<void>;
  /** The products that used the table return to the built-in set. */
  deleteTable: (tableId: string) => Promise<void>;
  /** A null `tableId` removes the assignment. */
  assignTable: (product: BuiltInProduct, tableId: string | null) => Promise<void>;
}

export function createColorStore(keyValueStore: KeyValueStore): ColorStore {
  const getSettings = () => keyValueStore.getValue(COLOR_SETTINGS);

  async function updateSettings(changes: Partial<ColorSettings>) {
    const settings = { ...getSettings(), ...changes };
    // An invalid value would read as the default at the next launch, losing every table.
    colorSettingsSchema.parse(settings);
    await keyValueStore.setValue(COLOR_SETTINGS, settings);
  }

  function filterAssignments(isKept: (product: string, tableId: string) => boolean) {
    const entries = Object.entries(getSettings().colorTableByProduct);
    return Object.fromEntries(entries.filter((entry) => isKept(...entry)));
  }

  return {
    getSettings,
    selectColorSet: (colorSet) => updateSettings({ colorSet }),
    saveTable(savedTable, options) {
      const { savedTables, colorTableByProduct } = getSettings();
      return updateSettings({
        savedTables: [...savedTables.filter(({ id }) => id !== savedTable.id), savedTable],
        colorTableByProduct: options?.isAssigned
          ? { ...colorTableByProduct, [savedTable.product]: savedTable.id }
          : colorTableByProduct,
      });
    },
    deleteTable: (tableId) =>
      updateSettings({
        savedTables: getSettings().savedTables.filter(({ id }) => id !== tableId),
        colorTableByProduct: filterAssignments((_, assignedId) => assignedId !== tableId),
      }),
    assignTable(product, tableId) {
      const others = filterAssignments((assignedProduct) => assignedProduct !== product);
      return updateSettings({
        colorTableByProduct: tableId === null ? others : { ...others, [product]: tableId },
      });
    },
  };
}
