import { MIN_VALUE_CODE } from '@tornado/model/volume';
import type { MomentName, PolarField, Sweep } from '@tornado/model/volume';

/** Converts a moment's codes to physical values; null when the sweep lacks that moment. */
export function getMomentField(sweep: Sweep, momentName: MomentName): PolarField | null {
  const moment = sweep.moments[momentName];
  if (!moment) return null;

  const { codes, scale, offset, gateCount, firstGateM, gateSpacingM } = moment;
  const values = new Float32Array(codes.length);
  for (let index = 0; index < codes.length; index++) {
    const code = codes[index]!;
    values[index] = code < MIN_VALUE_CODE ? NaN : (code - offset) / scale;
  }
  return { azimuthsDeg: sweep.azimuthsDeg, gateCount, firstGateM, gateSpacingM, values };
}
