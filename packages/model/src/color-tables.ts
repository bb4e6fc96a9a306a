// The built-in colour tables.
import { z } from 'zod';

import type { ColorTable } from './color-table.ts';
import { HYDROMETEOR_CLASSES, type HydrometeorClass } from './hydrometeor.ts';
import type { BuiltInProduct } from './product.ts';
import { MPS_PER_KNOT } from './units.ts';

export const colorSetSchema = z.enum(['default', 'classic']);
export type ColorSet = z.infer<typeof colorSetSchema>;

export type ColorScheme = 'dark' | 'light';
/** Storm-relative velocity uses the table of velocity. */
type ProductTables = Record<Exclude<BuiltInProduct, 'SRV'>, ColorTable>;

const RANGE_FOLDED_COLOR = '#7A5C99B3';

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

/** One flat band around the value of each class. Colours are RRGGBB. */
function createClassTable(colors: Record<HydrometeorClass, string>): ColorTable {
  const stops = Object.entries(HYDROMETEOR_CLASSES).flatMap(([name, { value }]) => {
    const color = `#${colors[name as HydrometeorClass]}FF`;
    return [
      { value: value - 0.5, color },
      { value: value + 0.5, color },
    ];
  });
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

const COLOR_SETS: Record<ColorSet, Record<ColorScheme, ProductTables>> = {
  default: { dark: DEFAULT_DARK, light: DEFAULT_LIGHT },
  classic: { dark: CLASSIC, light: CLASSIC },
};

/** Returns the same object for the same arguments, so the result can be a cache key. */
export function getColorTable(
  product: BuiltInProduct,
  colorSet: ColorSet,
  scheme: ColorScheme,
): ColorTable {
  return COLOR_SETS[colorSet][scheme][product === 'SRV' ? 'VEL' : product];
}
