import { MAX_MOMENT_COUNT, type MomentText, type SavedMoment } from '@tornado/model/saved-moment';
import { momentViewSchema } from '@tornado/model/saved-moment-bundle';

import type { Storage } from '../../services/database';
import { getSweepKey, LIBRARY_SCHEMA } from './library-schema';

export class LibraryFullError extends Error {
  override readonly name = 'LibraryFullError';
}

interface MomentFiles {
  /** A data URI, or empty if the thumbnail could not be drawn. */
  thumbnailUri: string;
  bundle: Uint8Array;
}

export function createMomentStore(storage: Storage) {
  const database = storage.getDatabase(LIBRARY_SCHEMA);

  async function getFile<Value>(column: 'thumbnail_uri' | 'bundle', momentId: string) {
    const [row] = await database.getRows<{ value: Value }>(
      `SELECT ${column} AS value FROM moment_files WHERE moment_id = ?`,
      [momentId],
    );
    if (!row) throw new Error(`No moment with id ${momentId}`);
    return row.value;
  }

  return {
    /** Newest first. */
    async listMoments(): Promise<SavedMoment[]> {
      const rows = await database.getRows<Omit<SavedMoment, 'view'> & { viewJson: string }>(
        `SELECT id, title, note, view_json AS viewJson, created_at_ms AS createdAtMs
         FROM moments ORDER BY rowid DESC`,
      );
      return rows.map(({ viewJson, ...row }) => ({
        ...row,
        view: momentViewSchema.parse(JSON.parse(viewJson)),
      }));
    },

    getThumbnailUri: (momentId: string) => getFile<string>('thumbnail_uri', momentId),
    getBundle: (momentId: string) => getFile<Uint8Array>('bundle', momentId),

    /** Rejects with `LibraryFullError` at the limit. */
    addMoment: ({ id, title, note, view, createdAtMs }: SavedMoment, files: MomentFiles) =>
      database.runTransaction(async (transaction) => {
        const insertedRowCount = await transaction.runStatement(
          'INSERT INTO moments SELECT ?, ?, ?, ?, ?, ? WHERE (SELECT count(*) FROM moments) < ?',
          [id, title, note, JSON.stringify(view), createdAtMs, getSweepKey(view), MAX_MOMENT_COUNT],
        );
        if (insertedRowCount === 0) {
          throw new LibraryFullError(`The library holds ${MAX_MOMENT_COUNT} moments`);
        }
        await transaction.runStatement('INSERT INTO moment_files VALUES (?, ?, ?)', [
          id,
          files.thumbnailUri,
          files.bundle,
        ]);
        await transaction.runStatement(
          'UPDATE shares SET moment_id = ? WHERE moment_id IS NULL AND sweep_key = ?',
          [id, getSweepKey(view)],
        );
      }),

    async updateText(momentId: string, { title, note }: MomentText): Promise<void> {
      await database.runStatement('UPDATE moments SET title = ?, note = ? WHERE id = ?', [
        title,
        note,
        momentId,
      ]);
    },

    /** Also marks the moment's shares as deleted, for `ShareQueue.sendDeletions`. */
    deleteMoment: (momentId: string) =>
      database.runTransaction(async (transaction) => {
        for (const statement of [
          'DELETE FROM share_files WHERE share_id IN (SELECT id FROM shares WHERE moment_id = ?)',
          'UPDATE shares SET is_deleted = 1 WHERE moment_id = ?',
          'DELETE FROM moment_files WHERE moment_id = ?',
          'DELETE FROM moments WHERE id = ?',
        ]) {
          await transaction.runStatement(statement, [momentId]);
        }
      }),
  };
}
