import type { VolumeAnalysis } from '../analysis/volume-analysis.ts';
import type { ServerContext } from '../context.ts';
import type { App } from '../http/app.ts';
import { startLifeCharts } from '../life-chart/life-charts.ts';
import type { Radar } from '../radar/radar.ts';
import { createEventReplayReader } from './event-replay.ts';
import { registerEventRoutes } from './event-routes.ts';
import { registerSpanRoutes } from './span-routes.ts';
import { WarningArchive } from './warning-archive.ts';

/** The routes and jobs behind the Archive Player. */
export async function registerArchive(
  app: App,
  serverContext: ServerContext,
  radar: Radar,
  analysis: VolumeAnalysis,
): Promise<void> {
  const context = { ...serverContext, ...serverContext.archiveStorage };
  // Applies to every route, since those of live radar also serve archived scans.
  app.addHook('onSend', (request, _reply, _payload, done) => {
    context.archiveAdmission.releaseRequest(request);
    done();
  });

  const warningArchive = new WarningArchive(context);
  const getEventReplay = createEventReplayReader(context.database, radar.catalog);
  const sources = { radar, analysis, warningArchive, getEventReplay };
  const lifeCharts = await startLifeCharts(context, sources);
  registerSpanRoutes(app, context, radar, warningArchive);
  registerEventRoutes(app, context, getEventReplay, lifeCharts);
}
