import { useState } from 'react';

/** Returns `value`, or while `isFrozen`, the value that it had when that began. */
export function useFrozenValue<Value extends object>(value: Value, isFrozen: boolean): Value {
  const [frozenValue, setFrozenValue] = useState<Value | null>(null);
  if (isFrozen !== (frozenValue !== null)) setFrozenValue(isFrozen ? value : null);
  return frozenValue ?? value;
}
