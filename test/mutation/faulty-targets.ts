// One parser for each kind of fault that a campaign must detect.
import type { Target } from './target.ts';

const seed = { validInput: 'valid', createMutant: () => 'mutant' };
let mutantCount = 0;

function createTarget(name: string, parseMutant: () => unknown): Target {
  const parse = (input: string) => (input === 'valid' ? mutantCount : parseMutant());
  return { name, parse, createSeeds: () => [seed] };
}

function loopForever(): never {
  for (;;);
}

/** @public */
export const TARGETS: Target[] = [
  createTarget('type-error', () => JSON.parse('null').length),
  createTarget('infinity', () => ({ items: [{ depthM: 1 / 0 }] })),
  createTarget('corrupt-state', () => mutantCount++),
  { ...createTarget('hang', loopForever), maxCaseCpuMs: 50 },
  createTarget('wasm-memory', () => new WebAssembly.Memory({ initial: 16_000 })),
];
