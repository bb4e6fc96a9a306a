// A warm sector over the southern Plains, with the simulated supercell's winds, that fades into
// cool and stable air with distance. It is the same at every hour.
import type { LatLon } from '@tornado/model/geo';
import type { SoundingLevel } from '@tornado/model/sounding';
import { MPS_PER_KNOT } from '@tornado/model/units';
import { getDistanceM } from '@tornado/science/geodesy';
import { DRY_AIR_GAS_CONSTANT, ZERO_CELSIUS_K } from '@tornado/science/sounding/thermodynamics';

import { getEnvironmentWind } from '../../simulation/environment-wind.ts';
import { interpolate, smoothstep } from '../../simulation/interpolation.ts';

const GRAVITY_MPS2 = 9.80665;
const WARM_SECTOR_CENTER = { lat: 35.3, lon: -97.3 };
const MOUNTAIN_CENTER = { lat: 40, lon: -109 };

/** `[temperature, dewpoint]` in °C of the two air masses, by height above the ground. */
const AIR_MASSES = [
  { heightKm: 0, warm: [27, 20.5], stable: [16, 6] },
  { heightKm: 0.5, warm: [22.3, 18.8], stable: [12, 4] },
  { heightKm: 1, warm: [18.6, 17], stable: [9, 2] },
  { heightKm: 1.5, warm: [18.4, 8], stable: [7, -2] },
  { heightKm: 2, warm: [15, -1], stable: [5, -7] },
  { heightKm: 3, warm: [6.8, -6], stable: [0, -14] },
  { heightKm: 6, warm: [-15.5, -30], stable: [-19, -33] },
  { heightKm: 9, warm: [-38, -48], stable: [-40, -52] },
  { heightKm: 11, warm: [-53, -62], stable: [-54, -66] },
  { heightKm: 12.5, warm: [-60, -71], stable: [-56, -74] },
  { heightKm: 18, warm: [-62, -84], stable: [-58, -84] },
] as const;

export function simulateProfile(position: LatLon): SoundingLevel[] {
  const warmFraction = smoothstep(2_200_000, 300_000, getDistanceM(WARM_SECTOR_CENTER, position));
  const groundM = 2000 * smoothstep(1_550_000, 0, getDistanceM(MOUNTAIN_CENTER, position));
  const windScale = interpolate(0.5, 1, warmFraction) / MPS_PER_KNOT;

  const levels: SoundingLevel[] = [];
  for (const { heightKm, warm, stable } of AIR_MASSES) {
    const hM = groundM + heightKm * 1000;
    const tC = interpolate(stable[0], warm[0], warmFraction);
    const lower = levels.at(-1) ?? { pHpa: interpolate(1018, 1002, warmFraction), hM: 0, tC };
    const meanTemperatureK = (lower.tC + tC) / 2 + ZERO_CELSIUS_K;
    const scaleHeightM = (DRY_AIR_GAS_CONSTANT * meanTemperatureK) / GRAVITY_MPS2;
    const { eastMps, northMps } = getEnvironmentWind(heightKm);
    levels.push({
      pHpa: lower.pHpa * Math.exp((lower.hM - hM) / scaleHeightM),
      hM,
      tC,
      tdC: interpolate(stable[1], warm[1], warmFraction),
      uKt: eastMps * windScale,
      vKt: northMps * windScale,
    });
  }
  return levels;
}
