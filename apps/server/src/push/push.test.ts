import { startPushService } from '@tornado/dev/push/push-service';
import { createSubscriptionsQuery } from '@tornado/dev/push/subscriptions-query';
import { createAlertFeatures } from '@tornado/dev/weather/alerts/alert-feature';
import {
  MINDEN_ALERTS,
  MINDEN_FIRST_ISSUE,
  MINDEN_TIMES_MS as TIMES_MS,
  MINDEN_WARNING_ID,
} from '@tornado/dev/weather/alerts/minden-warning';
import { MS_PER_MINUTE } from '@tornado/model/units';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';

import { startWarningBackend } from '../../test/warning-backend.ts';
import { startServer } from '../server.ts';

/** Inside all three polygons, inside only the first, and inside none. */
const MINDEN = { name: 'Minden, IA', lat: 41.467, lon: -95.543 };
const GLENWOOD = { name: 'Glenwood, IA', lat: 41.07, lon: -95.78 };
const OMAHA = { name: 'Omaha, NE', lat: 41.26, lon: -96.04 };

const FIRST_TITLE = 'Observed Tornado Warning';
const START_TIME_MS = TIMES_MS.issue - MS_PER_MINUTE;

let backend;
beforeAll(async () => {
  backend = await startWarningBackend(START_TIME_MS);
});
beforeEach(() => backend.resetState());
afterAll(() => backend.stop());

async function subscribeBeforeAlerts(alerts = MINDEN_ALERTS) {
  backend.weather.addAlerts(alerts);
  const install = backend.createInstall();
  await install.subscribe([MINDEN]);
  return install;
}

const insertSubscriptions = (count) => backend.runQuery(createSubscriptionsQuery(count));

/** Runs one delivery at the issue time in another server on the same database. */
async function deliverFromOtherServer(settings = {}) {
  backend.setTime(TIMES_MS.issue);
  const server = await startServer({
    environment: { ...backend.environment, ...settings },
    clock: backend.clock,
  });
  await server.feeds.pollFeeds(['warnings', 'push-delivery']).finally(server.stop);
}

it('pushes at the issue and the upgrade, to the places inside at the time', async () => {
  const install = await subscribeBeforeAlerts();
  const [trimmedInstall, outsideInstall] = [backend.createInstall(), backend.createInstall()];
  await trimmedInstall.subscribe([GLENWOOD]);
  await outsideInstall.subscribe([OMAHA]);

  for (const timeMs of Object.values(TIMES_MS)) await backend.pollAt(timeMs);

  expect(install.listTitles()).toEqual([FIRST_TITLE, 'Tornado Emergency']);
  expect(trimmedInstall.listTitles()).toEqual([FIRST_TITLE]);
  expect(outsideInstall.listTitles()).toEqual([]);
});

it('sends one urgent message that names the places and expires with the warning', async () => {
  const install = await subscribeBeforeAlerts();
  await install.subscribe([MINDEN, GLENWOOD, OMAHA], { timeZone: 'America/Denver' });
  await backend.pollAt(TIMES_MS.issue);

  expect(backend.push.messages).toMatchObject([
    {
      body: expect.stringMatching(
        /^Glenwood, IA and Minden, IA until 5:00\sPM MDT\. Take cover now/,
      ),
      data: { warningId: MINDEN_WARNING_ID },
      ttl: 61 * 60,
      priority: 'high',
      interruptionLevel: 'time-sensitive',
      channelId: 'tornadoWarning',
    },
  ]);
});

it('pushes once to each install of an audience larger than one batch', async () => {
  await subscribeBeforeAlerts();
  await insertSubscriptions(700);
  await backend.pollAt(TIMES_MS.issue);

  const tokens = backend.push.messages.map(({ to }) => to);
  expect([tokens.length, new Set(tokens).size]).toEqual([701, 701]);
});

it('does not push a watch to a county that it only surrounds', async () => {
  // Boone, Dallas, Jasper, Madison, Marion, Story and Warren counties surround Des Moines's.
  const sameCodes = ['019015', '019049', '019099', '019121', '019125', '019169', '019181'];
  const watch = { ...MINDEN_FIRST_ISSUE, event: 'tornadoWatch', corners: undefined, sameCodes };
  const install = await subscribeBeforeAlerts(createAlertFeatures([watch]));
  const places = [
    { name: 'Ames', lat: 42.03, lon: -93.62 },
    { name: 'Des Moines', lat: 41.59, lon: -93.62 },
  ];
  await install.subscribe(places, { events: ['tornadoWatch'] });
  await backend.pollAt(TIMES_MS.issue);
  expect(backend.push.messages).toMatchObject([{ body: expect.stringMatching(/^Ames until/) }]);
});

it('does not repeat a push after a restart', async () => {
  const install = await subscribeBeforeAlerts();
  await deliverFromOtherServer();
  expect(install.listTitles()).toEqual([FIRST_TITLE]);

  await backend.pollAt(TIMES_MS.trim);
  await backend.pollAt(TIMES_MS.emergency);
  expect(install.listTitles()).toEqual([FIRST_TITLE, 'Tornado Emergency']);
});

it.each(['stall', 'trickle', 'reset'])(
  'does not repeat a written request after a %s fault',
  async (mode) => {
    await subscribeBeforeAlerts();
    // Stores the warning first, because the short timeout also applies to the NWS.
    backend.push.addFault(/send/, 'fail');
    await backend.pollAt(TIMES_MS.issue);
    backend.push.clearFaults();
    backend.push.addFault(/send/, mode);
    await deliverFromOtherServer({ UPSTREAM_IDLE_TIMEOUT_MS: '200' });

    backend.push.clearFaults();
    await backend.pollAt(TIMES_MS.trim);
    expect(backend.push.messages).toEqual([]);
  },
);

it('does not repeat a push whose ticket was lost', async () => {
  const install = await subscribeBeforeAlerts();
  backend.push.addFault(/send/, 'truncate');
  await backend.pollAt(TIMES_MS.issue);
  await backend.pollAt(TIMES_MS.trim);
  expect(install.listTitles()).toEqual([FIRST_TITLE]);
});

it('repeats a request whose connection was refused', async () => {
  const install = await subscribeBeforeAlerts();
  const stoppedService = await startPushService(backend.clock, {});
  await stoppedService.stop();
  await deliverFromOtherServer(stoppedService.environment);

  await backend.pollAt(TIMES_MS.trim);
  expect(install.listTitles()).toEqual([FIRST_TITLE]);
});

it('pushes a warning to its whole audience before it pushes a watch', async () => {
  const watch = { ...MINDEN_FIRST_ISSUE, event: 'tornadoWatch', corners: undefined };
  backend.weather.addAlerts([...MINDEN_ALERTS, ...createAlertFeatures([watch])]);
  await insertSubscriptions(601);
  await backend.createInstall().subscribe([MINDEN], { events: ['tornadoWatch'] });
  await backend.pollAt(TIMES_MS.issue);

  expect(backend.push.messages.findIndex(({ channelId }) => channelId === 'tornadoWatch')).toBe(
    601,
  );
});

it('does not push a downgrade, or a return to a level already pushed', async () => {
  const alerts = createAlertFeatures([
    MINDEN_FIRST_ISSUE,
    { ...MINDEN_FIRST_ISSUE, action: 'CON', sentTimeMs: TIMES_MS.trim, level: 'base' },
    { ...MINDEN_FIRST_ISSUE, action: 'CON', sentTimeMs: TIMES_MS.emergency },
  ]);
  const install = await subscribeBeforeAlerts(alerts);
  for (const timeMs of Object.values(TIMES_MS)) await backend.pollAt(timeMs);
  expect(install.listTitles()).toEqual([FIRST_TITLE]);
});

it('does not push a warning first seen in its notice of expiry', async () => {
  const install = await subscribeBeforeAlerts();
  await backend.pollAt(TIMES_MS.expiryNotice);
  expect(await backend.getActiveWarnings()).toHaveLength(1);
  expect(install.listTitles()).toEqual([]);
});

it.each(['fail', 'corrupt', 'wrong-schema', 'empty'])(
  'pushes once after the push service’s fault %s',
  async (mode) => {
    const install = await subscribeBeforeAlerts();
    backend.push.addFault(/send/, mode);
    await backend.pollAt(TIMES_MS.issue);
    expect(install.listTitles()).toEqual([]);

    backend.push.clearFaults();
    await backend.pollAt(TIMES_MS.issue + MS_PER_MINUTE);
    await backend.pollAt(TIMES_MS.trim);
    expect(install.listTitles()).toEqual([FIRST_TITLE]);
  },
);

it('drops a delayed push whose warning was cancelled, even if the history is down', async () => {
  const cancellation = { ...MINDEN_FIRST_ISSUE, action: 'CAN', sentTimeMs: TIMES_MS.trim };
  const install = await subscribeBeforeAlerts(
    createAlertFeatures([MINDEN_FIRST_ISSUE, cancellation]),
  );
  backend.push.addFault(/send/, 'fail');
  backend.weather.addFault(/alerts\?/, 'fail');
  await backend.pollAt(TIMES_MS.issue);
  await backend.pollAt(TIMES_MS.trim);

  backend.push.clearFaults();
  await backend.pollAt(TIMES_MS.trim + MS_PER_MINUTE);
  expect(install.listTitles()).toEqual([]);
});

it.each(['dead-in-ticket', 'dead-in-receipt'])('deletes a token that is %s', async (fault) => {
  const install = await subscribeBeforeAlerts();
  backend.push.setTokenFault(install.pushToken, fault);
  await backend.pollAt(TIMES_MS.issue);
  await backend.pollAt(TIMES_MS.trim);

  backend.push.setTokenFault(install.pushToken, null);
  await backend.pollAt(TIMES_MS.emergency);
  expect(install.listTitles()).not.toContain('Tornado Emergency');
});

it('delivers a request that another project’s token made fail', async () => {
  const install = await subscribeBeforeAlerts();
  const otherInstall = backend.createInstall();
  await otherInstall.subscribe([MINDEN]);
  backend.push.setTokenFault(otherInstall.pushToken, 'other-project');
  await backend.pollAt(TIMES_MS.issue);
  expect(install.listTitles()).toEqual([FIRST_TITLE]);
});

it('pushes nothing to an install that unsubscribed or turned the event off', async () => {
  const install = await subscribeBeforeAlerts();
  await install.unsubscribe();
  await backend.createInstall().subscribe([MINDEN], { events: ['flashFloodWarning'] });
  await backend.pollAt(TIMES_MS.issue);
  expect(backend.push.messages).toEqual([]);
});

it('pushes once to a token that a reinstall registered again', async () => {
  const install = await subscribeBeforeAlerts();
  await backend.createInstall().subscribe([MINDEN], { pushToken: install.pushToken });
  await backend.pollAt(TIMES_MS.issue);
  expect(install.listTitles()).toEqual([FIRST_TITLE]);
});

it('rejects an invalid subscription and keeps the stored one', async () => {
  const install = await subscribeBeforeAlerts();
  const responses = await Promise.all([
    install.subscribe([{ ...OMAHA, lat: 91 }]),
    install.subscribe([{ ...OMAHA, name: 'Omaha\0' }]),
    install.subscribe(Array(21).fill(OMAHA)),
    install.subscribe([OMAHA], { timeZone: 'Central' }),
    install.subscribe([OMAHA], { pushToken: 'token' }),
  ]);
  expect(responses.map(({ status }) => status)).toEqual([400, 400, 400, 400, 400]);

  await backend.pollAt(TIMES_MS.issue);
  expect(install.listTitles()).toEqual([FIRST_TITLE]);
});
