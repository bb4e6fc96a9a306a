import { expect, onTestFinished, test, vi } from 'vitest';

import { openMemoryConnection } from '../../test/node-sqlite-connection';
import { createServerClock } from './clock';
import { createStorage } from './database';
import { createKeyValueStore } from './key-value-store';

async function measureCorrectionMs({ deviceErrorMs, uplinkMs, downlinkMs }) {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const api = {
    async requestJson() {
      vi.advanceTimersByTime(uplinkMs);
      const timeMs = Date.now() - deviceErrorMs;
      vi.advanceTimersByTime(downlinkMs);
      return { timeMs };
    },
  };
  const clock = createServerClock(api, createKeyValueStore(createStorage(openMemoryConnection)));
  await clock.synchronizeTime();
  return clock.getTimeMs() - Date.now();
}

test.each([-3_600_000, 3_600_000])(
  'corrects a device error of %i ms to within the round trip',
  async (deviceErrorMs) => {
    const correctionMs = await measureCorrectionMs({ deviceErrorMs, uplinkMs: 40, downlinkMs: 60 });
    expect(Math.abs(correctionMs + deviceErrorMs)).toBeLessThanOrEqual(100);
  },
);

test('a slow response does not shift a correct device clock', async () => {
  expect(await measureCorrectionMs({ deviceErrorMs: 0, uplinkMs: 100, downlinkMs: 20_000 })).toBe(
    0,
  );
});
