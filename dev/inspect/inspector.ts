export interface InspectRequest {
  inputPath: string;
  bytes: Buffer;
  /** The `--gates` flag: include the value of every gate. */
  includesGates: boolean;
}

/** Describes one kind of file. */
export interface Inspector {
  /** The kind of file, for the error message about an unsupported one. */
  formatName: string;
  canInspect: (request: InspectRequest) => boolean;
  /** Returns the JSON document to print, or throws when the file is unreadable. */
  inspect: (request: InspectRequest) => object | Promise<object>;
}
