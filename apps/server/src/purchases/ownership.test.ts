import { MS_PER_HOUR } from '@tornado/model/units';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import {
  createEmail,
  startAccountBackend,
  type AccountBackend,
} from '../../test/account-backend.ts';

let backend: AccountBackend;
let transaction: object;

beforeAll(async () => {
  backend = await startAccountBackend();
});
afterAll(() => backend.stop());
beforeEach(() => {
  transaction = backend.accounts.appStore.createTransaction('pro');
});

/** Each device starts an hour after the last, which orders them by recent use. */
function createDevice(email?: string) {
  backend.clock.advanceTime(MS_PER_HOUR);
  return backend.createDevice(email);
}

async function restoreOnNewDevice(email?: string) {
  const device = await createDevice(email);
  await device.submitTransaction(transaction);
  return device;
}

const fetchTiers = (devices) => Promise.all(devices.map((device) => device.fetchTier()));

test('a purchase made before sign-in follows the buyer into their account', async () => {
  const email = createEmail();
  const tablet = await createDevice(email);
  const phone = await restoreOnNewDevice();
  await phone.signIn(email);
  expect(await fetchTiers([phone, tablet])).toEqual(['pro', 'pro']);
});

test.each([
  ['anonymous', undefined],
  ['signed in', createEmail()],
])(
  'restoring on a second phone leaves the tier on a first one that is %s',
  async (_description, email) => {
    const phones = [await restoreOnNewDevice(email), await restoreOnNewDevice()];
    expect(await fetchTiers(phones)).toEqual(['pro', 'pro']);
  },
);

test('a restore moves the subscription from one email account to another', async () => {
  const devices = [
    await restoreOnNewDevice(createEmail()),
    await restoreOnNewDevice(createEmail()),
  ];
  expect(await fetchTiers(devices)).toEqual(['free', 'pro']);
});

test('restoring anonymously and then signing in does not put it on two accounts', async () => {
  const devices = [await restoreOnNewDevice(createEmail()), await restoreOnNewDevice()];
  await devices[1].signIn(createEmail());
  expect(await fetchTiers(devices)).toEqual(['free', 'pro']);
});

test('concurrent restores leave it on one email account', async () => {
  const devices = await Promise.all(
    Array.from({ length: 4 }, () => backend.createDevice(createEmail())),
  );
  await Promise.all(devices.map((device) => device.submitTransaction(transaction)));
  expect((await fetchTiers(devices)).sort()).toEqual(['free', 'free', 'free', 'pro']);
});

test('a background sync does not move a held subscription', async () => {
  const devices = [await restoreOnNewDevice(createEmail()), await createDevice(createEmail())];
  await devices[1].submitTransaction(transaction, 'sync');
  expect(await fetchTiers(devices)).toEqual(['pro', 'free']);
});

test('a sixth device takes the tier from the least recently used one', async () => {
  const devices = [];
  while (devices.length < 5) devices.push(await restoreOnNewDevice());
  await devices[0].refreshSession();
  devices.push(await restoreOnNewDevice());
  expect(await fetchTiers(devices)).toEqual(['pro', 'free', 'pro', 'pro', 'pro', 'pro']);
});

test('a sixth sign-in signs out the least recently used device', async () => {
  const email = createEmail();
  const devices = [await restoreOnNewDevice(email)];
  while (devices.length < 6) devices.push(await createDevice(email));
  expect((await devices[0].refreshSession()).status).toBe(401);
  expect(await fetchTiers(devices.slice(1))).toEqual(Array(5).fill('pro'));
});

test('a subscription can be restored after its account is deleted', async () => {
  await (await restoreOnNewDevice(createEmail())).deleteAccount();
  expect(await (await restoreOnNewDevice()).fetchTier()).toBe('pro');
});
