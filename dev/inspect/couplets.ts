import path from 'node:path';

import { findSite } from '@tornado/model/sites';
import { MPS_PER_KNOT } from '@tornado/model/units';
import type { PolarField, Volume } from '@tornado/model/volume';
import { detectRotation } from '@tornado/science/rotation/detect-rotation';

/** Lets a volume from an unknown site be searched. Only azimuth and range are reported for it. */
const ARBITRARY_ANTENNA = { lat: 0, lon: 0 };

/** One entry per circulation of the volume's first pass at its lowest tilt. */
export function describeCouplets(
  volume: Volume,
  velocityFields: (PolarField | null)[],
  inputPath: string,
) {
  // Message 1 files store no position, and ARCHIVE2 files not even a site id.
  const siteId = volume.siteId ?? /[KPT][A-Z]{3}/.exec(path.basename(inputPath).toUpperCase())?.[0];
  const antenna = volume.antenna ?? findSite(siteId ?? '');
  const [frame] = detectRotation(volume.sweeps, velocityFields, antenna ?? ARBITRARY_ANTENNA);

  return (frame?.circulations ?? []).map((circulation) => {
    const { lat, lon, deltaVMps, possibleDebris, rings, ...details } = circulation;
    return {
      lat: antenna ? lat : null,
      lon: antenna ? lon : null,
      deltaVKt: deltaVMps / MPS_PER_KNOT,
      possibleDebris: possibleDebris.length > 0,
      ringCount: rings.length,
      ...details,
    };
  });
}
