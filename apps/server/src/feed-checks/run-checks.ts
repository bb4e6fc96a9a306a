import type { Clock } from '@tornado/model/clock';
import type { RadarSite } from '@tornado/model/site';
import pTimeout from 'p-timeout';
import { pino } from 'pino';
import { z } from 'zod';

import { parseEnvironment, type Environment } from '../settings.ts';
import { HttpClient } from '../upstream/http-client.ts';
import { UpstreamError } from '../upstream/upstream-error.ts';
import { WorkerPool } from '../workers/worker-pool.ts';
import { checkSettingsSchema, type CheckContext, type FeedCheck } from './check.ts';
import { ENVIRONMENT_CHECKS } from './environment-checks.ts';
import { FLOOD_CHECKS } from './flood-checks.ts';
import { HAZARD_CHECKS } from './hazard-checks.ts';
import { HISTORY_CHECKS } from './history-checks.ts';
import { RADAR_CHECKS } from './radar-checks.ts';
import { SERVICE_CHECKS } from './service-checks.ts';

export const FEED_CHECKS = [
  ...RADAR_CHECKS,
  ...HAZARD_CHECKS,
  ...FLOOD_CHECKS,
  ...ENVIRONMENT_CHECKS,
  ...SERVICE_CHECKS,
  ...HISTORY_CHECKS,
];

interface RunOptions {
  checks: FeedCheck[];
  environment: Environment;
  clock: Clock;
  site: RadarSite;
  timeoutMs: number;
}

export interface CheckResult {
  name: string;
  status: 'ok' | 'skipped' | 'stale' | 'failed';
  /** What was read, or the cause of the failure. */
  detail: string;
  dataAgeMs?: number;
  durationMs: number;
}

/** Runs the checks concurrently, then those that must run alone. Each has `timeoutMs`. */
export async function* runChecks(options: RunOptions): AsyncGenerator<CheckResult> {
  const { checks, clock, site, timeoutMs } = options;
  const settings = parseEnvironment(checkSettingsSchema, options.environment);
  const logger = pino({ level: 'silent' });
  await using cleanup = new AsyncDisposableStack();
  const workerPool = new WorkerPool({ WORKER_THREADS: 1, ARCHIVE_THREAD_NICENESS: 0 }, logger);
  cleanup.defer(() => workerPool.destroy());
  const httpClient = new HttpClient({
    userAgent: settings.UPSTREAM_USER_AGENT,
    idleTimeoutMs: settings.UPSTREAM_IDLE_TIMEOUT_MS,
  });
  cleanup.defer(() => httpClient.abortRequests());

  const context = { settings, clock, logger, httpClient, workerPool, site };
  async function timeCheck(check: FeedCheck): Promise<CheckResult> {
    const startTimeMs = performance.now();
    const outcome = await runCheck(check, context, timeoutMs);
    return { name: check.name, ...outcome, durationMs: performance.now() - startTimeMs };
  }

  yield* checks.filter(({ mustRunAlone }) => !mustRunAlone).map(timeCheck);
  for (const check of checks.filter(({ mustRunAlone }) => mustRunAlone)) yield timeCheck(check);
}

async function runCheck(
  { readFeed, maxAgeMs = Infinity }: FeedCheck,
  context: CheckContext,
  timeoutMs: number,
): Promise<Omit<CheckResult, 'name' | 'durationMs'>> {
  try {
    const {
      summary: detail,
      dataTimeMs,
      isSkipped,
    } = await pTimeout(readFeed(context), {
      milliseconds: timeoutMs,
      message: `No result after ${timeoutMs} ms`,
    });
    if (dataTimeMs === undefined) return { status: isSkipped ? 'skipped' : 'ok', detail };
    const dataAgeMs = context.clock.getTimeMs() - dataTimeMs;
    return { status: dataAgeMs > maxAgeMs ? 'stale' : 'ok', detail, dataAgeMs };
  } catch (error) {
    return { status: 'failed', detail: describeError(error).replace(/\s+/g, ' ') };
  }
}

/** The address, if the error has one, and the innermost cause. */
function describeError(error: unknown): string {
  if (error instanceof UpstreamError) {
    const { url, upstreamStatus, cause } = error;
    return `${url}: ${upstreamStatus ? `HTTP ${upstreamStatus}` : describeError(cause)}`;
  }
  if (error instanceof z.ZodError) return `Unexpected response: ${error.issues[0]?.message}`;
  if (error instanceof AggregateError) return describeError(error.errors[0]);
  if (error instanceof Error) return error.cause ? describeError(error.cause) : error.message;
  return String(error);
}
