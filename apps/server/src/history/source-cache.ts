import { gunzipSync, gzipSync } from 'node:zlib';

import type { Database } from '../database/connection.ts';
import type { SourceCache } from './download-sources.ts';
import { getHistoryDatabase } from './tables.ts';

/** Increment when a parser's output changes, so that every file is downloaded again. */
const PARSER_VERSION = 1;

export function createSourceCache(database: Database): SourceCache {
  const tables = getHistoryDatabase(database);
  return {
    async getOrLoad<Item>(name: string, fileVersion: string, loadItems: () => Promise<Item[]>) {
      const version = `${PARSER_VERSION} ${fileVersion}`;
      const row = await tables
        .selectFrom('historySources')
        .select('gzippedItems')
        .where('name', '=', name)
        .where('version', '=', version)
        .executeTakeFirst();
      if (row) return JSON.parse(gunzipSync(row.gzippedItems).toString()) as Item[];

      const items = await loadItems();
      const values = { name, version, gzippedItems: gzipSync(JSON.stringify(items)) };
      await tables
        .insertInto('historySources')
        .values(values)
        .onConflict((conflict) => conflict.column('name').doUpdateSet(values))
        .execute();
      return items;
    },
  };
}
