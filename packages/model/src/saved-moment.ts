import { z } from 'zod';

import type { RadarView } from './radar-view.ts';
import { createTextSchema } from './user-text.ts';

export const MAX_TITLE_LENGTH = 60;
export const MAX_NOTE_LENGTH = 500;
export const MAX_MOMENT_COUNT = 500;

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
