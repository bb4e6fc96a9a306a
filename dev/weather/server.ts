import type { Clock } from '@tornado/model/clock';
import Fastify from 'fastify';

import { createSimulator, type Simulator } from '../simulation/simulator.ts';
import { IEM_PATH, registerIemApi } from './alerts/iem-api.ts';
import { registerIemWarningArchive } from './alerts/iem-warning-archive.ts';
import { NWS_API_PATH, registerNwsApi } from './alerts/nws-api.ts';
import { createChunkBucket } from './chunk-bucket.ts';
import { registerFaults } from './faults.ts';
import { registerIemGuidance } from './flood/iem-guidance.ts';
import { createRainfallFileLister } from './flood/rainfall-files.ts';
import { getHistoryEnvironment, registerHistoryProviders } from './history/providers.ts';
import { createLevel2Bucket } from './level2-bucket.ts';
import { createLevel3Bucket } from './level3-bucket.ts';
import { createLevel3FileLister } from './level3-files.ts';
import { GOES_BUCKET_PATH, registerGoesBuckets } from './lightning/goes-buckets.ts';
import { NWS_FILE_SERVER_PATH, registerNwsFileServer } from './nws-file-server.ts';
import { registerOutlookProviders, SPC_OUTLOOK_PATH } from './outlooks/outlook-providers.ts';
import { registerBucket } from './s3-bucket.ts';
import { registerIemBalloons } from './soundings/iem-balloons.ts';
import { createRapBucket } from './soundings/rap-bucket.ts';
import { registerTiles, TILE_JSON_PATH } from './tiles.ts';
import { trackWatchedSites } from './watched-sites.ts';

export interface WeatherServerOptions {
  clock: Clock;
  /** The source of radar files and storms. It is stopped with the server. */
  simulator?: Simulator;
}

/** Speaks the upstream providers' HTTP protocols on loopback, each under its own path prefix. */
export async function startWeatherServer(options: WeatherServerOptions) {
  const { clock, simulator = createSimulator() } = options;
  const app = Fastify({ forceCloseConnections: true });

  const requestUrls: string[] = [];
  app.addHook('onRequest', async (request, reply) => {
    requestUrls.push(request.url);
    reply.header('date', new Date(clock.getTimeMs()).toUTCString());
  });
  const faultControl = registerFaults(app);

  app.addHook('onClose', () => simulator.stop());
  const watchedSites = trackWatchedSites(app, clock);

  registerBucket(app, '/level2', createLevel2Bucket(clock, simulator));
  const { bucket: chunkBucket, ...chunks } = createChunkBucket(clock, simulator);
  registerBucket(app, '/chunks', chunkBucket);
  const listLevel3Files = createLevel3FileLister(clock, simulator);
  const listRainfallFiles = createRainfallFileLister(clock, simulator);
  registerBucket(app, '/level3', createLevel3Bucket(listLevel3Files, listRainfallFiles));
  registerNwsFileServer(app, clock, listLevel3Files);
  const { addAlerts, clearAddedAlerts } = registerNwsApi(app, { clock, simulator, watchedSites });
  const { addReports } = registerIemApi(app, { clock, simulator, watchedSites });
  registerIemWarningArchive(app, { simulator, watchedSites });
  const { setHistoryFiles } = registerHistoryProviders(app);
  registerBucket(app, '/rap', createRapBucket(clock));
  registerIemBalloons(app, clock);
  registerIemGuidance(app, clock);
  registerOutlookProviders(app, { clock, watchedSites });
  const { setAddedFlashes } = registerGoesBuckets(app, { clock, simulator, watchedSites });
  await app.register(registerTiles);

  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return {
    url,
    /** The server settings that point each upstream client here. */
    environment: {
      LEVEL2_BUCKET_URL: `${url}/level2`,
      LEVEL2_CHUNK_BUCKET_URL: `${url}/chunks`,
      LEVEL3_BUCKET_URL: `${url}/level3`,
      RAP_BUCKET_URL: `${url}/rap`,
      // A simulated hour is quick to build, so it is built only when a sounding asks for it.
      RAP_PREFETCH_ENABLED: 'false',
      SPC_OUTLOOK_URL: `${url}${SPC_OUTLOOK_PATH}`,
      OUTLOOK_PREFETCH_ENABLED: 'false',
      GOES_BUCKET_URL_TEMPLATE: `${url}${GOES_BUCKET_PATH}{satellite}`,
      NWS_FILE_SERVER_URL: `${url}${NWS_FILE_SERVER_PATH}`,
      NWS_API_URL: `${url}${NWS_API_PATH}`,
      IEM_URL: `${url}${IEM_PATH}`,
      ...getHistoryEnvironment(url),
      MAP_TILEJSON_URL: `${url}${TILE_JSON_PATH}`,
    },
    /** The path and query of every request received, in order. */
    requestUrls,
    simulator,
    chunks,
    watchedSites,
    addAlerts,
    clearAddedAlerts,
    addReports,
    setAddedFlashes,
    setHistoryFiles,
    ...faultControl,
    stop: () => app.close(),
  };
}
