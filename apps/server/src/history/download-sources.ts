import { setTimeout as sleep } from 'node:timers/promises';
import { gunzipSync } from 'node:zlib';

import { parseDamageLines } from '@tornado/formats/history/damage-lines';
import { parseHurdat, parseHurdatListing } from '@tornado/formats/history/hurdat';
import { parseSpcTornadoes } from '@tornado/formats/history/spc-tornadoes';
import { parseStormEvents, parseStormEventsListing } from '@tornado/formats/history/storm-events';
import type { Clock } from '@tornado/model/clock';
import type {
  CountySegment,
  Cyclone,
  HistorySources,
  SurveyLine,
  TornadoRecord,
} from '@tornado/model/historic-records';
import type { Problem } from '@tornado/model/problem';
import { BYTES_PER_MB } from '@tornado/model/units';
import type { Logger } from 'pino';
import { z } from 'zod';

import type { HttpClient, RequestOptions } from '../upstream/http-client.ts';
import { UpstreamError } from '../upstream/upstream-error.ts';
import type { HistorySettings } from './settings.ts';

const OLDEST_SPC_EDITION_YEAR = 2023;
/** Routine use of the Damage Assessment Toolkit starts a little later than this. */
const FIRST_SURVEY_YEAR = 2010;
const SURVEY_PAGE_SIZE = 1000;
const MAX_SURVEY_PAGES = 20;
/** A year of Storm Events expands to about 70 MB. */
const MAX_STORM_EVENTS_BYTES = 256 * BYTES_PER_MB;

const featurePageSchema = z.object({ features: z.array(z.unknown()) });

/** Keeps each parsed file under its name until its version changes. This makes imports resumable. */
export interface SourceCache {
  getOrLoad<Item>(name: string, version: string, loadItems: () => Promise<Item[]>): Promise<Item[]>;
  /** The stored items of any version. Empty if the file was never loaded. */
  getStoredItems<Item>(name: string): Promise<Item[]>;
}

export interface DownloadContext {
  settings: HistorySettings;
  clock: Clock;
  httpClient: HttpClient;
  logger: Pick<Logger, 'info' | 'warn'>;
  sourceCache: SourceCache;
}

/** Makes one request at a time. Rejects if any source but the damage surveys fails. */
export async function downloadSources(context: DownloadContext): Promise<HistorySources> {
  return {
    spcTornadoes: await downloadSpcTornadoes(context),
    cyclones: await downloadCyclones(context),
    countySegments: await downloadCountySegments(context),
    surveyLines: await downloadSurveyLines(context),
  };
}

/** SPC has no listing, so the newest yearly edition is found by trying each in turn. */
export async function downloadSpcTornadoes(context: DownloadContext): Promise<TornadoRecord[]> {
  const { year: currentYear, month } = getToday(context.clock);
  for (let year = Math.max(currentYear - 1, OLDEST_SPC_EDITION_YEAR); ; year--) {
    const fileName = `1950-${year}_torn.csv.zip`;
    try {
      return await context.sourceCache.getOrLoad('spc', `${fileName} ${month}`, async () => {
        const bytes = await fetchBytes(context, `${context.settings.SPC_DATABASE_URL}/${fileName}`);
        return logProblems(context, fileName, parseSpcTornadoes(bytes));
      });
    } catch (error) {
      const isUnpublished = error instanceof UpstreamError && error.upstreamStatus === 404;
      if (!isUnpublished || year === OLDEST_SPC_EDITION_YEAR) throw error;
    }
  }
}

export async function downloadCyclones(context: DownloadContext): Promise<Cyclone[]> {
  const baseUrl = context.settings.HURDAT_URL;
  const cyclones: Cyclone[][] = [];
  for (const { basin, fileName } of await fetchListing(context, baseUrl, parseHurdatListing)) {
    cyclones.push(
      await context.sourceCache.getOrLoad(`hurdat-${basin}`, fileName, async () => {
        const bytes = await fetchBytes(context, `${baseUrl}/${fileName}`);
        return logProblems(context, fileName, parseHurdat(bytes.toString()));
      }),
    );
  }
  return cyclones.flat();
}

async function downloadCountySegments(context: DownloadContext): Promise<CountySegment[]> {
  const segments: CountySegment[][] = [];
  for (const { year, fileName } of await listStormEventFiles(context)) {
    segments.push(
      await context.sourceCache.getOrLoad(`storm-events-${year}`, fileName, () =>
        fetchCountySegments(context, fileName),
      ),
    );
  }
  return segments.flat();
}

export function listStormEventFiles(context: DownloadContext) {
  return fetchListing(context, context.settings.STORM_EVENTS_URL, parseStormEventsListing);
}

export async function fetchCountySegments(
  context: DownloadContext,
  fileName: string,
): Promise<CountySegment[]> {
  const bytes = await fetchBytes(context, `${context.settings.STORM_EVENTS_URL}/${fileName}`);
  const csvBytes = gunzipSync(bytes, { maxOutputLength: MAX_STORM_EVENTS_BYTES });
  return logProblems(context, fileName, parseStormEvents(csvBytes));
}

/**
 * Surveys of the last two years are still being edited. Older ones are fetched once a year. The
 * catalogue can be built without them, so a year that fails keeps its stored lines, if any.
 */
async function downloadSurveyLines(context: DownloadContext): Promise<SurveyLine[]> {
  const { clock, logger, sourceCache } = context;
  const today = getToday(clock);
  const lines: SurveyLine[][] = [];
  for (let year = FIRST_SURVEY_YEAR; year <= today.year; year++) {
    const version = year >= today.year - 1 ? today.date : String(today.year);
    const name = `damage-lines-${year}`;
    try {
      lines.push(await sourceCache.getOrLoad(name, version, () => fetchSurveyYear(context, year)));
    } catch (error) {
      logger.warn({ err: error }, `Could not download the damage lines of ${year}`);
      lines.push(await sourceCache.getStoredItems(name));
    }
  }
  return lines.flat();
}

export async function fetchSurveyYear(
  context: DownloadContext,
  year: number,
): Promise<SurveyLine[]> {
  const lines: SurveyLine[] = [];
  for (let pageIndex = 0; pageIndex < MAX_SURVEY_PAGES; pageIndex++) {
    const bytes = await fetchBytes(context, `${context.settings.DAMAGE_LINES_URL}/query`, {
      query: {
        where: `starttime >= DATE '${year}-01-01' AND starttime < DATE '${year + 1}-01-01'`,
        outFields: '*',
        orderByFields: 'objectid',
        resultOffset: pageIndex * SURVEY_PAGE_SIZE,
        resultRecordCount: SURVEY_PAGE_SIZE,
        f: 'geojson',
      },
    });
    const json: unknown = JSON.parse(bytes.toString());
    lines.push(...logProblems(context, `Damage lines of ${year}`, parseDamageLines(json)));
    if (featurePageSchema.parse(json).features.length < SURVEY_PAGE_SIZE) return lines;
  }
  throw new Error(`Damage lines of ${year} exceed ${MAX_SURVEY_PAGES} pages`);
}

async function fetchListing<File>(
  context: DownloadContext,
  baseUrl: string,
  parseListing: (html: string) => File[],
): Promise<File[]> {
  const files = parseListing((await fetchBytes(context, `${baseUrl}/`)).toString());
  if (files.length === 0) throw new Error(`The listing at ${baseUrl} names no data file`);
  return files;
}

async function fetchBytes(
  { settings, httpClient }: DownloadContext,
  url: string,
  options?: RequestOptions,
): Promise<Buffer> {
  await sleep(settings.HISTORY_REQUEST_INTERVAL_MS);
  return httpClient.getBytes(url, options);
}

function logProblems<Item>(
  { logger }: DownloadContext,
  sourceName: string,
  { items, problems }: { items: Item[]; problems: Problem[] },
): Item[] {
  if (problems[0])
    logger.info(`${sourceName}: skipped ${problems.length} rows. ${problems[0].message}`);
  return items;
}

function getToday(clock: Clock) {
  const date = new Date(clock.getTimeMs()).toISOString().slice(0, 10);
  return { date, month: date.slice(0, 7), year: Number(date.slice(0, 4)) };
}
