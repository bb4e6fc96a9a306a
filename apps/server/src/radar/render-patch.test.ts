import { createHash } from 'node:crypto';
import { zstdCompressSync } from 'node:zlib';

import { MOMENT_NAMES } from '@tornado/model/volume';
import { expect, test } from 'vitest';

import { renderPatch } from './render-patch.ts';

const RADIAL_COUNT = 720;
const GATE_COUNT = 1840;
const NOISE_BLOCK_GATES = 6;

/** The longest sweep, filled with noise that is too coarse for downsampling to smooth. */
function createIncompressibleSweep() {
  const noise = createHash('shake128', { outputLength: RADIAL_COUNT * GATE_COUNT }).digest();
  const gateBytes = zstdCompressSync(
    noise.map((_, index) => noise[Math.floor(index / NOISE_BLOCK_GATES)]),
  );
  const moment = {
    gateCount: GATE_COUNT,
    firstGateM: 2125,
    gateSpacingM: 250,
    scale: 2,
    offset: 129,
    bytesPerGate: 1,
    parts: [{ firstRadialIndex: 0, gateCount: GATE_COUNT, gateBytes }],
  };
  return {
    azimuthSpacingDeg: 0.5,
    azimuthsDeg: Float32Array.from({ length: RADIAL_COUNT }, (_, index) => 0.25 + index / 2),
    moments: Object.fromEntries(MOMENT_NAMES.map((momentName) => [momentName, moment])),
  };
}

test.each(['REF', 'VEL', 'CC'])('keeps a %s overview of pure noise under 70 kB', (product) => {
  const sweep = createIncompressibleSweep();
  expect(renderPatch({ sweep, product, region: 'overview', encoding: 'gzip' }).length).toBeLessThan(
    70_000,
  );
});
