// The HTML index of a product directory on the NWS file server. A row reads:
// <a href="sn.0042">sn.0042</a></td><td align="right">25-May-2026 01:08  </td>
import { FormatError } from '@tornado/model/problem';

const ROW = /href="(sn\.\d{4})">.{0,80}?(\d\d-[A-Z][a-z]{2}-\d{4} \d\d:\d\d)/g;

export interface DirectoryEntry {
  fileName: string;
  /** Rounded down to the minute. */
  modifiedTimeMs: number;
}

/** The numbered files, oldest first. Their numbers wrap around, so only the times give the order. */
export function parseDirectoryIndex(html: string): DirectoryEntry[] {
  const entries = [...html.matchAll(ROW)].map(([, fileName = '', modifiedTime = '']) => ({
    fileName,
    modifiedTimeMs: Date.parse(`${modifiedTime.replaceAll('-', ' ')} GMT`),
  }));
  if (entries.length === 0) throw new FormatError('The directory index lists no sn.NNNN file');
  const invalidEntry = entries.find(({ modifiedTimeMs }) => Number.isNaN(modifiedTimeMs));
  if (invalidEntry) {
    throw new FormatError(`The directory index has an invalid time for ${invalidEntry.fileName}`);
  }
  return entries.sort((first, second) => first.modifiedTimeMs - second.modifiedTimeMs);
}
