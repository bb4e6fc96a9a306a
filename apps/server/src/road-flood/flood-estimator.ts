import { isDeepStrictEqual } from 'node:util';

import { isFeedStale, type FeedStatus } from '@tornado/model/feed';
import {
  FLOOD_RANGE_M,
  MAX_FLOOD_DATA_AGE_MS,
  type FloodArea,
  type FloodEstimate,
  type FloodInput,
} from '@tornado/model/road-flood';
import type { RadarSite } from '@tornado/model/site';
import { RADAR_SITES } from '@tornado/model/sites';
import { selectActiveWarnings } from '@tornado/model/warning';
import { getCircleBounds } from '@tornado/science/flood/cells';
import type { RiskInputs } from '@tornado/science/flood/risk-areas';
import { getDistanceM } from '@tornado/science/geodesy';
import { doPolygonsIntersectBounds } from '@tornado/science/polygons';

import type { ServerContext } from '../context.ts';
import type { Feed } from '../feeds/feed.ts';
import { RequestMemo } from '../official-markers/request-memo.ts';
import type { ReportState } from '../reports/report-feed.ts';
import type { WarningSource } from '../warnings/warning-source.ts';
import { GuidanceSource } from './guidance-source.ts';
import { RainfallSource } from './rainfall-source.ts';
import { FLOOD_TASK_PRIORITY } from './rainfall-task.ts';

export interface FloodFeeds {
  warningSource: WarningSource;
  reportFeed: Feed<ReportState>;
}

type EstimateSnapshot = FeedStatus & { value: FloodEstimate };

/** Estimates the flood risk around a radar, once for all of its viewers. */
export class FloodEstimator {
  readonly #context: ServerContext;
  readonly #feeds: FloodFeeds;
  readonly #rainfall: RainfallSource;
  readonly #guidance: GuidanceSource;
  readonly #snapshots: RequestMemo<EstimateSnapshot>;
  readonly #resultsBySite = new Map<string, { inputs: RiskInputs; areas: FloodArea[] }>();

  constructor(context: ServerContext, feeds: FloodFeeds) {
    this.#context = context;
    this.#feeds = feeds;
    this.#rainfall = new RainfallSource(context);
    this.#guidance = new GuidanceSource(context);
    this.#snapshots = new RequestMemo(context.clock);
  }

  /** A failed provider does not reject the call: it is reported in the estimate's `inputs`. */
  getSnapshot(site: RadarSite): Promise<EstimateSnapshot> {
    return this.#snapshots.getOrRequest(site.id, () => this.#createSnapshot(findRainSite(site)));
  }

  async #createSnapshot(site: RadarSite): Promise<EstimateSnapshot> {
    const rainfalls = await Promise.all([
      this.#rainfall.getRainfall(site.id, 1),
      this.#rainfall.getRainfall(site.id, 3),
    ]);
    const guidance = await this.#guidance.getGuidance(rainfalls);
    const [warningSnapshot, reportSnapshot] = await Promise.all([
      this.#feeds.warningSource.getSnapshot(),
      this.#feeds.reportFeed.getSnapshot(),
    ]);

    const nowMs = this.#context.clock.getTimeMs();
    const bounds = getCircleBounds(site, FLOOD_RANGE_M);
    const warnings = selectActiveWarnings(warningSnapshot.value?.unendedVersions ?? [], nowMs)
      .filter(({ event }) => event === 'flashFloodWarning')
      .filter(({ polygons }) => doPolygonsIntersectBounds(polygons, bounds));
    const reports = (reportSnapshot.value?.floodReports ?? [])
      .filter(({ timeMs }) => nowMs - timeMs < MAX_FLOOD_DATA_AGE_MS)
      .filter((report) => getDistanceM(site, report) <= FLOOD_RANGE_M);

    const value: FloodEstimate = {
      rainSiteId: site.id,
      inputs: {
        oneHourRain: rainfalls[0].input,
        threeHourRain: rainfalls[1].input,
        guidance: guidance.input,
        warnings: describeFeed(warningSnapshot, nowMs),
        reports: describeFeed(reportSnapshot, nowMs),
      },
      areas: await this.#getAreas(site, {
        rainfalls,
        guidanceDepthsM: guidance.depthsM,
        warnings,
        reports,
      }),
    };
    const pollTimesMs = [warningSnapshot, reportSnapshot]
      .filter((snapshot) => !isFeedStale(snapshot, nowMs))
      .map(({ lastSuccessTimeMs }) => lastSuccessTimeMs!);
    return { value, lastSuccessTimeMs: Math.min(nowMs, ...pollTimesMs), hasError: false };
  }

  /** Most estimates have the same inputs as the previous one. */
  async #getAreas(site: RadarSite, inputs: RiskInputs): Promise<FloodArea[]> {
    const previous = this.#resultsBySite.get(site.id);
    if (previous && isDeepStrictEqual(previous.inputs, inputs)) return previous.areas;
    const areas = await this.#context.workerPool.runTask(
      'findRiskAreas',
      inputs,
      FLOOD_TASK_PRIORITY,
    );
    this.#resultsBySite.set(site.id, { inputs, areas });
    return areas;
  }
}

/** Only a WSR-88D has dual-polarization rainfall products. */
function findRainSite(site: RadarSite): RadarSite {
  if (site.type === 'NEXRAD') return site;
  return RADAR_SITES.filter(({ type, isOperational }) => type === 'NEXRAD' && isOperational).reduce(
    (nearest, other) => (getDistanceM(site, other) < getDistanceM(site, nearest) ? other : nearest),
  );
}

function describeFeed(feedStatus: FeedStatus, nowMs: number): FloodInput {
  const timeMs = feedStatus.lastSuccessTimeMs;
  if (feedStatus.hasError) return { status: 'failed', timeMs };
  if (timeMs === null) return { status: 'missing', timeMs };
  return isFeedStale(feedStatus, nowMs) ? { status: 'stale', timeMs } : { status: 'current' };
}
