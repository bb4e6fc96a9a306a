// The last step of `npm run build`: writes a Brotli and a gzip copy beside each compressible file.
import { globSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

import { DEFAULT_BUILD_DIRECTORY } from './settings.ts';

const EXCLUDED_PATTERNS = ['**/*.{png,jpg,br,gz}', 'index.html'];

async function compressFile(filePath: string): Promise<void> {
  const bytes = await readFile(filePath);
  await writeFile(`${filePath}.br`, await promisify(brotliCompress)(bytes));
  await writeFile(`${filePath}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

const files = globSync('**', {
  cwd: DEFAULT_BUILD_DIRECTORY,
  exclude: EXCLUDED_PATTERNS,
  withFileTypes: true,
}).filter((entry) => entry.isFile());
await Promise.all(files.map(({ parentPath, name }) => compressFile(path.join(parentPath, name))));
console.log(`Compressed ${files.length} files in ${DEFAULT_BUILD_DIRECTORY}`);
