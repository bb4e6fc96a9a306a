import { hasLevel2Signature } from '@tornado/formats/level2/container';
import { decodeLevel2 } from '@tornado/formats/level2/decode';
import { MOMENT_NAMES, type Sweep } from '@tornado/model/volume';
import { dealiasVolume } from '@tornado/science/dealias/dealias';
import { getMomentField } from '@tornado/science/polar-field';

import { describeCouplets } from './couplets.ts';
import { listGateValues, summarizeField } from './field-summary.ts';
import type { Inspector, InspectRequest } from './inspector.ts';

export const level2Inspector: Inspector = {
  formatName: 'Level II',
  canInspect: ({ bytes }) => hasLevel2Signature(bytes),
  inspect: inspectLevel2,
};

async function inspectLevel2({ inputPath, bytes, includesGates }: InspectRequest) {
  const decodeStartMs = performance.now();
  const { volume, problems } = await decodeLevel2(bytes);
  const dealiasStartMs = performance.now();
  const { fields: velocityFields } = dealiasVolume(volume.sweeps);
  const timingsMs = {
    decode: Math.round(dealiasStartMs - decodeStartMs),
    dealias: Math.round(performance.now() - dealiasStartMs),
  };

  const sweeps = volume.sweeps.map((sweep, sweepIndex) => {
    const velocityField = velocityFields[sweepIndex];
    const dealiasedMps = includesGates && velocityField ? listGateValues(velocityField) : undefined;
    return { ...describeSweep(sweep), dealiasedMps };
  });
  const couplets = describeCouplets(volume, velocityFields, inputPath);
  return { ...volume, sweeps, couplets, problems, timingsMs };
}

function describeSweep(sweep: Sweep) {
  const momentEntries = MOMENT_NAMES.flatMap((momentName) => {
    const field = getMomentField(sweep, momentName);
    return field ? [[momentName, summarizeField(field)] as const] : [];
  });
  return {
    elevationDeg: sweep.elevationDeg,
    startTime: new Date(sweep.startTimeMs).toISOString(),
    radials: sweep.azimuthsDeg.length,
    nyquistMps: sweep.nyquistMps[0],
    moments: Object.fromEntries(momentEntries),
  };
}
