import { MS_PER_HOUR } from '@tornado/model/units';
import { expect, it, vi } from 'vitest';

import { BusyError } from '../http/busy-error.ts';
import { ModelHourStore } from './model-hour-store.ts';

const NOW_MS = Date.parse('2026-05-12T22:00Z');

/** One archived hour is downloading and four are waiting, until `failDownloads` is called. */
async function createSaturatedStore() {
  const download = Promise.withResolvers();
  const getBytes = vi.fn(() => download.promise);
  const store = new ModelHourStore({
    clock: { getTimeMs: () => NOW_MS },
    settings: { RAP_BUCKET_URL: '' },
    locks: { tryAcquire: () => Promise.resolve({ release: vi.fn() }) },
    httpClient: { getBytes },
  });
  const importRun = (ageHours: number) =>
    store.importHour({ runTimeMs: NOW_MS - ageHours * MS_PER_HOUR, forecastHour: 1 });
  void Promise.allSettled([24, 25, 26, 27, 28].map(importRun));
  await expect.poll(() => getBytes).toHaveBeenCalled();
  return {
    importRun,
    getBytes,
    failDownloads: () => download.reject(new Error('Download failed')),
  };
}

it('refuses an archived hour while four are waiting', async () => {
  const { importRun } = await createSaturatedStore();
  await expect(importRun(48)).rejects.toThrow(BusyError);
});

it('imports the current hour ahead of the waiting archived hours', async () => {
  const { importRun, getBytes, failDownloads } = await createSaturatedStore();
  const currentImport = importRun(1);
  failDownloads();
  await Promise.allSettled([currentImport]);
  expect(getBytes).toHaveBeenNthCalledWith(2, '/rap.20260512/rap.t21z.awp130pgrbf01.grib2.idx');
});
