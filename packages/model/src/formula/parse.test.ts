import * as fc from 'fast-check';
import { expect, it } from 'vitest';

import { findFormulaError, parseFormula } from './parse.ts';
import { listFormulaInputs } from './syntax.ts';

/** The expression with its underlined part between « and ». */
function markError(expression) {
  const { startIndex, endIndex } = findFormulaError(expression).span;
  return `${expression.slice(0, startIndex)}«${expression.slice(startIndex, endIndex)}»${expression.slice(endIndex)}`;
}

it.each([
  ['CC*«foo»', 'Unknown token: foo'],
  ['CC\u00a0× «Foo2» + bar', 'Unknown token: Foo2'],
  ['«REFCC»', 'Unknown token: REFCC'],
  ['«Réf» + 1', 'Unknown token: Réf'],
  ['«SRV» + 1', 'Unknown token: SRV'],
  ['REF «x» CC', 'Unknown token: x'],
  ['REF«^»2', 'Unknown token: ^'],
  ['REF*10«²»', 'Unknown token: ²'],
  ['REF+«🌪»', 'Unknown token: 🌪'],
  ['REF+«1.2.3»', 'Unknown token: 1.2.3'],
  ['REF+«1e999»', 'Unknown token: 1e999'],
  ['REF+0«x10»', 'Unknown token: x10'],
  ['REF+«Infinity»', 'Unknown token: Infinity'],
  ['REF*«0·5»', 'Unknown token: 0·5'],
  ['«sqrt»(REF)', 'Unknown token: sqrt'],
  ['«constructor»(REF)', 'Unknown token: constructor'],
  ['REF«;»process.exit()', 'Unknown token: ;'],
  ['REF «×» ', 'Missing value after: ×'],
  ['REF*«*»2', 'Missing value before: *'],
  ['abs(«)»', 'Missing value before: )'],
  ['2«REF»', 'Missing operator before: REF'],
  ['«(»REF + (CC)', 'Unclosed bracket: ('],
  ['REF«)»', 'Unmatched bracket: )'],
  ['«abs» VEL', 'Missing bracket after: abs'],
  ['«abs»(VEL, 1)', 'Wrong number of values for: abs'],
  ['«MAX»(REF)', 'Wrong number of values for: MAX'],
  ['CC*0«,»95', 'Unexpected token: ,'],
  ['max(CC, «0,5»)', 'Unclear number: 0,5'],
  ['«1 + 2»', 'Use at least one product'],
  ['« »', 'Enter a formula'],
])('rejects %s', (markedExpression, expectedMessage) => {
  const expression = markedExpression.replace(/[«»]/g, '');
  expect(findFormulaError(expression).message).toBe(expectedMessage);
  expect(markError(expression)).toBe(markedExpression);
});

it.each([
  ['printed operators', 'max(REF − 35, 0) × CC ÷ 0.5'],
  ['another letter case', 'Max(ref-35,0)*Cc/0.5'],
  ['non-breaking and thin spaces', 'max(REF\u00a0-\u202f35,\u20090)*CC/0.5'],
  ['an en dash', 'max(REF – 35, 0) * CC / 0.5'],
  ['invisible characters and line ends', '\ufeffmax(REF-35,0)\u200b*\r\n\tCC/0.5\u200e\n'],
  ['full-width characters', 'ｍａｘ（ＲＥＦ－３５，０）＊ＣＣ／０．５'],
  ['other ways to write numbers', 'max(REF-3.5E1,0.)*CC/.5'],
])('reads %s like plain text', (_, expression) => {
  expect(parseFormula(expression)).toEqual(parseFormula('max(REF-35,0)*CC/0.5'));
});

it.each([
  ['REFxCC', 'To multiply'],
  ['REF x2', 'To multiply'],
  ['REFCC', 'Put an operator'],
  ['REF > 50', 'For a threshold'],
  ['=REF*CC', 'follows the equals sign'],
  ['|VEL|', 'use abs'],
  ['CC - 95%', 'CC is a fraction'],
  ['VEL - 50 kt', 'Leave units out'],
  ['Z * CC', 'Reflectivity is REF'],
])('says how to correct %s', (expression, expectedHint) => {
  expect(findFormulaError(expression).hint).toContain(expectedHint);
});

it('limits an expression to 200 characters', () => {
  expect(findFormulaError('REF'.padEnd(200))).toBeUndefined();
  expect(findFormulaError('REF'.padEnd(201)).message).toMatch(/200 characters/);
});

it('limits nesting to 10 levels', () => {
  const nestProduct = (depth) => `${'abs('.repeat(depth)}REF${')'.repeat(depth)}`;
  expect(findFormulaError(`${nestProduct(10)} + ${nestProduct(10)}`)).toBeUndefined();
  expect(findFormulaError(nestProduct(11)).message).toBe('Nested too deeply: (');
});

it('lists each input once', () => {
  expect(listFormulaInputs(parseFormula('cc * ref + abs(CC)'))).toEqual(['REF', 'CC']);
});

it('accepts any text or underlines the token that its error names', () => {
  const fragment = fc.oneof(
    { weight: 20, arbitrary: fc.constantFrom('REF', 'cc', 'max', 'abs', '2', '.5', ...'+−×/(), ') },
    { weight: 1, arbitrary: fc.string({ unit: 'binary', maxLength: 2 }) },
  );
  fc.assert(
    fc.property(fc.array(fragment), (fragments) => {
      const expression = fragments.join('');
      const error = findFormulaError(expression);
      const namedToken = error?.message.split(': ')[1];
      fc.pre(namedToken !== undefined);
      expect(expression.slice(error.span.startIndex, error.span.endIndex)).toBe(namedToken);
    }),
    { numRuns: 1000 },
  );
});

/** Rewrites each complete part to the value `v`, which shares no method with the parser. */
function isAcceptedByReference(symbols) {
  const reduced = symbols.replace(/a\(v\)|m\(v(,v)+\)|(?<![am])\(v\)|v[-*]v|(?<![v)])-v/, 'v');
  return reduced === symbols ? symbols === 'v' : isAcceptedByReference(reduced);
}

it('accepts exactly the token sequences that a rewriting reference accepts', () => {
  const tokensBySymbol = { v: 'REF', a: 'abs', m: 'min' };
  const fragment = fc.constantFrom('v', '-v', '*v', 'a(v)', 'm(v,v', '(v', ',v', ...'am-*(),');
  let acceptedCount = 0;
  fc.assert(
    fc.property(fc.array(fragment, { minLength: 1, maxLength: 5 }), (fragments) => {
      const symbols = fragments.join('');
      const expression = [...symbols].map((symbol) => tokensBySymbol[symbol] ?? symbol).join(' ');
      const isAccepted = findFormulaError(expression) === undefined;
      if (isAccepted) acceptedCount++;
      expect(isAccepted).toBe(isAcceptedByReference(symbols));
    }),
    { numRuns: 3000 },
  );
  expect(acceptedCount).toBeGreaterThan(100);
});
