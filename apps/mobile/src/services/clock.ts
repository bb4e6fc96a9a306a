import { serverTimeSchema, type Clock } from '@tornado/model/clock';
import { z } from 'zod';

import type { ApiClient } from './api-client';
import type { KeyValueStore, StoredValue } from './key-value-store';

/** Server time minus device time. It is stored so that an offline launch is corrected too. */
export const CLOCK_OFFSET_MS: StoredValue<number> = {
  key: 'clock-offset-ms',
  schema: z.number(),
  defaultValue: 0,
};

/** Reads the server's time, so that a wrong device clock cannot make old weather look current. */
export interface ServerClock extends Clock {
  /** Measures and stores the offset from the server's clock, and returns it in milliseconds. */
  synchronizeTime(): Promise<number>;
}

export function createServerClock(api: ApiClient, keyValueStore: KeyValueStore): ServerClock {
  return {
    getTimeMs: () => Date.now() + keyValueStore.getValue(CLOCK_OFFSET_MS),
    async synchronizeTime() {
      const requestTimeMs = Date.now();
      const { timeMs } = await api.requestJson('/time', serverTimeSchema, { isAnonymous: true });
      // The server read its clock at some moment between request and response, which bounds the
      // offset. The bound nearest to zero is used, so a slow link never shifts a correct clock.
      const minimumOffsetMs = timeMs - Date.now();
      const maximumOffsetMs = timeMs - requestTimeMs;
      const offsetMs = Math.min(Math.max(0, minimumOffsetMs), maximumOffsetMs);
      await keyValueStore.setValue(CLOCK_OFFSET_MS, offsetMs);
      return offsetMs;
    },
  };
}
