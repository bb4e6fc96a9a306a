import { serverTimeSchema } from '@tornado/model/clock';
import { z } from 'zod';

import type { ServerContext } from '../context.ts';
import type { App } from '../http/app.ts';
import { BusyError } from '../http/busy-error.ts';

const response = { 200: z.object({ status: z.literal('ok') }) };
const STATUS_OK = { status: 'ok' } as const;

export function registerHealthRoutes(
  app: App,
  { clock }: ServerContext,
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

  // It ignores the database: all processes share one, so a load balancer would remove them all, although
  // they still serve radar and warnings.
  app.get(
    '/ready',
    { schema: { summary: 'The process has started and is not stopping', response } },
    (_request, reply) => {
      if (shutdownSignal.aborted) throw new BusyError();
      reply.header('cache-control', 'no-store');
      return STATUS_OK;
    },
  );
}
