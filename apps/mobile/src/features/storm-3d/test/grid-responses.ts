import { encodeBinaryMessage } from '@tornado/model/binary-message';
import { getScanStartTimeMs } from '@tornado/model/radar-api';

/** The body of a one-level grid of uniform echo, with the box and motion that `path` asks for. */
export function createGridBytes(
  path: string,
  elevationsDeg = [0.5, 19.5],
  sideCounts = { coarse: 2, full: 4 },
) {
  const [, , , , scanId, , , product, resolutionAndQuery] = path.split('/');
  const query = Object.fromEntries(
    [...resolutionAndQuery.matchAll(/(\w+)=([^&]+)/g)].map(([, name, value]) => [
      name,
      Number(value),
    ]),
  );
  const sideCount = resolutionAndQuery.startsWith('full') ? sideCounts.full : sideCounts.coarse;
  return encodeBinaryMessage({
    product,
    box: query,
    motion: query,
    timeMs: getScanStartTimeMs(scanId),
    elevationsDeg,
    sideCount,
    levelCount: 1,
    groundSideCount: 1,
    topHeightM: 18_000,
    scale: 3,
    offset: 0,
    codes: new Uint8Array(sideCount ** 2 + 1).fill(150),
  });
}
