import type { ColorTable } from '@tornado/model/color-table';
import type { Patch } from '@tornado/model/patch';

/** Draws code c as the colour (c, 255, 0), so that a pixel tells which code it shows. */
export const CODE_TABLE: ColorTable = {
  stops: [
    { value: 0, color: '#00FF00FF' },
    { value: 255, color: '#FFFF00FF' },
  ],
  extendsBelow: true,
  rangeFoldedColor: '#0000FFFF',
};

/** A super-resolution sweep whose values equal its codes. */
export function createPatch(
  getCode: (row: number, column: number) => number,
  overrides: Partial<Patch> = {},
): Patch {
  const header = {
    sweepTimeMs: 0,
    elevationDeg: 0.5,
    firstAzimuthDeg: 0,
    azimuthStepDeg: 0.5,
    azimuthCount: 720,
    firstGateM: 2125,
    gateSpacingM: 250,
    gateCount: 200,
    scale: 1,
    offset: 0,
    ...overrides,
  };
  const codes = new Uint8Array(header.azimuthCount * header.gateCount).map((_, index) =>
    getCode(Math.floor(index / header.gateCount), index % header.gateCount),
  );
  return { ...header, codes };
}
