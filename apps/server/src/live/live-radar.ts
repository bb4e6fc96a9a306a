import { findLastVelocityCutIndex } from '@tornado/model/analysis-api';

import type { VolumeAnalysis } from '../analysis/volume-analysis.ts';
import type { ServerContext } from '../context.ts';
import type { App } from '../http/app.ts';
import { FollowerJobs } from './follower-jobs.ts';
import { summarizeLoggedVolume, type LiveVolumes } from './live-volumes.ts';
import { SocketHub } from './socket-hub.ts';
import { registerSocketRoute } from './socket-route.ts';
import { addSweepAgeMetric } from './sweep-age-metric.ts';
import { VOLUME_LOG_TOPIC } from './volume-log.ts';
import { WedgeQueue } from './wedge-queue.ts';

/** Connects the followers, the volume log and the sockets. */
export async function startLiveRadar(
  app: App,
  context: ServerContext,
  liveVolumes: LiveVolumes,
  analysis: VolumeAnalysis,
): Promise<SocketHub> {
  const { settings, notifications, workerPool, logger, cleanup } = context;

  /** Dealiases and searches each new sweep, and caches a volume that has ended. */
  async function analyzeNewSweeps(siteId: string): Promise<void> {
    // One poll can end a volume and start the next.
    for (const logged of (await liveVolumes.reloadLoggedVolumes(siteId)).slice(-2)) {
      const volume = logged.status !== 'archived' && (await liveVolumes.loadVolume(logged));
      if (!volume) continue;
      const scan = { ...summarizeLoggedVolume(logged), siteId, isLive: true };
      await analysis.getVolumeRotation(scan);
      await analysis.getDealiasStep(scan, findLastVelocityCutIndex(volume.detail) ?? -1);
    }
  }

  const followerJobs = new FollowerJobs(context, (siteId) => {
    void notifications.publish(VOLUME_LOG_TOPIC, siteId);
    analyzeNewSweeps(siteId).catch((error: unknown) =>
      logger.warn({ err: error, siteId }, 'Live analysis failed'),
    );
  });
  cleanup.defer(() => followerJobs.stopFollowers());
  await followerJobs.startQueue();

  const wedgeQueue = new WedgeQueue(workerPool, settings.WORKER_THREADS);
  const hub = new SocketHub({ liveVolumes, analysis, wedgeQueue, logger }, followerJobs);
  notifications.subscribe(VOLUME_LOG_TOPIC, (siteId) => hub.updateSite(siteId));
  cleanup.use(setInterval(() => hub.renewWatches(), settings.LIVE_LEASE_INTERVAL_MS));
  await registerSocketRoute(app, context, hub);
  addSweepAgeMetric(context, hub, liveVolumes);
  return hub;
}
