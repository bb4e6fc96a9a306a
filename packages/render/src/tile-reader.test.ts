import { FormatError } from '@tornado/model/problem';
import { PbfWriter } from 'pbf';
import { expect, test } from 'vitest';

import { TileReader } from './tile-reader.ts';

/** MoveTo (2, 2), then LineTo (2, 10) and (10, 10). */
const LINE_GEOMETRY = [9, 4, 4, 18, 0, 16, 16, 0];

function readFeatures({ geometry = LINE_GEOMETRY, extent = 4096 }) {
  const writer = new PbfWriter();
  writer.writeMessage(3, () => {
    writer.writeStringField(1, 'water');
    writer.writeMessage(2, () => writer.writePackedVarint(4, geometry));
    writer.writeVarintField(5, extent);
  });
  return new TileReader(writer.finish()).readFeatures('water', () => true);
}

test('scales geometry to the standard extent', () => {
  expect(readFeatures({ extent: 2048 })[0].lines).toMatchObject([
    [
      { x: 4, y: 4 },
      { x: 4, y: 20 },
      { x: 20, y: 20 },
    ],
  ]);
});

test.each([
  ['repeats ClosePath', { geometry: [...LINE_GEOMETRY, (1000 << 3) | 7] }],
  ['has a point far outside it', { geometry: [9, 2 ** 30, 0] }],
  ['has an extent of 0', { extent: 0 }],
])('refuses a tile that %s', (_, options) => {
  expect(() => readFeatures(options)).toThrow(FormatError);
});
