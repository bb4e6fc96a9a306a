import type { Clock } from '@tornado/model/clock';
import {
  BLOCK_DURATION_MS,
  GLM_FILE_DURATION_MS,
  listPeriodStarts,
} from '@tornado/model/lightning';
import { MS_PER_MINUTE } from '@tornado/model/units';

import type { FlashStore } from './flash-store.ts';
import { listSatellites } from './satellites.ts';

const IDLE_TIMEOUT_MS = 30 * MS_PER_MINUTE;

/** Fetches both satellites' new files every minute, until nobody has asked for 30 minutes. */
export function createLivePoller(store: Pick<FlashStore, 'getFlashes'>, clock: Clock) {
  let timer: NodeJS.Timeout | undefined;
  let lastRequestTimeMs = 0;

  function stopPolling(): void {
    clearInterval(timer);
    timer = undefined;
  }

  function pollFiles(): void {
    const nowMs = clock.getTimeMs();
    if (nowMs - lastRequestTimeMs > IDLE_TIMEOUT_MS) return stopPolling();
    for (const startTimeMs of listPeriodStarts(
      nowMs - BLOCK_DURATION_MS,
      nowMs,
      GLM_FILE_DURATION_MS,
    )) {
      for (const { number } of listSatellites(startTimeMs)) {
        void store.getFlashes({ satelliteNumber: number, startTimeMs });
      }
    }
  }

  return {
    recordRequest(): void {
      lastRequestTimeMs = clock.getTimeMs();
      timer ??= setInterval(pollFiles, MS_PER_MINUTE);
    },
    stopPolling,
  };
}
