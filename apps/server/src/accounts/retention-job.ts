import type { ServerContext } from '../context.ts';
import { deleteOldDiagnostics } from '../diagnostics/diagnostic-store.ts';
import { ShareStore } from '../shares/share-store.ts';
import { deleteIdleSessions } from './idle-sessions.ts';
import { deleteExpiredSignInCodes } from './sign-in-codes.ts';

const QUEUE_NAME = 'delete-expired-personal-data';
const HOURLY_SCHEDULE = '17 * * * *';

export async function deleteExpiredData(context: ServerContext): Promise<void> {
  await deleteExpiredSignInCodes(context);
  await context.rateLimiter.deleteExpiredCounters();
  await deleteOldDiagnostics(context);
  await deleteIdleSessions(context);
  await new ShareStore(context).deleteExpiredData();
}

export async function scheduleRetentionJob(context: ServerContext): Promise<void> {
  const { jobQueue, settings } = context;
  if (settings.SERVER_ROLE === 'api') return;

  await jobQueue.createQueue(QUEUE_NAME);
  await jobQueue.schedule(QUEUE_NAME, HOURLY_SCHEDULE);
  await jobQueue.work(QUEUE_NAME, () => deleteExpiredData(context));
}
