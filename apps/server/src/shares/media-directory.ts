import { mkdir, mkdtemp, readdir, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';

import { shareIdSchema } from '@tornado/model/share-api';
import { MS_PER_HOUR } from '@tornado/model/units';

import { ApiError } from '../http/api-error.ts';

const DISK_FULL_CODES = ['ENOSPC', 'EDQUOT'];
const UPLOAD_PREFIX = 'upload-';
/** Longer than any upload may take. */
const MIN_ORPHAN_AGE_MS = MS_PER_HOUR;

function deleteDirectory(directoryPath: string): Promise<void> {
  return rm(directoryPath, { recursive: true, force: true });
}

/** One subdirectory for each share, named by its id, and one for each upload in progress. */
export class MediaDirectory {
  readonly #rootPath: string;

  constructor(rootPath: string) {
    this.#rootPath = path.resolve(rootPath);
  }

  /** Throws unless `shareId` is a UUID, so the result is always inside the root. */
  getSharePath(shareId: string): string {
    return path.join(this.#rootPath, shareIdSchema.parse(shareId));
  }

  async createRoot(): Promise<void> {
    await mkdir(this.#rootPath, { recursive: true });
  }

  /** Deletes whatever `storeUpload` does not publish. Rejects with 507 when the disk is full. */
  async runInUploadDirectory(storeUpload: (uploadPath: string) => Promise<void>): Promise<void> {
    try {
      const uploadPath = await mkdtemp(path.join(this.#rootPath, UPLOAD_PREFIX));
      await storeUpload(uploadPath).finally(() => deleteDirectory(uploadPath));
    } catch (cause) {
      const { code = '' } = cause as NodeJS.ErrnoException;
      if (!DISK_FULL_CODES.includes(code)) throw cause;
      const message = 'The disk of SHARE_MEDIA_DIRECTORY is full';
      throw new ApiError(507, { code: 'storage-full', message }, { cause });
    }
  }

  async publishUpload(uploadPath: string, shareId: string): Promise<void> {
    // An earlier attempt may have crashed between its rename and its commit.
    await this.deleteShareFiles(shareId);
    await rename(uploadPath, this.getSharePath(shareId));
  }

  deleteShareFiles(shareId: string): Promise<void> {
    return deleteDirectory(this.getSharePath(shareId));
  }

  /**
   * Deletes what a killed process left: old uploads, and old shares that are not in `shareIds`. Media
   * older than the database is kept, because it belongs to one that may yet be restored.
   */
  async deleteOrphans(shareIds: Set<string>, databaseCreationTimeMs: number): Promise<void> {
    for (const name of await readdir(this.#rootPath)) {
      const isOwnEntry = name.startsWith(UPLOAD_PREFIX) || shareIdSchema.safeParse(name).success;
      if (!isOwnEntry || shareIds.has(name)) continue;
      const entryPath = path.join(this.#rootPath, name);
      const stats = await stat(entryPath).catch(() => undefined);
      if (!stats || stats.mtimeMs < databaseCreationTimeMs) continue;
      // File times follow the system's clock, not the injected one.
      if (Date.now() - stats.mtimeMs > MIN_ORPHAN_AGE_MS) await deleteDirectory(entryPath);
    }
  }
}
