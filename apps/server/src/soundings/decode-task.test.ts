import { packValues, writeGribMessage } from '@tornado/dev/weather/soundings/grib2-writer';
import { RAP_GRID } from '@tornado/formats/soundings/rap';
import { expect, test } from 'vitest';

import { decodeRapMessage } from './decode-task.ts';

test('refuses a message whose fields together have too many values', async () => {
  const grid = { ...RAP_GRID, columnCount: 32, rowCount: 32 };
  const dataSections = await packValues(grid, Array(32 * 32).fill(0), 0);
  const field = { parameter: [0, 3, 0], surfaceType: 1, surfaceValue: 0, dataSections };
  const largeGrid = { ...grid, columnCount: 2000, rowCount: 2000 };
  const message = writeGribMessage(
    { runTimeMs: 0, forecastHour: 0 },
    largeGrid,
    Array(9).fill(field),
  );
  await expect(decodeRapMessage(message)).rejects.toThrow('has 36000000 values');
});
