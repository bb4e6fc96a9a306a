import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { enforceLimit, MAX_VOLUME_BYTES } from '@tornado/formats/level2/limits';
import { FormatError } from '@tornado/model/problem';

/** Any prefix, the start time, the chunk number, and S, I or E for start, intermediate or end. */
const CHUNK_NAME_PATTERN = /^[\w-]*(\d{8}-\d{6})-\d{3}-[SIE]$/;

/** In scan order. Other entries of the directory are ignored. */
function listChunkPaths(directory: string): string[] {
  const matches = readdirSync(directory)
    .sort()
    .map((name) => CHUNK_NAME_PATTERN.exec(name))
    .filter((match) => match !== null);
  if (matches.length === 0) {
    throw new FormatError('The directory holds no chunk with a name like 20240401-214657-001-S');
  }
  const startTimes = [...new Set(matches.map(([, startTime]) => startTime))];
  if (startTimes.length > 1) {
    throw new FormatError(
      `The directory holds chunks of several volumes: ${startTimes.join(', ')}`,
    );
  }
  return matches.map(([name]) => path.join(directory, name));
}

/** Reads a file, or joins a directory of real-time Level II chunks. */
export function readFileOrChunks(inputPath: string): Buffer {
  const filePaths = statSync(inputPath).isDirectory() ? listChunkPaths(inputPath) : [inputPath];
  const byteCount = filePaths.reduce((sum, filePath) => sum + statSync(filePath).size, 0);
  enforceLimit(byteCount, MAX_VOLUME_BYTES, 'bytes');
  return Buffer.concat(filePaths.map((filePath) => readFileSync(filePath)));
}
