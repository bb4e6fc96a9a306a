import { clamp } from '@tornado/model/clamp';
import type { Patch } from '@tornado/model/patch';
import type { PatchWindow } from '@tornado/model/patch-window';

/**
 * Cuts every gate that overlaps `window` out of a patch that covers 360° from north. A window
 * beyond the end of the sweep gets the last gate, because a patch cannot be empty.
 */
export function cropPatch(fullPatch: Patch, window: PatchWindow): Patch {
  const { azimuthStepDeg, firstGateM, gateSpacingM } = fullPatch;
  const toColumn = (rangeM: number) => (rangeM - firstGateM) / gateSpacingM + 0.5;
  const clampColumn = (column: number) => clamp(column, 0, fullPatch.gateCount - 1);

  const firstColumn = clampColumn(Math.floor(toColumn(window.minRangeM)));
  const gateCount = clampColumn(Math.ceil(toColumn(window.maxRangeM)) - 1) - firstColumn + 1;
  const firstRow = Math.round(window.startAzimuthDeg / azimuthStepDeg);
  const azimuthCount = Math.round(window.azimuthSpanDeg / azimuthStepDeg);

  const codes = new Uint8Array(azimuthCount * gateCount);
  for (let row = 0; row < azimuthCount; row++) {
    const sourceRow = (firstRow + row) % fullPatch.azimuthCount;
    const sourceIndex = sourceRow * fullPatch.gateCount + firstColumn;
    codes.set(fullPatch.codes.subarray(sourceIndex, sourceIndex + gateCount), row * gateCount);
  }
  return {
    ...fullPatch,
    firstAzimuthDeg: firstRow * azimuthStepDeg,
    azimuthCount,
    firstGateM: firstGateM + firstColumn * gateSpacingM,
    gateCount,
    codes,
  };
}
