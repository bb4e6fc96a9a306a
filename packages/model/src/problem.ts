/** A recoverable fault in an input: the parser skipped that part and kept the rest. */
export interface Problem {
  /** A stable kebab-case identifier, such as `truncated-record`. */
  code: string;
  message: string;
}

/** Thrown when nothing in an input can be used: it is empty, another format, or over a limit. */
export class FormatError extends Error {
  override name = 'FormatError';
}
