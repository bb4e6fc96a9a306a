import type { Wedge, WedgeHeader } from '@tornado/model/live-api';
import { CODE_NOT_SCANNED, type Patch } from '@tornado/model/patch';
import { shallow } from 'zustand/vanilla/shallow';

/** The wedges of one sweep so far, joined so that the map draws them as one texture. */
export interface LiveSweep extends WedgeHeader {
  /** Covers 360° from north. Rows that no wedge has filled are not scanned. */
  patch: Patch;
  /** The azimuth where the new data ends; null once it covers the full circle. */
  leadingEdgeDeg: number | null;
}

/** A wedge of a newer sweep, or of another region, starts a new sweep. An older one is ignored. */
export function addWedge(sweep: LiveSweep | undefined, wedge: Wedge): LiveSweep {
  if (sweep && wedge.patch.sweepTimeMs < sweep.patch.sweepTimeMs) return sweep;

  const { firstAzimuthDeg, azimuthStepDeg, azimuthCount, gateCount } = wedge.patch;
  const header = getFullCircleHeader(wedge.patch);
  const codes =
    sweep && shallow(header, getFullCircleHeader(sweep.patch))
      ? sweep.patch.codes.slice()
      : new Uint8Array(header.azimuthCount * gateCount).fill(CODE_NOT_SCANNED);

  const firstRow = Math.round(firstAzimuthDeg / azimuthStepDeg);
  for (let row = 0; row < azimuthCount; row++) {
    const rowCodes = wedge.patch.codes.subarray(row * gateCount, (row + 1) * gateCount);
    codes.set(rowCodes, ((firstRow + row) % header.azimuthCount) * gateCount);
  }
  const patch = { ...header, codes };
  return { ...wedge, patch, leadingEdgeDeg: findLeadingEdgeDeg(patch, firstRow + azimuthCount) };
}

function getFullCircleHeader({ codes, ...header }: Patch) {
  return { ...header, firstAzimuthDeg: 0, azimuthCount: Math.round(360 / header.azimuthStepDeg) };
}

/** The first row that is not scanned, clockwise from `startRow`. */
function findLeadingEdgeDeg(patch: Patch, startRow: number): number | null {
  for (let offset = 0; offset < patch.azimuthCount; offset++) {
    const row = (startRow + offset) % patch.azimuthCount;
    if (patch.codes[row * patch.gateCount] === CODE_NOT_SCANNED) return row * patch.azimuthStepDeg;
  }
  return null;
}
