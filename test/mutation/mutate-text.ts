import type { Random } from './random.ts';

/** A regular expression that is quadratic in the length of a run exceeds the time limit on this. */
const LONG_RUN_LENGTH = 120_000;

const EXTREME_NUMBERS = [
  ...['0', '00', '-1', '99', '0.5', '.', '1.2.3', '1,5', '4294967296', '9007199254740993'],
  ...['1e308', '1e999', '-1e999', '1e-320', 'NaN', 'Infinity', '9'.repeat(400)],
];
const SPECIAL_TOKENS = [
  ...['', ' ', '\n', '\r', '\0', '\ufeff', '\ufffd', '\ud800', '__proto__', 'constructor', 'null'],
  ...[
    '"',
    ',',
    ':',
    ';',
    '=',
    '|',
    '-',
    '.',
    '(',
    ')',
    '[',
    '{',
    '<',
    '<a>',
    '&#x110000;',
    '9',
    'A',
  ],
];

type TextMutation = (text: string, random: Random) => string;

/** Rewrites one match of the global `pattern`, if there is any. */
function rewriteMatch(
  pattern: RegExp,
  rewrite: (match: string, random: Random) => string,
): TextMutation {
  return (text, random) => {
    const match = random.pickItem([...text.matchAll(pattern)]);
    if (!match) return text;
    const endIndex = match.index + match[0].length;
    return text.slice(0, match.index) + rewrite(match[0], random) + text.slice(endIndex);
  };
}

function createRun(unit: string, random: Random): string {
  return ''.padEnd(random.pickItem([2 * unit.length, 150, LONG_RUN_LENGTH]), unit);
}

const NUMBER_PATTERN = /\d+(\.\d+)?/g;
const TOKEN_PATTERN = /\w+|\W/g;

const MUTATIONS: TextMutation[] = [
  rewriteMatch(NUMBER_PATTERN, (_number, random) => random.pickItem(EXTREME_NUMBERS)),
  rewriteMatch(NUMBER_PATTERN, (_number, random) => random.pickItem(EXTREME_NUMBERS)),
  // Keeps the width, so that an impossible date or position still matches its pattern.
  rewriteMatch(NUMBER_PATTERN, (number, random) =>
    number.replaceAll(/\d/g, random.pickItem(['0', '9'])),
  ),
  rewriteMatch(TOKEN_PATTERN, (_token, random) => random.pickItem(SPECIAL_TOKENS)),
  // A pattern backtracks only if it fails after the run, hence the final character.
  rewriteMatch(TOKEN_PATTERN, (token, random) => `${createRun(token, random)}!`),
  rewriteMatch(
    TOKEN_PATTERN,
    (token, random) => createRun(random.pickItem(SPECIAL_TOKENS), random) + token,
  ),
  rewriteMatch(/^.*[\r\n]/gm, createRun),
  (text, random) => text.slice(0, random.pickIndex(text.length)),
];

export function mutateText(text: string, random: Random): string {
  return random.pickItem(MUTATIONS)(text, random);
}
