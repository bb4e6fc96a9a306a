import { expect, it } from 'vitest';

import { deleteBackward, insertText } from './text-edits';

/** One bar marks the cursor, and two a selection. */
function applyEdit(editText, markedText, insertion?) {
  const start = markedText.indexOf('|');
  const end = Math.max(start, markedText.lastIndexOf('|') - 1);
  const { text, cursorIndex } = editText(markedText.replaceAll('|', ''), { start, end }, insertion);
  return `${text.slice(0, cursorIndex)}|${text.slice(cursorIndex)}`;
}

it.each([
  ['REF|', ' − ', 'REF − |'],
  ['abs(|)', ' − ', 'abs(−|)'],
  ['REF × |foo| + 1', 'CC', 'REF × CC| + 1'],
])('inserts into %s', (markedText, insertion, expectedText) => {
  expect(applyEdit(insertText, markedText, insertion)).toBe(expectedText);
});

it.each([
  ['|REF', '|REF'],
  ['REF × CC|', 'REF × |'],
  ['REF × |', 'REF|'],
  ['REF × −|', 'REF × |'],
  ['1 + max(|', '1 + |'],
  ['max(REF, |', 'max(REF|'],
  ['REF + 35|', 'REF + 3|'],
  ['REF🌪|', 'REF|'],
  ['R|EF + 3|5', 'R|5'],
])('deletes backward in %s', (markedText, expectedText) => {
  expect(applyEdit(deleteBackward, markedText)).toBe(expectedText);
});
