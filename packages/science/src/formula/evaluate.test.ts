import { parseFormula } from '@tornado/model/formula/parse';
import * as fc from 'fast-check';
import { expect, it } from 'vitest';

import { createFormulaEvaluator } from './evaluate.ts';

const PRODUCTS = ['REF', 'VEL', 'SW', 'ZDR', 'CC', 'KDP'];
const OPERATORS = [
  { symbols: ['+'], precedence: 1, apply: (left, right) => left + right },
  { symbols: ['-', '−', '–'], precedence: 1, apply: (left, right) => left - right },
  { symbols: ['*', '×'], precedence: 2, apply: (left, right) => left * right },
  {
    symbols: ['/', '÷'],
    precedence: 2,
    apply: (left, right) => (right === 0 ? NaN : left / right),
  },
].flatMap(({ symbols, ...operator }) => symbols.map((symbol) => ({ ...operator, symbol })));
const FACTOR_PRECEDENCE = 3;

function evaluateGates(expression, gates) {
  const inputs = Object.fromEntries(
    PRODUCTS.map((product) => [product, Float64Array.from(gates, (gate) => gate[product])]),
  );
  return [...createFormulaEvaluator(parseFormula(expression), inputs, gates.length)(gates.length)];
}

// The reference: each generated expression is its text and a function that computes one gate.
const createFactor = (text, compute) => ({ text, compute, precedence: FACTOR_PRECEDENCE });
const formatOperand = ({ text, precedence }, minPrecedence) =>
  precedence < minPrecedence ? `(${text})` : text;

const { expression: expressions } = fc.letrec((tie) => ({
  expression: fc.oneof(
    { maxDepth: 4, depthSize: 'large' },
    fc
      .tuple(fc.constantFrom(...PRODUCTS), fc.boolean())
      .map(([product, isLowerCase]) =>
        createFactor(isLowerCase ? product.toLowerCase() : product, (gate) => gate[product]),
      ),
    fc.nat(40).map((quarters) => createFactor(String(quarters / 4), () => quarters / 4)),
    tie('expression').map((operand) =>
      createFactor(
        `-${formatOperand(operand, FACTOR_PRECEDENCE)}`,
        (gate) => -operand.compute(gate),
      ),
    ),
    tie('expression').map((operand) =>
      createFactor(`Abs(${operand.text})`, (gate) => Math.abs(operand.compute(gate))),
    ),
    fc
      .tuple(
        fc.constantFrom('min', 'max'),
        fc.array(tie('expression'), { minLength: 2, maxLength: 3 }),
      )
      .map(([name, operands]) =>
        createFactor(`${name}(${operands.map(({ text }) => text).join(', ')})`, (gate) =>
          Math[name](...operands.map((operand) => operand.compute(gate))),
        ),
      ),
    { weight: 4, arbitrary: tie('binary') },
  ),
  binary: fc
    .tuple(
      tie('expression'),
      fc.constantFrom(...OPERATORS),
      tie('expression'),
      fc.constantFrom('', ' ', '\u00a0'),
    )
    .map(([left, { symbol, precedence, apply }, right, space]) => ({
      text: [formatOperand(left, precedence), symbol, formatOperand(right, precedence + 1)].join(
        space,
      ),
      precedence,
      compute: (gate) => apply(left.compute(gate), right.compute(gate)),
    })),
}));

const gateValues = fc.oneof(
  { weight: 15, arbitrary: fc.integer({ min: -140, max: 140 }).map((halves) => halves / 2) },
  { weight: 2, arbitrary: fc.constantFrom(0, NaN) },
);
const gateLists = fc.array(
  fc.record(Object.fromEntries(PRODUCTS.map((product) => [product, gateValues]))),
  { minLength: 3 },
);

it('parses and evaluates any expression as the reference computes it', () => {
  fc.assert(
    fc.property(expressions, gateLists, ({ text, compute }, gates) => {
      fc.pre(text.length <= 200 && PRODUCTS.some((name) => text.toUpperCase().includes(name)));
      expect(evaluateGates(text, gates)).toEqual(gates.map(compute));
    }),
    { numRuns: 1000 },
  );
});

it.each([
  ['REF - 10 - 5', 25],
  ['REF / 4 / 2', 5],
  ['2 + REF * 3', 122],
  ['2 * -REF', -80],
  ['+REF - -1', 41],
])('computes %s at 40 dBZ', (expression, expectedValue) => {
  expect(evaluateGates(expression, [{ REF: 40 }])).toEqual([expectedValue]);
});

it.each(['REF / ZDR', 'min(REF / ZDR, 5)', '1 / (REF / ZDR)'])(
  'gives no data for %s when ZDR is zero',
  (expression) => {
    expect(evaluateGates(expression, [{ REF: 40, ZDR: 0 }])).toEqual([NaN]);
  },
);

it.each(['max(REF, CC)', 'REF + 0 * CC'])(
  'gives no data for %s when CC is missing',
  (expression) => {
    expect(evaluateGates(expression, [{ REF: 40, CC: NaN }])).toEqual([NaN]);
  },
);
