import { getAzimuthDifferenceDeg, normalizeAzimuthDeg } from './geodesy.ts';

/** One beam width: a radial any farther away sees other targets. */
const MAX_SEPARATION_DEG = 1;

/**
 * For each of `azimuthsDeg`, the index of the nearest of `sourceAzimuthsDeg`, or -1 when none is
 * within a beam width. The sweeps of one cut start at different azimuths, so indexes never match.
 */
export function matchRadials(
  azimuthsDeg: Float32Array,
  sourceAzimuthsDeg: Float32Array,
): Int32Array {
  const getBin = (azimuthDeg: number) => Math.floor(normalizeAzimuthDeg(azimuthDeg));
  const sourceIndexesByBin = Array.from({ length: 360 }, (): number[] => []);
  sourceAzimuthsDeg.forEach((sourceDeg, index) =>
    sourceIndexesByBin[getBin(sourceDeg)]?.push(index),
  );

  return Int32Array.from(azimuthsDeg, (azimuthDeg) => {
    let nearestIndex = -1;
    let nearestDeg = MAX_SEPARATION_DEG;
    for (const offsetDeg of [-1, 0, 1]) {
      for (const index of sourceIndexesByBin[getBin(azimuthDeg + offsetDeg)] ?? []) {
        const separationDeg = Math.abs(
          getAzimuthDifferenceDeg(azimuthDeg, sourceAzimuthsDeg[index]!),
        );
        if (separationDeg >= nearestDeg) continue;
        nearestIndex = index;
        nearestDeg = separationDeg;
      }
    }
    return nearestIndex;
  });
}
