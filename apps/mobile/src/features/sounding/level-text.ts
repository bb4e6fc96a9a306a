import type { SoundingLevel } from '@tornado/model/sounding';
import { MPS_PER_KNOT } from '@tornado/model/units';
import { formatAzimuth } from '@tornado/science/compass';
import { getWindFromDeg, getWindSpeedKt } from '@tornado/science/sounding/kinematics';

import type { Format } from '../settings/use-format';

function formatCelsius(temperatureC: number): string {
  return `${Number(temperatureC.toFixed(1)).toFixed(1).replace('-', '−')}°`;
}

/** A level's values by column heading. Temperatures stay in °C, the unit of the skew-T's axis. */
export function formatLevel(level: SoundingLevel, groundM: number, format: Format) {
  const speed = format.formatVelocity(getWindSpeedKt(level) * MPS_PER_KNOT);
  return [
    { heading: 'hPa', text: level.pHpa.toFixed(0), width: 4 },
    { heading: 'Height', text: format.formatHeight(level.hM - groundM), width: 8 },
    { heading: 'Temp °C', text: formatCelsius(level.tC), width: 7 },
    { heading: 'Dew °C', text: formatCelsius(level.tdC), width: 6 },
    { heading: 'Wind from', text: `${formatAzimuth(getWindFromDeg(level))} ${speed}`, width: 10 },
  ];
}
