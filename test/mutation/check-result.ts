const TIME_KEY_PATTERN = /[tT]imes?Ms$/;
/** Row and feature parsers turn any exception into a problem, including an accidental one. */
const ACCIDENTAL_ERROR_PATTERN = /\b(Type|Range|Reference)Error\b/;

function isValidNumber(value: number, key: string, keysAllowingNaN: string[]): boolean {
  if (Number.isNaN(value)) return keysAllowingNaN.includes(key);
  // Formatting a time outside the range of Date throws RangeError.
  return Number.isFinite(TIME_KEY_PATTERN.test(key) ? new Date(value).getTime() : value);
}

/** Throws if any part of `value` is an invalid number or a problem that hides an accidental error. */
export function checkResult(value: unknown, keysAllowingNaN: string[] = [], key = 'result'): void {
  if (typeof value === 'number' && !isValidNumber(value, key, keysAllowingNaN)) {
    throw new Error(`${key} is ${value}`);
  }
  if (key === 'message' && ACCIDENTAL_ERROR_PATTERN.test(String(value))) {
    throw new Error(`A problem reports ${value}`);
  }
  if (typeof value !== 'object' || value === null) return;
  if (value instanceof Uint8Array || value instanceof Uint16Array) return;
  if (Symbol.iterator in value) {
    for (const item of value) checkResult(item, keysAllowingNaN, key);
    return;
  }
  for (const [childKey, child] of Object.entries(value)) {
    checkResult(child, keysAllowingNaN, childKey);
  }
}
