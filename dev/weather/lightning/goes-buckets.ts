import { readdirSync, statSync } from 'node:fs';
import { readFile } from 'node:fs/promises';

import { GLM_FILE_DURATION_MS, listPeriodStarts, type Flash } from '@tornado/model/lightning';
import type { RadarSite } from '@tornado/model/site';
import { findSite } from '@tornado/model/sites';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_SECOND } from '@tornado/model/units';
import type { FastifyInstance } from 'fastify';

import type { AlertSources } from '../alerts/nws-api.ts';
import { parseLevel2Prefix } from '../level2-key.ts';
import { isNearRecordedDay } from '../recorded-volumes.ts';
import { registerBucket, type BucketObject } from '../s3-bucket.ts';
import { getRecordingPath, hasRecordings } from '../../recordings.ts';
import { writeGlmFile } from './glm-writer.ts';
import { simulateFlashes } from './simulated-flashes.ts';

export const GOES_BUCKET_PATH = '/goes';

const SATELLITE_NUMBERS = [16, 17, 18, 19];
const PUBLICATION_DELAY_MS = 40 * MS_PER_SECOND;
const NOMINAL_FILE_BYTES = 10_000;
const HOUR_PREFIX_PATTERN = /^(GLM-L2-LCFA\/(\d{4})\/(\d{3}))\/(\d\d)\//;

/** The flashes of the file that starts at `startTimeMs`. */
type FlashSource = (startTimeMs: number) => Flash[];

/**
 * NOAA's GOES buckets. Every satellite reports every simulated flash, as where real views overlap.
 * A day with recorded lightning or radar gets no simulated files.
 */
export function registerGoesBuckets(
  app: FastifyInstance,
  { clock, simulator, watchedSites }: AlertSources,
) {
  let getAddedFlashes: FlashSource = () => [];
  // Archived storms are simulated for the sites whose scans of that day have been listed.
  const listedSitesByDay = new Map<number, Set<RadarSite>>();
  app.addHook<{ Querystring: { prefix?: string } }>('onRequest', ({ query }, _reply, done) => {
    const siteDay = parseLevel2Prefix(query.prefix ?? '');
    const site = siteDay && findSite(siteDay.siteId);
    if (site) {
      const sites = listedSitesByDay.get(siteDay.dayStartMs) ?? new Set();
      listedSitesByDay.set(siteDay.dayStartMs, sites.add(site));
    }
    done();
  });

  function listFlashes(startTimeMs: number): Flash[] {
    const listedSites = listedSitesByDay.get(startTimeMs - (startTimeMs % MS_PER_DAY)) ?? [];
    const liveSites = clock.getTimeMs() - startTimeMs < MS_PER_DAY ? watchedSites.listSites() : [];
    return [...new Set([...listedSites, ...liveSites])].flatMap((site) =>
      simulateFlashes(simulator.getScene(site, startTimeMs), startTimeMs),
    );
  }

  function listObjects(satelliteNumber: number, prefix: string): BucketObject[] {
    const [, dayPrefix, year, day, hour] = HOUR_PREFIX_PATTERN.exec(prefix) ?? [];
    if (!dayPrefix) return [];
    const hourStartMs = Date.UTC(Number(year), 0, Number(day), Number(hour));
    const recordedObjects = listRecordedObjects().filter(({ key }) => key.startsWith(dayPrefix));
    if (recordedObjects.length > 0 || isNearRecordedDay(hourStartMs)) {
      return recordedObjects.filter(({ key }) => key.includes(`_G${satelliteNumber}_`));
    }
    return listPeriodStarts(hourStartMs, hourStartMs + MS_PER_HOUR, GLM_FILE_DURATION_MS)
      .map((startTimeMs) => ({
        key: getKey(formatFileName(satelliteNumber, startTimeMs)),
        lastModifiedMs: startTimeMs + PUBLICATION_DELAY_MS,
        sizeBytes: NOMINAL_FILE_BYTES,
        readBody: () =>
          writeGlmFile([...listFlashes(startTimeMs), ...getAddedFlashes(startTimeMs)], startTimeMs),
      }))
      .filter(({ lastModifiedMs }) => lastModifiedMs <= clock.getTimeMs());
  }

  for (const number of SATELLITE_NUMBERS) {
    registerBucket(app, `${GOES_BUCKET_PATH}${number}`, {
      name: `noaa-goes${number}`,
      listObjects: (prefix) => listObjects(number, prefix),
    });
  }

  return { setAddedFlashes: (source: FlashSource) => void (getAddedFlashes = source) };
}

function listRecordedObjects(): BucketObject[] {
  if (!hasRecordings) return [];
  return readdirSync(getRecordingPath('feeds/lightning'))
    .filter((fileName) => fileName.endsWith('.nc'))
    .map((fileName) => {
      const filePath = getRecordingPath('feeds/lightning', fileName);
      const { size, mtimeMs } = statSync(filePath);
      return {
        key: getKey(fileName),
        lastModifiedMs: mtimeMs,
        sizeBytes: size,
        readBody: () => readFile(filePath),
      };
    });
}

function getKey(fileName: string): string {
  return fileName.replace(/^.*_s(\d{4})(\d{3})(\d\d)/, 'GLM-L2-LCFA/$1/$2/$3/$&');
}

function formatFileName(satelliteNumber: number, startTimeMs: number): string {
  const start = formatFileTime(startTimeMs);
  const end = formatFileTime(startTimeMs + GLM_FILE_DURATION_MS);
  return `OR_GLM-L2-LCFA_G${satelliteNumber}_s${start}_e${end}_c${end}.nc`;
}

/** Year, day of the year, HHMMSS and tenths of a second. */
function formatFileTime(timeMs: number): string {
  const date = new Date(timeMs);
  const dayOfYear = Math.floor((timeMs - Date.UTC(date.getUTCFullYear(), 0, 0)) / MS_PER_DAY);
  const time = date.toISOString().slice(11, 21).replace(/\D/g, '');
  return `${date.getUTCFullYear()}${String(dayOfYear).padStart(3, '0')}${time}`;
}
