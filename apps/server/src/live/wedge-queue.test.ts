import { expect, onTestFinished, test, vi } from 'vitest';

import { BusyError } from '../http/busy-error.ts';
import { WedgeQueue } from './wedge-queue.ts';

const SCAN = { siteId: 'KTLX', scanId: '20240507_002000', revision: '1', isLive: true };

test('drops a task that has waited longer than a sweep lasts', async () => {
  vi.useFakeTimers({ toFake: ['performance'] });
  onTestFinished(() => vi.useRealTimers());
  const slowTask = Promise.withResolvers();
  const queue = new WedgeQueue({ runTask: () => slowTask.promise }, 1);
  void queue.runTask(SCAN, 'renderWedge', {});
  const waitingTask = queue.runTask(SCAN, 'renderWedge', {});

  vi.advanceTimersByTime(20_000);
  slowTask.resolve();

  await expect(waitingTask).rejects.toBeInstanceOf(BusyError);
});
