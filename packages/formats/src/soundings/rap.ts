// The part of NCEP's Rapid Refresh product awp130pgrb that a sounding needs.
import { FormatError } from '@tornado/model/problem';
import type { ModelHour } from '@tornado/model/sounding';
import type { ModelColumn } from '@tornado/model/sounding-column';

import type { FieldIdentity } from '../grib2/fields.ts';
import type { LambertGrid } from '../grib2/lambert-grid.ts';

/** NCEP grid 130. */
export const RAP_GRID: LambertGrid = {
  columnCount: 451,
  rowCount: 337,
  origin: { lat: 16.281, lon: 233.862 },
  centralLon: 265,
  standardLat: 25,
  spacingM: 13_545,
  hasGridRelativeWinds: true,
};

/** 1000 to 100 hPa. */
const PRESSURE_LEVELS_HPA = Array.from({ length: 37 }, (_, index) => 1000 - 25 * index);

const PARAMETERS = {
  TMP: [0, 0, 0],
  DPT: [0, 0, 6],
  RH: [0, 1, 1],
  UGRD: [0, 2, 2],
  VGRD: [0, 2, 3],
  PRES: [0, 3, 0],
  HGT: [0, 3, 5],
} satisfies Record<string, FieldIdentity['parameter']>;
export type RapVariable = keyof typeof PARAMETERS;

export const SURFACE_TYPE = { ground: 1, isobaric: 100, aboveGround: 103 };

export interface RapField extends FieldIdentity {
  variable: RapVariable;
  /** As the inventory spells it. */
  name: string;
}

function defineFields(
  variables: RapVariable[],
  levelName: string,
  surfaceType: number,
  surfaceValue: number,
): RapField[] {
  return variables.map((variable) => ({
    variable,
    name: `${variable}:${levelName}`,
    parameter: PARAMETERS[variable],
    surfaceType,
    surfaceValue,
  }));
}

export const RAP_FIELDS: RapField[] = [
  ...PRESSURE_LEVELS_HPA.flatMap((pHpa) =>
    defineFields(
      ['HGT', 'TMP', 'RH', 'UGRD', 'VGRD'],
      `${pHpa} mb`,
      SURFACE_TYPE.isobaric,
      pHpa * 100,
    ),
  ),
  ...defineFields(['PRES', 'HGT'], 'surface', SURFACE_TYPE.ground, 0),
  ...defineFields(['TMP', 'DPT'], '2 m above ground', SURFACE_TYPE.aboveGround, 2),
  ...defineFields(['UGRD', 'VGRD'], '10 m above ground', SURFACE_TYPE.aboveGround, 10),
];

/** Undefined for a field that a sounding does not use. */
export function findRapFieldName(identity: FieldIdentity): string | undefined {
  return RAP_FIELDS.find(
    ({ parameter, surfaceType, surfaceValue }) =>
      surfaceType === identity.surfaceType &&
      surfaceValue === identity.surfaceValue &&
      parameter.every((code, index) => code === identity.parameter[index]),
  )?.name;
}

export function getRapKey({ runTimeMs, forecastHour }: ModelHour): string {
  const runTime = new Date(runTimeMs).toISOString();
  const day = runTime.slice(0, 10).replaceAll('-', '');
  const lead = String(forecastHour).padStart(2, '0');
  return `rap.${day}/rap.t${runTime.slice(11, 13)}z.awp130pgrbf${lead}.grib2`;
}

/** Groups one node's values, keyed by field name, into the pressure levels that have a height. */
export function readModelColumn(valuesByName: Map<string, number>): ModelColumn {
  const getValue = (name: string) => {
    const value = valuesByName.get(name);
    if (value === undefined) throw new FormatError(`Model column has no field ${name}`);
    return value;
  };
  return {
    surface: {
      pHpa: getValue('PRES:surface') / 100,
      hM: getValue('HGT:surface'),
      temperatureK: getValue('TMP:2 m above ground'),
      dewpointK: getValue('DPT:2 m above ground'),
      gridUMps: getValue('UGRD:10 m above ground'),
      gridVMps: getValue('VGRD:10 m above ground'),
    },
    pressureLevels: PRESSURE_LEVELS_HPA.filter((pHpa) => valuesByName.has(`HGT:${pHpa} mb`)).map(
      (pHpa) => ({
        pHpa,
        hM: getValue(`HGT:${pHpa} mb`),
        temperatureK: getValue(`TMP:${pHpa} mb`),
        relativeHumidityPercent: getValue(`RH:${pHpa} mb`),
        gridUMps: getValue(`UGRD:${pHpa} mb`),
        gridVMps: getValue(`VGRD:${pHpa} mb`),
      }),
    ),
  };
}
