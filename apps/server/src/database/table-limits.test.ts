import { randomUUID } from 'node:crypto';
import { mkdir, readdir, utimes } from 'node:fs/promises';

import { PUSH_SUBSCRIPTION_PATH } from '@tornado/model/places';
import { getSharePath } from '@tornado/model/share-api';
import { MS_PER_DAY } from '@tornado/model/units';
import { pino } from 'pino';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { createEmail, startAccountBackend } from '../../test/account-backend.ts';
import { deleteExpiredData } from '../accounts/retention-job.ts';
import { createServerContext } from '../context.ts';
import { parseSettings } from '../settings.ts';

const cleanup = new AsyncDisposableStack();
let backend, context;
beforeAll(async () => {
  backend = await startAccountBackend({
    DIAGNOSTICS_MB_PER_DAY: '0.01',
    MAX_ANONYMOUS_SESSIONS: '1',
    MAX_DELETED_SHARE_IDS: '1',
    MAX_PUSH_SUBSCRIPTIONS: '1',
  });
  cleanup.defer(backend.stop);
  const settings = parseSettings(backend.environment);
  const logger = pino({ level: 'silent' });
  context = await createServerContext({ settings, clock: backend.clock, logger, cleanup });
});
afterAll(() => cleanup.disposeAsync());

const createInstallHeaders = () => ({
  'x-install-id': randomUUID(),
  'x-device-secret': randomUUID(),
});

test('each day stores diagnostics up to DIAGNOSTICS_MB_PER_DAY', async () => {
  const events = [{ kind: 'error', detail: 'x '.repeat(2000) }];
  const sendBatch = () =>
    backend.post(
      '/diagnostics',
      { appVersion: '1', platform: 'ios', events },
      createInstallHeaders(),
    );
  await Promise.all([sendBatch(), sendBatch(), sendBatch(), sendBatch()]);
  backend.clock.advanceTime(MS_PER_DAY);
  await sendBatch();

  expect(
    await backend.queryRows(
      'select count(*)::int from diagnostic_events group by received_on order by received_on',
    ),
  ).toEqual([{ count: 2 }, { count: 1 }]);
});

test('past MAX_ANONYMOUS_SESSIONS, the oldest sessions with no address or purchase end', async () => {
  const signedIn = await backend.createDevice(createEmail());
  const subscriber = await backend.createDevice();
  await subscriber.submitReceipt('google', backend.accounts.googlePlay.createSubscription('pro'));
  const devices = [
    signedIn,
    subscriber,
    await backend.createDevice(),
    await backend.createDevice(),
  ];

  await deleteExpiredData(context);

  const responses = await Promise.all(devices.map((device) => device.refreshSession()));
  expect(responses.map(({ status }) => status)).toEqual([200, 200, 401, 200]);
});

test('past MAX_DELETED_SHARE_IDS, the oldest ids are deleted', async () => {
  const shareIds = [randomUUID(), randomUUID()];
  for (const shareId of shareIds) {
    const headers = createInstallHeaders();
    await fetch(backend.url + getSharePath(shareId), { method: 'DELETE', headers });
    backend.clock.advanceTime(1);
  }

  await deleteExpiredData(context);

  expect(await backend.queryRows('select id from deleted_shares')).toEqual([{ id: shareIds[1] }]);
});

test('a server on a new database keeps the media of an earlier one', async () => {
  const shareId = randomUUID();
  const mediaPath = backend.environment.SHARE_MEDIA_DIRECTORY;
  await mkdir(`${mediaPath}/${shareId}`);
  await utimes(`${mediaPath}/${shareId}`, 0, 0);

  await deleteExpiredData(context);

  expect(await readdir(mediaPath)).toEqual([shareId]);
});

test('at MAX_PUSH_SUBSCRIPTIONS, only an install that has a subscription may save one', async () => {
  async function saveSubscription(installHeaders) {
    const response = await fetch(backend.url + PUSH_SUBSCRIPTION_PATH, {
      method: 'PUT',
      headers: { ...installHeaders, 'content-type': 'application/json' },
      body: JSON.stringify({
        pushToken: `ExpoPushToken[${randomUUID()}]`,
        timeZone: 'America/Chicago',
        events: ['tornadoWarning'],
        places: [{ id: randomUUID(), name: 'Home', lat: 35.34, lon: -97.49 }],
      }),
    });
    return response.status;
  }
  const firstInstall = createInstallHeaders();
  await saveSubscription(firstInstall);
  await backend.feeds.pollFeeds(['push-subscription-count']);

  expect(await saveSubscription(createInstallHeaders())).toBe(507);
  expect(await saveSubscription(firstInstall)).toBe(204);
});
