import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

import type { RadarView } from './radar-view.ts';

export const MAX_TITLE_LENGTH = 60;
export const MAX_NOTE_LENGTH = 500;
export const MAX_MOMENT_COUNT = 500;
/** The longest emoji has 15 UTF-16 code units, but combining marks can be stacked without end. */
const MAX_CODE_UNITS_PER_CHARACTER = 16;

/** Counts grapheme clusters, so an emoji is one character. Surrounding white space is ignored. */
export function countCharacters(text: string): number {
  return countGraphemes(text.trim());
}

function createTextSchema(fieldName: string, maxLength: number) {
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

export const momentTextSchema = z.object({
  title: createTextSchema('title', MAX_TITLE_LENGTH),
  note: createTextSchema('note', MAX_NOTE_LENGTH),
});
export type MomentText = z.infer<typeof momentTextSchema>;

/** A view of one particular sweep. */
export type MomentView = RadarView & { frameTimeMs: number };

export interface SavedMoment extends MomentText {
  id: string;
  view: MomentView;
  createdAtMs: number;
}
