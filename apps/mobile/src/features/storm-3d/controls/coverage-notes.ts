import type { GridProduct } from '@tornado/model/grid';
import { getBeamHeightM, getSlantRangeM } from '@tornado/science/beam-geometry';
import { getPlaneDistanceM, RADAR_ORIGIN } from '@tornado/science/gridding/radar-plane';

import { PRODUCT_INFO } from '../../viewer/products';
import type { VolumePicture } from '../loading/volume-picture';

/** A lowest beam above this height misses the low-level mesocyclone. */
const MAX_BASE_HEIGHT_M = 1500;
/** A highest beam under this height misses the top of most storms. */
const MIN_TOP_HEIGHT_M = 10_000;

/** What the picture cannot show at the centre of its box, in the user's words. */
export function listCoverageNotes(
  { reflectivity, colorGrid, address, isMotionKnown }: VolumePicture,
  colorProduct: GridProduct,
  formatHeight: (heightM: number) => string,
): string[] {
  const rangeM = getPlaneDistanceM(RADAR_ORIGIN, reflectivity.box);
  const heightsM = reflectivity.elevationsDeg.map((elevationDeg) =>
    getBeamHeightM(getSlantRangeM(rangeM, elevationDeg), elevationDeg),
  );
  const baseHeightM = Math.min(...heightsM);
  const topHeightM = Math.max(...heightsM);
  const topTiltDeg = Math.max(...reflectivity.elevationsDeg);
  const isTopUnscanned = topHeightM < Math.max(MIN_TOP_HEIGHT_M, reflectivity.topHeightM);
  return [
    reflectivity.topHeightM === 0 && 'No echoes in this area',
    baseHeightM > MAX_BASE_HEIGHT_M && `Not scanned below ${formatHeight(baseHeightM)}`,
    isTopUnscanned && `Not scanned above the ${topTiltDeg.toFixed(1)}° tilt`,
    address.earlierScanId !== undefined && 'Upper tilts: previous scan',
    !isMotionKnown && 'Storm motion unknown: may lean',
    colorProduct !== 'REF' &&
      !colorGrid &&
      `${PRODUCT_INFO[colorProduct].shortName}: not in this scan`,
  ].filter((note) => note !== false);
}
