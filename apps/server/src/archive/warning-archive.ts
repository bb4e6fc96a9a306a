import { deserialize, serialize } from 'node:v8';

import { joinWarningVersions } from '@tornado/formats/alerts/join-versions';
import {
  isWithinSpan,
  WARNING_ARCHIVE_START_MS,
  type SiteSpan,
  type TimeSpan,
} from '@tornado/model/archive-api';
import { MAX_RADAR_RANGE_M } from '@tornado/model/patch-window';
import { findSite } from '@tornado/model/sites';
import { REPORT_DISPLAY_DURATION_MS, type StormReport } from '@tornado/model/storm-report';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@tornado/model/units';
import type { Warning } from '@tornado/model/warning';
import { getPathBounds, isInsideBounds } from '@tornado/science/catalogue/path-geometry';
import { doPolygonsIntersectBounds } from '@tornado/science/polygons';
import PQueue from 'p-queue';

import type { ServerContext } from '../context.ts';
import { BusyError } from '../http/busy-error.ts';
import { fetchStormReports } from '../reports/report-feed.ts';
import { fetchNationalWarnings } from './iem-warning-client.ts';
import { fetchWatchesAt } from './iem-watch-client.ts';

/** IEM is a university's service. */
const MAX_CONCURRENT_REQUESTS = 4;
/** Two of the longest spans. A longer queue would hold every archive slot for minutes. */
const MAX_PENDING_HOURS = 64;
/** How long an hour that can still change is cached. */
const REFRESH_INTERVAL_MS = 5 * MS_PER_MINUTE;
/** The last volume of a span is scanned for up to this long after the span's end. */
const MAX_VOLUME_DURATION_MS = 10 * MS_PER_MINUTE;

interface HourlySource<Item> {
  name: string;
  /** How long after its end an hour can still change. */
  settlingTimeMs: number;
  fetchHour: (context: ServerContext, hour: TimeSpan) => Promise<Item[]>;
}

const WARNINGS: HourlySource<Warning> = {
  name: 'warnings',
  settlingTimeMs: MS_PER_HOUR,
  fetchHour: fetchNationalWarnings,
};

/** A watch lasts for hours, so it is in force at one end of every hour that it overlaps. */
const WATCHES: HourlySource<Warning> = {
  name: 'watches',
  settlingTimeMs: MS_PER_DAY,
  fetchHour: async (context, { startTimeMs, endTimeMs }) => [
    ...(await fetchWatchesAt(context, startTimeMs)),
    ...(await fetchWatchesAt(context, Math.min(endTimeMs, context.clock.getTimeMs()))),
  ],
};

const STORM_REPORTS: HourlySource<StormReport> = {
  name: 'storm-reports',
  settlingTimeMs: 7 * MS_PER_DAY,
  async fetchHour(context, { startTimeMs, endTimeMs }) {
    const reports = await fetchStormReports(context, startTimeMs, endTimeMs);
    return reports.filter(({ timeMs }) => timeMs < endTimeMs);
  },
};

/** Past warnings, watches and reports near a site. Each UTC hour is fetched once for the nation. */
export class WarningArchive {
  readonly #context: ServerContext;
  readonly #requests = new PQueue({ concurrency: MAX_CONCURRENT_REQUESTS });
  readonly #pendingKeys = new Set<string>();

  constructor(context: ServerContext) {
    this.#context = context;
  }

  /** Every version that was in force during the span. */
  listWarnings(span: SiteSpan): Promise<Warning[]> {
    return this.#listVersions(WARNINGS, span);
  }

  listWatches(span: SiteSpan): Promise<Warning[]> {
    return this.#listVersions(WATCHES, span);
  }

  async #listVersions(source: HourlySource<Warning>, span: SiteSpan): Promise<Warning[]> {
    const sweepSpan = getSweepSpan(span);
    const bounds = getCoverageBounds(span.siteId);
    return joinWarningVersions(await this.#readHours(source, sweepSpan)).filter(
      ({ startTimeMs, endTimeMs, polygons }) =>
        startTimeMs <= sweepSpan.endTimeMs &&
        endTimeMs > sweepSpan.startTimeMs &&
        doPolygonsIntersectBounds(polygons, bounds),
    );
  }

  /** Every report that a frame of the span shows, newest first. */
  async listStormReports(span: SiteSpan): Promise<StormReport[]> {
    const startTimeMs = span.startTimeMs - REPORT_DISPLAY_DURATION_MS;
    const reportSpan = { ...getSweepSpan(span), startTimeMs };
    const bounds = getCoverageBounds(span.siteId);
    return (await this.#readHours(STORM_REPORTS, reportSpan))
      .filter((report) => isWithinSpan(report.timeMs, reportSpan) && isInsideBounds(report, bounds))
      .sort((first, second) => second.timeMs - first.timeMs);
  }

  async #readHours<Item>(source: HourlySource<Item>, span: TimeSpan): Promise<Item[]> {
    const startTimeMs = Math.max(span.startTimeMs, WARNING_ARCHIVE_START_MS);
    const endTimeMs = Math.min(span.endTimeMs, this.#context.clock.getTimeMs());
    const firstHourMs = startTimeMs - (startTimeMs % MS_PER_HOUR);
    const pendingHours: Promise<Item[]>[] = [];
    for (let hourMs = firstHourMs; hourMs <= endTimeMs; hourMs += MS_PER_HOUR) {
      pendingHours.push(this.#readHour(source, hourMs));
    }
    return (await Promise.all(pendingHours)).flat();
  }

  async #readHour<Item>(source: HourlySource<Item>, startTimeMs: number): Promise<Item[]> {
    const { clock, responseCache } = this.#context;
    const nowMs = clock.getTimeMs();
    const hour = { startTimeMs, endTimeMs: startTimeMs + MS_PER_HOUR };
    const isSettled = nowMs > hour.endTimeMs + source.settlingTimeMs;
    const revision = isSettled ? 'settled' : Math.floor(nowMs / REFRESH_INTERVAL_MS);
    const key = `archive/${source.name}/${startTimeMs}/${revision}`;
    const isNewLoad = !responseCache.getIfLoaded(key) && !this.#pendingKeys.has(key);
    if (isNewLoad && this.#pendingKeys.size >= MAX_PENDING_HOURS) throw new BusyError();

    this.#pendingKeys.add(key);
    const fetchHour = () => this.#requests.add(() => source.fetchHour(this.#context, hour));
    const bytes = await responseCache
      .getOrCreate(key, async () => serialize(await fetchHour()))
      .finally(() => this.#pendingKeys.delete(key));
    return deserialize(bytes) as Item[];
  }
}

function getSweepSpan({ startTimeMs, endTimeMs }: TimeSpan): TimeSpan {
  return { startTimeMs, endTimeMs: endTimeMs + MAX_VOLUME_DURATION_MS };
}

function getCoverageBounds(siteId: string) {
  return getPathBounds([findSite(siteId)!], MAX_RADAR_RANGE_M);
}
