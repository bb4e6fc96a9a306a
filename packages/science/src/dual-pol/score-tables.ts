// A class's score is the weighted mean of six memberships. Tabulating the terms once replaces some
// sixty trapezoid evaluations per gate with five look-ups per candidate class.
import {
  CLASS_DEFINITIONS,
  type ClassDefinition,
  type ScoredClass,
  type Trapezoid,
} from './class-definitions.ts';
import type { ClassifierInputs } from './preprocess.ts';

export const SCORED_CLASSES = Object.keys(CLASS_DEFINITIONS) as ScoredClass[];
const CLASS_COUNT = SCORED_CLASSES.length;
const VETO_SCORE = -Infinity;
/** A gate whose best score is lower is unknown. */
const MIN_SCORE = 0.4;

/** Evenly spaced values. Each axis extends past the outermost corner of its trapezoids. */
interface Axis {
  min: number;
  stepsPerUnit: number;
  count: number;
}

function createAxis(min: number, max: number, step: number): Axis {
  return { min, stepsPerUnit: 1 / step, count: Math.round((max - min) / step) + 1 };
}

const REFLECTIVITY_AXIS = createAxis(0, 80, 0.5);
const ZDR_AXIS = createAxis(-4, 12, 0.0625);
const LOG_KDP_AXIS = createAxis(-22, 22, 0.5);
const CORRELATION_AXIS = createAxis(0.3, 1.01, 0.001);
const REFLECTIVITY_TEXTURE_AXIS = createAxis(0, 15, 0.05);
const PHASE_TEXTURE_AXIS = createAxis(0, 60, 0.1);

function getAxisValues({ min, stepsPerUnit, count }: Axis): number[] {
  return Array.from({ length: count }, (_, index) => min + index / stepsPerUnit);
}

/** The nearest index, clamped. NaN gives index 0, where every membership is 0. */
function getAxisIndex({ min, stepsPerUnit, count }: Axis, value: number): number {
  return value > min ? Math.min(count - 1, ((value - min) * stepsPerUnit + 0.5) | 0) : 0;
}

function evaluateTrapezoid([riseStart, riseEnd, fallStart, fallEnd]: Trapezoid, value: number) {
  const rising = (value - riseStart) / (riseEnd - riseStart);
  const falling = (fallEnd - value) / (fallEnd - fallStart);
  return Math.max(0, Math.min(1, rising, falling));
}

type Variable = keyof ClassDefinition['memberships'];
type Term = (value: number) => number;

/** One variable's share of a class's score, as a function of that variable. */
function createTerm({ memberships }: ClassDefinition, variable: Variable, dbz = NaN): Term {
  const membership = memberships[variable];
  if (!membership) return () => 0;
  const { weight, corners } = membership;
  const totalWeight = Object.values(memberships).reduce((sum, other) => sum + other.weight, 0);
  const trapezoid = typeof corners === 'function' ? corners(dbz) : corners;
  return (value) => (weight / totalWeight) * evaluateTrapezoid(trapezoid, value);
}

/** Indexed `axisIndex * CLASS_COUNT + classIndex`. */
function tabulateTerms(axis: Axis, getTerm: (definition: ClassDefinition) => Term): Float32Array {
  const table = new Float32Array(axis.count * CLASS_COUNT);
  const values = getAxisValues(axis);
  Object.values(CLASS_DEFINITIONS).forEach((definition, classIndex) => {
    const term = getTerm(definition);
    values.forEach((value, index) => (table[index * CLASS_COUNT + classIndex] = term(value)));
  });
  return table;
}

/** One table per reflectivity. It includes the reflectivity term and the vetoes. */
const ZDR_TABLES = getAxisValues(REFLECTIVITY_AXIS).map((dbz) =>
  tabulateTerms(ZDR_AXIS, (definition) => {
    const reflectivityScore = createTerm(definition, 'reflectivity')(dbz);
    const zdrTerm = createTerm(definition, 'zdr', dbz);
    return (zdrDb) =>
      definition.isVetoed?.(dbz, zdrDb) ? VETO_SCORE : reflectivityScore + zdrTerm(zdrDb);
  }),
);
const LOG_KDP_TABLES = getAxisValues(REFLECTIVITY_AXIS).map((dbz) =>
  tabulateTerms(LOG_KDP_AXIS, (definition) => createTerm(definition, 'logKdp', dbz)),
);
const CORRELATION_TABLE = tabulateTerms(CORRELATION_AXIS, (definition) => {
  const { minCorrelation = 0, maxCorrelation = Infinity } = definition;
  const term = createTerm(definition, 'correlation');
  return (correlation) =>
    correlation < minCorrelation || correlation > maxCorrelation ? VETO_SCORE : term(correlation);
});
const REFLECTIVITY_TEXTURE_TABLE = tabulateTerms(REFLECTIVITY_TEXTURE_AXIS, (definition) =>
  createTerm(definition, 'reflectivityTexture'),
);
const PHASE_TEXTURE_TABLE = tabulateTerms(PHASE_TEXTURE_AXIS, (definition) =>
  createTerm(definition, 'phaseTexture'),
);

function getRowOffset(axis: Axis, value: number): number {
  return getAxisIndex(axis, value) * CLASS_COUNT;
}

/** The index in SCORED_CLASSES of the best of `classIndexes` at one gate; -1 when none fits. */
export function findBestClassIndex(
  inputs: ClassifierInputs,
  gate: number,
  classIndexes: number[],
): number {
  const reflectivityIndex = getAxisIndex(REFLECTIVITY_AXIS, inputs.reflectivityDbz[gate]!);
  const zdrTable = ZDR_TABLES[reflectivityIndex]!;
  const kdpTable = LOG_KDP_TABLES[reflectivityIndex]!;
  const zdrRow = getRowOffset(ZDR_AXIS, inputs.zdrDb[gate]!);
  const kdpDegPerKm = inputs.kdpDegPerKm[gate]!;
  const kdpRow = kdpDegPerKm > 0 ? getRowOffset(LOG_KDP_AXIS, 10 * Math.log10(kdpDegPerKm)) : 0;
  const correlationRow = getRowOffset(CORRELATION_AXIS, inputs.correlation[gate]!);
  const textureRow = getRowOffset(REFLECTIVITY_TEXTURE_AXIS, inputs.reflectivityTextureDb[gate]!);
  const phaseTextureRow = getRowOffset(PHASE_TEXTURE_AXIS, inputs.phaseTextureDeg[gate]!);

  let bestClassIndex = -1;
  let bestScore = MIN_SCORE;
  for (const classIndex of classIndexes) {
    const score =
      zdrTable[zdrRow + classIndex]! +
      kdpTable[kdpRow + classIndex]! +
      CORRELATION_TABLE[correlationRow + classIndex]! +
      REFLECTIVITY_TEXTURE_TABLE[textureRow + classIndex]! +
      PHASE_TEXTURE_TABLE[phaseTextureRow + classIndex]!;
    if (score > bestScore) {
      bestScore = score;
      bestClassIndex = classIndex;
    }
  }
  return bestClassIndex;
}
