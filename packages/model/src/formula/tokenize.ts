import {
  BASE_PRODUCTS,
  FormulaError,
  FUNCTION_NAMES,
  type BaseProduct,
  type FunctionName,
  type Operator,
  type TextSpan,
} from './syntax.ts';

type Punctuation = Operator | '(' | ')' | ',';

type TokenValue =
  | { kind: 'number'; value: number }
  | { kind: 'product'; product: BaseProduct }
  | { kind: 'function'; name: FunctionName }
  | { kind: Punctuation };

/** `text` is the token as it was typed. */
export type Token = TokenValue & TextSpan & { text: string };

/** The characters that keyboards, word processors and typeset pages use for each symbol. */
const PUNCTUATION_FORMS: [kind: Punctuation, pattern: RegExp][] = [
  ['+', /^[+➕]$/],
  ['-', /^[-−➖\u2010-\u2015]$/],
  ['*', /^[*×✕✖∗⋅∙·]$/],
  ['/', /^[/÷∕⁄➗]$/],
  ['(', /^\($/],
  [')', /^\)$/],
  [',', /^,$/],
];

/** White space, and the invisible characters that come with pasted text. */
const BLANK = String.raw`\ufe0f\s\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069`;
/** Latin, Greek and Cyrillic, so that an unknown word is reported whole. */
const LETTER = String.raw`a-z_\u00c0-\u00d6\u00d8-\u00f6\u00f8-\u052f`;
/** A middle dot between digits may be a decimal point, so it joins them into an invalid number. */
const NUMERAL = String.raw`[\d.]+(?:·\d+)?(?:e[-+−]?\d+)?`;
const TOKEN_PATTERN = new RegExp(`${NUMERAL}|[${LETTER}][${LETTER}\\d]*|[^${BLANK}]`, 'giu');

const FULL_WIDTH_PATTERN = /[\uff01-\uff5e]/g;
const FULL_WIDTH_OFFSET = 0xfee0;

const PRODUCT = BASE_PRODUCTS.join('|');
const FUNCTION = FUNCTION_NAMES.join('|');
const DEFAULT_HINT = 'A formula can use only what is on the keys.';
const UNKNOWN_TOKEN_HINTS: [pattern: RegExp, hint: string][] = [
  [new RegExp(`^(${PRODUCT})?x(${PRODUCT}|\\d*)$`, 'i'), 'To multiply, use × or *.'],
  [
    new RegExp(`^(${PRODUCT})(${PRODUCT}|${FUNCTION}|\\d)+$`, 'i'),
    'Put an operator between values.',
  ],
  [/^([<>≤≥&]|if|and|or)$/i, 'For a threshold, use max: max(0, REF − 50).'],
  [/^=$/, 'Write only what follows the equals sign.'],
  [/^\|$/, 'For an absolute value, use abs(VEL).'],
  [/^%$/, 'CC is a fraction: write 0.95 for 95%.'],
  [/^(db|kts?|mph)$/i, 'Leave units out. They are those on the keys.'],
  [/^(z|dbz|br|refl\w*)$/i, 'Reflectivity is REF. Leave units out.'],
  [/^(v|bv|velocity)$/i, 'Velocity is VEL.'],
  [/^[\^²³]$/, 'For a power, multiply: REF × REF.'],
  [/^[[\]{}]$/, 'Use round brackets.'],
  [/^[\d.]/, 'Write numbers like 40 or 0.95.'],
  [/^rho(hv)?$/i, 'Correlation coefficient is CC.'],
  [/^sr[vm]$/i, 'That depends on your storm motion. Use VEL.'],
  [/^hca$/i, 'Classes aren’t numbers, so they can’t be used.'],
];

/** Throws FormulaError at the first token that is not in the grammar. */
export function tokenizeExpression(expression: string): Token[] {
  return [...convertFullWidthToAscii(expression).matchAll(TOKEN_PATTERN)].map((match) => {
    const span = { startIndex: match.index, endIndex: match.index + match[0].length };
    const text = expression.slice(span.startIndex, span.endIndex);
    const value = classifyToken(match[0]);
    if (value) return { ...value, ...span, text };

    const hint = UNKNOWN_TOKEN_HINTS.find(([pattern]) => pattern.test(match[0]))?.[1];
    throw new FormulaError(`Unknown token: ${text}`, span, hint ?? DEFAULT_HINT);
  });
}

/** Unlike NFKC normalisation, this keeps every index and does not turn 10² into 102. */
function convertFullWidthToAscii(text: string): string {
  return text.replace(FULL_WIDTH_PATTERN, (character) =>
    String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET),
  );
}

function classifyToken(text: string): TokenValue | undefined {
  const product = BASE_PRODUCTS.find((name) => name.toLowerCase() === text.toLowerCase());
  if (product) return { kind: 'product', product };

  const name = FUNCTION_NAMES.find((functionName) => functionName === text.toLowerCase());
  if (name) return { kind: 'function', name };

  const value = Number(text.replace('−', '-'));
  if (Number.isFinite(value)) return { kind: 'number', value };

  const kind = PUNCTUATION_FORMS.find(([, pattern]) => pattern.test(text))?.[0];
  return kind && { kind };
}
