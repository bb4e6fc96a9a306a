import {
  parseColor,
  sampleColorTable,
  type ColorTable,
  type Rgba,
} from '@tornado/model/color-table';
import type { CrossSection } from '@tornado/model/cross-section';
import { CODE_NOT_SCANNED, MAX_VALUE_CODE } from '@tornado/model/patch';
import { CODE_RANGE_FOLDED, MIN_VALUE_CODE } from '@tornado/model/volume';

import type { Bitmap } from './volume-scene.ts';

const RGBA_BYTES = 4;
const HATCH_COLOR = '#8493A666';
const HATCH_PERIOD = 6;

/** Space that the radar did not scan is hatched, and clear air is transparent. */
export function drawCrossSection(section: CrossSection, colorTable: ColorTable): Bitmap {
  const { columnCount, levelCount, codes } = section;
  const palette = createPalette(section, colorTable);
  const pixels = new Uint32Array(codes.length);
  for (let level = 0; level < levelCount; level++) {
    const rowOffset = (levelCount - 1 - level) * columnCount;
    for (let column = 0; column < columnCount; column++) {
      const code = codes[level * columnCount + column]!;
      if (code === CODE_NOT_SCANNED && (column - level) % HATCH_PERIOD !== 0) continue;
      pixels[rowOffset + column] = palette[code]!;
    }
  }
  return { width: columnCount, height: levelCount, pixels: new Uint8Array(pixels.buffer) };
}

/** One premultiplied pixel for each code. */
function createPalette({ scale, offset }: CrossSection, colorTable: ColorTable): Uint32Array {
  const bytes = new Uint8Array((CODE_NOT_SCANNED + 1) * RGBA_BYTES);
  const setColor = (code: number, [red, green, blue, alpha]: Rgba) => {
    const premultiplied = [red, green, blue].map((channel) => (channel * alpha) / 255);
    bytes.set([...premultiplied, alpha], code * RGBA_BYTES);
  };
  for (let code = MIN_VALUE_CODE; code <= MAX_VALUE_CODE; code++) {
    setColor(code, sampleColorTable(colorTable, (code - offset) / scale));
  }
  setColor(CODE_RANGE_FOLDED, parseColor(colorTable.rangeFoldedColor));
  setColor(CODE_NOT_SCANNED, parseColor(HATCH_COLOR));
  return new Uint32Array(bytes.buffer);
}
