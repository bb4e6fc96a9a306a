import { getAzimuthDifferenceDeg } from './geodesy.ts';

/** One beam width: a radial farther away than this saw different weather. */
const MAX_MATCH_ANGLE_DEG = 1;

/** Radial indices in ascending azimuth. */
export function sortRadialsByAzimuth(azimuthsDeg: Float32Array): number[] {
  return [...azimuthsDeg.keys()].sort(
    (first, second) => azimuthsDeg[first]! - azimuthsDeg[second]!,
  );
}

/**
 * For each target radial, the index of the nearest source radial, or -1 where the source has a gap.
 * The sweeps of a split cut start at different azimuths, so their radial indices do not correspond.
 */
export function matchRadials(
  targetAzimuthsDeg: Float32Array,
  sourceAzimuthsDeg: Float32Array,
): Int32Array {
  const matches = new Int32Array(targetAzimuthsDeg.length).fill(-1);
  const sourceOrder = sortRadialsByAzimuth(sourceAzimuthsDeg);
  let orderIndex = 0;
  for (const targetIndex of sortRadialsByAzimuth(targetAzimuthsDeg)) {
    const azimuthDeg = targetAzimuthsDeg[targetIndex]!;
    while (
      orderIndex < sourceOrder.length &&
      sourceAzimuthsDeg[sourceOrder[orderIndex]!]! < azimuthDeg
    ) {
      orderIndex++;
    }
    let nearestAngleDeg = MAX_MATCH_ANGLE_DEG;
    for (const sourceIndex of [
      sourceOrder.at(orderIndex - 1),
      sourceOrder[orderIndex] ?? sourceOrder[0],
    ]) {
      if (sourceIndex === undefined) continue;
      const angleDeg = Math.abs(
        getAzimuthDifferenceDeg(azimuthDeg, sourceAzimuthsDeg[sourceIndex]!),
      );
      if (angleDeg < nearestAngleDeg) {
        nearestAngleDeg = angleDeg;
        matches[targetIndex] = sourceIndex;
      }
    }
  }
  return matches;
}
