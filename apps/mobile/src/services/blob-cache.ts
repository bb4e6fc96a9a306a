import type { Clock } from '@tornado/model/clock';

import type { Storage } from './database';

// Sizes and access times are kept apart from the bytes, so that touching or summing them does not
// rewrite or read any blob.
const BLOB_CACHE_SCHEMA = {
  feature: 'blob-cache',
  migrations: [
    `CREATE TABLE cache_entries (
       id INTEGER PRIMARY KEY,
       namespace TEXT NOT NULL,
       key TEXT NOT NULL,
       byte_count INTEGER NOT NULL,
       stored_at_ms INTEGER NOT NULL,
       used_at_ms INTEGER NOT NULL,
       UNIQUE (namespace, key)
     );
     CREATE TABLE cache_blobs (id INTEGER PRIMARY KEY, bytes BLOB);
     CREATE TRIGGER delete_cache_blob AFTER DELETE ON cache_entries
     BEGIN DELETE FROM cache_blobs WHERE id = OLD.id; END;`,
  ],
};

/** Counted for every entry, so that empty blobs are bounded too. */
const ENTRY_OVERHEAD_BYTES = 1024;

const EVICT_SQL = `
  DELETE FROM cache_entries WHERE id IN (
    SELECT id FROM (
      SELECT id, SUM(byte_count) OVER (ORDER BY used_at_ms DESC, id DESC) AS running_total
      FROM cache_entries WHERE namespace = ?
    ) WHERE running_total > ?
  )`;

interface CachedBlob {
  bytes: Uint8Array;
  storedAtMs: number;
}

/** No method rejects: with a full or failing disk, the cache only misses. */
export interface BlobCache {
  getBlob(key: string): Promise<CachedBlob | undefined>;
  putBlob(key: string, bytes: Uint8Array): Promise<void>;
  listKeys(): Promise<string[]>;
}

/** A persistent cache that evicts the least recently used blobs of `namespace` past `maxBytes`. */
export function createBlobCache(
  { storage, clock }: { storage: Storage; clock: Clock },
  namespace: string,
  maxBytes: number,
): BlobCache {
  // A queue for each namespace, so that a read does not wait for another namespace's backlog.
  const database = storage.getDatabase(BLOB_CACHE_SCHEMA, `blob-cache/${namespace}`);

  async function readBlob(key: string): Promise<CachedBlob | undefined> {
    const [row] = await database.getRows<{
      id: number;
      bytes: Uint8Array | null;
      storedAtMs: number;
    }>(
      `SELECT id, bytes, stored_at_ms AS storedAtMs FROM cache_entries JOIN cache_blobs USING (id)
       WHERE namespace = ? AND key = ?`,
      [namespace, key],
    );
    if (!row) return undefined;
    await database
      .runStatement('UPDATE cache_entries SET used_at_ms = ? WHERE id = ?', [
        clock.getTimeMs(),
        row.id,
      ])
      .catch(() => undefined);
    // SQLite drivers may bind an empty blob as NULL.
    return { bytes: row.bytes ?? new Uint8Array(), storedAtMs: row.storedAtMs };
  }

  function writeBlob(key: string, bytes: Uint8Array): Promise<void> {
    const byteCount = bytes.length + ENTRY_OVERHEAD_BYTES;
    const timeMs = clock.getTimeMs();
    return database.runTransaction(async (transaction) => {
      await transaction.runStatement('DELETE FROM cache_entries WHERE namespace = ? AND key = ?', [
        namespace,
        key,
      ]);
      if (byteCount > maxBytes) return;
      await transaction.runStatement(
        `INSERT INTO cache_entries (namespace, key, byte_count, stored_at_ms, used_at_ms)
         VALUES (?, ?, ?, ?, ?)`,
        [namespace, key, byteCount, timeMs, timeMs],
      );
      await transaction.runStatement('INSERT INTO cache_blobs VALUES (last_insert_rowid(), ?)', [
        bytes,
      ]);
      await transaction.runStatement(EVICT_SQL, [namespace, maxBytes]);
    });
  }

  async function readKeys(): Promise<string[]> {
    const rows = await database.getRows<{ key: string }>(
      'SELECT key FROM cache_entries WHERE namespace = ?',
      [namespace],
    );
    return rows.map(({ key }) => key);
  }

  return {
    listKeys: () => readKeys().catch(() => []),
    getBlob: (key) => readBlob(key).catch(() => undefined),
    putBlob: (key, bytes) => writeBlob(key, bytes).catch(() => undefined),
  };
}
