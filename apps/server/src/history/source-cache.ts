import { gunzipSync, gzipSync } from 'node:zlib';

import type { Database } from '../database/connection.ts';
import type { SourceCache } from './download-sources.ts';
import { getHistoryDatabase } from './tables.ts';

/** Increment when a parser's output changes, so that every file is downloaded again. */
const PARSER_VERSION = 1;

export function createSourceCache(database: Database): SourceCache {
  const tables = getHistoryDatabase(database);
  const selectSource = (name: string) =>
    tables.selectFrom('historySources').select('gzippedItems').where('name', '=', name);

  return {
    async getOrLoad<Item>(name: string, fileVersion: string, loadItems: () => Promise<Item[]>) {
      const version = `${PARSER_VERSION} ${fileVersion}`;
      const row = await selectSource(name).where('version', '=', version).executeTakeFirst();
      if (row) return decodeItems<Item>(row.gzippedItems);

      const items = await loadItems();
      const values = { name, version, gzippedItems: gzipSync(JSON.stringify(items)) };
      await tables
        .insertInto('historySources')
        .values(values)
        .onConflict((conflict) => conflict.column('name').doUpdateSet(values))
        .execute();
      return items;
    },

    async getStoredItems<Item>(name: string) {
      const row = await selectSource(name).executeTakeFirst();
      return row ? decodeItems<Item>(row.gzippedItems) : [];
    },
  };
}

function decodeItems<Item>(gzippedItems: Uint8Array): Item[] {
  return JSON.parse(gunzipSync(gzippedItems).toString()) as Item[];
}
