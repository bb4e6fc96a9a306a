import { expect, it } from 'vitest';

import { listCoverageNotes } from './coverage-notes';

function listNotes({ rangeM, echoTopM }) {
  const reflectivity = {
    box: { eastM: rangeM, northM: 0 },
    elevationsDeg: [0.5, 19.5],
    topHeightM: echoTopM,
  };
  const formatHeight = (heightM) => `${Math.round(heightM / 1000)} km`;
  return listCoverageNotes({ reflectivity, address: {}, isMotionKnown: true }, 'REF', formatHeight);
}

// At 32 km the 19.5° beam is about 11 km high.
it('says that the highest tilt cuts off a tall storm near the radar', () => {
  expect(listNotes({ rangeM: 32_000, echoTopM: 15_000 })).toEqual([
    'Not scanned above the 19.5° tilt',
  ]);
});

it('has no note for a storm that ends below the highest tilt', () => {
  expect(listNotes({ rangeM: 32_000, echoTopM: 9000 })).toEqual([]);
});

it('says how far above the ground the lowest beam meets a distant storm', () => {
  expect(listNotes({ rangeM: 200_000, echoTopM: 15_000 })).toEqual(['Not scanned below 4 km']);
});
