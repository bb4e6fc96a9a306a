import { CODE_NOT_SCANNED } from '@tornado/model/patch';
import { expect, test } from 'vitest';

import { addWedge } from './live-sweep';

const NONE = CODE_NOT_SCANNED;

/** Each code is one gate that is 90° wide. */
function createWedge(firstAzimuthDeg, codes, header = {}) {
  const grid = { azimuthStepDeg: 90, azimuthCount: codes.length, firstGateM: 0, gateCount: 1 };
  return {
    patch: {
      sweepTimeMs: 1000,
      firstAzimuthDeg,
      ...grid,
      ...header,
      codes: Uint8Array.from(codes),
    },
  };
}

const joinWedges = (...wedges) => wedges.reduce(addWedge, undefined);

test('a wedge that crosses north fills rows at both ends', () => {
  const sweep = joinWedges(createWedge(270, [10, 11]));

  expect([...sweep.patch.codes]).toEqual([11, NONE, NONE, 10]);
  expect(sweep.leadingEdgeDeg).toBe(90);
});

test('the leading edge is the same when wedges arrive out of order', () => {
  expect(joinWedges(createWedge(90, [11]), createWedge(0, [10])).leadingEdgeDeg).toBe(180);
});

test('a full circle has no leading edge', () => {
  expect(joinWedges(createWedge(90, [1, 2]), createWedge(270, [3, 4])).leadingEdgeDeg).toBeNull();
});

test('the previous patch, whose texture is cached, is not modified', () => {
  const sweep = joinWedges(createWedge(0, [10]));
  addWedge(sweep, createWedge(90, [11]));

  expect([...sweep.patch.codes]).toEqual([10, NONE, NONE, NONE]);
});

test.each([
  ['of a newer sweep starts over', { sweepTimeMs: 2000 }, [NONE, 11, NONE, NONE]],
  ['of another range starts over', { firstGateM: 20_000 }, [NONE, 11, NONE, NONE]],
  ['of an older sweep is ignored', { sweepTimeMs: 0 }, [10, NONE, NONE, NONE]],
])('a wedge %s', (_description, header, expectedCodes) => {
  const sweep = joinWedges(createWedge(0, [10]), createWedge(90, [11], header));

  expect([...sweep.patch.codes]).toEqual(expectedCodes);
});
