import { parseIemGuidance, type PointGuidance } from '@tornado/formats/flood/iem-guidance';
import type { LatLon } from '@tornado/model/geo';
import type { FloodInput } from '@tornado/model/road-flood';
import { MS_PER_DAY, MS_PER_HOUR } from '@tornado/model/units';
import {
  getCellCenter,
  getCellKey,
  getGuidanceCell,
  type Cell,
} from '@tornado/science/flood/cells';
import type { RainCell } from '@tornado/science/flood/rain-cells';
import type { RiskInputs } from '@tornado/science/flood/risk-areas';
import { getDistanceM } from '@tornado/science/geodesy';
import { findNearestTown } from '@tornado/science/nearest-town';
import { LRUCache } from 'lru-cache';
import PQueue from 'p-queue';

import { ObjectCache } from '../cache/object-cache.ts';
import type { ServerContext } from '../context.ts';
import type { ProviderContext } from '../upstream/provider-context.ts';
import { UpstreamError } from '../upstream/upstream-error.ts';
import { InputCache, type InputSnapshot } from './input-cache.ts';

const REFRESH_INTERVAL_MS = MS_PER_HOUR;
/** IEM stores a grid every six hours, so this allows for two missing ones. */
export const GUIDANCE_STALE_AGE_MS = 18 * MS_PER_HOUR;
const MAX_AGE_MS = 2 * MS_PER_DAY;
/** IEM is a university service, and opens a GRIB file for each request. */
const MAX_CONCURRENT_REQUESTS = 4;
/** More than the contiguous United States has. */
const MAX_BLOCKS_IN_MEMORY = 20_000;
const MAX_RESPONSE_BYTES = 100_000;
/** From the middle of a block to its corners. */
const BLOCK_RADIUS_M = 18_000;

/** Resolves to null when IEM has no grid from the last 24 hours. */
export async function fetchGuidance(
  { httpClient, settings }: ProviderContext,
  { lat, lon }: LatLon,
): Promise<PointGuidance | null> {
  try {
    const body = await httpClient.getBytes(`${settings.IEM_URL}/api/1/ffg_bypoint.json`, {
      query: { lat, lon },
      maxBytes: MAX_RESPONSE_BYTES,
    });
    return parseIemGuidance(JSON.parse(body.toString()));
  } catch (error) {
    if (error instanceof UpstreamError && error.upstreamStatus === 404) return null;
    throw error;
  }
}

/** Flash flood guidance, requested only where heavy rain has fallen. All radars share it. */
export class GuidanceSource {
  readonly #context: ServerContext;
  readonly #requestQueue = new PQueue({ concurrency: MAX_CONCURRENT_REQUESTS });
  readonly #responses: ObjectCache<PointGuidance>;
  readonly #blocks: InputCache<PointGuidance | null>;

  constructor(context: ServerContext) {
    const { settings, cacheTable, clock, logger, cleanup } = context;
    this.#context = context;
    this.#responses = new ObjectCache(cacheTable, new LRUCache({ max: MAX_BLOCKS_IN_MEMORY }));
    this.#blocks = new InputCache({
      clock,
      logger,
      refreshIntervalMs: REFRESH_INTERVAL_MS,
      timeoutMs: settings.ROAD_FLOOD_TIMEOUT_MS,
      maxEntryCount: MAX_BLOCKS_IN_MEMORY,
    });
    cleanup.defer(() => this.#requestQueue.clear());
  }

  /** Never rejects. `input` describes the worst block. */
  async getGuidance(rainfalls: RiskInputs['rainfalls']) {
    const nowMs = this.#context.clock.getTimeMs();
    const depthsM: RiskInputs['guidanceDepthsM'] = new Map();
    const blocks = await Promise.all(
      listGuidanceCells(rainfalls).map(async (cell) => {
        const key = `guidance/${getCellKey(cell)}`;
        const { value, hasError } = await this.#blocks.getSnapshot(key, () =>
          this.#loadGuidance(key, cell),
        );
        if (!value || nowMs - value.issueTimeMs > MAX_AGE_MS)
          return { cell, value: null, hasError };
        depthsM.set(getCellKey(cell), value.depthsM);
        return { cell, value, hasError };
      }),
    );
    return { depthsM, input: describeGuidance(blocks, nowMs) };
  }

  #loadGuidance(key: string, cell: Cell): Promise<PointGuidance | null> {
    const { clock, locks } = this.#context;
    const cacheKey = `${key}/${Math.floor(clock.getTimeMs() / REFRESH_INTERVAL_MS)}`;
    const loadResponse = () =>
      this.#responses.getOrCreate(cacheKey, () =>
        fetchGuidance(this.#context, getCellCenter(cell)),
      );
    return this.#requestQueue.add(() => locks.loadExclusively(cacheKey, loadResponse));
  }
}

/** A hurricane has 100,000 cells, too many to scan on the main thread for every estimate. */
const wettestCellsByRainfall = new WeakMap<RainCell[], RainCell[]>();

/** The wettest cell of each guidance block. */
function findWettestCells(rainCells: RainCell[]): RainCell[] {
  const cellsByBlock = new Map<number, RainCell>();
  for (const cell of rainCells) {
    const key = getCellKey(getGuidanceCell(cell));
    if (cell.depthM > (cellsByBlock.get(key)?.depthM ?? 0)) cellsByBlock.set(key, cell);
  }
  return [...cellsByBlock.values()];
}

/** Heaviest rain first, so that a slow provider answers for the worst blocks before the timeout. */
function listGuidanceCells(rainfalls: RiskInputs['rainfalls']): Cell[] {
  const wettestCells = rainfalls.flatMap(({ cells }) => {
    if (!wettestCellsByRainfall.has(cells))
      wettestCellsByRainfall.set(cells, findWettestCells(cells));
    return wettestCellsByRainfall.get(cells)!;
  });
  return findWettestCells(wettestCells)
    .sort((first, second) => second.depthM - first.depthM)
    .map(getGuidanceCell);
}

/** Each search reads every town. */
const hasTownByBlock = new Map<number, boolean>();

function hasTown(guidanceCell: Cell): boolean {
  const key = getCellKey(guidanceCell);
  if (!hasTownByBlock.has(key)) {
    const center = getCellCenter(guidanceCell);
    const town = findNearestTown(center);
    hasTownByBlock.set(key, town !== undefined && getDistanceM(center, town) <= BLOCK_RADIUS_M);
  }
  return hasTownByBlock.get(key)!;
}

type GuidanceBlock = InputSnapshot<PointGuidance | null> & { cell: Cell };

function listDepthsM({ value }: GuidanceBlock): (number | null)[] {
  return value ? Object.values(value.depthsM) : [null];
}

export function describeGuidance(blocks: GuidanceBlock[], nowMs: number): FloodInput {
  if (blocks.length === 0) return { status: 'notNeeded', timeMs: null };
  const issueTimesMs = blocks
    .filter((block) => listDepthsM(block).some((depthM) => depthM !== null))
    .map(({ value }) => value!.issueTimeMs);
  const timeMs = issueTimesMs.length > 0 ? Math.min(...issueTimesMs) : null;
  if (blocks.some(({ hasError }) => hasError)) return { status: 'failed', timeMs };
  if (timeMs === null) return { status: 'missing', timeMs };
  if (nowMs - timeMs > GUIDANCE_STALE_AGE_MS) return { status: 'stale', timeMs };
  // The sea never has guidance, and has no roads that need it.
  const hasGap = blocks.some((block) => listDepthsM(block).includes(null) && hasTown(block.cell));
  return { status: hasGap ? 'partial' : 'current', timeMs };
}
