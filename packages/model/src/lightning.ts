// Flashes seen by the Geostationary Lightning Mapper (GLM), served in blocks around a radar site.
import { z } from 'zod';

import { decodeBinaryMessage, encodeBinaryMessage } from './binary-message.ts';
import { epochMsSchema } from './clock.ts';
import { latLonSchema, type LatLon } from './geo.ts';
import { MS_PER_MINUTE, MS_PER_SECOND } from './units.ts';

export const LIGHTNING_ARCHIVE_START_MS = Date.parse('2018-01-01T00:00Z');
/** Until then only the eastern satellite had the instrument in service. */
export const WEST_SATELLITE_START_MS = Date.parse('2019-02-13T00:00Z');
export const GLM_FILE_DURATION_MS = 20 * MS_PER_SECOND;
export const BLOCK_DURATION_MS = 5 * MS_PER_MINUTE;
/** The range of reflectivity, so that no echo on the map lacks its flashes. */
export const LIGHTNING_RANGE_M = 460_000;

const VIEW_LIMITS_DEG = { north: 54, east: -60, west: -170, westOfEastSatellite: -125 };

// A flash is a big-endian u32: 12 bits each of latitude and longitude from the origin, 8 of time.
const FLASH_BYTES = 4;
const POSITION_STEP_DEG = 0.005;
const POSITION_ZERO_CODE = 2048;
const TIME_STEP_MS = 2 * MS_PER_SECOND;
/** A flash can start a few seconds before the file that reports it. */
const TIME_ZERO_CODE = 16;

export interface Flash extends LatLon {
  timeMs: number;
}

export interface LightningBlock {
  startTimeMs: number;
  flashes: Flash[];
  /** The start of each 20-second period whose data is missing or not yet published. */
  gapTimesMs: number[];
}

const headerSchema = latLonSchema.extend({
  startTimeMs: epochMsSchema,
  gapIndices: z.array(
    z
      .number()
      .min(0)
      .max(BLOCK_DURATION_MS / GLM_FILE_DURATION_MS),
  ),
  flashCount: z.int(),
});

/** False for Alaska, the western Pacific and the Azores. */
export function isInSatelliteView({ lat, lon }: LatLon, timeMs: number): boolean {
  const { north, east, west, westOfEastSatellite } = VIEW_LIMITS_DEG;
  const minLon = timeMs >= WEST_SATELLITE_START_MS ? west : westOfEastSatellite;
  return lat <= north && lon >= minLon && lon <= east;
}

export function getLightningPath(siteId: string, startTimeMs: number): string {
  return `/sites/${siteId}/lightning/${startTimeMs}`;
}

/** The starts of the epoch-aligned periods of `periodMs` that overlap [startTimeMs, endTimeMs). */
export function listPeriodStarts(startTimeMs: number, endTimeMs: number, periodMs: number) {
  const firstIndex = Math.floor(startTimeMs / periodMs);
  const length = Math.ceil(endTimeMs / periodMs) - firstIndex;
  return Array.from({ length }, (_, index) => (firstIndex + index) * periodMs);
}

/** Every flash must be within 10° of `origin`. Rounds to about 500 m and 2 s. */
export function encodeLightningBlock(block: LightningBlock, origin: LatLon): Uint8Array {
  const { startTimeMs, flashes, gapTimesMs } = block;
  const view = new DataView(new ArrayBuffer(flashes.length * FLASH_BYTES));
  flashes.forEach(({ lat, lon, timeMs }, index) => {
    const latCode = Math.round((lat - origin.lat) / POSITION_STEP_DEG) + POSITION_ZERO_CODE;
    const lonCode = Math.round((lon - origin.lon) / POSITION_STEP_DEG) + POSITION_ZERO_CODE;
    const timeCode = Math.round((timeMs - startTimeMs) / TIME_STEP_MS) + TIME_ZERO_CODE;
    view.setUint32(index * FLASH_BYTES, (latCode << 20) | (lonCode << 8) | timeCode);
  });
  const header: z.infer<typeof headerSchema> = {
    lat: origin.lat,
    lon: origin.lon,
    startTimeMs,
    gapIndices: gapTimesMs.map((timeMs) => (timeMs - startTimeMs) / GLM_FILE_DURATION_MS),
    flashCount: flashes.length,
  };
  return encodeBinaryMessage({ ...header, codes: new Uint8Array(view.buffer) });
}

/** Throws FormatError on invalid input. */
export function decodeLightningBlock(bytes: Uint8Array): LightningBlock {
  const { lat, lon, startTimeMs, gapIndices, flashCount, codes } = decodeBinaryMessage(bytes, {
    name: 'lightning block',
    headerSchema,
    countCodes: (header) => header.flashCount * FLASH_BYTES,
  });
  const view = new DataView(codes.buffer, codes.byteOffset, codes.length);
  const flashes = Array.from({ length: flashCount }, (_, index) => {
    const code = view.getUint32(index * FLASH_BYTES);
    return {
      lat: lat + ((code >>> 20) - POSITION_ZERO_CODE) * POSITION_STEP_DEG,
      lon: lon + (((code >>> 8) & 0xfff) - POSITION_ZERO_CODE) * POSITION_STEP_DEG,
      timeMs: startTimeMs + ((code & 0xff) - TIME_ZERO_CODE) * TIME_STEP_MS,
    };
  });
  const gapTimesMs = gapIndices.map((index) => startTimeMs + index * GLM_FILE_DURATION_MS);
  return { startTimeMs, flashes, gapTimesMs };
}
