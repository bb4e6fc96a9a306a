import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { startAccountStandIns } from '@tornado/dev/accounts/stand-ins';
import { assertNoDefaultAddress } from '@tornado/dev/default-addresses';
import { startPushService } from '@tornado/dev/push/push-service';
import { formatLevel2Key } from '@tornado/dev/weather/level2-key';
import { startMemoryBucket } from '@tornado/dev/weather/memory-bucket';
import { startWeatherServer } from '@tornado/dev/weather/server';
import { findSite } from '@tornado/model/sites';
import { MS_PER_HOUR, MS_PER_MINUTE } from '@tornado/model/units';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';

import { createHistoryFiles, SPC_HEADER } from '../../test/history-files.ts';
import { listChunkBodies } from '../../test/live-backend.ts';
import { smallVolume } from '../../test/radar-backend.ts';
import { FEED_CHECKS, runChecks } from './run-checks.ts';

const NOW_MS = Date.parse('2026-05-12T22:06Z');
const clock = { getTimeMs: () => NOW_MS };
const ACCOUNT_CHECK_NAMES = ['mail', 'app-store', 'google-token', 'google-keys'];
const ALL_NAMES = FEED_CHECKS.map(({ name }) => name);
const FEED_NAMES = ALL_NAMES.filter((name) => !ACCOUNT_CHECK_NAMES.includes(name));

let weather;
let accounts;
let push;
let bucket;
let environment;
beforeAll(async () => {
  weather = await startWeatherServer({ clock });
  accounts = await startAccountStandIns(clock, '');
  push = await startPushService(clock, {});
  bucket = await startMemoryBucket();
  environment = { ...weather.environment, ...accounts.environment, ...push.environment };
  assertNoDefaultAddress({ ...environment, DATABASE_URL: 'postgres://localhost/unused' });

  weather.setHistoryFiles(createHistoryFiles(2025, [SPC_HEADER]));
  weather.chunks.addChunkSet({ siteId: 'KTLX', bodies: listChunkBodies() }).publishChunks(2);
  bucket.putObject(formatLevel2Key('KTLX', NOW_MS - MS_PER_HOUR, '_V06'), smallVolume.file);
});
afterEach(() => {
  weather.clearFaults();
  push.clearFaults();
});
afterAll(() => Promise.all([weather, accounts, push, bucket].map(({ stop }) => stop())));

function collectResults(names, { settings = {}, timeoutMs = 100_000 } = {}) {
  return Array.fromAsync(
    runChecks({
      checks: FEED_CHECKS.filter(({ name }) => names.includes(name)),
      environment: { ...environment, ...settings },
      site: findSite('KTLX'),
      clock,
      timeoutMs,
    }),
  );
}

function addFaultEverywhere(mode) {
  weather.addFault(/./, mode);
  push.addFault(/./, mode);
}

describe('with healthy providers', () => {
  let results;
  beforeAll(async () => {
    results = await collectResults(ALL_NAMES, { settings: { UPSTREAM_IDLE_TIMEOUT_MS: '100000' } });
  });

  test('every check passes', () => {
    expect(results.filter(({ status }) => status !== 'ok')).toEqual([]);
  });

  test('the age of a volume counts from its start', () => {
    const { dataAgeMs } = results.find(({ name }) => name === 'level2-archive');
    expect(dataAgeMs).toBe(6 * MS_PER_MINUTE);
  });

  test('every address of the weather server is requested', () => {
    const paths = Object.values(weather.environment)
      .filter((value) => value.startsWith(weather.url))
      .map((url) => url.replace(weather.url, '').replace(/\{.*/, ''));
    const isRequested = (prefix) => weather.requestUrls.some((url) => url.startsWith(prefix));
    expect(paths.filter((prefix) => !isRequested(prefix))).toEqual([]);
  });

  test('no mail or push is sent', () => {
    expect([...accounts.mail.messages, ...push.messages]).toEqual([]);
  });
});

test.each([
  ['fail', /503/],
  ['corrupt', /./],
  ['wrong-schema', /./],
])('every feed fails with a cause under the fault %s', async (mode, causePattern) => {
  addFaultEverywhere(mode);
  expect(await collectResults(FEED_NAMES)).toMatchObject(
    FEED_NAMES.map((name) => ({
      name,
      status: 'failed',
      detail: expect.stringMatching(causePattern),
    })),
  );
});

test('every stalled feed fails at the timeout', async () => {
  addFaultEverywhere('stall');
  expect(await collectResults(FEED_NAMES, { timeoutMs: 200 })).toMatchObject(
    FEED_NAMES.map((name) => ({ name, status: 'failed', detail: 'No result after 200 ms' })),
  );
});

test('a radar whose newest volume is an hour old is stale', async () => {
  const settings = { LEVEL2_BUCKET_URL: bucket.url };
  expect(await collectResults(['level2-archive'], { settings })).toMatchObject([
    { status: 'stale', dataAgeMs: MS_PER_HOUR },
  ]);
});

test('the command needs no secret, prints one line for each check and exits with 1 on a failure', async () => {
  weather.addFault(/^\/nws\//, 'fail');
  const commandArguments = [
    path.join(import.meta.dirname, 'main.ts'),
    'warnings',
    'discussions',
    'mail',
  ];
  const { code, stdout } = await promisify(execFile)(process.execPath, commandArguments, {
    env: {
      ...environment,
      NODE_COMPILE_CACHE: process.env.NODE_COMPILE_CACHE,
      SMTP_URL: undefined,
      TOKEN_SECRET: undefined,
      HASH_SECRET: undefined,
      APPLE_API_KEY: undefined,
      GOOGLE_SERVICE_ACCOUNT: undefined,
    },
  }).catch((error) => error);

  expect(stdout.trimEnd().split('\n')).toEqual([
    expect.stringMatching(/^failed +warnings +age - +\d+ ms +http.*\/alerts\/active: HTTP 503$/),
    expect.stringMatching(/^ok +discussions /),
    expect.stringMatching(/^skipped +mail .* SMTP_URL is not set$/),
  ]);
  expect(code).toBe(1);
});
