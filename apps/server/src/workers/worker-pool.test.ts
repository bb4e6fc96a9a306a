import { FormatError } from '@tornado/model/problem';
import { Piscina } from 'piscina';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';

import { BusyError } from '../http/busy-error.ts';
import { WorkerPool } from './worker-pool.ts';

const createPool = (threadCount) =>
  new WorkerPool({ WORKER_THREADS: threadCount, ARCHIVE_THREAD_NICENESS: 0 }, console);

const workerPool = createPool(1);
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
    runTask(priorities[0][0]),
    ...priorities.map(([level, dataTimeMs], index) =>
      runTask(level, dataTimeMs).then(() => completedIndexes.push(index)),
    ),
  ]);
  return completedIndexes;
}

test('runs the most urgent level first', async () => {
  const priorities = [['archive-decode'], ['background'], ['custom'], ['archive-response']];
  expect(await getCompletionOrder(priorities)).toEqual([3, 2, 0, 1]);
});

test('runs the newest data first within a level, and ties in arrival order', async () => {
  const priorities = [1000, 3000, 2000, 3000].map((dataTimeMs) => ['live-decode', dataTimeMs]);
  expect(await getCompletionOrder(priorities)).toEqual([1, 3, 2, 0]);
});

/** Submits tasks that last the whole test to a pool of two threads. Returns the levels that start. */
async function listStartedLevels(levels) {
  const twoThreadPool = createPool(2);
  const { promise: taskResult, resolve: endTasks } = Promise.withResolvers();
  const runSpy = vi.spyOn(Piscina.prototype, 'run').mockReturnValue(taskResult);
  const tasks = [];
  onTestFinished(async () => {
    endTasks({ output: null });
    await Promise.all(tasks);
    runSpy.mockRestore();
    await twoThreadPool.destroy();
  });

  for (const level of levels) {
    tasks.push(twoThreadPool.runTask('renderPatch', level, { level, dataTimeMs: 0 }));
    await new Promise((resolve) => setImmediate(resolve));
  }
  return runSpy.mock.calls.map(([task]) => task.input);
}

test('background tasks leave one thread for an archive request', async () => {
  const levels = ['background', 'background', 'archive-response'];
  expect(await listStartedLevels(levels)).toEqual(['background', 'archive-response']);
});

test('a live task starts while every archive thread is busy', async () => {
  const levels = ['archive-decode', 'custom', 'archive-response', 'live-decode'];
  expect(await listStartedLevels(levels)).toEqual(['archive-decode', 'custom', 'live-decode']);
});

test('the archive runs fewer tasks at once after a live task', async () => {
  const levels = ['live-decode', 'archive-decode', 'archive-response'];
  expect(await listStartedLevels(levels)).toEqual(['live-decode', 'archive-decode']);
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

test('refuses a task that has waited for a minute, and keeps its thread', async () => {
  await getCompletionOrder([['live-decode']]);
  await new Promise((resolve) => setImmediate(resolve));
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const tasks = Promise.allSettled([runTask('live-decode'), runTask('live-decode')]);
  vi.advanceTimersByTime(60_000);
  vi.useRealTimers();

  expect(await tasks).toMatchObject([{ status: 'fulfilled' }, { reason: expect.any(BusyError) }]);
  await expect(runTask('live-decode')).resolves.toBeDefined();
});

test('rethrows a FormatError from a task with its class', async () => {
  const emptyRadialFrame = new Uint8Array(28).with(15, 31);
  const tooManyRadials = Buffer.concat(Array(2000).fill(emptyRadialFrame));
  await expect(runTask('background', 0, tooManyRadials)).rejects.toBeInstanceOf(FormatError);
});
