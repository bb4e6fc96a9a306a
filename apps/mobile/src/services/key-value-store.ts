import type { z } from 'zod';

import type { FeatureSchema, Storage } from './database';
import { createEmitter } from './emitter';

const SCHEMA: FeatureSchema = {
  feature: 'key-value-store',
  migrations: ['CREATE TABLE key_values (key TEXT PRIMARY KEY, json TEXT NOT NULL)'],
};

/** Describes one small JSON value. Declare it as a module constant. */
export interface StoredValue<Value> {
  key: string;
  schema: z.ZodType<Value>;
  /** Used when nothing is stored, or the stored value fails `schema`. */
  defaultValue: Value;
}

/** Small values that are read into memory at launch. Large data belongs in a feature's tables. */
export interface KeyValueStore {
  /** The root component awaits this before it renders any screen. */
  loadValues(): Promise<void>;
  getValue<Value>(definition: StoredValue<Value>): Value;
  /** Takes effect at once. If the write fails, it rejects and the value lasts until the app exits. */
  setValue<Value>(definition: StoredValue<Value>, value: Value): Promise<void>;
  /** Calls `listener` after any value changes. Returns an unsubscribe function. */
  subscribe: (listener: () => void) => () => void;
}

function parseStoredJson<Value>(json: string | undefined, definition: StoredValue<Value>): Value {
  if (json === undefined) return definition.defaultValue;
  try {
    return definition.schema.parse(JSON.parse(json));
  } catch {
    return definition.defaultValue;
  }
}

export function createKeyValueStore(storage: Storage): KeyValueStore {
  const database = storage.getDatabase(SCHEMA);
  const valuesByKey = new Map<string, unknown>();
  const changes = createEmitter<void>();
  let loadedJsonByKey = new Map<string, string>();

  return {
    async loadValues() {
      const rows = await database.getRows<{ key: string; json: string }>(
        'SELECT key, json FROM key_values',
      );
      loadedJsonByKey = new Map(rows.map(({ key, json }) => [key, json]));
      valuesByKey.clear();
      changes.emitEvent();
    },
    getValue<Value>(definition: StoredValue<Value>) {
      const { key } = definition;
      if (!valuesByKey.has(key))
        valuesByKey.set(key, parseStoredJson(loadedJsonByKey.get(key), definition));
      return valuesByKey.get(key) as Value;
    },
    async setValue({ key }, value) {
      valuesByKey.set(key, value);
      changes.emitEvent();
      await database.runStatement('INSERT OR REPLACE INTO key_values VALUES (?, ?)', [
        key,
        JSON.stringify(value ?? null),
      ]);
    },
    subscribe: changes.subscribe,
  };
}
