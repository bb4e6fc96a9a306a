import type { ColorStop } from '@tornado/model/color-table';
import type { Problem } from '@tornado/model/problem';

/** A table of 1,024 two-colour rows takes about 60 kB. */
export const MAX_PAL_BYTES = 256_000;

/** Problem and error messages of this format are shown to users as they are. */
export interface PalProblem extends Problem {
  /** Counted from 1. Absent if the problem concerns the whole file. */
  lineNumber?: number;
}

export interface PalSettings {
  productCode?: string;
  units?: string;
  /** file value = measurement × scale + offset. */
  scale?: number;
  offset?: number;
  rangeFoldedColor?: string;
}

/** A GRLevelX colour table as it is written. */
export interface PalFile extends PalSettings {
  /** One for each colour row, ascending, in the file's own unit. */
  stops: ColorStop[];
  problems: PalProblem[];
}

/** What one line contributes. `rampName` is the precipitation type that a stop belongs to. */
export interface PalEntry extends PalSettings {
  stop?: ColorStop;
  rampName?: string;
}
