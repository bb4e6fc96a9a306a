import type { GridBox } from '@tornado/model/grid';
import { CODE_NOT_SCANNED } from '@tornado/model/patch';

import type { TiltSampler } from './tilt-sampler.ts';

/** One sweep on the horizontal cells of a grid, indexed `row * sideCount + column`. */
export interface TiltLayer {
  values: Float32Array;
  /** The height of the beam; NaN where it did not scan, and outside the box's inscribed circle. */
  heightsM: Float32Array;
}

export function resampleTilt(
  sampler: TiltSampler,
  box: GridBox,
  sideCount: number,
  missingValue: number,
): TiltLayer {
  const values = new Float32Array(sideCount ** 2).fill(missingValue);
  const heightsM = new Float32Array(sideCount ** 2).fill(NaN);
  const cellM = box.widthM / sideCount;
  const radiusM = box.widthM / 2;
  for (let row = 0; row < sideCount; row++) {
    const northOffsetM = (row + 0.5) * cellM - radiusM;
    for (let column = 0; column < sideCount; column++) {
      const eastOffsetM = (column + 0.5) * cellM - radiusM;
      if (eastOffsetM ** 2 + northOffsetM ** 2 > radiusM ** 2) continue;
      sampler.moveTo(box.eastM + eastOffsetM, box.northM + northOffsetM);
      if (sampler.readCode() === CODE_NOT_SCANNED) continue;
      values[row * sideCount + column] = sampler.readBicubic(missingValue);
      heightsM[row * sideCount + column] = sampler.heightM;
    }
  }
  return { values, heightsM };
}
