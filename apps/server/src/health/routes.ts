import { serverTimeSchema } from '@tornado/model/clock';
import { sql } from 'kysely';
import { z } from 'zod';

import type { ServerContext } from '../context.ts';
import { ApiError } from '../http/api-error.ts';
import type { App } from '../http/app.ts';
import { BusyError } from '../http/busy-error.ts';

const response = { 200: z.object({ status: z.literal('ok') }) };
const STATUS_OK = { status: 'ok' } as const;

export function registerHealthRoutes(
  app: App,
  { database, clock }: ServerContext,
  shutdownSignal: AbortSignal,
): void {
  app.get('/health', { schema: { summary: 'The process is up', response } }, (_request, reply) => {
    reply.header('cache-control', 'no-store');
    return STATUS_OK;
  });

  app.get(
    '/time',
    { schema: { summary: "The server's clock", response: { 200: serverTimeSchema } } },
    (_request, reply) => {
      reply.header('cache-control', 'no-store');
      return { timeMs: clock.getTimeMs() };
    },
  );

  app.get(
    '/ready',
    { schema: { summary: 'The process is not stopping, and the database answers', response } },
    async (_request, reply) => {
      if (shutdownSignal.aborted) throw new BusyError();
      reply.header('cache-control', 'no-store');
      try {
        await sql`select 1`.execute(database);
        return STATUS_OK;
      } catch (cause) {
        const body = { code: 'database-unavailable', message: 'The database is unavailable' };
        throw new ApiError(503, body, { cause });
      }
    },
  );
}
