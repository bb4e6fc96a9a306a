import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

/** Reads a file, or joins a directory of real-time Level II chunks in name order. */
export function readFileOrChunks(inputPath: string): Buffer {
  if (!statSync(inputPath).isDirectory()) return readFileSync(inputPath);

  const chunkNames = readdirSync(inputPath).filter((fileName) => !fileName.startsWith('.'));
  return Buffer.concat(
    chunkNames.sort().map((chunkName) => readFileSync(path.join(inputPath, chunkName))),
  );
}
