import type { FileContent } from './file-types';

/** The system's share sheet and clipboard. Dismissing the sheet is not an error. */
export interface SystemShare {
  /** Absent in browsers without a share sheet. */
  shareLink?: (url: string, title: string) => Promise<void>;
  /** A browser without a share sheet downloads the file. */
  shareFile: (content: FileContent) => Promise<void>;
  copyText: (text: string) => Promise<void>;
}
