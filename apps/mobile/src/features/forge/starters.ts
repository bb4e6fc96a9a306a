import type { ColorTable } from '@tornado/model/color-table';
import { getColorTable } from '@tornado/model/color-tables';
import type { CustomProduct } from '@tornado/model/custom-product';

/** Every colour stands out on both the dark and the light map. */
const RAMP_COLORS = ['#4A5BD0FF', '#2FA8C9FF', '#4CC76BFF', '#E8C92EFF', '#F2762EFF', '#D9264FFF'];

function createRamp(min: number, step: number): ColorTable {
  return {
    stops: RAMP_COLORS.map((color, index) => ({ value: min + index * step, color })),
    extendsBelow: false,
    rangeFoldedColor: getColorTable('VEL', 'default', 'dark').rangeFoldedColor,
  };
}

export const DEFAULT_COLOR_TABLE: ColorTable = { ...createRamp(0, 20), extendsBelow: true };

export interface Starter extends Pick<CustomProduct, 'name' | 'expression' | 'colorTable'> {
  description: string;
}

export const STARTERS: Starter[] = [
  {
    name: 'Strong echo, low CC',
    description: 'Possible debris, if it lies in rotation. Hail and clutter can show too.',
    expression: 'max(0, REF − 35) × max(0, 0.8 − CC)',
    colorTable: createRamp(0.5, 2),
  },
  {
    name: 'Hail signal',
    description: 'How much stronger the echo is than rain with the same ZDR would be.',
    expression: 'REF − min(60, 27 + 19 × max(0, ZDR))',
    colorTable: createRamp(0, 8),
  },
  {
    name: 'Wind speed, mph',
    description: 'Speed along the beam, whether toward or away. The true wind may be faster.',
    expression: 'abs(VEL) × 2.237',
    // Encodes up to 200 mph, so that the inspector reads a violent tornado's speed.
    colorTable: createRamp(0, 30),
  },
  {
    name: 'Turbulent cores',
    description: 'Spectrum width, faded out where the echo is under 40 dBZ.',
    expression: 'SW × min(1, max(0, REF − 30) ÷ 10)',
    colorTable: createRamp(1, 2),
  },
];
