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

interface PickedFile {
  fileName: string;
  /** Known before the file is read, so that a huge one can be refused. */
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
  /** Frees the picker's copy. The user's file is not touched. */
  releaseFile(): void;
}

/** Opens the system's picker for a file of any type. Resolves to undefined if it is dismissed. */
export type PickFile = () => Promise<PickedFile | undefined>;
