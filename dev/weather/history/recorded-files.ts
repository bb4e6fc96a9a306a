import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import { parse } from 'csv-parse/sync';

import { getRecordingPath } from '../../recordings.ts';

export type CsvRow = Partial<Record<string, string>>;

export function readHistoryFile(relativePath: string): Buffer {
  const bytes = readFileSync(getRecordingPath('history', relativePath));
  return relativePath.endsWith('.gz') ? gunzipSync(bytes) : bytes;
}

export function readHistoryCsv(relativePath: string): CsvRow[] {
  return parse<CsvRow>(readHistoryFile(relativePath), { columns: true, bom: true });
}
