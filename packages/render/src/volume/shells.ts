// A shell is a translucent surface of constant value. It is nearly clear where it faces the camera
// and dense at its rim, so nested shells read as outlines around a solid core.
import {
  parseColor,
  sampleColorTable,
  type ColorTable,
  type Rgba,
} from '@tornado/model/color-table';
import type { GridProduct } from '@tornado/model/grid';
import { MPS_PER_KNOT } from '@tornado/model/units';

export const MAX_SHELL_COUNT = 7;

interface ShellStyle {
  /** In the product's unit. */
  value: number;
  faceAlpha: number;
  rimAlpha: number;
  /** Replaces the colour table's colour. */
  color?: string;
  /** Drawn only as the outermost shell, when the threshold is at its value. */
  isOptional?: boolean;
  /** The shell encloses lower values, not higher ones. */
  isInverted?: boolean;
}

export interface Shell extends ShellStyle {
  rgba: Rgba;
}

const SHELL_STYLES: Record<GridProduct, ShellStyle[]> = {
  REF: [
    { value: 10, faceAlpha: 0.05, rimAlpha: 0.34, color: '#76A9E0FF' },
    { value: 15, faceAlpha: 0.05, rimAlpha: 0.46, color: '#82B8F0FF', isOptional: true },
    { value: 20, faceAlpha: 0.04, rimAlpha: 0.5, color: '#8FC7FFFF' },
    { value: 25, faceAlpha: 0.04, rimAlpha: 0.55, color: '#61D0E3FF', isOptional: true },
    { value: 30, faceAlpha: 0.04, rimAlpha: 0.6, color: '#33D9C7FF' },
    { value: 35, faceAlpha: 0.04, rimAlpha: 0.65, isOptional: true },
    { value: 40, faceAlpha: 0.025, rimAlpha: 0.7 },
    { value: 45, faceAlpha: 0.05, rimAlpha: 0.7 },
    { value: 50, faceAlpha: 0.3, rimAlpha: 1 },
    { value: 55, faceAlpha: 0.95, rimAlpha: 1 },
    { value: 60, faceAlpha: 0.95, rimAlpha: 1, isOptional: true },
  ],
  SRV: [
    { value: -55 * MPS_PER_KNOT, faceAlpha: 0.6, rimAlpha: 1, isInverted: true },
    { value: -40 * MPS_PER_KNOT, faceAlpha: 0.22, rimAlpha: 1, isInverted: true },
    { value: -25 * MPS_PER_KNOT, faceAlpha: 0.1, rimAlpha: 0.7, isInverted: true },
    { value: 25 * MPS_PER_KNOT, faceAlpha: 0.1, rimAlpha: 0.7 },
    { value: 40 * MPS_PER_KNOT, faceAlpha: 0.22, rimAlpha: 1 },
    { value: 55 * MPS_PER_KNOT, faceAlpha: 0.6, rimAlpha: 1 },
  ],
  CC: [
    { value: 0.6, faceAlpha: 0.95, rimAlpha: 1, isInverted: true },
    { value: 0.7, faceAlpha: 0.45, rimAlpha: 1, isInverted: true },
    { value: 0.8, faceAlpha: 0.2, rimAlpha: 0.9, isInverted: true },
  ],
};

/** Velocity tables are dark near zero, so these shells take the colours of higher speeds. */
const VELOCITY_COLOR_GAIN = 1.3;

/** Every shell that `product` can have, ascending by value. */
export function getShells(product: GridProduct, colorTable: ColorTable): Shell[] {
  const gain = product === 'SRV' ? VELOCITY_COLOR_GAIN : 1;
  return SHELL_STYLES[product].map((style) => ({
    ...style,
    rgba: style.color ? parseColor(style.color) : sampleColorTable(colorTable, gain * style.value),
  }));
}

export function selectVisibleShells(
  product: GridProduct,
  colorTable: ColorTable,
  thresholdDbz: number,
): Shell[] {
  const shells = getShells(product, colorTable);
  if (product !== 'REF') return shells;
  return shells.filter(({ value, isOptional }) =>
    isOptional ? value === thresholdDbz : value >= thresholdDbz,
  );
}
