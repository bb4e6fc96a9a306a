import { getGridNode, type GridNode, type LambertGrid } from '@tornado/formats/grib2/lambert-grid';
import {
  RAP_FIELDS,
  RAP_GRID,
  SURFACE_TYPE,
  type RapField,
  type RapVariable,
} from '@tornado/formats/soundings/rap';
import type { ModelHour, SoundingLevel } from '@tornado/model/sounding';
import { MPS_PER_KNOT, RADIANS_PER_DEGREE } from '@tornado/model/units';
import { getLevelAtPressure } from '@tornado/science/sounding/layers';
import { getVaporPressureHpa, ZERO_CELSIUS_K } from '@tornado/science/sounding/thermodynamics';

import { simulateProfile } from './atmosphere.ts';
import { packValues, writeGribMessage, type PackedField } from './grib2-writer.ts';

/** Every sixth node of RAP's grid, over the same area, so that an hour decodes quickly. */
const GRID: LambertGrid = {
  ...RAP_GRID,
  columnCount: 76,
  rowCount: 57,
  spacingM: RAP_GRID.spacingM * 6,
};

const VALUE_READERS: Record<RapVariable, (level: SoundingLevel) => number> = {
  PRES: ({ pHpa }) => pHpa * 100,
  HGT: ({ hM }) => hM,
  TMP: ({ tC }) => tC + ZERO_CELSIUS_K,
  DPT: ({ tdC }) => tdC + ZERO_CELSIUS_K,
  RH: ({ tC, tdC }) => (100 * getVaporPressureHpa(tdC)) / getVaporPressureHpa(tC),
  UGRD: ({ uKt }) => uKt * MPS_PER_KNOT,
  VGRD: ({ vKt }) => vKt * MPS_PER_KNOT,
};

type SimulatedField = RapField & PackedField;

let simulatedFields: Promise<SimulatedField[]> | undefined;

/** The node's profile, with its winds along the grid's axes. */
function simulateNode(node: GridNode): SoundingLevel[] {
  const cosine = Math.cos(node.windRotationDeg * RADIANS_PER_DEGREE);
  const sine = Math.sin(node.windRotationDeg * RADIANS_PER_DEGREE);
  return simulateProfile(node).map((level) => ({
    ...level,
    uKt: level.uKt * cosine - level.vKt * sine,
    vKt: level.vKt * cosine + level.uKt * sine,
  }));
}

function simulateFields(): Promise<SimulatedField[]> {
  const profiles = Array.from({ length: GRID.columnCount * GRID.rowCount }, (_, index) =>
    simulateNode(getGridNode(GRID, index % GRID.columnCount, Math.floor(index / GRID.columnCount))),
  );
  return Array.fromAsync(RAP_FIELDS, async (field) => {
    const isIsobaric = field.surfaceType === SURFACE_TYPE.isobaric;
    const values = profiles
      .map((levels) =>
        isIsobaric ? getLevelAtPressure(levels, field.surfaceValue / 100) : levels[0]!,
      )
      .map(VALUE_READERS[field.variable]);
    const decimalScale = field.variable === 'PRES' ? -1 : 1;
    return { ...field, dataSections: await packValues(GRID, values, decimalScale) };
  });
}

/** A GRIB2 file and its `.idx` inventory. As in RAP, the two wind components share a message. */
export async function simulateModelHour(
  hour: ModelHour,
): Promise<{ file: Buffer; inventory: Buffer }> {
  simulatedFields ??= simulateFields();
  const fieldGroups = Map.groupBy(await simulatedFields, ({ name }) =>
    name.replace('VGRD', 'UGRD'),
  );
  const runName = new Date(hour.runTimeMs).toISOString().slice(0, 13).replaceAll(/\D/g, '');
  const leadName = hour.forecastHour === 0 ? 'anl' : `${hour.forecastHour} hour fcst`;

  const messages: Buffer[] = [];
  const lines: string[] = [];
  let offset = 0;
  for (const fields of fieldGroups.values()) {
    const message = writeGribMessage(hour, GRID, fields);
    messages.push(message);
    for (const [index, { name }] of fields.entries()) {
      const entryNumber = fields.length > 1 ? `${messages.length}.${index + 1}` : messages.length;
      lines.push(`${entryNumber}:${offset}:d=${runName}:${name}:${leadName}:\n`);
    }
    offset += message.length;
  }
  return { file: Buffer.concat(messages), inventory: Buffer.from(lines.join('')) };
}
