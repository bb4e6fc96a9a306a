// GOES GLM Level 2 "LCFA" files: netCDF-4, which is HDF5, with CF-packed 16-bit variables.
import { MAX_TIME_MS } from '@tornado/model/clock';
import type { Flash } from '@tornado/model/lightning';
import { FormatError } from '@tornado/model/problem';
import { MS_PER_SECOND } from '@tornado/model/units';
import type { Dataset, File } from 'h5wasm';

/** In h5wasm's in-memory file system. Reading is synchronous, so one path serves every call. */
const MEMORY_FILE_PATH = '/glm-input.nc';
/** A 20-second file holds a few hundred. */
const MAX_FLASH_COUNT = 100_000;
const TIME_UNITS_PATTERN = /^(seconds|milliseconds) since (\S+) (\S+)$/;

export interface GlmFlash extends Flash {
  /** Unique only within one file. */
  id: number;
  /** Optical energy; NaN when missing. */
  energyJ: number;
  /** 0 is good. Other values mark a real flash that exceeded a processing limit. */
  qualityFlag: number;
}

/**
 * Loads h5wasm on the first call. Throws FormatError on invalid input, except that the HDF5 library
 * never returns from some corrupt files: call this on a thread that can be terminated.
 */
export async function parseGlmFile(bytes: Uint8Array): Promise<GlmFlash[]> {
  const h5wasm = await import('h5wasm');
  const module = await h5wasm.ready;
  module.activate_throwing_error_handler();
  module.FS.writeFile(MEMORY_FILE_PATH, bytes);
  let file: File | undefined;
  try {
    file = new h5wasm.File(MEMORY_FILE_PATH, 'r');
    return readFlashes(file);
  } catch (cause) {
    throw new FormatError(`Invalid GLM file of ${bytes.length} bytes`, { cause });
  } finally {
    file?.close();
    module.FS.unlink(MEMORY_FILE_PATH);
  }
}

function readFlashes(file: File): GlmFlash[] {
  const getVariable = (name: string) => {
    const variable = file.get(name) as Dataset | null;
    if (!variable) throw new Error(`Variable ${name} is missing`);
    const { shape } = variable;
    if (shape?.length !== 1 || shape[0]! > MAX_FLASH_COUNT) {
      throw new Error(`Variable ${name} has the unexpected shape ${String(shape)}`);
    }
    return variable;
  };
  const lats = unpackValues(getVariable('flash_lat'));
  const lons = unpackValues(getVariable('flash_lon'));
  const timesMs = readTimesMs(getVariable('flash_time_offset_of_first_event'));
  const energiesJ = unpackValues(getVariable('flash_energy'));
  const qualityFlags = unpackValues(getVariable('flash_quality_flag'));
  const flashes = unpackValues(getVariable('flash_id')).map((id, index) => ({
    id,
    lat: lats[index]!,
    lon: lons[index]!,
    timeMs: timesMs[index]!,
    energyJ: energiesJ[index]!,
    qualityFlag: qualityFlags[index]!,
  }));
  if (
    [lats, lons, timesMs, energiesJ, qualityFlags].some(({ length }) => length !== flashes.length)
  ) {
    throw new Error('The flash variables differ in length');
  }
  return flashes.filter(hasPositionAndTime);
}

function hasPositionAndTime({ lat, lon, timeMs }: Flash): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && Math.abs(timeMs) <= MAX_TIME_MS;
}

/** The packing has changed over the years, so it is read from each variable's attributes. */
function unpackValues(variable: Dataset): number[] {
  if (variable.shape?.[0] === 0) return [];
  const { attrs } = variable;
  const isUnsigned = attrs._Unsigned?.value === 'true';
  const fillValue = Number(attrs._FillValue?.value);
  const scale = Number(attrs.scale_factor?.value ?? 1);
  const offset = Number(attrs.add_offset?.value ?? 0);
  if (!Number.isFinite(scale + offset))
    throw new Error(`Invalid scale ${scale} or offset ${offset}`);
  return Array.from(variable.value as Int16Array | Float32Array, (rawValue) => {
    if (rawValue === fillValue) return NaN;
    return (isUnsigned ? rawValue & 0xffff : rawValue) * scale + offset;
  });
}

function readTimesMs(variable: Dataset): number[] {
  const units = variable.attrs.units?.value as string;
  const [, unit, date, time] = TIME_UNITS_PATTERN.exec(units) ?? [];
  const baseTimeMs = Date.parse(`${date}T${time}Z`);
  if (Number.isNaN(baseTimeMs)) throw new Error(`Unsupported time units "${units}"`);
  const unitMs = unit === 'seconds' ? MS_PER_SECOND : 1;
  return unpackValues(variable).map((offset) => Math.round(baseTimeMs + offset * unitMs));
}
