import { mutateText } from './mutate-text.ts';
import type { Random } from './random.ts';

const MAX_REPEATED_LENGTH = 50_000;
const NESTING_DEPTH = 200;

// JSON.parse reads 1e999 as Infinity.
const EXTREME_NUMBERS = [0, -1, 0.25, 2 ** 32, 2 ** 53, 1e308, -1e308, 5e-324, Infinity];
const REPLACEMENTS_JSON = [
  ...['null', 'true', '0', '""', '"text"', '[]', '[null]', '{}', '{"__proto__":{"length":1e9}}'],
  '{"length":1e9,"toString":null}',
  '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH),
];

interface Property {
  parent: object;
  key: string;
}

/** Groups by path without array indexes, so that long coordinate lists do not take every mutation. */
function groupProperties(parent: object, path = '', groups = new Map<string, Property[]>()) {
  for (const [key, value] of Object.entries(parent)) {
    const childPath = `${path}/${Array.isArray(parent) ? '' : key}`;
    if (!groups.has(childPath)) groups.set(childPath, []);
    groups.get(childPath)!.push({ parent, key });
    if (typeof value === 'object' && value !== null) groupProperties(value, childPath, groups);
  }
  return groups;
}

/** Returns undefined to delete the value. */
function mutateValue(value: unknown, random: Random): unknown {
  const changesType = random.pickIndex(4) === 0;
  if (changesType) return JSON.parse(random.pickItem(REPLACEMENTS_JSON));
  if (typeof value === 'string') return mutateText(value, random);
  if (typeof value === 'number') return random.pickItem(EXTREME_NUMBERS);
  if (typeof value === 'boolean') return !value;
  if (!Array.isArray(value)) return undefined;
  if (random.pickIndex(3) === 0) return repeatItems(value);
  return random.pickItem([value.slice(1), value.toReversed()]);
}

/** Copies through JSON, so that a later mutation changes only one of the repeats. */
function repeatItems(items: unknown[]): unknown[] {
  const repeatCount = Math.ceil(MAX_REPEATED_LENGTH / JSON.stringify(items).length);
  return JSON.parse(JSON.stringify(Array(repeatCount).fill(items).flat()));
}

export function mutateJson(json: unknown, random: Random): unknown {
  const root = { json: structuredClone(json) };
  const { parent, key } = random.pickItem(random.pickItem([...groupProperties(root).values()]));
  parent[key] = mutateValue(parent[key], random);
  return root.json ?? null;
}
