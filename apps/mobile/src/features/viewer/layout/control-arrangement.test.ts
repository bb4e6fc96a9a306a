import { expect, test } from 'vitest';

import { arrangeControls } from './control-arrangement';

test.each([
  ['a tall map', 500, 148, 4, 'columns'],
  ['the player on a small phone', 200, 96, 5, 'actionRow'],
  ['the inspector in landscape', 170, 200, 0, 'buttonRow'],
  ['two columns that are both too tall', 170, 200, 4, 'folded'],
  ['a map that notices nearly fill', 60, 148, 0, 'folded'],
])(
  'arranges the controls of %s',
  (_description, freeHeight, buttonsLength, actionCount, expected) => {
    expect(arrangeControls({ freeHeight, buttonsLength, actionCount })).toBe(expected);
  },
);
