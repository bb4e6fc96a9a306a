import { crc32 } from 'node:zlib';

import { randomLcg, randomNormal } from 'd3-random';
import { createNoise3D } from 'simplex-noise';

import { interpolate } from './interpolation.ts';

const GAUSSIAN_TABLE_LENGTH = 2 ** 16;

/** Uniform numbers in [0, 1), the same sequence for the same `seed`. */
export function createRandomSource(seed: string): () => number {
  return randomLcg(crc32(seed));
}

export function createUniformPicker(seed: string): (min: number, max: number) => number {
  const random = createRandomSource(seed);
  return (min, max) => interpolate(min, max, random());
}

/** Smooth noise in [-1, 1] with features about one unit wide. */
export const sampleNoise = createNoise3D(createRandomSource('texture'));

const drawGaussian = randomNormal.source(createRandomSource('gates'))();
const gaussianTable = Float32Array.from({ length: GAUSSIAN_TABLE_LENGTH }, drawGaussian);

/** Standard normal values: a random window on one table, since a volume needs millions. */
export function pickGaussianNoise(random: () => number, length: number): Float32Array {
  const start = Math.floor(random() * (GAUSSIAN_TABLE_LENGTH - length));
  return gaussianTable.subarray(start, start + length);
}
