import { findNearestNode } from '@tornado/formats/grib2/lambert-grid';
import { RAP_GRID, readModelColumn } from '@tornado/formats/soundings/rap';
import type { LatLon } from '@tornado/model/geo';
import type { ModelHour, Sounding } from '@tornado/model/sounding';
import { MS_PER_HOUR, MS_PER_MINUTE } from '@tornado/model/units';
import { findNearestTown } from '@tornado/science/nearest-town';
import { createSounding } from '@tornado/science/sounding/create-sounding';
import { assembleModelProfile } from '@tornado/science/sounding/model-profile';

import type { ServerContext } from '../context.ts';
import { ModelHourStore } from './model-hour-store.ts';

/** The bucket holds every hour from this day on. */
const ARCHIVE_START_TIME_MS = Date.parse('2021-04-26T00:00Z');
/** A run is published about an hour late, so the current hour has no analysis yet. */
const CURRENT_FORECAST_HOURS = [1, 2, 3];
const PAST_FORECAST_HOURS = [0, ...CURRENT_FORECAST_HOURS];

const PREFETCH_INTERVAL_MS = 2 * MS_PER_MINUTE;
/** Longer than the interval, so that each hour is ready before it begins. */
const PREFETCH_LEAD_MS = 3 * MS_PER_MINUTE;

function floorToHour(timeMs: number): number {
  return Math.floor(timeMs / MS_PER_HOUR) * MS_PER_HOUR;
}

/** The files valid at the hour nearest to `timeMs` that has begun by `nowMs`, best first. */
export function listModelHours(timeMs: number, nowMs: number): ModelHour[] {
  const validTimeMs = floorToHour(Math.min(timeMs + MS_PER_HOUR / 2, nowMs));
  if (validTimeMs < ARCHIVE_START_TIME_MS) return [];
  const isCurrent = validTimeMs === floorToHour(nowMs);
  return (isCurrent ? CURRENT_FORECAST_HOURS : PAST_FORECAST_HOURS).map((forecastHour) => ({
    runTimeMs: validTimeMs - forecastHour * MS_PER_HOUR,
    forecastHour,
  }));
}

/** Soundings from the nearest column of the Rapid Refresh model. */
export class ModelSoundings {
  readonly #context: ServerContext;
  readonly #store: ModelHourStore;

  constructor(context: ServerContext) {
    this.#context = context;
    this.#store = new ModelHourStore(context);
  }

  /** Reads only hours that are already decoded. */
  async findStoredSounding(position: LatLon, timeMs: number): Promise<Sounding | null> {
    for (const hour of this.#listCoveringHours(position, timeMs)) {
      const sounding = await this.#readSounding(hour, position);
      if (sounding) return sounding;
    }
    return null;
  }

  /** Null when the model does not cover the position, or no file covers the time. */
  async fetchSounding(position: LatLon, timeMs: number): Promise<Sounding | null> {
    for (const hour of this.#listCoveringHours(position, timeMs)) {
      if (await this.#store.importHour(hour)) return this.#readSounding(hour, position);
    }
    return null;
  }

  addPrefetchFeed(): void {
    this.#context.feeds.addFeed({
      name: 'model-hour',
      intervalMs: PREFETCH_INTERVAL_MS,
      fetchValue: async () => {
        const timeMs = this.#context.clock.getTimeMs() + PREFETCH_LEAD_MS;
        for (const hour of listModelHours(timeMs, timeMs)) {
          if ((await this.#store.hasHour(hour)) || (await this.#store.importHour(hour)))
            return hour;
        }
        throw new Error(`No RAP file is published for ${new Date(timeMs).toISOString()}`);
      },
    });
  }

  #listCoveringHours(position: LatLon, timeMs: number): ModelHour[] {
    if (!findNearestNode(RAP_GRID, position)) return [];
    return listModelHours(timeMs, this.#context.clock.getTimeMs());
  }

  async #readSounding(hour: ModelHour, position: LatLon): Promise<Sounding | null> {
    const nodeValues = await this.#store.readNearestNode(hour, position);
    if (!nodeValues) return null;
    const { node, valuesByName } = nodeValues;
    const town = findNearestTown(position);
    return createSounding(
      {
        id: `rap-${hour.runTimeMs}-${hour.forecastHour}-${node.column}-${node.row}`,
        lat: node.lat,
        lon: node.lon,
        placeName: town ? `${town.name}, ${town.state}` : null,
        validTimeMs: hour.runTimeMs + hour.forecastHour * MS_PER_HOUR,
        source: { kind: 'model', ...hour },
      },
      assembleModelProfile(readModelColumn(valuesByName), node.windRotationDeg),
    );
  }
}
