import { existsSync } from 'node:fs';
import path from 'node:path';

const recordingsDirectory = path.resolve(
  process.env.RECORDINGS_DIR ?? path.join(import.meta.dirname, '../../shared/data'),
);

export const hasRecordings = existsSync(recordingsDirectory);

/** Recordings are read in place and never copied into the repository. */
export function getRecordingPath(...segments: string[]): string {
  return path.join(recordingsDirectory, ...segments);
}
