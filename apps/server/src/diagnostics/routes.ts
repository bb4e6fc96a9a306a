import { diagnosticBatchSchema } from '@tornado/model/diagnostics';
import { MS_PER_HOUR } from '@tornado/model/units';

import type { ServerContext } from '../context.ts';
import type { App } from '../http/app.ts';
import { getInstallKey } from '../installs/install-key.ts';
import { getClientNetwork } from '../rate-limit/client-network.ts';
import { saveDiagnostics } from './diagnostic-store.ts';

const BATCH_LIMIT = { name: 'diagnostics-per-network', maxCount: 300, windowMs: MS_PER_HOUR };

export function registerDiagnosticRoutes(app: App, context: ServerContext): void {
  app.post(
    '/diagnostics',
    { schema: { summary: 'Record errors and screen names', body: diagnosticBatchSchema } },
    async (request, reply) => {
      const installKey = getInstallKey(context, request, 'diagnostics');
      await context.rateLimiter.countRequest(BATCH_LIMIT, getClientNetwork(request));
      await saveDiagnostics(context, installKey, request.body);
      return reply.code(204).send();
    },
  );
}
