import {
  AlphaType,
  ColorType,
  Skia,
  type SkCanvas,
  type SkImage,
  type SkSurface,
} from '@shopify/react-native-skia';
import type { Size } from '@tornado/render/camera';
import { EXPORT_SIZE } from '@tornado/render/export-card';
import type { Bitmap } from '@tornado/render/volume/volume-scene';

export const MAX_PIXEL_RATIO = 3;

const PIXEL_FORMAT = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };

// Each surface takes one of a browser's few WebGL contexts, so all exports share one.
let surface: SkSurface | null = null;

/** Draws `size` points on the GPU and reads the pixels back. */
export function renderBitmap(
  size: Size,
  pixelRatio: number,
  draw: (canvas: SkCanvas) => void,
): Bitmap {
  surface ??= Skia.Surface.MakeOffscreen(
    EXPORT_SIZE.width * MAX_PIXEL_RATIO,
    EXPORT_SIZE.height * MAX_PIXEL_RATIO,
  );
  if (!surface) throw new Error('Could not create an off-screen surface');

  const canvas = surface.getCanvas();
  const saveCount = canvas.save();
  try {
    canvas.scale(pixelRatio, pixelRatio);
    draw(canvas);
  } finally {
    canvas.restoreToCount(saveCount);
  }
  surface.flush();

  const pixelSize = { width: size.width * pixelRatio, height: size.height * pixelRatio };
  const pixels = canvas.readPixels(0, 0, { ...pixelSize, ...PIXEL_FORMAT });
  if (!pixels) {
    // The GPU context is lost. The next export creates another.
    surface = null;
    throw new Error('Could not read the off-screen surface');
  }
  return { ...pixelSize, pixels: pixels as Uint8Array };
}

/** Calls `operation` with an image of `bitmap`, and disposes the image. */
export function withImage<Result>(
  { width, height, pixels }: Bitmap,
  operation: (image: SkImage) => Result,
): Result {
  const data = Skia.Data.fromBytes(pixels);
  const image = Skia.Image.MakeImage(
    { width, height, ...PIXEL_FORMAT },
    data,
    pixels.length / height,
  );
  if (!image) throw new Error(`Could not create a ${width}x${height} image`);
  try {
    return operation(image);
  } finally {
    image.dispose();
    data.dispose();
  }
}
