import { getRapKey } from '@tornado/formats/soundings/rap';
import { GLM_FILE_DURATION_MS, listPeriodStarts } from '@tornado/model/lightning';
import { MS_PER_HOUR, MS_PER_MINUTE } from '@tornado/model/units';
import PQueue from 'p-queue';

import { GlmBucket } from '../lightning/glm-bucket.ts';
import { GlmDecoder } from '../lightning/glm-decoder.ts';
import { listSatellites } from '../lightning/satellites.ts';
import { BalloonClient, type BalloonContext } from '../soundings/balloon-client.ts';
import { listModelHours } from '../soundings/model-soundings.ts';
import { downloadRapMessages } from '../soundings/rap-client.ts';
import type { FeedCheck } from './check.ts';

const MAX_LIGHTNING_AGE_MINUTES = 10;
const LAUNCH_INTERVAL_MS = 12 * MS_PER_HOUR;

const NO_CACHE: BalloonContext['responseCache'] = {
  getOrCreate: async (_key, createBody) => Buffer.from(await createBody()),
};

function createLightningCheck(name: string, satelliteIndex: number): FeedCheck {
  return {
    name,
    async readFeed(context) {
      const bucket = new GlmBucket(context);
      const nowMs = context.clock.getTimeMs();
      const satelliteNumber = listSatellites(nowMs)[satelliteIndex]!.number;
      const oldestTimeMs = nowMs - MAX_LIGHTNING_AGE_MINUTES * MS_PER_MINUTE;
      const fileTimesMs = listPeriodStarts(oldestTimeMs, nowMs, GLM_FILE_DURATION_MS);
      for (const startTimeMs of fileTimesMs.reverse()) {
        const address = { satelliteNumber, startTimeMs };
        const object = await bucket.findObject(address);
        if (!object) continue;
        const bytes = await bucket.downloadObject(address, object);
        const decoder = new GlmDecoder(console.error);
        const flashes = await decoder.decodeFile(bytes).finally(() => decoder.close());
        const summary = `GOES-${satelliteNumber} flashes: ${flashes.length}`;
        return { summary, dataTimeMs: startTimeMs };
      }
      throw new Error(
        `GOES-${satelliteNumber} has no file in the last ${MAX_LIGHTNING_AGE_MINUTES} minutes`,
      );
    },
  };
}

export const ENVIRONMENT_CHECKS: FeedCheck[] = [
  createLightningCheck('lightning-east', 0),
  createLightningCheck('lightning-west', 1),
  {
    name: 'model-hour',
    async readFeed({ httpClient, settings, clock, workerPool }) {
      for (const hour of listModelHours(clock.getTimeMs(), clock.getTimeMs())) {
        const key = getRapKey(hour);
        const messages = await downloadRapMessages(httpClient, `${settings.RAP_BUCKET_URL}/${key}`);
        if (!messages) continue;
        // The inventory lists every field, so decoding one message tests the format.
        const priority = { level: 'live-response', dataTimeMs: hour.runTimeMs } as const;
        const fields = await workerPool.runTask('decodeRapMessage', messages[0]!, priority);
        if (fields.length === 0) throw new Error(`The first message of ${key} has no known field`);
        return { summary: key, dataTimeMs: hour.runTimeMs };
      }
      throw new Error('No RAP file is published for the current hour');
    },
  },
  {
    name: 'balloons',
    async readFeed(context) {
      const client = new BalloonClient({ ...context, responseCache: NO_CACHE }, new PQueue());
      const stations = await client.listStations();
      const nowMs = context.clock.getTimeMs();
      const timesMs = listPeriodStarts(nowMs - LAUNCH_INTERVAL_MS, nowMs, LAUNCH_INTERVAL_MS);
      for (const dataTimeMs of timesMs.reverse()) {
        const { length } = await client.listLaunchedStationIds(dataTimeMs);
        if (length > 0)
          return { summary: `launches: ${length} of ${stations.length} stations`, dataTimeMs };
      }
      throw new Error('No launch is listed for the last two launch times');
    },
  },
];
