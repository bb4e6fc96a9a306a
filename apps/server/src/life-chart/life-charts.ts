import type { EventReplay } from '@tornado/model/archive-api';
import { FEATURED_STORMS } from '@tornado/model/catalogue-featured';
import type { LifeChart } from '@tornado/model/life-chart';

import type { ServerContext } from '../context.ts';
import { EventAnalyzer, type LifeChartSources } from './event-analyzer.ts';
import { LifeChartStore } from './life-chart-store.ts';

/** Two queues, so that a chart that someone is waiting for never queues behind the featured ones. */
const REQUESTED_QUEUE = { name: 'life-chart', concurrentEventCount: 2, concurrentVolumeCount: 4 };
const FEATURED_QUEUE = {
  name: 'featured-life-chart',
  concurrentEventCount: 1,
  concurrentVolumeCount: 1,
};

const QUEUE_OPTIONS = {
  // With the event id as the key, an event has at most one job queued or running.
  policy: 'exclusive',
  // Another process takes over the job of one that died.
  heartbeatSeconds: 30,
  expireInSeconds: 3600,
  retryLimit: 5,
  retryDelay: 2,
  retryBackoff: true,
};

export interface LifeCharts {
  readChart: (replay: EventReplay) => Promise<LifeChart>;
  /** Does nothing while the event has a job. */
  requestAnalysis: (eventId: string) => Promise<void>;
}

export async function startLifeCharts(
  { database, jobQueue, settings, logger, cleanup }: ServerContext,
  sources: LifeChartSources,
): Promise<LifeCharts> {
  const analyzer = new EventAnalyzer(new LifeChartStore(database), sources);
  const shutdown = new AbortController();
  cleanup.defer(() => shutdown.abort());

  function startWorker({
    name,
    concurrentEventCount,
    concurrentVolumeCount,
  }: typeof FEATURED_QUEUE) {
    const options = { localConcurrency: concurrentEventCount };
    return jobQueue.work<{ eventId: string }>(name, options, async (jobs) => {
      for (const job of jobs) {
        const signal = AbortSignal.any([job.signal, shutdown.signal]);
        try {
          await analyzer.analyzeEvent(job.data.eventId, { concurrentVolumeCount, signal });
        } catch (error) {
          if (!signal.aborted) logger.warn({ err: error }, 'Life chart job failed');
          throw error;
        }
      }
    });
  }

  await jobQueue.createQueue(REQUESTED_QUEUE.name, QUEUE_OPTIONS);
  const runsJobs = settings.SERVER_ROLE === 'all';
  const workerId = runsJobs ? await startWorker(REQUESTED_QUEUE) : null;

  const startAfter = settings.FEATURED_ANALYSIS_DELAY_SECONDS;
  if (runsJobs && startAfter !== 'never') {
    await jobQueue.createQueue(FEATURED_QUEUE.name, QUEUE_OPTIONS);
    for (const { eventId } of FEATURED_STORMS) {
      await jobQueue.send(FEATURED_QUEUE.name, { eventId }, { singletonKey: eventId, startAfter });
    }
    await startWorker(FEATURED_QUEUE);
  }

  return {
    readChart: (replay) => analyzer.readChart(replay),
    async requestAnalysis(eventId) {
      const options = { singletonKey: eventId };
      const jobId = await jobQueue.send(REQUESTED_QUEUE.name, { eventId }, options);
      if (jobId && workerId) jobQueue.notifyWorker(workerId);
    },
  };
}
