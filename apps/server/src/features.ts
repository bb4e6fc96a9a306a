import { scheduleRetentionJob } from './accounts/retention-job.ts';
import { registerAccountRoutes } from './accounts/routes.ts';
import { createStormMotionReader } from './analysis/default-storm-motion.ts';
import { registerAnalysisRoutes } from './analysis/routes.ts';
import { VolumeAnalysis } from './analysis/volume-analysis.ts';
import { registerArchive } from './archive/archive.ts';
import type { ServerContext } from './context.ts';
import { registerDiagnosticRoutes } from './diagnostics/routes.ts';
import { addFeedMetrics } from './feeds/feed-metrics.ts';
import { registerFormulaRoutes } from './formulas/routes.ts';
import { registerGridRoutes } from './grids/routes.ts';
import { scheduleHistoryImport } from './history/import-job.ts';
import { registerHistoryRoutes } from './history/routes.ts';
import type { App } from './http/app.ts';
import { registerLightningRoutes } from './lightning/routes.ts';
import { startLiveRadar } from './live/live-radar.ts';
import { broadcastWarningChanges } from './live/warning-changes.ts';
import { registerMapRoutes } from './map/routes.ts';
import { OfficialMarkerStore } from './official-markers/official-marker-store.ts';
import { registerOfficialMarkerRoutes } from './official-markers/routes.ts';
import { registerOutlookRoutes } from './outlooks/routes.ts';
import { createPurchases } from './purchases/purchases.ts';
import { addReconciliationJob } from './purchases/reconciliation-job.ts';
import { registerPurchaseRoutes } from './purchases/routes.ts';
import { addPushJobs } from './push/push-jobs.ts';
import { registerPushRoutes } from './push/routes.ts';
import { registerPatchRoutes } from './radar/patch-routes.ts';
import { createRadar } from './radar/radar.ts';
import { registerScanRoutes } from './radar/scan-routes.ts';
import { registerReportFeed } from './reports/report-feed.ts';
import { registerRoadFloodRoutes } from './road-flood/routes.ts';
import { registerShares } from './shares/shares.ts';
import { registerSoundings } from './soundings/soundings.ts';
import { registerWarningRoutes } from './warnings/routes.ts';
import { addWarningFeeds } from './warnings/warning-feeds.ts';
import { WarningSource } from './warnings/warning-source.ts';

/** The composition root: creates each feature and passes it the features that it depends on. */
export async function registerFeatures(app: App, context: ServerContext): Promise<void> {
  addFeedMetrics(context);
  registerMapRoutes(app, context);

  registerAccountRoutes(app, context);
  const purchases = createPurchases(context);
  registerPurchaseRoutes(app, context, purchases);
  addReconciliationJob(context, purchases);
  registerDiagnosticRoutes(app, context);
  await registerShares(app, context);
  await scheduleRetentionJob(context);

  const warningFeed = addWarningFeeds(context);
  const warningSource = new WarningSource(context, warningFeed);
  registerWarningRoutes(app, warningSource);
  addPushJobs(context, warningFeed);
  registerPushRoutes(app, context);
  const reportFeed = registerReportFeed(app, context);
  registerRoadFloodRoutes(app, context, { warningSource, reportFeed });

  registerHistoryRoutes(app, context);
  await scheduleHistoryImport(context);

  registerSoundings(app, context);
  registerOutlookRoutes(app, context);
  registerLightningRoutes(app, context);

  const radar = createRadar(context);
  const analysis = new VolumeAnalysis(context, radar);
  registerScanRoutes(app, context, radar);
  registerPatchRoutes(app, context, radar, analysis);
  registerGridRoutes(app, context, radar, analysis);
  registerFormulaRoutes(app, context, radar, analysis);
  const socketHub = await startLiveRadar(app, context, radar.liveVolumes, analysis);
  broadcastWarningChanges(context, warningFeed, warningSource, socketHub);

  const officialMarkers = new OfficialMarkerStore(context);
  registerOfficialMarkerRoutes(app, radar, officialMarkers);
  const getStormMotion = createStormMotionReader({ radar, analysis, officialMarkers });
  registerAnalysisRoutes(app, radar, analysis, getStormMotion);

  await registerArchive(app, context, radar, analysis);
}
