import { rotationFrameSchema } from '@tornado/model/rotation';
import { MPS_PER_KNOT, RADIANS_PER_DEGREE } from '@tornado/model/units';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getDistanceM } from '../geodesy.ts';
import { canCutChangeRotation } from './detect-rotation.ts';
import {
  addFields,
  createDisc,
  createLocalField,
  createNoise,
  createRankineFlow,
  createSweep,
  createUniformWind,
  detectFrames,
  detectOnOneTilt,
  toLatLon,
  type Field,
  type SweepOptions,
} from './test/constructed-sweep.ts';

/** Radials are 500 m apart here, so they sample both peaks of a vortex 1.5, 2.5 or 3.5 km wide. */
const center = { azimuthDeg: 240, rangeM: 28_750 };
const tornado = createRankineFlow(center, 75, 1500);
const calm: Field = () => 0;

function detectKinds(velocity: Field, options: Partial<SweepOptions> = {}) {
  return detectOnOneTilt({ center, velocity, ...options }).map(({ kind }) => kind);
}

/** One sweep for each [elevationDeg, velocity], 20 s apart. */
function createVolume(tilts: [number, Field][]) {
  return tilts.map(([elevationDeg, velocity], index) =>
    createSweep({ center, velocity, elevationDeg, startTimeMs: index * 20_000 }),
  );
}

function detectOnTilts(tilts: [number, Field][]) {
  return detectFrames(createVolume(tilts))[0].circulations;
}

describe('a 75 kt couplet 1.5 km wide', () => {
  it.each([
    { azimuthSpacingDeg: 1, azimuthDeg: 240, rangeM: 5000 },
    { azimuthSpacingDeg: 1, azimuthDeg: 240, rangeM: 28_750 },
    { azimuthSpacingDeg: 1, azimuthDeg: 240, rangeM: 86_000 },
    { azimuthSpacingDeg: 0.5, azimuthDeg: 240, rangeM: 10_000 },
    { azimuthSpacingDeg: 0.5, azimuthDeg: 240, rangeM: 57_250 },
    { azimuthSpacingDeg: 0.5, azimuthDeg: 240, rangeM: 172_000 },
    { azimuthSpacingDeg: 1, azimuthDeg: 0, rangeM: 86_000 },
    { azimuthSpacingDeg: 0.5, azimuthDeg: 0, rangeM: 57_250 },
  ])(
    'is one TVS-level marker at $azimuthDeg°, $rangeM m on $azimuthSpacingDeg° radials',
    ({ azimuthSpacingDeg, ...position }) => {
      const velocity = createRankineFlow(position, 75, 1500);
      const circulations = detectOnOneTilt({ center: position, velocity, azimuthSpacingDeg });

      expect(circulations).toMatchObject([{ kind: 'tvs', sense: 'cyclonic' }]);
      expect(getDistanceM(circulations[0], toLatLon(position))).toBeLessThan(250);
    },
  );

  it('is TVS-level wherever it lies between the radials, given gates that measure 75 kt', () => {
    const positions = fc.record({
      azimuthDeg: fc.integer({ min: 0, max: 3599 }).map((tenths) => tenths / 10),
      rangeM: fc.integer({ min: 8000, max: 80_000 }),
    });
    fc.assert(
      fc.property(positions, fc.constantFrom(0.5, 1), (position, azimuthSpacingDeg) => {
        const velocity = createLocalField(position, (acrossM, alongM) => {
          if (Math.abs(acrossM) > 1500 || Math.abs(alongM) > 750) return 0;
          return (acrossM > 0 ? 37.5 : -37.5) * MPS_PER_KNOT;
        });
        expect(detectKinds(velocity, { center: position, azimuthSpacingDeg })).toEqual(['tvs']);
      }),
      { numRuns: 25 },
    );
  });

  it('is TVS-level where the sweep starts and overlaps itself', () => {
    expect(detectKinds(tornado, { startAzimuthDeg: 240, radialCount: 367 })).toEqual(['tvs']);
  });

  it.each([60, 150, 240, 330])(
    'is TVS-level in a storm moving toward %i° at 60 kt',
    (headingDeg) => {
      expect(detectKinds(addFields(tornado, createUniformWind(headingDeg, 60)))).toEqual(['tvs']);
    },
  );

  it('is TVS-level with measurement noise', () => {
    expect(detectKinds(addFields(tornado, createNoise(1)))).toEqual(['tvs']);
  });

  it('is TVS-level with no circulation around it', () => {
    const velocity = createLocalField(center, (acrossM, alongM) =>
      Math.hypot(acrossM, alongM) < 900 ? Math.sign(acrossM) * 37.5 * MPS_PER_KNOT : 0,
    );
    expect(detectKinds(velocity)).toEqual(['tvs']);
  });

  it('reports its measurements', () => {
    const [circulation] = detectOnOneTilt({ center, velocity: tornado });

    expect(circulation.deltaVMps / MPS_PER_KNOT).toBeCloseTo(75, 0);
    expect(circulation.rotationalVelocityMps / MPS_PER_KNOT).toBeCloseTo(37.5, 0);
    expect(circulation.widthM).toBeCloseTo(1500, -2);
    expect(circulation.groundRangeM).toBeCloseTo(28_750, -2);
    // 28,750 sin(0.5°) = 251 m, plus 49 m of earth curvature.
    expect(circulation.beamHeightM).toBeCloseTo(300, -1);
    // The 18 s sweep starts at 100° and reaches 240° after 7 s.
    expect(circulation.timeMs).toBeCloseTo(7000, -3);
  });
});

describe('thresholds', () => {
  it.each([
    { deltaVKt: 39, widthM: 3500, expected: [] },
    { deltaVKt: 41, widthM: 3500, expected: ['meso'] },
    { deltaVKt: 69, widthM: 1500, expected: ['meso'] },
    { deltaVKt: 71, widthM: 1500, expected: ['tvs'] },
  ])('gives $expected for $deltaVKt kt across $widthM m', ({ deltaVKt, widthM, expected }) => {
    expect(detectKinds(createRankineFlow(center, deltaVKt, widthM))).toEqual(expected);
  });

  // At each range, the vortex is exactly three or five radials wide.
  it.each([
    { deltaVKt: 72, widthM: 1950, rangeM: 37_250, expected: ['tvs'] },
    { deltaVKt: 72, widthM: 2055, rangeM: 39_250, expected: ['meso'] },
    { deltaVKt: 42, widthM: 4910, rangeM: 56_250, expected: ['meso'] },
    { deltaVKt: 42, widthM: 5105, rangeM: 58_500, expected: [] },
  ])(
    'gives $expected for a width of $widthM m at $deltaVKt kt',
    ({ deltaVKt, widthM, rangeM, expected }) => {
      const position = { azimuthDeg: 240, rangeM };
      expect(
        detectKinds(createRankineFlow(position, deltaVKt, widthM), { center: position }),
      ).toEqual(expected);
    },
  );

  it.each([
    { coreDbz: 19, expected: [] },
    { coreDbz: 20, expected: ['tvs'] },
  ])('gives $expected for a core of $coreDbz dBZ inside a storm', ({ coreDbz, expected }) => {
    expect(detectKinds(tornado, { reflectivity: createDisc(center, 2000, coreDbz, 45) })).toEqual(
      expected,
    );
  });

  it.each([
    { echoDbz: 29, expected: [] },
    { echoDbz: 30, expected: ['tvs'] },
  ])('gives $expected when all nearby echo is $echoDbz dBZ', ({ echoDbz, expected }) => {
    expect(detectKinds(tornado, { reflectivity: () => echoDbz })).toEqual(expected);
  });

  it.each([
    { name: 'pure divergence', flowAngleDeg: 0, expected: [] },
    { name: 'more rotation than convergence', flowAngleDeg: 130, expected: ['tvs'] },
    { name: 'more convergence than rotation', flowAngleDeg: 140, expected: [] },
    { name: 'pure convergence', flowAngleDeg: 180, expected: [] },
  ])('gives $expected for $name', ({ flowAngleDeg, expected }) => {
    expect(detectKinds(createRankineFlow(center, 100, 1500, flowAngleDeg))).toEqual(expected);
  });
});

describe('shear that is not a vortex', () => {
  it.each([0, 30, 60, 90, 150])('ignores a straight front at %i° to the beam', (angleDeg) => {
    const angleRad = angleDeg * RADIANS_PER_DEGREE;
    const front = createLocalField(
      center,
      (acrossM, alongM) =>
        20 * Math.tanh((acrossM * Math.cos(angleRad) - alongM * Math.sin(angleRad)) / 500),
    );
    expect(detectKinds(addFields(front, createNoise(2)))).toEqual([]);
  });

  it('ignores a hurricane-force uniform wind over the radar', () => {
    expect(
      detectKinds(createUniformWind(30, 130), { center: { azimuthDeg: 0, rangeM: 5000 } }),
    ).toEqual([]);
  });

  it('ignores a downburst beside the radar', () => {
    const position = { azimuthDeg: 200, rangeM: 6000 };
    expect(detectKinds(createRankineFlow(position, 130, 4000, 0), { center: position })).toEqual(
      [],
    );
  });

  it('ignores a patch with a dealiasing error', () => {
    expect(detectKinds(addFields(createDisc(center, 1200, -42, 10), createNoise(2)))).toEqual([]);
  });

  it('ignores random velocities in strong echo', () => {
    const position = { azimuthDeg: 240, rangeM: 150_000 };
    expect(detectKinds(createNoise(26), { center: position, azimuthSpacingDeg: 0.5 })).toEqual([]);
  });

  it('does not let one bad gate raise a mesocyclone to TVS level', () => {
    const badGate = createDisc({ azimuthDeg: 241.5, rangeM: center.rangeM }, 100, 18, 0);
    expect(detectKinds(addFields(createRankineFlow(center, 60, 1500), badGate))).toEqual(['meso']);
  });

  it('ignores the blanked gates of a Message 1 radar on every tilt', () => {
    const position = { azimuthDeg: 240, rangeM: 147_000 };
    const velocity = createLocalField(position, (acrossM, alongM) => {
      if (Math.abs(alongM) > 600 || Math.abs(acrossM) > 2500) return -13;
      return acrossM > 0 ? 0 : -26;
    });
    const spectrumWidth = createLocalField(position, (_, alongM) =>
      Math.abs(alongM) > 600 ? 2 : 15,
    );
    const sweeps = [0.5, 1.5].map((elevationDeg) =>
      createSweep({ center: position, velocity, spectrumWidth, elevationDeg }),
    );

    expect(detectFrames(sweeps)[0].circulations).toEqual([]);
  });
});

describe('evidence across tilts', () => {
  const anticyclone = createRankineFlow(center, 75, 1500, 270);

  it('does not mark anticyclonic rotation on one tilt', () => {
    expect(
      detectOnTilts([
        [0.5, anticyclone],
        [0.9, calm],
      ]),
    ).toEqual([]);
  });

  it('marks and names anticyclonic rotation on two tilts', () => {
    expect(
      detectOnTilts([
        [0.5, anticyclone],
        [0.9, anticyclone],
      ]),
    ).toMatchObject([{ kind: 'tvs', sense: 'anticyclonic' }]);
  });

  it('merges the tilts into one marker at the level of the strongest', () => {
    const mesocyclone = createRankineFlow(center, 50, 3500);

    expect(
      detectOnTilts([
        [0.5, mesocyclone],
        [0.9, tornado],
        [1.3, mesocyclone],
      ]),
    ).toMatchObject([
      { kind: 'tvs', evidence: { detectedTiltsDeg: [0.5, 0.9, 1.3], strongestTiltDeg: 0.9 } },
    ]);
  });

  it('lists separate circulations strongest first', () => {
    const neighbor = createRankineFlow({ azimuthDeg: 220, rangeM: 28_750 }, 55, 3500);
    expect(detectKinds(addFields(neighbor, tornado))).toEqual(['tvs', 'meso']);
  });

  it('does not search the fourth tilt', () => {
    expect(
      detectOnTilts([
        [0.5, calm],
        [0.9, calm],
        [1.3, calm],
        [1.8, tornado],
      ]),
    ).toEqual([]);
  });

  it('counts distinct angles, so a repeat does not displace the third tilt', () => {
    expect(
      detectOnTilts([
        [0.5, calm],
        [0.9, calm],
        [0.5, calm],
        [1.3, tornado],
      ]),
    ).toHaveLength(1);
  });
});

describe('columns', () => {
  function traceTilts(velocities: Field[]) {
    const [circulation] = detectOnTilts(velocities.map((velocity, index) => [index + 1, velocity]));
    return circulation.rings.map((ring) => ring.tiltDeg);
  }

  it('continues past one tilt without rotation', () => {
    expect(traceTilts([tornado, tornado, tornado, calm, tornado])).toEqual([1, 2, 3, 5]);
  });

  it('ends at two tilts without rotation', () => {
    expect(traceTilts([tornado, tornado, calm, calm, tornado])).toEqual([1, 2]);
  });

  it('does not jump to another circulation 6 km away', () => {
    const neighbor = createRankineFlow({ azimuthDeg: 240, rangeM: 34_750 }, 75, 1500);
    expect(traceTilts([tornado, tornado, tornado, neighbor])).toEqual([1, 2, 3]);
  });

  it('gives an elevated circulation a base above the lowest beam', () => {
    const [circulation] = detectOnTilts([
      [0.5, calm],
      [1, tornado],
      [2, tornado],
    ]);

    expect(circulation.beamHeightM).toBeCloseTo(300, -1);
    expect(circulation.baseHeightM).toBeCloseTo(550, -1);
    expect(circulation.topHeightM).toBeCloseTo(1052, -1);
  });
});

describe('frames', () => {
  it('gives a SAILS repeat its own time, position and strength', () => {
    const laterCenter = { azimuthDeg: 243, rangeM: 28_750 };
    const weakened = createRankineFlow(laterCenter, 50, 1500);
    const frames = detectFrames(
      createVolume([
        [0.5, tornado],
        [0.9, tornado],
        [1.3, tornado],
        [0.5, weakened],
      ]),
    );

    expect(frames).toMatchObject([
      { cutIndex: 0, timeMs: 0, circulations: [{ kind: 'tvs' }] },
      { cutIndex: 3, timeMs: 60_000, circulations: [{ kind: 'meso' }] },
    ]);
    expect(getDistanceM(frames[1].circulations[0], toLatLon(laterCenter))).toBeLessThan(250);
  });

  it('takes reflectivity from the surveillance sweep when the Doppler sweep has none', () => {
    const surveillance = createSweep({ center, startAzimuthDeg: 310 });
    const doppler = createSweep({ center, velocity: tornado });
    delete doppler.moments.REF;

    expect(detectFrames([surveillance, doppler])[0].circulations).toHaveLength(1);
  });

  it('gives no frame before the first velocity sweep', () => {
    expect(detectFrames([createSweep({ center })])).toEqual([]);
  });

  it('survives JSON and the schema unchanged', () => {
    const [frame] = detectFrames([
      createSweep({ center, velocity: tornado, correlation: createDisc(center, 800, 0.5, 0.99) }),
    ]);
    expect(rotationFrameSchema.parse(JSON.parse(JSON.stringify(frame)))).toEqual(frame);
  });
});

describe('canCutChangeRotation agrees with a new detection', () => {
  it.each([
    ['a searched tilt', [calm, tornado], true],
    ['a tilt above a volume without rotation', [calm, calm, calm], false],
    ['a tilt that a column reaches across one gap', [tornado, tornado, calm], true],
    ['a tilt two gaps above a column', [tornado, tornado, calm, calm], false],
  ])('for %s', (_description, earlierFields, expectedChange) => {
    const sweeps = createVolume(
      [...earlierFields, tornado].map((field, index) => [index + 0.5, field]),
    );
    const tiltsDeg = sweeps.map((sweep) => sweep.elevationDeg);
    const frames = detectFrames(sweeps.slice(0, -1));

    expect(JSON.stringify(detectFrames(sweeps)) !== JSON.stringify(frames)).toBe(expectedChange);
    expect(canCutChangeRotation(frames, tiltsDeg.slice(0, -1), tiltsDeg.at(-1))).toBe(
      expectedChange,
    );
  });
});
