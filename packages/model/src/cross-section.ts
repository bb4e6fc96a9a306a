import { z } from 'zod';

import { decodeBinaryMessage } from './binary-message.ts';
import { planePointSchema } from './grid.ts';

/** From end A to end B. */
export const sectionLineSchema = z.object({ start: planePointSchema, end: planePointSchema });
export type SectionLine = z.infer<typeof sectionLineSchema>;

const crossSectionHeaderSchema = z.object({
  line: sectionLineSchema,
  columnCount: z.int().positive(),
  levelCount: z.int().positive(),
  scale: z.number().positive(),
  offset: z.number(),
});

/** A vertical slice through the gates of one product, up to GRID_HEIGHT_M. */
export interface CrossSection extends z.infer<typeof crossSectionHeaderSchema> {
  /** Patch codes, flags included. Indexed `level * columnCount + column`, lowest level first. */
  codes: Uint8Array;
}

export function decodeCrossSection(bytes: Uint8Array): CrossSection {
  return decodeBinaryMessage(bytes, {
    name: 'cross-section',
    headerSchema: crossSectionHeaderSchema,
    countCodes: (header) => header.columnCount * header.levelCount,
  });
}
