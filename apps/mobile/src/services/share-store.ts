import type { ShareFiles } from '@tornado/model/share-api';

export interface ShareUpload {
  title: string;
  files: ShareFiles;
  signal: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onProgress: (progress: number) => void;
}

/** Where shared media is published. Both operations are idempotent. */
export interface ShareStore {
  /** Returns the share's link. */
  uploadShare(shareId: string, upload: ShareUpload): Promise<string>;
  deleteShare(shareId: string): Promise<void>;
}
