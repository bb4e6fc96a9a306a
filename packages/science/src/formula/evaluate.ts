// The tree is walked once for a whole run of gates, so that the work per gate is a plain loop.
import type { BaseProduct, Formula } from '@tornado/model/formula/syntax';

type OperationName = Extract<Formula, { kind: 'operation' }>['name'];

/** Parallel arrays with one value for each gate; NaN for no data. */
export type FormulaInputs = Partial<Record<BaseProduct, Float64Array>>;

/**
 * Returns the values of the first `gateCount` gates, in an array that the next call overwrites.
 * A gate is NaN if any input is, or if any divisor is zero.
 */
type FormulaEvaluator = (gateCount: number) => Float64Array;

/** The evaluator reads `inputs` at each call. Each of its arrays has `capacity` elements. */
export function createFormulaEvaluator(
  formula: Formula,
  inputs: FormulaInputs,
  capacity: number,
): FormulaEvaluator {
  if (formula.kind === 'product') {
    const values = inputs[formula.product];
    if (!values) throw new Error(`inputs has no ${formula.product}`);
    return () => values;
  }
  if (formula.kind === 'number') {
    const values = new Float64Array(capacity).fill(formula.value);
    return () => values;
  }

  const [evaluateFirst, ...otherEvaluators] = formula.operands.map((operand) =>
    createFormulaEvaluator(operand, inputs, capacity),
  );
  // An operation's results have no other reader, so a chain of operations shares one array.
  const ownResults = formula.operands[0]!.kind === 'operation' ? null : new Float64Array(capacity);
  return (gateCount) => {
    const firstValues = evaluateFirst!(gateCount);
    ownResults?.set(firstValues.subarray(0, gateCount));
    const results = ownResults ?? firstValues;
    if (otherEvaluators.length === 0) applyOperation(formula.name, results, results, gateCount);
    for (const evaluateOperand of otherEvaluators) {
      applyOperation(formula.name, results, evaluateOperand(gateCount), gateCount);
    }
    return results;
  };
}

/** Updates `results` in place. Math.min and Math.max both propagate NaN. */
function applyOperation(
  name: OperationName,
  results: Float64Array,
  operands: Float64Array,
  gateCount: number,
): void {
  let gate = 0;
  switch (name) {
    case 'negate':
      for (; gate < gateCount; gate++) results[gate] = -operands[gate]!;
      break;
    case 'abs':
      for (; gate < gateCount; gate++) results[gate] = Math.abs(operands[gate]!);
      break;
    case '+':
      for (; gate < gateCount; gate++) results[gate]! += operands[gate]!;
      break;
    case '-':
      for (; gate < gateCount; gate++) results[gate]! -= operands[gate]!;
      break;
    case '*':
      for (; gate < gateCount; gate++) results[gate]! *= operands[gate]!;
      break;
    case '/':
      for (; gate < gateCount; gate++) {
        if (operands[gate] === 0) results[gate] = NaN;
        else results[gate]! /= operands[gate]!;
      }
      break;
    case 'min':
      for (; gate < gateCount; gate++) results[gate] = Math.min(results[gate]!, operands[gate]!);
      break;
    case 'max':
      for (; gate < gateCount; gate++) results[gate] = Math.max(results[gate]!, operands[gate]!);
      break;
  }
}
