import { readdirSync, readFileSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { MS_PER_DAY } from '@tornado/model/units';

import { getRecordingPath, hasRecordings } from '../recordings.ts';
import { formatLevel2Key } from './level2-key.ts';
import { MOORE_VOLUME_OBJECT } from './moore-archive.ts';
import type { BucketObject } from './s3-bucket.ts';

export interface RecordedVolume extends BucketObject {
  startTimeMs: number;
}

/** The fields that we read from the summary that accompanies each recording. */
interface RecordingSummary {
  /** A file, or a directory of chunks, relative to the radar recordings. */
  file: string;
  bytes: number;
  gzip: boolean;
  /** The volume header's format name, such as `AR2V0006.244`; null in a lone chunk. */
  tape: string | null;
  site: string | null;
  headerTime: string;
  sweeps: { end: string }[];
}

let recordedVolumes: RecordedVolume[] | undefined;
let recordedDayNumbers: number[] | undefined;

/** Every recorded Level II volume, with `lastModifiedMs` at the end of its last sweep. */
export function getRecordedVolumes(): RecordedVolume[] {
  recordedVolumes ??= listRecordingPaths('radar/expected/level2')
    .map((summaryPath) => JSON.parse(readFileSync(summaryPath, 'utf8')) as RecordingSummary)
    .filter((summary) => summary.tape)
    .map(toRecordedVolume)
    .concat(hasRecordings ? [MOORE_VOLUME_OBJECT] : []);
  return recordedVolumes;
}

/** True on a UTC day with a radar recording from any site, and on the days before and after it. */
export function isNearRecordedDay(timeMs: number): boolean {
  recordedDayNumbers ??= [
    ...getRecordedVolumes().map(({ startTimeMs }) => startTimeMs),
    ...listRecordingPaths('radar/level3').map(parseFileNameDate),
  ].map(getDayNumber);
  return recordedDayNumbers.some((dayNumber) => Math.abs(dayNumber - getDayNumber(timeMs)) <= 1);
}

function getDayNumber(timeMs: number): number {
  return Math.floor(timeMs / MS_PER_DAY);
}

function listRecordingPaths(directory: string): string[] {
  if (!hasRecordings) return [];
  const names = readdirSync(getRecordingPath(directory), { recursive: true, encoding: 'utf8' });
  return names.map((name) => getRecordingPath(directory, name));
}

/** Returns NaN when the file name holds no date. */
function parseFileNameDate(filePath: string): number {
  const [, year, month, day] = /_(20\d\d)_?(\d\d)_?(\d\d)/.exec(path.basename(filePath)) ?? [];
  return Date.parse(`${year}-${month}-${day}T00:00Z`);
}

function toRecordedVolume(summary: RecordingSummary): RecordedVolume {
  const recordingPath = getRecordingPath('radar', summary.file);
  const isChunkDirectory = summary.file.startsWith('level2-chunks/');
  const startTimeMs = getKeyTimeMs(summary);
  const siteId = summary.site ?? path.basename(summary.file).slice(0, 4);
  return {
    key: formatLevel2Key(siteId, startTimeMs, getKeySuffix(summary)),
    startTimeMs,
    lastModifiedMs: Date.parse(summary.sweeps.at(-1)?.end ?? summary.headerTime),
    sizeBytes: summary.bytes,
    readBody: () => (isChunkDirectory ? joinChunks(recordingPath) : readFile(recordingPath)),
  };
}

/** A file that kept its bucket name keeps that time, which can differ from its header's. */
function getKeyTimeMs({ file, headerTime }: RecordingSummary): number {
  const namePattern = /^.*(\d{4})(\d\d)(\d\d)_(\d\d)(\d\d)(\d\d).*$/;
  const hasKeyTime = namePattern.test(file);
  return Date.parse(hasKeyTime ? file.replace(namePattern, '$1-$2-$3T$4:$5:$6Z') : headerTime);
}

/** Keys carry the format version from version 3 on. */
function getKeySuffix({ tape, gzip }: RecordingSummary): string {
  const version = /^AR2V00(0[3-9])/.exec(tape ?? '')?.[1];
  return (version ? `_V${version}` : '') + (gzip ? '.gz' : '');
}

async function joinChunks(directory: string): Promise<Buffer> {
  const chunkPaths = (await readdir(directory)).sort().map((name) => path.join(directory, name));
  return Buffer.concat(await Promise.all(chunkPaths.map((chunkPath) => readFile(chunkPath))));
}
