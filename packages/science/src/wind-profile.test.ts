import { describe, expect, it } from 'vitest';

import { addWindSample, fitWindProfile } from './wind-profile.ts';

/** One sample a degree of a 20 m/s wind from the west, which is outbound due east of the radar. */
function createArc({ spanDeg = 360, heightAboveRadarM = 1100, elevationDeg = 0, scatterMps = 0 }) {
  return Array.from({ length: spanDeg }, (_, azimuthDeg) => ({
    azimuthDeg,
    elevationDeg,
    heightAboveRadarM,
    velocityMps:
      20 * Math.sin((azimuthDeg * Math.PI) / 180) * Math.cos((elevationDeg * Math.PI) / 180) +
      (azimuthDeg % 2 === 0 ? scatterMps : -scatterMps),
  }));
}

function fitSamples(samples) {
  const windSums = new Map();
  for (const sample of samples) addWindSample(windSums, sample);
  return fitWindProfile(windSums);
}

describe('fitWindProfile', () => {
  const westerly = { eastwardMps: expect.closeTo(20), northwardMps: expect.closeTo(0) };

  it('recovers a uniform wind at the centre of its layer', () => {
    expect(fitSamples(createArc({}))).toEqual([{ heightAboveRadarM: 1125, ...westerly }]);
  });

  it('corrects for the elevation of the beam', () => {
    expect(fitSamples(createArc({ elevationDeg: 19.5 }))).toMatchObject([westerly]);
  });

  it('recovers the wind from a quarter circle', () => {
    expect(fitSamples(createArc({ spanDeg: 90 }))).toMatchObject([westerly]);
  });

  it('omits a layer seen over too narrow an arc', () => {
    expect(fitSamples(createArc({ spanDeg: 60 }))).toEqual([]);
  });

  it('omits a layer with too few samples', () => {
    expect(fitSamples(createArc({}).filter(({ azimuthDeg }) => azimuthDeg % 30 === 0))).toEqual([]);
  });

  it('omits a layer that no uniform wind fits', () => {
    expect(fitSamples(createArc({ scatterMps: 10 }))).toEqual([]);
  });

  it('lists levels in ascending height', () => {
    const samples = [3100, 100].flatMap((heightAboveRadarM) => createArc({ heightAboveRadarM }));
    expect(fitSamples(samples).map((level) => level.heightAboveRadarM)).toEqual([125, 3125]);
  });
});
