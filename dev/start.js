// Plain JavaScript, so that a Node too old to run TypeScript can still say what is wrong.
import { readFileSync } from 'node:fs';

const requiredMajorVersion = parseInt(readFileSync(new URL('../.nvmrc', import.meta.url), 'utf8'));

if (parseInt(process.versions.node) === requiredMajorVersion) {
  await import('./main.ts');
} else {
  console.error(
    `This is Node ${process.versions.node}: switch to Node ${requiredMajorVersion} ` +
      '(with nvm, run "nvm install"), then run "npm ci" and try again.',
  );
  process.exitCode = 1;
}
