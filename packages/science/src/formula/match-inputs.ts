import type { BaseProduct } from '@tornado/model/formula/syntax';
import type { GateGeometry, Moment, Sweep } from '@tornado/model/volume';

import { chooseAzimuthStepDeg, findNearestRadials } from '../patches/full-patch.ts';
import { PRODUCT_DEFINITIONS } from '../patches/products.ts';

/** The sweep that supplies one input of a formula. VEL must be dealiased. */
export interface InputSweep {
  product: BaseProduct;
  sweep: Sweep;
}

export interface MatchedInput {
  product: BaseProduct;
  moment: Moment;
  /** The input's own radial for each row of the grid. */
  radialByRow: Int32Array;
  /** The input's own gate for each gate of the grid. */
  gateByColumn: Int32Array;
}

export interface InputGrid extends GateGeometry {
  azimuthStepDeg: number;
  /** The azimuth bins, counted from north, that every input has scanned. */
  rows: number[];
  inputs: MatchedInput[];
}

/**
 * Lays the inputs on the finest of their grids, over the ranges that all of them cover. The sweeps
 * of a split cut start at different azimuths, and older reflectivity has 1 km gates against 250 m
 * for velocity, so each cell takes the nearest radial and gate of each input. Nothing is
 * interpolated: a formula reads the gates that the map shows for its inputs.
 */
export function matchInputs(inputSweeps: InputSweep[]): InputGrid {
  const moments = inputSweeps.map(getInputMoment);
  const azimuthStepDeg = Math.min(...inputSweeps.map(({ sweep }) => chooseAzimuthStepDeg(sweep)));
  const geometry = findCommonGates(moments);

  const inputs = inputSweeps.map(({ product, sweep }, index) => {
    const moment = moments[index]!;
    const gateByColumn = new Int32Array(geometry.gateCount).map((_, column) =>
      findGate(moment, geometry.firstGateM + column * geometry.gateSpacingM),
    );
    return {
      product,
      moment,
      radialByRow: findNearestRadials(sweep, azimuthStepDeg),
      gateByColumn,
    };
  });
  const rows = Array.from({ length: Math.round(360 / azimuthStepDeg) }, (_, row) => row).filter(
    (row) => inputs.every(({ radialByRow }) => radialByRow[row]! >= 0),
  );
  return { ...geometry, azimuthStepDeg, rows, inputs };
}

function getInputMoment({ product, sweep }: InputSweep): Moment {
  const { momentName } = PRODUCT_DEFINITIONS[product];
  const moment = sweep.moments[momentName];
  if (!moment) throw new Error(`Sweep ${sweep.elevationNumber} has no ${momentName} moment`);
  return moment;
}

function findGate({ firstGateM, gateSpacingM }: GateGeometry, slantRangeM: number): number {
  return Math.round((slantRangeM - firstGateM) / gateSpacingM);
}

/** The gates of the finest moment whose centres lie inside a gate of every other. */
function findCommonGates(moments: Moment[]): GateGeometry {
  const gateSpacingM = Math.min(...moments.map((moment) => moment.gateSpacingM));
  const finest = moments.find((moment) => moment.gateSpacingM === gateSpacingM)!;
  const coversRange = (moment: Moment, rangeM: number) =>
    findGate(moment, rangeM) >= 0 && findGate(moment, rangeM) < moment.gateCount;
  const rangesM = Array.from(
    { length: finest.gateCount },
    (_, gate) => finest.firstGateM + gate * gateSpacingM,
  ).filter((rangeM) => moments.every((moment) => coversRange(moment, rangeM)));

  const [firstGateM] = rangesM;
  if (firstGateM === undefined) throw new Error('The inputs of the formula share no range');
  return { firstGateM, gateSpacingM, gateCount: rangesM.length };
}
