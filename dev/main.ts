// `npm run dev`: the real server and the real app, with stand-ins handed in.
import { systemClock } from '@tornado/server/system-clock';
import { SettingsError } from '@tornado/server/settings';
import Fastify from 'fastify';

import { startBackend } from './backend.ts';
import { createClockStartingAt } from './clock.ts';
import { createTemporaryDatabase, ensureDatabase } from './database.ts';
import { hasRecordings } from './recordings.ts';
import { startBundler } from './startup/bundler.ts';
import { ALL_INTERFACES, assertPortIsFree, getLanHostname } from './startup/network.ts';
import { parseDevOptions, type DevOptions, type WeatherSource } from './startup/options.ts';
import { StartupError } from './startup/startup-error.ts';
import { isNearRecordedDay } from './weather/recorded-volumes.ts';
import { registerTiles, TILE_JSON_PATH } from './weather/tiles.ts';

async function runUntilStopped(options: DevOptions): Promise<number> {
  const { weatherSource, ports } = options;
  const stopSignalPromise = waitForStopSignal();
  const lanHostname = getLanHostname();
  await using cleanup = new AsyncDisposableStack();

  const databaseUrl = await prepareDatabase(weatherSource, cleanup);
  for (const port of Object.values(ports)) await assertPortIsFree(port);

  const environment: NodeJS.ProcessEnv = {
    LOG_LEVEL: 'warn',
    HISTORY_IMPORT_ENABLED: String(hasRecordings || weatherSource.kind === 'live'),
    // After the app's first bundle and first radar loop, which need the CPU more.
    FEATURED_ANALYSIS_DELAY_SECONDS: '300',
    WEB_APP_URL: `http://localhost:${ports.app}`,
    ...process.env,
    HOST: ALL_INTERFACES,
    PORT: String(ports.api),
    DATABASE_URL: databaseUrl,
  };

  // Share media lasts as long as the database that lists it.
  if (weatherSource.kind !== 'replay') {
    environment.SHARE_MEDIA_DIRECTORY ??= `.data/shares-dev-${weatherSource.kind}`;
  }

  // The weather server stays on loopback, but a phone fetches tiles itself.
  if (weatherSource.kind !== 'live') {
    const tileServer = cleanup.use(Fastify({ forceCloseConnections: true }));
    await tileServer.register(registerTiles).listen({ host: ALL_INTERFACES, port: ports.tiles });
    environment.MAP_TILEJSON_URL ??= `http://${lanHostname}:${ports.tiles}${TILE_JSON_PATH}`;
  }

  const backend = await startBackend({
    environment,
    clock:
      weatherSource.kind === 'replay'
        ? createClockStartingAt(weatherSource.startTimeMs)
        : systemClock,
    hasLiveWeather: weatherSource.kind === 'live',
    storeAddress: { host: ALL_INTERFACES, port: ports.store },
    pushAddress: { host: ALL_INTERFACES, port: ports.push },
    onPush: ({ title, body }) => console.log(`\nPush: ${title}\n${body}`),
    onMail: ({ recipient, text }) => console.log(`\nMail to ${recipient}:\n${text}`),
  });
  cleanup.defer(backend.stop);
  backend.weather.chunks.startPublishing();

  console.log(`
  App      http://localhost:${ports.app} (the first load takes about a minute to bundle)
  API      http://localhost:${ports.api}, or http://${lanHostname}:${ports.api} from a phone
  Weather  ${describeWeather(weatherSource)}
  Press Ctrl-C to stop.
`);
  const bundler = startBundler(options, lanHostname);
  cleanup.defer(bundler.stop);

  return await Promise.race([stopSignalPromise.then(() => 0), bundler.waitForExitCode()]);
}

async function prepareDatabase(
  { kind }: WeatherSource,
  cleanup: AsyncDisposableStack,
): Promise<string> {
  if (kind === 'stand-in') return ensureDatabase('tornado_dev');
  if (kind === 'live') return ensureDatabase('tornado_dev_live');

  // Each replay rewinds the clock, so the rows of an earlier one would lie in its future.
  const database = await createTemporaryDatabase();
  cleanup.defer(database.drop);
  return database.url;
}

/** The listeners stay, because Ctrl-C arrives twice: from the terminal and forwarded by npm. */
function waitForStopSignal(): Promise<void> {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, resolve);
  });
}

function describeWeather(source: WeatherSource): string {
  if (source.kind === 'live') return 'live feeds';
  if (source.kind === 'stand-in') return hasRecordings ? 'simulated, with recordings' : 'simulated';
  const origin = isNearRecordedDay(source.startTimeMs) ? 'recordings only' : 'simulated';
  return `${origin}, from ${new Date(source.startTimeMs).toISOString()}`;
}

try {
  process.exitCode = await runUntilStopped(parseDevOptions(process.argv.slice(2), process.env));
} catch (error) {
  const isExpected = error instanceof StartupError || error instanceof SettingsError;
  console.error(isExpected ? error.message : error);
  process.exitCode = 1;
}
