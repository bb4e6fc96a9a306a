import { createRoadFloodEndpoint } from '@tornado/model/road-flood';
import { findSite } from '@tornado/model/sites';

import type { ServerContext } from '../context.ts';
import { registerFeedRoute } from '../feeds/feed-route.ts';
import { createNotFoundError } from '../http/api-error.ts';
import type { App } from '../http/app.ts';
import { siteParamsSchema } from '../radar/route-params.ts';
import { FloodEstimator, type FloodFeeds } from './flood-estimator.ts';
import { addInputMetrics } from './input-metrics.ts';

export function registerRoadFloodRoutes(app: App, context: ServerContext, feeds: FloodFeeds): void {
  const estimator = new FloodEstimator(context, feeds);
  const recordEstimate = addInputMetrics(context);
  registerFeedRoute(app, {
    endpoint: createRoadFloodEndpoint(':siteId'),
    summary: 'The estimated flood risk areas around a radar, with the state of each input',
    getSnapshot: async (request) => {
      await context.access.requireFeature(request, 'roadFlood');
      const params = siteParamsSchema.safeParse(request.params).data;
      if (!params) throw createNotFoundError('Unknown siteId');
      const snapshot = await estimator.getSnapshot(findSite(params.siteId)!);
      recordEstimate(snapshot.value);
      return snapshot;
    },
  });
}
