import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { SHARE_PART_NAMES, SHARE_PARTS } from '@tornado/model/share-api';

import type { ShareStore } from '../src/services/share-store';

/** Keeps each share in `documentsDirectory`, and returns a `file://` URL as its link. */
export function createLocalShareStore(documentsDirectory: string): ShareStore {
  return {
    async uploadShare(shareId, { files, onProgress }) {
      const directory = path.join(documentsDirectory, shareId);
      await mkdir(directory, { recursive: true });
      for (const partName of SHARE_PART_NAMES) {
        const bytes = files[partName];
        if (bytes) await writeFile(path.join(directory, SHARE_PARTS[partName].fileName), bytes);
      }
      onProgress(1);
      return pathToFileURL(directory).href;
    },
    deleteShare: (shareId) =>
      rm(path.join(documentsDirectory, shareId), { recursive: true, force: true }),
  };
}
