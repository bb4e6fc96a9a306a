import { expect, it } from 'vitest';

import { unwrapProductText } from './product-text';

it.each([
  ['joins wrapped lines', 'A tornado was \n  near Moore.', 'A tornado was near Moore.'],
  [
    'keeps paragraphs and lists',
    'Near...\nMoore at 3.\n\nHAZARD',
    'Near...\nMoore at 3.\n\nHAZARD',
  ],
  ['separates columns', 'CLAY      ST. CLAIR\nLEE', 'CLAY, ST. CLAIR, LEE'],
])('%s', (_, text, expectedText) => {
  expect(unwrapProductText(text)).toBe(expectedText);
});
