import PQueue from 'p-queue';
import { expect, test } from 'vitest';

import { BusyError } from '../http/busy-error.ts';
import { BalloonClient } from './balloon-client.ts';

test('refuses a request as busy once 100 are waiting', async () => {
  const pausedQueue = new PQueue({ autoStart: false });
  const context = {
    clock: { getTimeMs: () => 0 },
    settings: { IEM_URL: '' },
    responseCache: { getOrCreate: (_key, createBody) => createBody() },
  };
  const client = new BalloonClient(context, pausedQueue);
  for (let timeMs = 0; timeMs < 100; timeMs++) void client.listLaunchedStationIds(timeMs);

  await expect(client.listStations()).rejects.toThrow(BusyError);
  expect(pausedQueue.size).toBe(100);
});
