import { collectDefaultMetrics } from '@prometheus-io/client';
import Fastify from 'fastify';

import type { ServerContext } from '../context.ts';
import { addResourceMetrics } from './resource-metrics.ts';

const METRICS_PATH = '/metrics';

/** Resolves to the address to scrape, or to undefined without METRICS_PORT. */
export async function startMetricsServer(context: ServerContext): Promise<string | undefined> {
  const { METRICS_HOST: host, METRICS_PORT: port } = context.settings;
  if (port === undefined) return undefined;

  const { registry } = context.metrics;
  collectDefaultMetrics({ register: registry });
  addResourceMetrics(context);

  const app = context.cleanup.use(Fastify({ forceCloseConnections: true }));
  app.get(METRICS_PATH, async (_request, reply) =>
    reply.type(registry.contentType).send(await registry.metrics()),
  );
  const url = (await app.listen({ host, port })) + METRICS_PATH;
  context.logger.info(`Metrics are served at ${url}`);
  return url;
}
