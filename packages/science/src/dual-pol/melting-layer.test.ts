import { describe, expect, it } from 'vitest';

import { getBeamHeightM } from '../beam-geometry.ts';
import { estimateMeltingLayer } from './melting-layer.ts';
import { createSweep } from './test/sweeps.ts';

const MINNEAPOLIS = { lat: 44.8, lon: -93.6, elevationM: 300 };
const JULY = { antenna: MINNEAPOLIS, timeMs: Date.parse('2026-07-15T20:00Z') };
const WET_SNOW = { REF: 38, ZDR: 1.7, RHO: 0.93 };

function createBandSweep(minHeightM, maxHeightM, elevationDeg = 6, bandGate = WET_SNOW) {
  const describeGate = (rangeKm) => {
    const heightM = getBeamHeightM(rangeKm * 1000, elevationDeg);
    return heightM >= minHeightM && heightM < maxHeightM ? bandGate : {};
  };
  return createSweep(describeGate, { elevationDeg });
}

describe('melting layer', () => {
  it('encloses the bright band', () => {
    const sweeps = [createBandSweep(2500, 3000)];
    expect(estimateMeltingLayer({ ...JULY, sweeps })).toEqual({
      bottomHeightM: 2500,
      topHeightM: 3250,
      source: 'brightBand',
      timeMs: JULY.timeMs,
    });
  });

  it('is measured from the lowest sweep alone', () => {
    const layer = estimateMeltingLayer({ ...JULY, sweeps: [createBandSweep(500, 1000, 0.5)] });
    expect(layer).toMatchObject({ bottomHeightM: 500, source: 'brightBand' });
  });

  it('is not fooled by low correlation at the ground', () => {
    const layer = estimateMeltingLayer({ ...JULY, sweeps: [createBandSweep(0, 500)] });
    expect(layer.source).toBe('climatology');
  });

  it('is not fooled by graupel', () => {
    const sweeps = [createBandSweep(5000, 5500, 6, { REF: 42, ZDR: 0, RHO: 0.95 })];
    expect(estimateMeltingLayer({ ...JULY, sweeps }).source).toBe('climatology');
  });

  it('is assumed high in a Minnesota July', () => {
    expect(estimateMeltingLayer({ ...JULY, sweeps: [] }).topHeightM).toBeGreaterThan(3500);
  });

  it('is assumed below the ground in a Minnesota January', () => {
    const timeMs = Date.parse('2026-01-15T20:00Z');
    expect(
      estimateMeltingLayer({ antenna: MINNEAPOLIS, timeMs, sweeps: [] }).topHeightM,
    ).toBeLessThan(0);
  });
});
