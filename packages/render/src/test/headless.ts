import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import type { MapCamera } from '@tornado/model/radar-view';

import type { Size } from '../camera.ts';
import { MAP_THEMES } from '../map-theme.ts';
import type { RenderContext } from '../painter.ts';
import { ResourceCache } from '../resource-cache.ts';
import type { MapContent } from '../scene-builder.ts';
import {
  ALPHA_TYPE_UNPREMULTIPLIED,
  COLOR_TYPE_RGBA_8888,
  type SkCanvas,
  type SkiaApi,
} from '../skia.ts';
import { drawMapSnapshot } from '../snapshot.ts';

const require = createRequire(import.meta.url);

globalThis.CanvasKit = await require('canvaskit-wasm/bin/full/canvaskit.js')();

/** Skia's web API over CanvasKit's CPU backend. */
export const skia: SkiaApi = require('@shopify/react-native-skia/lib/commonjs/skia/web').JsiSkApi(
  globalThis.CanvasKit,
);

const typeface = skia.Typeface.MakeFreeTypeFaceFromData(
  skia.Data.fromBytes(
    readFileSync(require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf')),
  ),
);

export function createContext(overrides: Partial<RenderContext> = {}): RenderContext {
  return { skia, resources: new ResourceCache(), theme: MAP_THEMES.dark, typeface, ...overrides };
}

export function renderPixels({ width, height }: Size, draw: (canvas: SkCanvas) => void) {
  const surface = skia.Surface.Make(width, height)!;
  const canvas = surface.getCanvas();
  draw(canvas);
  const info = {
    width,
    height,
    colorType: COLOR_TYPE_RGBA_8888,
    alphaType: ALPHA_TYPE_UNPREMULTIPLIED,
  };
  const pixels = canvas.readPixels(0, 0, info) as Uint8Array;
  surface.dispose();
  return {
    pixels,
    getRgb(x: number, y: number) {
      const offset = 4 * (Math.floor(y) * width + Math.floor(x));
      return [...pixels.subarray(offset, offset + 3)];
    },
  };
}

export function renderMap(
  content: MapContent,
  camera: MapCamera,
  viewport: Size,
  context = createContext(),
) {
  return renderPixels(viewport, (canvas) =>
    drawMapSnapshot(context, canvas, content, camera, viewport),
  );
}
