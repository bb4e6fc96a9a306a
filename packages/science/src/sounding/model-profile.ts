import type { SoundingLevel } from '@tornado/model/sounding';
import type { ModelColumn, ModelLevel } from '@tornado/model/sounding-column';
import { MPS_PER_KNOT, RADIANS_PER_DEGREE } from '@tornado/model/units';

import { convertHumidityToDewpointC, ZERO_CELSIUS_K } from './thermodynamics.ts';

/** The surface level already carries the wind at this height. */
const MIN_HEIGHT_AGL_M = 10;

/**
 * Drops the levels under the ground, and turns the winds to east and north. `windRotationDeg` is
 * the bearing of the grid's y axis at the column.
 */
export function assembleModelProfile(
  { surface, pressureLevels }: ModelColumn,
  windRotationDeg: number,
): SoundingLevel[] {
  const cosine = Math.cos(windRotationDeg * RADIANS_PER_DEGREE);
  const sine = Math.sin(windRotationDeg * RADIANS_PER_DEGREE);

  function convertLevel(level: ModelLevel, dewpointC: number): SoundingLevel {
    const { pHpa, hM, gridUMps, gridVMps } = level;
    const tC = level.temperatureK - ZERO_CELSIUS_K;
    return {
      pHpa,
      hM,
      tC,
      tdC: Math.min(tC, dewpointC),
      uKt: (gridUMps * cosine + gridVMps * sine) / MPS_PER_KNOT,
      vKt: (gridVMps * cosine - gridUMps * sine) / MPS_PER_KNOT,
    };
  }

  const upperLevels = pressureLevels
    .filter(({ pHpa, hM }) => pHpa < surface.pHpa && hM > surface.hM + MIN_HEIGHT_AGL_M)
    .map((level) => {
      const tC = level.temperatureK - ZERO_CELSIUS_K;
      return convertLevel(level, convertHumidityToDewpointC(tC, level.relativeHumidityPercent));
    });
  return [convertLevel(surface, surface.dewpointK - ZERO_CELSIUS_K), ...upperLevels];
}
