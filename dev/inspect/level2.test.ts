import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { beforeEach, describe, expect, test } from 'vitest';

import { createSmallVolume } from '../simulation/small-volume.ts';
import { inspectPath } from './inspectors.ts';

const { header, compressedRecords } = await createSmallVolume();
let directory: string;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'inspect-'));
  return () => rmSync(directory, { recursive: true });
});

const writeFile = (name: string, content) => writeFileSync(path.join(directory, name), content);

describe('a directory of chunks', () => {
  beforeEach(() => {
    const [metadataRecord, ...records] = compressedRecords;
    writeFile('20260512-220000-001-S', Buffer.concat([header, metadataRecord]));
    records.forEach((record, index) =>
      writeFile(`20260512-220000-${String(index + 2).padStart(3, '0')}-I`, record),
    );
  });

  test('reads the same with stray entries', async () => {
    const { sweeps } = await inspectPath(directory, false);
    writeFile('00-notes.txt', 'Downloaded on Tuesday');
    writeFile('20260512-220000-002-I (1)', compressedRecords[1]);
    mkdirSync(path.join(directory, 'plots'));

    expect(await inspectPath(directory, false)).toMatchObject({ sweeps, problems: [] });
  });

  test('reports the radials of a missing chunk', async () => {
    rmSync(path.join(directory, '20260512-220000-003-I'));

    expect((await inspectPath(directory, false)).problems).toEqual([
      { code: 'missing-radials', message: 'Elevation 1 lacks 120 of 720 radials' },
    ]);
  });

  test('reports a missing chunk at the end of a sweep', async () => {
    rmSync(path.join(directory, '20260512-220000-007-I'));

    expect((await inspectPath(directory, false)).problems).toEqual([
      { code: 'missing-radials', message: 'Elevation 1 ends early, at radial 600' },
    ]);
  });

  test('is refused when it mixes two volumes', async () => {
    writeFile('20260512-220500-002-I', compressedRecords[1]);

    await expect(inspectPath(directory, false)).rejects.toThrow('chunks of several volumes');
  });
});

test('a directory without chunks is refused', async () => {
  await expect(inspectPath(directory, false)).rejects.toThrow('holds no chunk');
});

test('an oversized file is refused before it is read', async () => {
  writeFile('volume', header);
  const filePath = path.join(directory, 'volume');
  truncateSync(filePath, 2 ** 32);

  await expect(inspectPath(filePath, false)).rejects.toThrow('exceeds the limit');
});

test('an empty file, named relative to the caller, gets one line and exit status 1', () => {
  writeFile('empty', '');

  const result = spawnSync(process.execPath, [path.join(import.meta.dirname, 'main.ts'), 'empty'], {
    env: { INIT_CWD: directory },
    encoding: 'utf8',
  });

  expect(result).toMatchObject({ status: 1, stdout: '', stderr: 'The file is empty\n' });
});
