import { LRUCache } from 'lru-cache';

import type { Box } from '../camera.ts';
import { measureTextWidth, Painter, type RenderContext } from '../painter.ts';
import { ALPHA_TYPE_PREMULTIPLIED, COLOR_TYPE_RGBA_8888 } from '../skia.ts';
import { OWN_POSITION_SYMBOL } from '../symbols.ts';
import type { LabelImage } from './volume-scene.ts';

const MAX_IMAGE_COUNT = 200;
const TEXT_SIZE = 11;
/** From the middle of a line of text down to its baseline. */
const BASELINE_OFFSET = 4;
const TEXT_GAP = 5;
const HALO_MARGIN = 3;
const HANDLE_RADIUS = 11;
const SYMBOL_BOUNDS: Box = { minX: -20, minY: -20, maxX: 20, maxY: 20 };

/** Draws text with Skia into bitmaps, so that the GL picture needs no overlay to be complete. */
export class LabelImages {
  private readonly context: RenderContext;
  private readonly pixelRatio: number;
  private readonly images = new LRUCache<string, LabelImage>({ max: MAX_IMAGE_COUNT });

  constructor(context: RenderContext, pixelRatio: number) {
    this.context = context;
    this.pixelRatio = pixelRatio;
  }

  /** Text to the right of its position. */
  getTextImage(text: string, color = this.context.theme.text): LabelImage {
    return this.getOrCreate(`text/${color}/${text}`, () => {
      const maxX = TEXT_GAP + this.measureWidth(text) + HALO_MARGIN;
      return this.drawImage({ minX: 0, minY: -7, maxX, maxY: 8 }, (painter) =>
        painter.drawText(text, { x: TEXT_GAP, y: BASELINE_OFFSET }, { color, size: TEXT_SIZE }),
      );
    });
  }

  /** A dot with a name under it. */
  getPlaceImage(name: string, color = this.context.theme.text): LabelImage {
    return this.getOrCreate(`place/${color}/${name}`, () => {
      const halfWidth = Math.ceil(this.measureWidth(name) / 2);
      const maxX = halfWidth + 2 * HALO_MARGIN;
      return this.drawImage({ minX: -maxX, minY: -5, maxX, maxY: 22 }, (painter) => {
        painter.drawCircle(3, { color: this.context.theme.halo });
        painter.drawCircle(1.8, { color });
        painter.drawText(name, { x: -halfWidth, y: 15 }, { color, size: TEXT_SIZE });
      });
    });
  }

  /** One end of the cross-section. */
  getHandleImage(letter: string): LabelImage {
    const { text, page } = this.context.theme;
    return this.getOrCreate(`handle/${letter}`, () =>
      this.drawImage(SYMBOL_BOUNDS, (painter) => {
        painter.drawCircle(HANDLE_RADIUS + 1.5, { color: page });
        painter.drawCircle(HANDLE_RADIUS, { color: text });
        const theme = { ...this.context.theme, halo: text };
        new Painter({ ...this.context, theme }, painter.canvas).drawText(
          letter,
          { x: -this.measureWidth(letter) / 2, y: BASELINE_OFFSET },
          { color: page, size: TEXT_SIZE },
        );
      }),
    );
  }

  getOwnPositionImage(): LabelImage {
    return this.getOrCreate('own-position', () =>
      this.drawImage(SYMBOL_BOUNDS, (painter) => OWN_POSITION_SYMBOL.draw(painter)),
    );
  }

  private measureWidth(text: string): number {
    return Math.ceil(measureTextWidth(this.context, text, TEXT_SIZE));
  }

  private getOrCreate(key: string, createImage: () => LabelImage): LabelImage {
    const image = this.images.get(key) ?? createImage();
    this.images.set(key, image);
    return image;
  }

  private drawImage(bounds: Box, draw: (painter: Painter) => void): LabelImage {
    const width = Math.ceil((bounds.maxX - bounds.minX) * this.pixelRatio);
    const height = Math.ceil((bounds.maxY - bounds.minY) * this.pixelRatio);
    const surface = this.context.skia.Surface.Make(width, height);
    if (!surface) throw new Error(`Cannot create a ${width}x${height} surface`);
    const canvas = surface.getCanvas();
    canvas.scale(this.pixelRatio, this.pixelRatio);
    canvas.translate(-bounds.minX, -bounds.minY);
    draw(new Painter(this.context, canvas));

    const snapshot = surface.makeImageSnapshot();
    const pixels = snapshot.readPixels(0, 0, {
      width,
      height,
      colorType: COLOR_TYPE_RGBA_8888,
      alphaType: ALPHA_TYPE_PREMULTIPLIED,
    });
    snapshot.dispose();
    surface.dispose();
    if (!pixels) throw new Error(`Cannot read a ${width}x${height} surface`);
    return { width, height, bounds, pixels: pixels as Uint8Array };
  }
}
