import { expect, it } from 'vitest';

import { palInspector } from './pal.ts';

it.each(['a.pal', 'a.PAL', 'a.pal3', 'a.pal3.txt', 'a.pal.txt'])('accepts %s', (inputPath) => {
  expect(palInspector.canInspect({ inputPath })).toBe(true);
});

it('prints the stops in the unit of the product', () => {
  const bytes = Buffer.from('Product: CC\nColor: 95 1 2 3\nColor: 20 1 2 3');
  expect(palInspector.inspect({ inputPath: 'a.pal', bytes })).toMatchObject({
    stops: [{ value: 0.2 }, { value: 0.95 }],
    problems: [],
  });
});
