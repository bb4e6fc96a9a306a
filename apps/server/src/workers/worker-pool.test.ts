import { FormatError } from '@tornado/model/problem';
import { Piscina } from 'piscina';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';

import { BusyError } from '../http/busy-error.ts';
import { WorkerPool } from './worker-pool.ts';

const workerPool = new WorkerPool(1, console);
afterAll(() => workerPool.destroy());

function runTask(level, dataTimeMs = 0, bytes = new Uint8Array()) {
  return workerPool.runTask(
    'decodeAndPackRecord',
    { compression: 'none', bytes },
    { level, dataTimeMs },
  );
}

/** Queues the tasks behind a running one, and returns their indexes in order of completion. */
async function getCompletionOrder(priorities) {
  const completedIndexes = [];
  await Promise.all([
    runTask('background'),
    ...priorities.map(([level, dataTimeMs], index) =>
      runTask(level, dataTimeMs).then(() => completedIndexes.push(index)),
    ),
  ]);
  return completedIndexes;
}

test('runs the most urgent level first', async () => {
  const priorities = [['background'], ['archive-response'], ['live-decode'], ['live-response']];
  expect(await getCompletionOrder(priorities)).toEqual([3, 2, 1, 0]);
});

test('runs the newest data first within a level, and ties in arrival order', async () => {
  const priorities = [1000, 3000, 2000, 3000].map((dataTimeMs) => ['live-decode', dataTimeMs]);
  expect(await getCompletionOrder(priorities)).toEqual([1, 3, 2, 0]);
});

test('background tasks leave one thread for a live task', async () => {
  const twoThreadPool = new WorkerPool(2, console);
  const runSpy = vi.spyOn(Piscina.prototype, 'run').mockReturnValue(new Promise(() => undefined));
  onTestFinished(() => runSpy.mockRestore());
  onTestFinished(() => twoThreadPool.destroy());

  for (const level of ['background', 'background', 'live-response']) {
    void twoThreadPool.runTask('renderPatch', level, { level, dataTimeMs: 0 });
    await new Promise((resolve) => setImmediate(resolve));
  }
  expect(runSpy.mock.calls.map(([task]) => task.input)).toEqual(['background', 'live-response']);
});

test('refuses a flooded level but not the others', async () => {
  const archiveTasks = Array.from({ length: 1002 }, () => runTask('archive-response'));
  const [liveResult, ...archiveResults] = await Promise.allSettled([
    runTask('live-response'),
    ...archiveTasks,
  ]);
  expect(archiveResults.at(-1).reason).toBeInstanceOf(BusyError);
  expect(liveResult.status).toBe('fulfilled');
});

test('rethrows a FormatError from a task with its class', async () => {
  const emptyRadialFrame = new Uint8Array(28).with(15, 31);
  const tooManyRadials = Buffer.concat(Array(2000).fill(emptyRadialFrame));
  await expect(runTask('background', 0, tooManyRadials)).rejects.toBeInstanceOf(FormatError);
});
