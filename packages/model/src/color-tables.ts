// The built-in colour tables.
import { z } from 'zod';

import { createClassStops, type ColorTable } from './color-table.ts';
import type { HydrometeorClass } from './hydrometeor.ts';
import type { BuiltInProduct } from './product.ts';
import { MPS_PER_KNOT } from './units.ts';

export const colorSetSchema = z.enum(['default', 'classic', 'colorBlind']);
export type ColorSet = z.infer<typeof colorSetSchema>;

export type ColorScheme = 'dark' | 'light';
/** Storm-relative velocity uses the table of velocity. */
type ProductTables = Record<Exclude<BuiltInProduct, 'SRV'>, ColorTable>;

export const RANGE_FOLDED_COLOR = '#7A5C99B3';

/** `stopList` is "value RRGGBB" or "value RRGGBBAA" pairs, separated by commas. */
function createTable(stopList: string, unitScale = 1): ColorTable {
  const stops = stopList.split(',').map((pair) => {
    const [value, hex = ''] = pair.trim().split(' ');
    return { value: Number(value) * unitScale, color: `#${hex.padEnd(8, 'F')}` };
  });
  return { stops, extendsBelow: true, rangeFoldedColor: RANGE_FOLDED_COLOR };
}

function createReflectivityTable(stopList: string, bandStepDbz: number): ColorTable {
  return { ...createTable(stopList), bandStep: bandStepDbz, extendsBelow: false };
}

/** Colours are RRGGBB. */
function createClassTable(colors: Record<HydrometeorClass, string>): ColorTable {
  const stops = createClassStops((className) => `#${colors[className]}FF`);
  return { stops, extendsBelow: false, rangeFoldedColor: RANGE_FOLDED_COLOR };
}

const DEFAULT_DARK: ProductTables = {
  REF: createReflectivityTable(
    `10 16304A00, 18 1B456B99, 25 1D6F8C, 32 259E8C, 37 7CC467, 42 F2DC55, 47 F7A03A,
     52 EA5530, 57 BE1E45, 62 D94FC0, 67 FBD9FA, 75 FFFFFF`,
    2.5,
  ),
  VEL: createTable(
    `-100 EAFDFF, -70 7FE6F2, -45 1FB5B0, -20 15676F, 0 262D36,
     20 7D3239, 45 DB4A3C, 70 FFA552, 100 FFF3C9`,
    MPS_PER_KNOT,
  ),
  SW: createTable(
    '0 1C2633, 6 1F4560, 12 2B8A8C, 18 C9C25A, 24 F5923A, 30 E8483C, 40 FFE3F1',
    MPS_PER_KNOT,
  ),
  ZDR: createTable(
    `-4 1B1F2B, -1 474E63, 0 8A93A6, 0.5 4F6FC4, 1 2F94C4, 2 3DB88A, 3 E3D95A,
     4 F59B3C, 5 DE4436, 6.5 D94FC0, 8 FBE6FA`,
  ),
  CC: createTable(
    '0.2 F1EDFF, 0.5 A99BFF, 0.7 5B78F0, 0.8 2FA3C4, 0.9 5E9A78, 0.95 77734A, 0.98 544238, 1 3A2F33',
  ),
  KDP: createTable(
    '-1 1B1F2B, 0 2C3949, 0.5 2B6CA3, 1 2FA3A8, 2 7CC467, 3 F2DC55, 4 F59B3C, 5 DE4436, 7 FBD9FA',
  ),
  HCA: createClassTable({
    unknown: '7A8494',
    clutter: '5C5044',
    biological: '364152',
    iceCrystals: '7FB5BD',
    drySnow: '4596D6',
    wetSnow: '2F52C4',
    rain: '1F8560',
    bigDrops: 'E3D95A',
    graupel: 'B98A6A',
    heavyRain: '6BD66B',
    hail: 'EA4B30',
    possibleDebris: 'C4BAFF',
  }),
};

/** The same hues, with unremarkable values fading toward the light page instead of the dark one. */
const DEFAULT_LIGHT: ProductTables = {
  REF: createReflectivityTable(
    `10 B9D7EA00, 18 9CC6E399, 25 5AAAC8, 32 2FA894, 37 7CC467, 42 F2DC55, 47 F7A03A,
     52 EA5530, 57 BE1E45, 62 D94FC0, 67 FBD9FA, 75 FFFFFF`,
    2.5,
  ),
  VEL: createTable(
    `-100 0B1F5C, -70 0A5F94, -45 14A3A6, -20 8FD0CB, 0 DAD9D6,
     20 EDAE9F, 45 E0533F, 70 A8142F, 100 4F0A38`,
    MPS_PER_KNOT,
  ),
  SW: createTable(
    '0 DDE2E6, 6 B1CFDE, 12 63B5AC, 18 E3CF55, 24 F08A34, 30 C9252F, 40 4F0A38',
    MPS_PER_KNOT,
  ),
  ZDR: createTable(
    `-4 565D70, -1 9BA2B3, 0 CDD1DA, 0.5 8AA3E0, 1 4AA6D1, 2 3DB88A, 3 E3D95A,
     4 F59B3C, 5 DE4436, 6.5 C238AB, 8 64155E`,
  ),
  CC: createTable(
    '0.2 2A1470, 0.5 5A3FD6, 0.7 4A74F0, 0.8 35ACCB, 0.9 86C29C, 0.95 CFCB94, 0.98 DCC7AE, 1 D3C2BC',
  ),
  KDP: createTable(
    '-1 B9BFCA, 0 DDE2E6, 0.5 8FB8E0, 1 45B0B5, 2 7CC467, 3 F2DC55, 4 F59B3C, 5 DE4436, 7 64155E',
  ),
  HCA: createClassTable({
    unknown: '8B93A0',
    clutter: '7A6C5D',
    biological: 'D0D4DA',
    iceCrystals: 'A5D6DE',
    drySnow: '66AEE6',
    wetSnow: '1F66B0',
    rain: '7CC79A',
    bigDrops: 'E8D23F',
    graupel: 'C4936B',
    heavyRain: '1A8547',
    hail: 'E0402A',
    possibleDebris: '5A2FD6',
  }),
};

/** The conventional colours: green toward the radar and red away. The same in both themes. */
const CLASSIC: ProductTables = {
  REF: createReflectivityTable(
    `5 04E9E700, 7.5 04E9E766, 12.5 019FF4B3, 17.5 0300F4, 22.5 02FD02, 27.5 01C501, 32.5 008E00,
     37.5 FDF802, 42.5 E5BC00, 47.5 FD9500, 52.5 FD0000, 57.5 D40000, 62.5 BC0000, 67.5 F800FD,
     72.5 9854C6, 77.5 FDFDFD, 80 FDFDFD`,
    5,
  ),
  VEL: createTable(
    `-100 2A3CE0, -80 2FD8F0, -60 00F000, -35 00A800, -10 1C6420, -1 6E806E, 0 787878,
     1 846E6E, 10 701C1C, 35 B80000, 60 FF1E1E, 80 FF96B4, 100 FFC85A`,
    MPS_PER_KNOT,
  ),
  SW: createTable(
    '0 505050, 6 909090, 10 00B400, 16 FF0000, 22 D07000, 30 FFE600, 40 F800FD',
    MPS_PER_KNOT,
  ),
  ZDR: createTable(
    `-4 303030, -0.5 9A9A9A, 0 C4C4C4, 0.25 1A1AA8, 1 1E9BD7, 1.5 3CE6B4, 2 46D23C,
     2.5 FFF03C, 3 FF9628, 4 DC0000, 5 A80000, 6 F078B4, 8 FFE1F5`,
  ),
  CC: createTable(
    `0.2 9A9AA6, 0.45 1A1A96, 0.65 1414E6, 0.75 8282DC, 0.8 55F055, 0.85 87CD0A, 0.9 FFE600,
     0.95 FF8200, 0.97 E60A00, 0.99 A00028, 1 96196E, 1.05 FFB4D7`,
  ),
  KDP: createTable(
    '-1 4B4B4B, 0 767676, 0.5 7A1428, 1 C8506E, 1.5 A07AC8, 2 64F0F0, 3 14C814, 4 FFF000, 5 FF8214, 7 FFD2A0',
  ),
  HCA: createClassTable({
    unknown: '8C1EB4',
    clutter: '6E6E6E',
    biological: 'A0A0A0',
    iceCrystals: 'FFB0B0',
    drySnow: '00E6E6',
    wetSnow: '0090FF',
    rain: '00E68C',
    bigDrops: 'D0D060',
    graupel: 'D28484',
    heavyRain: '00A000',
    hail: 'FF0000',
    possibleDebris: 'FF3CFF',
  }),
};

/** Magnitude is carried by lightness, and sign by blue against orange. The same in both themes. */
const COLOR_BLIND: ProductTables = {
  REF: createReflectivityTable(
    '10 1E2A6E00, 20 2A3A96CC, 30 7A45B4, 40 DC5A64, 50 FFA028, 60 FFF050, 70 FFFFFF, 75 FFFFFF',
    2.5,
  ),
  VEL: {
    ...createTable(
      `-100 C8F4FF, -70 78C8FF, -45 3C8CF0, -20 1E4B96, 0 2D2D2D,
       20 7D4610, 45 D27814, 70 FFB432, 100 FFEB8C`,
      MPS_PER_KNOT,
    ),
    // Purple would read as wind toward the radar.
    rangeFoldedColor: '#969696FF',
  },
  SW: createTable('0 141E3C, 8 28468C, 16 7D7896, 24 D2A046, 32 FFE13C, 40 FFFFFF', MPS_PER_KNOT),
  ZDR: createTable('-4 A0DCFF, -2 3C82E6, 0 32323C, 2 A0501E, 4 F09628, 6 FFE650, 8 FFFFFF'),
  CC: createTable(
    '0.2 FFFFFF, 0.5 FFF050, 0.7 FFA028, 0.8 DC5A64, 0.9 7A45B4, 0.95 2A3A96, 1 19234B',
  ),
  KDP: createTable('-1 14141E, 0 1E2850, 1 3250B4, 2 9650AA, 3 E16450, 5 FFD232, 7 FFFFFF'),
  HCA: createClassTable({
    unknown: '756D68',
    clutter: '452B0D',
    biological: '00345C',
    iceCrystals: 'A8E2FF',
    drySnow: '8989FE',
    wetSnow: '2400E5',
    rain: '456F8A',
    bigDrops: 'D4B05A',
    graupel: 'A698B6',
    heavyRain: '3FAF8E',
    hail: 'DC4600',
    possibleDebris: 'FFF000',
  }),
};

const COLOR_SETS: Record<ColorSet, Record<ColorScheme, ProductTables>> = {
  default: { dark: DEFAULT_DARK, light: DEFAULT_LIGHT },
  classic: { dark: CLASSIC, light: CLASSIC },
  colorBlind: { dark: COLOR_BLIND, light: COLOR_BLIND },
};

/** Returns the same object for the same arguments, so the result can be a cache key. */
export function getColorTable(
  product: BuiltInProduct,
  colorSet: ColorSet,
  scheme: ColorScheme,
): ColorTable {
  return COLOR_SETS[colorSet][scheme][product === 'SRV' ? 'VEL' : product];
}
