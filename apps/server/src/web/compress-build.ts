// The last step of `npm run build`: writes a Brotli and a gzip copy beside each compressible file.
import { globSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

import { DEFAULT_BUILD_DIRECTORY } from './settings.ts';

const EXCLUDED_PATTERNS = ['**/*.{png,jpg,br,gz}', 'index.html'];
/** Quality 11 makes the files a tenth smaller and takes 15 times as long. */
const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

async function compressFile(filePath: string): Promise<void> {
  const bytes = await readFile(filePath);
  await writeFile(`${filePath}.br`, await promisify(brotliCompress)(bytes, BROTLI_OPTIONS));
  await writeFile(`${filePath}.gz`, await promisify(gzip)(bytes));
}

const files = globSync('**', {
  cwd: DEFAULT_BUILD_DIRECTORY,
  exclude: EXCLUDED_PATTERNS,
  withFileTypes: true,
}).filter((entry) => entry.isFile());
await Promise.all(files.map(({ parentPath, name }) => compressFile(path.join(parentPath, name))));
console.log(`Compressed ${files.length} files in ${DEFAULT_BUILD_DIRECTORY}`);
