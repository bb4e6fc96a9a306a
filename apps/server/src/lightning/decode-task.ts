// The entry point of the lightning thread.
import { parseGlmFile } from '@tornado/formats/lightning/glm';
import type { Flash } from '@tornado/model/lightning';

/** The southern edge of the range of the southernmost radar in view, in Puerto Rico. */
const MIN_LAT = 13;

/** A file covers the whole disc. Only the flashes that can be near a radar are kept. */
export default async function decodeGlmFile(bytes: Uint8Array): Promise<Flash[]> {
  const flashes = await parseGlmFile(bytes);
  return flashes
    .filter(({ lat }) => lat >= MIN_LAT)
    .map(({ lat, lon, timeMs }) => ({ lat, lon, timeMs }));
}
