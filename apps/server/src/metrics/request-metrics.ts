import { Histogram } from '@prometheus-io/client';
import { MS_PER_SECOND } from '@tornado/model/units';

import type { App } from '../http/app.ts';
import type { Metrics } from './metrics.ts';

export function recordRequestDurations(app: App, { registry }: Metrics): void {
  const durations = new Histogram({
    name: 'tornado_http_request_duration_seconds',
    help: 'Time from a request to the end of its response',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.005, 0.025, 0.1, 0.25, 1, 2.5, 10, 30],
    registers: [registry],
  });
  app.addHook('onResponse', ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
    // The route's pattern, because a URL can hold a position, a share id or an install id.
    const route = routeOptions.url ?? 'unmatched';
    durations.observe({ method, route, status: statusCode }, elapsedTime / MS_PER_SECOND);
    done();
  });
}
