import type { MomentView } from '@tornado/model/saved-moment';
import type { ShareFiles, ShareKind } from '@tornado/model/share-api';
import { MS_PER_MINUTE } from '@tornado/model/units';
import { createStore } from 'zustand/vanilla';

import type { Services } from '../../services/services';
import { getSweepKey, LIBRARY_SCHEMA } from '../library/library-schema';

const SLOW_UPLOAD_MS = MS_PER_MINUTE;

interface ShareRecord {
  id: string;
  savedMomentId: string | null;
  kind: ShareKind;
  title: string;
  /** Null until the upload has completed. */
  remoteUrl: string | null;
  createdAtMs: number;
}

interface UploadState {
  status: 'pending' | 'uploading' | 'done' | 'failed';
  /** From 0 to 1. */
  progress?: number;
  isSlow?: boolean;
  error?: unknown;
}

export type ShareItem = ShareRecord & UploadState;

/** A share that has no URL and no upload in this run of the app was interrupted. */
export function getShareItem(record: ShareRecord, upload: UploadState | undefined): ShareItem {
  if (record.remoteUrl) return { ...record, status: 'done' };
  return { ...record, status: 'failed', ...upload };
}

export type ShareQueue = ReturnType<typeof createShareQueue>;

/** Keeps each share's files until they are uploaded, and each deletion until it is confirmed. */
export function createShareQueue(
  { storage, shareStore }: Pick<Services, 'storage' | 'shareStore'>,
  onRecordsChanged: () => Promise<void>,
) {
  const database = storage.getDatabase(LIBRARY_SCHEMA);
  const uploads = createStore<Record<string, UploadState>>(() => ({}));
  const controllers = new Map<string, AbortController>();

  async function getFiles(shareId: string): Promise<ShareFiles> {
    const [row] = await database.getRows<Omit<ShareFiles, 'video'> & { video: Uint8Array | null }>(
      'SELECT bundle, image, video FROM share_files WHERE share_id = ?',
      [shareId],
    );
    if (!row) throw new Error(`No local files for share ${shareId}`);
    return { ...row, video: row.video ?? undefined };
  }

  function updateAndDeleteFiles(
    shareId: string,
    column: 'remote_url' | 'is_deleted',
    value: string | number,
  ) {
    return database.runTransaction(async (transaction) => {
      await transaction.runStatement('DELETE FROM share_files WHERE share_id = ?', [shareId]);
      await transaction.runStatement(`UPDATE shares SET ${column} = ? WHERE id = ?`, [
        value,
        shareId,
      ]);
    });
  }

  /** Resolves to the link, or to null after a failure, which `uploads` then holds. */
  async function uploadShare({ id, title }: ShareRecord): Promise<string | null> {
    if (controllers.has(id)) return null;
    const controller = new AbortController();
    controllers.set(id, controller);
    const updateUpload = (changes: Partial<UploadState>) =>
      uploads.setState((state) => ({ [id]: { status: 'uploading', ...state[id], ...changes } }));
    const slowTimer = setTimeout(() => updateUpload({ isSlow: true }), SLOW_UPLOAD_MS);
    uploads.setState({ [id]: { status: 'uploading' } });

    try {
      const url = await shareStore.uploadShare(id, {
        title,
        files: await getFiles(id),
        signal: controller.signal,
        onProgress: (progress) => updateUpload({ progress }),
      });
      await updateAndDeleteFiles(id, 'remote_url', url);
      await onRecordsChanged();
      return url;
    } catch (error) {
      updateUpload({ status: 'failed', error });
      return null;
    } finally {
      clearTimeout(slowTimer);
      controllers.delete(id);
    }
  }

  async function listPendingDeletions(): Promise<string[]> {
    const rows = await database.getRows<{ id: string }>('SELECT id FROM shares WHERE is_deleted');
    return rows.map(({ id }) => id);
  }

  /** A deletion that fails stays pending for the next call. */
  async function sendDeletions(): Promise<void> {
    const shareIds = await listPendingDeletions();
    if (shareIds.length === 0) return;
    await Promise.allSettled(
      shareIds.map(async (shareId) => {
        controllers.get(shareId)?.abort();
        await shareStore.deleteShare(shareId);
        await database.runStatement('DELETE FROM shares WHERE id = ?', [shareId]);
      }),
    );
    await onRecordsChanged();
  }

  return {
    uploads,
    getFiles,
    uploadShare,
    listPendingDeletions,
    sendDeletions,

    /** Newest first. */
    listShares: () =>
      database.getRows<ShareRecord>(
        `SELECT id, moment_id AS savedMomentId, kind, title, remote_url AS remoteUrl,
                created_at_ms AS createdAtMs
         FROM shares WHERE NOT is_deleted ORDER BY rowid DESC`,
      ),

    /** Without `savedMomentId`, the share belongs to the newest moment of the same sweep, if any. */
    async addShare(
      record: ShareRecord,
      view: MomentView,
      { bundle, image, video }: ShareFiles,
    ): Promise<void> {
      const { id, savedMomentId, kind, title, createdAtMs } = record;
      const sweepKey = getSweepKey(view);
      await database.runTransaction(async (transaction) => {
        await transaction.runStatement(
          `INSERT INTO shares (id, kind, title, created_at_ms, sweep_key, moment_id)
           VALUES (?, ?, ?, ?, ?,
             coalesce(?, (SELECT id FROM moments WHERE sweep_key = ? ORDER BY rowid DESC)))`,
          [id, kind, title, createdAtMs, sweepKey, savedMomentId, sweepKey],
        );
        const fileValues = [id, bundle, image, video ?? null];
        await transaction.runStatement('INSERT INTO share_files VALUES (?, ?, ?, ?)', fileValues);
      });
      uploads.setState({ [id]: { status: 'pending' } });
      await onRecordsChanged();
    },

    async deleteShare(shareId: string): Promise<void> {
      await updateAndDeleteFiles(shareId, 'is_deleted', 1);
      await onRecordsChanged();
      await sendDeletions();
    },
  };
}
