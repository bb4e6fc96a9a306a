import type { BalloonStation } from '@tornado/formats/soundings/iem-balloons';
import type { LatLon } from '@tornado/model/geo';
import type { Sounding } from '@tornado/model/sounding';
import { getTowns } from '@tornado/model/towns';
import { MS_PER_HOUR } from '@tornado/model/units';
import { getDistanceM } from '@tornado/science/geodesy';
import { UnusableProfileError } from '@tornado/science/sounding/clean-profile';
import { createSounding } from '@tornado/science/sounding/create-sounding';
import type PQueue from 'p-queue';

import { BalloonClient, type BalloonContext } from './balloon-client.ts';

const ARCHIVE_START_TIME_MS = Date.parse('1946-01-01T00:00Z');
/** The synoptic hours of every era, and the extra launches of severe-weather afternoons. */
const LAUNCH_HOURS_UTC = [0, 3, 6, 9, 12, 15, 17, 18, 19, 20, 21];
/** The wider window is searched only when the narrower one has no usable launch. */
const SEARCH_WINDOWS_MS = [6 * MS_PER_HOUR, 15 * MS_PER_HOUR];
const MAX_DISTANCE_M = 600_000;
/** Ranks launches: an hour's difference counts as the distance that weather travels in it. */
const METERS_PER_HOUR = 50_000;
const MAX_LAUNCH_CANDIDATES = 5;
const MAX_TOWN_DISTANCE_M = 15_000;

interface Launch {
  /** As the archive of profiles spells it. */
  stationId: string;
  station: BalloonStation;
  timeMs: number;
  distanceM: number;
}

function findStation(stations: BalloonStation[], stationId: string): BalloonStation | undefined {
  // Older responses give stations in Alaska and Hawaii a K in place of their P.
  const pacificId = stationId.replace(/^K/, 'P');
  return stations.find(({ id }) => id === stationId) ?? stations.find(({ id }) => id === pacificId);
}

/** The largest town nearby, because the archive names most stations after an airfield. */
function getStationPlaceName(station: BalloonStation): string {
  const town = getTowns().find(
    (candidate) => getDistanceM(station, candidate) <= MAX_TOWN_DISTANCE_M,
  );
  return town ? `${town.name}, ${town.state}` : station.name;
}

/** Soundings from the weather balloon nearest in distance and time. */
export class BalloonSoundings {
  readonly #context: BalloonContext;
  readonly #client: BalloonClient;

  constructor(context: BalloonContext, requestQueue: PQueue) {
    this.#context = context;
    this.#client = new BalloonClient(context, requestQueue);
  }

  /** Null when no usable balloon is near. Throws UpstreamError when the archive fails. */
  async fetchSounding(position: LatLon, timeMs: number): Promise<Sounding | null> {
    for (const windowMs of SEARCH_WINDOWS_MS) {
      const launches = await this.#rankLaunches(position, timeMs, windowMs);
      for (const launch of launches.slice(0, MAX_LAUNCH_CANDIDATES)) {
        const sounding = await this.#fetchLaunch(launch);
        if (sounding) return sounding;
      }
    }
    return null;
  }

  #listLaunchTimes(timeMs: number, windowMs: number): number[] {
    const startMs = Math.max(timeMs - windowMs, ARCHIVE_START_TIME_MS);
    const endMs = Math.min(timeMs + windowMs, this.#context.clock.getTimeMs());
    const timesMs: number[] = [];
    for (let hour = Math.ceil(startMs / MS_PER_HOUR); hour * MS_PER_HOUR <= endMs; hour++) {
      timesMs.push(hour * MS_PER_HOUR);
    }
    return timesMs.filter((hourMs) => LAUNCH_HOURS_UTC.includes(new Date(hourMs).getUTCHours()));
  }

  async #rankLaunches(position: LatLon, timeMs: number, windowMs: number): Promise<Launch[]> {
    const stations = await this.#client.listStations();
    const listLaunches = async (launchTimeMs: number): Promise<Launch[]> => {
      const stationIds = await this.#client.listLaunchedStationIds(launchTimeMs);
      return stationIds.flatMap((stationId) => {
        const station = findStation(stations, stationId);
        if (!station) return [];
        const distanceM = Math.round(getDistanceM(position, station));
        return distanceM <= MAX_DISTANCE_M
          ? { stationId, station, timeMs: launchTimeMs, distanceM }
          : [];
      });
    };
    const getSeparationM = (launch: Launch) =>
      launch.distanceM + (Math.abs(launch.timeMs - timeMs) / MS_PER_HOUR) * METERS_PER_HOUR;

    const launches = await Promise.all(this.#listLaunchTimes(timeMs, windowMs).map(listLaunches));
    return launches.flat().sort((first, second) => getSeparationM(first) - getSeparationM(second));
  }

  async #fetchLaunch({ stationId, station, timeMs, distanceM }: Launch): Promise<Sounding | null> {
    const levels = await this.#client.fetchLevels(stationId, timeMs);
    try {
      return createSounding(
        {
          id: `balloon-${station.id}-${timeMs}`,
          lat: station.lat,
          lon: station.lon,
          placeName: getStationPlaceName(station),
          validTimeMs: timeMs,
          source: { kind: 'balloon', stationId: station.id, distanceM },
        },
        levels,
      );
    } catch (error) {
      if (!(error instanceof UnusableProfileError)) throw error;
      this.#context.logger.info({ stationId, launchTimeMs: timeMs }, error.message);
      return null;
    }
  }
}
