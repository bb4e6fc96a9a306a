import type { Seed } from './seed.ts';

type CreateSeeds = () => (Seed | Promise<Seed>)[] | Promise<(Seed | Promise<Seed>)[]>;

export interface Target {
  name: string;
  /** May throw only FormatError or FormulaError. */
  parse: (input) => unknown;
  createSeeds: CreateSeeds;
  /** Run as the separate target `NAME-recorded`, so that case indexes mean the same in every clone. */
  readRecordedSeeds?: CreateSeeds;
  /** For a parser that enforces a longer timeout of its own. */
  maxCaseCpuMs?: number;
  /** Result properties in which NaN means missing. */
  keysAllowingNaN?: string[];
}
