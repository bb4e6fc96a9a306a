import {
  parseBalloonProfiles,
  parseBalloonStations,
  type BalloonProfile,
  type BalloonStation,
} from '@tornado/formats/soundings/iem-balloons';
import type { ReportedLevel } from '@tornado/model/sounding';
import { MS_PER_DAY, MS_PER_MINUTE } from '@tornado/model/units';
import type PQueue from 'p-queue';

import type { ResponseCache } from '../cache/response-cache.ts';
import { BusyError } from '../http/busy-error.ts';
import { fetchFeatures } from '../upstream/fetch-features.ts';
import type { ProviderContext } from '../upstream/provider-context.ts';
import { UpstreamError } from '../upstream/upstream-error.ts';

/** Launches reach the archive late, so answers about the last day are kept only this long. */
const RECENT_MAX_AGE_MS = 10 * MS_PER_MINUTE;
/** Every usable flight reports this level, so asking for it alone lists a time's launches. */
const LISTING_PRESSURE_HPA = 500;
const MAX_WAITING_REQUESTS = 100;

export interface BalloonContext extends ProviderContext {
  responseCache: Pick<ResponseCache, 'getOrCreate'>;
}

/** Reads the Iowa Environmental Mesonet's archive of balloon soundings, through the cache. */
export class BalloonClient {
  readonly #context: BalloonContext;
  readonly #requestQueue: PQueue;

  /** `requestQueue` limits the rate of requests to the archive. */
  constructor(context: BalloonContext, requestQueue: PQueue) {
    this.#context = context;
    this.#requestQueue = requestQueue;
  }

  listStations(): Promise<BalloonStation[]> {
    const dayNumber = Math.floor(this.#context.clock.getTimeMs() / MS_PER_DAY);
    return this.#fetchCached('/geojson/network.py?network=RAOB', dayNumber, async (url) => {
      const { items } = await fetchFeatures(this.#context, url, {}, parseBalloonStations);
      return items;
    });
  }

  async listLaunchedStationIds(launchTimeMs: number): Promise<string[]> {
    const profiles = await this.#fetchProfiles(launchTimeMs, {
      pressure: String(LISTING_PRESSURE_HPA),
    });
    return profiles.map(({ stationId }) => stationId);
  }

  async fetchLevels(stationId: string, launchTimeMs: number): Promise<ReportedLevel[]> {
    const [profile] = await this.#fetchProfiles(launchTimeMs, { station: stationId });
    return profile?.levels ?? [];
  }

  #fetchProfiles(launchTimeMs: number, filter: Record<string, string>): Promise<BalloonProfile[]> {
    const { clock, httpClient } = this.#context;
    const nowMs = clock.getTimeMs();
    const version = nowMs - launchTimeMs < MS_PER_DAY ? Math.floor(nowMs / RECENT_MAX_AGE_MS) : 0;
    const query = new URLSearchParams({ ts: new Date(launchTimeMs).toISOString(), ...filter });
    return this.#fetchCached(`/json/raob.py?${query.toString()}`, version, async (url) => {
      const body = await httpClient.getBytes(url);
      return parseBalloonProfiles(body.toString());
    });
  }

  /** A new `version` fetches again. Only a response that parses is cached. */
  async #fetchCached<Value>(
    path: string,
    version: number,
    fetchValue: (url: string) => Promise<Value>,
  ): Promise<Value> {
    const { settings, responseCache } = this.#context;
    const url = settings.IEM_URL + path;
    const json = await responseCache.getOrCreate(`balloons/${version}${path}`, async () => {
      if (this.#requestQueue.size >= MAX_WAITING_REQUESTS) throw new BusyError();
      try {
        return Buffer.from(JSON.stringify(await this.#requestQueue.add(() => fetchValue(url))));
      } catch (error) {
        throw error instanceof UpstreamError ? error : new UpstreamError(url, error);
      }
    });
    return JSON.parse(json.toString()) as Value;
  }
}
