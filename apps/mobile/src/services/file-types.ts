export interface FileContent {
  fileName: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface TemporaryFile {
  uri: string;
  /** The value to append to a FormData that XMLHttpRequest sends. */
  formPart: Blob;
  deleteFile(): void;
}

export type CreateTemporaryFile = (content: FileContent) => Promise<TemporaryFile>;
