import { useCallback, useSyncExternalStore } from 'react';

import type { StoredValue } from './key-value-store';
import { useServices } from './services';

/** Like `useState`, but shared by all components and kept across launches. */
export function useStoredValue<Value>(
  definition: StoredValue<Value>,
): [Value, (value: Value) => Promise<void>] {
  const { keyValueStore } = useServices();
  const value = useSyncExternalStore(keyValueStore.subscribe, () =>
    keyValueStore.getValue(definition),
  );
  const setValue = useCallback(
    (newValue: Value) => keyValueStore.setValue(definition, newValue),
    [definition, keyValueStore],
  );
  return [value, setValue];
}

/** For a choice whose failed write needs no message: the value still lasts until the app exits. */
export function useBestEffortStoredValue<Value>(
  definition: StoredValue<Value>,
): [Value, (value: Value) => void] {
  const [value, storeValue] = useStoredValue(definition);
  const setValue = useCallback(
    (newValue: Value) => void storeValue(newValue).catch(() => undefined),
    [storeValue],
  );
  return [value, setValue];
}
