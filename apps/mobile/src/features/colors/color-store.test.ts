import { getViewColors, selectColorTable } from '@tornado/model/color-settings';
import { getColorTable } from '@tornado/model/color-tables';
import { beforeEach, expect, test } from 'vitest';

import { openMemoryConnection } from '../../../test/node-sqlite-connection';
import { createStorage } from '../../services/database';
import { createKeyValueStore } from '../../services/key-value-store';
import { createColorStore } from './color-store';
import { getPalFileName, getUnusedName } from './table-names';

const TABLE = {
  stops: [{ value: 0, color: '#123456FF' }],
  extendsBelow: true,
  rangeFoldedColor: '#000000FF',
};
const SAVED_TABLE = { id: 'a', name: 'Mine', product: 'VEL', table: TABLE };

let storage;
let store;
const selectTable = (product) =>
  selectColorTable(getViewColors(store.getSettings()), product, 'dark');

async function reopenStore() {
  const keyValueStore = createKeyValueStore(storage);
  await keyValueStore.loadValues();
  store = createColorStore(keyValueStore);
}

beforeEach(async () => {
  storage = createStorage(openMemoryConnection);
  await reopenStore();
  await store.saveTable(SAVED_TABLE, { isAssigned: true });
});

test('an assigned table survives a relaunch', async () => {
  await reopenStore();
  expect(selectTable('VEL')).toEqual(TABLE);
});

test('storm-relative velocity follows velocity', () => {
  expect(selectTable('SRV')).toBe(TABLE);
});

test('the built-in set colours only the products without a table', async () => {
  await store.selectColorSet('classic');
  expect([selectTable('REF'), selectTable('VEL')]).toEqual([
    getColorTable('REF', 'classic', 'dark'),
    TABLE,
  ]);
});

test('deleting a table removes its assignments', async () => {
  await store.assignTable('SRV', 'a');
  await store.deleteTable('a');
  expect(store.getSettings().colorTableByProduct).toEqual({});
});

test('an invalid table is refused and the stored ones are kept', async () => {
  const table = { ...TABLE, stops: [{ value: NaN, color: '#123456FF' }] };
  await expect(store.saveTable({ ...SAVED_TABLE, table })).rejects.toThrow();
  await reopenStore();
  expect(store.getSettings().savedTables).toEqual([SAVED_TABLE]);
});

test('a name in use gets a number', () => {
  expect(getUnusedName('Mine', [SAVED_TABLE])).toBe('Mine 2');
});

test('a name cannot leave the export directory', () => {
  expect(getPalFileName('../a/b: 100%')).toBe('a b 100.pal');
});
