import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';

import { MS_PER_HOUR, MS_PER_SECOND } from '@tornado/model/units';

import type { ServerContext } from '../context.ts';
import type { ImportRequest } from './import-process.ts';
import { getHistoryDatabase } from './tables.ts';

const QUEUE_NAME = 'import-history';
/** Before dawn in the United States. A failed import resumes on the next day. */
const DAILY_SCHEDULE = '40 9 * * *';
const TIMEOUT_MS = 12 * MS_PER_HOUR;

export async function scheduleHistoryImport(context: ServerContext): Promise<void> {
  const { jobQueue, settings, clock, locks } = context;
  if (settings.SERVER_ROLE === 'api' || !settings.HISTORY_IMPORT_ENABLED) return;

  let importProcess: ChildProcess | undefined;
  context.cleanup.defer(() => void importProcess?.kill());

  async function runImport(): Promise<void> {
    const lock = await locks.tryAcquire(QUEUE_NAME);
    if (!lock) return;
    try {
      importProcess = fork(new URL('./import-process.ts', import.meta.url), {
        execArgv: [],
        timeout: TIMEOUT_MS,
      });
      importProcess.send({ settings, timeMs: clock.getTimeMs() } satisfies ImportRequest);
      await once(importProcess, 'exit');
      const { exitCode, signalCode } = importProcess;
      if (exitCode !== 0)
        throw new Error(`The import process ended with ${exitCode ?? signalCode}`);
    } finally {
      await lock.release();
    }
  }

  await jobQueue.createQueue(QUEUE_NAME, {
    retryLimit: 0,
    expireInSeconds: TIMEOUT_MS / MS_PER_SECOND,
  });
  await jobQueue.schedule(QUEUE_NAME, DAILY_SCHEDULE);
  const published = await getHistoryDatabase(context.database)
    .selectFrom('historyCatalogue')
    .select('revision')
    .executeTakeFirst();
  if (!published)
    await jobQueue.send(QUEUE_NAME, null, { startAfter: settings.HISTORY_IMPORT_DELAY_SECONDS });
  await jobQueue.work(QUEUE_NAME, runImport);
}
