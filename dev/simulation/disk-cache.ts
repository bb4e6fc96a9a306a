import { hash, randomUUID } from 'node:crypto';
import { statSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** A directory that several processes can share. Past `maxBytes`, its oldest files are deleted. */
export function createDiskCache(directory: string, maxBytes: number) {
  async function evictOldestFiles(): Promise<void> {
    const files = (await readdir(directory)).flatMap((name) => {
      const filePath = path.join(directory, name);
      const stats = statSync(filePath, { throwIfNoEntry: false });
      return stats ? [{ filePath, stats }] : [];
    });
    files.sort((first, second) => second.stats.mtimeMs - first.stats.mtimeMs);

    let totalBytes = 0;
    for (const { filePath, stats } of files) {
      totalBytes += stats.size;
      if (totalBytes > maxBytes) await rm(filePath, { force: true });
    }
  }

  async function readOrCreate(
    key: string,
    createBytes: () => Promise<Uint8Array>,
  ): Promise<Uint8Array> {
    const filePath = path.join(directory, hash('sha256', key));
    const cachedBytes = await readFile(filePath).catch(() => null);
    if (cachedBytes) return cachedBytes;

    const bytes = await createBytes();
    // A rename is atomic, so no other process reads a partial file.
    const temporaryPath = `${filePath}.${randomUUID()}`;
    await mkdir(directory, { recursive: true });
    await writeFile(temporaryPath, bytes);
    await rename(temporaryPath, filePath);
    await evictOldestFiles();
    return bytes;
  }

  return { readOrCreate };
}
