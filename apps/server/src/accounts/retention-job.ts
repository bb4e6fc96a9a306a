import type { ServerContext } from '../context.ts';
import { deleteOldDiagnostics } from '../diagnostics/diagnostic-store.ts';
import { SessionStore } from './session-store.ts';
import { deleteExpiredSignInCodes } from './sign-in-codes.ts';

export const RETENTION_QUEUE = 'delete-expired-personal-data';
const HOURLY_SCHEDULE = '17 * * * *';

export async function scheduleRetentionJob(context: ServerContext): Promise<void> {
  const { jobQueue, rateLimiter, settings } = context;
  if (settings.SERVER_ROLE === 'api') return;

  await jobQueue.createQueue(RETENTION_QUEUE);
  await jobQueue.schedule(RETENTION_QUEUE, HOURLY_SCHEDULE);
  await jobQueue.work(RETENTION_QUEUE, async () => {
    await deleteExpiredSignInCodes(context);
    await rateLimiter.deleteExpiredCounters();
    await deleteOldDiagnostics(context);
    await new SessionStore(context).deleteIdleSessions();
  });
}
