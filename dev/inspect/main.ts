// Prints what the product's own code reads from a file, as one JSON document.
import path from 'node:path';
import { parseArgs } from 'node:util';

import { inspectCatalogue } from './catalogue.ts';
import { inspectPath } from './inspectors.ts';

try {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { gates: { type: 'boolean', default: false } },
  });
  const [inputPath] = positionals;
  if (!inputPath || positionals.length > 1) {
    throw new Error('Usage: npm run -s inspect -- PATH [--gates]');
  }
  // npm runs scripts in the repository root, and passes the caller's directory in INIT_CWD.
  const absolutePath = path.resolve(process.env.INIT_CWD ?? '.', inputPath);
  const description =
    inputPath === 'catalogue' ? inspectCatalogue() : inspectPath(absolutePath, values.gates);
  console.log(JSON.stringify(await description));
} catch (error) {
  const message = error instanceof Error ? error.message : String(error);
  console.error(message.replaceAll(/\s*\n\s*/g, ' '));
  process.exitCode = 1;
}
