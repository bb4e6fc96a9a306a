// A derived field is stored like a measured moment, so that every reader treats the two alike.
import {
  CODE_BELOW_THRESHOLD,
  CODE_RANGE_FOLDED,
  MIN_VALUE_CODE,
  type Moment,
  type MomentName,
  type PolarField,
  type Sweep,
} from '@tornado/model/volume';

import { packGates, type PackedSweep } from '../radar/packed-sweep.ts';

/** ±255 in steps of 1/128: exact for measured velocities and for class numbers. */
const ENCODING = { scale: 128, offset: 32_768 };
const MAX_CODE = 65_535;

/** A sweep whose only moment is `field`. Gates that are range folded in `source` stay so. */
export function packDerivedSweep(
  sweep: Sweep,
  momentName: MomentName,
  field: PolarField,
  source: Moment,
): PackedSweep {
  const { gateCount, firstGateM, gateSpacingM } = field;
  const bigEndianBytes = Buffer.from(encodeValues(field.values, source.codes).buffer).swap16();
  const parts = [{ firstRadialIndex: 0, gateCount, gateBytes: packGates(bigEndianBytes) }];
  const moment = { gateCount, firstGateM, gateSpacingM, ...ENCODING, bytesPerGate: 2, parts };
  return { ...sweep, moments: { [momentName]: moment } };
}

function encodeValues(values: Float32Array, sourceCodes: Moment['codes']): Uint16Array {
  const { scale, offset } = ENCODING;
  const codes = new Uint16Array(values.length);
  for (let index = 0; index < values.length; index++) {
    const value = values[index]!;
    if (Number.isNaN(value)) {
      const isRangeFolded = sourceCodes[index] === CODE_RANGE_FOLDED;
      codes[index] = isRangeFolded ? CODE_RANGE_FOLDED : CODE_BELOW_THRESHOLD;
    } else {
      const code = Math.round(value * scale + offset);
      codes[index] = Math.min(Math.max(code, MIN_VALUE_CODE), MAX_CODE);
    }
  }
  return codes;
}
