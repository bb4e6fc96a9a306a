import { sampleColorTable } from '@tornado/model/color-table';
import { getGroundCodes, getVoxelCodes, type Grid } from '@tornado/model/grid';

import { getObjectId } from '../object-id.ts';
import {
  createCodeTexture,
  createColorTexture,
  createVolumeTexture,
  type Texture,
} from './gl-texture.ts';
import type { PassContext } from './render-pass.ts';
import type { ColoredGrid } from './volume-scene.ts';

export const MAX_BYTE = 255;

/** What a shader reads from a grid's texture where the grid has `value`. */
export function getTexelValue({ scale, offset }: Grid, value: number): number {
  return (value * scale + offset) / MAX_BYTE;
}

export function getVoxelTexture({ gl, cache }: PassContext, grid: Grid): Texture {
  const size = { width: grid.levelCount, height: grid.sideCount, depth: grid.sideCount };
  return cache.getOrCreate(`voxels/${getObjectId(grid)}`, () =>
    createVolumeTexture(gl, size, getVoxelCodes(grid)),
  );
}

export function getGroundTexture({ gl, cache }: PassContext, grid: Grid): Texture {
  const size = { width: grid.groundSideCount, height: grid.groundSideCount };
  return cache.getOrCreate(`ground/${getObjectId(grid)}`, () =>
    createCodeTexture(gl, size, getGroundCodes(grid)),
  );
}

/** The colour of each code, without the table's bands. */
export function getPaletteTexture(
  { gl, cache }: PassContext,
  { grid: { scale, offset }, colorTable }: ColoredGrid,
): Texture {
  return cache.getOrCreate(`palette/${getObjectId(colorTable)}/${scale}/${offset}`, () => {
    const smoothTable = { ...colorTable, bandStep: undefined };
    const colors = Array.from({ length: MAX_BYTE + 1 }, (_, code) =>
      sampleColorTable(smoothTable, (code - offset) / scale),
    );
    return createColorTexture(
      gl,
      { width: colors.length, height: 1 },
      new Uint8Array(colors.flat()),
    );
  });
}
