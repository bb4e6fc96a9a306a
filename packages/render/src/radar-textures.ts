import { sampleColorTable, type ColorTable } from '@tornado/model/color-table';
import type { Patch } from '@tornado/model/patch';

import { getObjectId } from './object-id.ts';
import type { RenderContext } from './painter.ts';
import { PALETTE_CODE_COUNT, PALETTE_FIRST_CODE } from './radar-shader.ts';
import {
  ALPHA_TYPE_PREMULTIPLIED,
  ALPHA_TYPE_UNPREMULTIPLIED,
  COLOR_TYPE_ALPHA_8,
  COLOR_TYPE_RGBA_8888,
  FILTER_MODE_NEAREST,
  MIPMAP_MODE_NONE,
  TILE_MODE_CLAMP,
  TILE_MODE_REPEAT,
  type SkiaApi,
  type SkImage,
  type SkShader,
} from './skia.ts';

const RGBA_BYTES = 4;

type ImageInfo = Parameters<SkiaApi['Image']['MakeImage']>[0];

function createImage(skia: SkiaApi, info: ImageInfo, pixels: Uint8Array): SkImage {
  // On phones Data.fromBytes reads the whole ArrayBuffer and ignores a view's offset and length.
  const isWholeBuffer = pixels.byteLength === pixels.buffer.byteLength;
  const data = skia.Data.fromBytes(isWholeBuffer ? pixels : new Uint8Array(pixels));
  const image = skia.Image.MakeImage(info, data, pixels.length / info.height);
  data.dispose();
  if (!image) throw new Error(`Cannot create a ${info.width}x${info.height} image`);
  return image;
}

function createNearestShader(image: SkImage, wrapsRows: boolean): SkShader {
  const rowMode = wrapsRows ? TILE_MODE_REPEAT : TILE_MODE_CLAMP;
  return image.makeShaderOptions(TILE_MODE_CLAMP, rowMode, FILTER_MODE_NEAREST, MIPMAP_MODE_NONE);
}

/** Codes are stored as alpha, the one channel that colour management never alters. */
export function createCodeShader({ skia, resources }: RenderContext, patch: Patch): SkShader {
  const image = resources.getOrCreate(`codes/${getObjectId(patch)}`, patch.codes.length, () => {
    const info = {
      width: patch.gateCount,
      height: patch.azimuthCount,
      colorType: COLOR_TYPE_ALPHA_8,
      alphaType: ALPHA_TYPE_PREMULTIPLIED,
    };
    return createImage(skia, info, patch.codes);
  });
  const isFullCircle = (patch.azimuthCount + 0.5) * patch.azimuthStepDeg > 360;
  return createNearestShader(image, isFullCircle);
}

export function createPaletteShader(
  { skia, resources }: RenderContext,
  table: ColorTable,
  { scale, offset }: Patch,
): SkShader {
  const key = `palette/${getObjectId(table)}/${scale}/${offset}`;
  const byteCount = PALETTE_CODE_COUNT * RGBA_BYTES;
  const image = resources.getOrCreate(key, byteCount, () => {
    const pixels = new Uint8Array(byteCount);
    for (let index = 0; index < PALETTE_CODE_COUNT; index++) {
      const value = (PALETTE_FIRST_CODE + index - offset) / scale;
      pixels.set(sampleColorTable(table, value), index * RGBA_BYTES);
    }
    const info = {
      width: PALETTE_CODE_COUNT,
      height: 1,
      colorType: COLOR_TYPE_RGBA_8888,
      alphaType: ALPHA_TYPE_UNPREMULTIPLIED,
    };
    return createImage(skia, info, pixels);
  });
  return createNearestShader(image, false);
}
