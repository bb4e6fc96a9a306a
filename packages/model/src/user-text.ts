import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

/** The longest emoji has 15 UTF-16 code units, but combining marks can be stacked without end. */
const MAX_CODE_UNITS_PER_CHARACTER = 16;

/** Counts grapheme clusters, so an emoji is one character. Surrounding white space is ignored. */
export function countCharacters(text: string): number {
  return countGraphemes(text.trim());
}

export function createTextSchema(fieldName: string, maxLength: number) {
  return z
    .string()
    .trim()
    .refine(
      (text) =>
        text.length <= maxLength * MAX_CODE_UNITS_PER_CHARACTER &&
        countCharacters(text) <= maxLength,
      `Keep the ${fieldName} to ${maxLength} characters or fewer.`,
    )
    .transform((text) => text.replaceAll('\0', ''));
}
