import { readdirSync, readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import { getRecordingPath } from '@tornado/dev/recordings';

import { mutateBytes } from './mutate-bytes.ts';
import { mutateJson } from './mutate-json.ts';
import { mutateText } from './mutate-text.ts';
import type { Random } from './random.ts';

/** An input is bytes, text or a JSON value. */
export interface Seed {
  validInput: unknown;
  createMutant(random: Random): unknown;
}

function selectMutator(input: unknown) {
  if (input instanceof Uint8Array) return mutateBytes;
  return typeof input === 'string' ? mutateText : mutateJson;
}

export function createSeed(validInput: unknown): Seed {
  const mutate = selectMutator(validInput);
  return {
    validInput,
    createMutant(random) {
      let mutant = validInput;
      const mutationCount = random.pickItem([1, 1, 2, 3]);
      for (let index = 0; index < mutationCount; index++) mutant = mutate(mutant, random);
      return mutant;
    },
  };
}

/**
 * A container such as a ZIP archive. Most mutants change one of `parts` and are encoded again, so
 * that their lengths and checksums are right. The rest change the container itself.
 */
export async function wrapSeeds(parts: Seed[], encode: (...inputs) => unknown): Promise<Seed> {
  const validParts = parts.map(({ validInput }) => validInput);
  const container = createSeed(await encode(...validParts));
  return {
    validInput: container.validInput,
    async createMutant(random) {
      if (random.pickIndex(4) === 0) return container.createMutant(random);
      const partIndex = random.pickIndex(parts.length);
      return encode(...validParts.with(partIndex, await parts[partIndex].createMutant(random)));
    },
  };
}

export function createJsonTextSeed(json: unknown): Promise<Seed> {
  return wrapSeeds([createSeed(json)], (value) => JSON.stringify(value));
}

/** The recordings in `directory` whose names match, expanded if they are gzipped. */
export function readRecordings(directory: string, namePattern: RegExp): Buffer[] {
  return readdirSync(getRecordingPath(directory))
    .filter((fileName) => namePattern.test(fileName))
    .sort()
    .map((fileName) => {
      const bytes = readFileSync(getRecordingPath(directory, fileName));
      return fileName.endsWith('.gz') ? gunzipSync(bytes) : bytes;
    });
}

export function readTextSeeds(directory: string, namePattern: RegExp): Seed[] {
  return readRecordings(directory, namePattern).map((bytes) => createSeed(bytes.toString()));
}

/** Keeps the first `featureCount` features, since each one is parsed independently. */
export function readGeoJsonSeeds(
  directory: string,
  namePattern: RegExp,
  featureCount = 20,
): Seed[] {
  return readRecordings(directory, namePattern).map((bytes) =>
    createSeed({ features: JSON.parse(bytes.toString()).features.slice(0, featureCount) }),
  );
}
