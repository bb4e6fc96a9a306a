// Worker tasks that build the bodies of grid and cross-section responses.
import { encodeBinaryMessage } from '@tornado/model/binary-message';
import type { SectionLine } from '@tornado/model/cross-section';
import type { GridBox, GridProduct, GridResolution } from '@tornado/model/grid';
import { createCrossSection } from '@tornado/science/gridding/create-cross-section';
import { createGrid } from '@tornado/science/gridding/create-grid';

import { compressBody, type ContentEncoding } from '../http/content-encoding.ts';
import { unpackSweep } from '../radar/packed-sweep.ts';
import type { PackedTiltStack } from './tilt-stack.ts';

export function renderGrid(input: {
  stack: PackedTiltStack<GridProduct>;
  box: GridBox;
  resolution: GridResolution;
  encoding: ContentEncoding;
}): Uint8Array {
  const { stack, box, resolution, encoding } = input;
  const grid = createGrid({ ...stack, sweeps: stack.sweeps.map(unpackSweep) }, box, resolution);
  return compressBody(encodeBinaryMessage(grid), encoding);
}

export function renderCrossSection(input: {
  stack: PackedTiltStack;
  line: SectionLine;
  encoding: ContentEncoding;
}): Uint8Array {
  const { stack, line, encoding } = input;
  const section = createCrossSection({ ...stack, sweeps: stack.sweeps.map(unpackSweep) }, line);
  return compressBody(encodeBinaryMessage(section), encoding);
}
