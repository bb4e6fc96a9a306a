import { randomUUID } from 'node:crypto';

import { startBackend } from '@tornado/dev/backend';
import { createClockStartingAt } from '@tornado/dev/clock';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@tornado/model/units';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { z } from 'zod';

import { openMemoryConnection } from '../../test/node-sqlite-connection';
import { buyTier, submitPurchase, synchronizePurchases } from '../features/paywall/purchase-flow';
import { createApiClient } from './api-client';
import { createStorage } from './database';
import { createKeyValueStore } from './key-value-store';
import { createServerSession } from './server-session';

const serverClock = createClockStartingAt(Date.parse('2026-05-12T22:00Z'));
let backend: Awaited<ReturnType<typeof startBackend>>;

beforeAll(async () => {
  backend = await startBackend({
    clock: serverClock,
    environment: { SERVER_ROLE: 'api', WORKER_THREADS: '1' },
  });
});
afterAll(() => backend.stop());

/** A phone whose storage and clock outlive each launch of the app. */
function createPhone() {
  const items = new Map<string, string>();
  const clock = createClockStartingAt(Date.now());
  const storage = {
    getItem: async (key: string) => items.get(key) ?? null,
    setItem: async (key: string, value: string) => void items.set(key, value),
  };
  const database = createStorage(openMemoryConnection);
  async function launchApp() {
    const keyValueStore = createKeyValueStore(database);
    await keyValueStore.loadValues();
    const api = createApiClient(backend.url);
    const session = createServerSession(api, storage, clock);
    await session.loadSession().catch(() => undefined);
    return { api, session, keyValueStore };
  }
  return { clock, storage, launchApp };
}

async function createPurchase(tier: string, changes = {}) {
  const { appStore } = backend.accounts;
  const receipt = await appStore.signTransaction({
    ...appStore.createTransaction(tier),
    ...changes,
  });
  return { store: 'apple', tier, receipt, finishTransaction: vi.fn(async () => undefined) };
}

async function createProPhone(transactionChanges = {}) {
  const phone = createPhone();
  await submitPurchase(
    await phone.launchApp(),
    await createPurchase('pro', transactionChanges),
    'claim',
  );
  return phone;
}

function spyOnFetch() {
  const spy = vi.spyOn(globalThis, 'fetch');
  onTestFinished(() => spy.mockRestore());
  return spy;
}

const disconnectNetwork = () => spyOnFetch().mockRejectedValue(new TypeError('Network is down'));

async function getTierAfterLaunch(phone: ReturnType<typeof createPhone>) {
  const { session } = await phone.launchApp();
  await session.refreshSession().catch(() => undefined);
  return session.getState().tier;
}

async function signIn({ session }, email = `${randomUUID()}@example.com`) {
  await session.requestSignInCode(email);
  await session.signIn(email, backend.accounts.mail.getLatestCode(email));
  return email;
}

describe('the cached tier', () => {
  test('holds for 7 days without the server, then is Free', async () => {
    const phone = await createProPhone();
    disconnectNetwork();
    phone.clock.advanceTime(7 * MS_PER_DAY - MS_PER_MINUTE);
    expect(await getTierAfterLaunch(phone)).toBe('pro');
    phone.clock.advanceTime(MS_PER_MINUTE);
    expect(await getTierAfterLaunch(phone)).toBe('free');
  });

  test('returns when the server does', async () => {
    const phone = await createProPhone();
    phone.clock.advanceTime(8 * MS_PER_DAY);
    expect(await getTierAfterLaunch(phone)).toBe('pro');
  });

  test('ends at its expiry without the server', async () => {
    const phone = await createProPhone({ expiresDate: serverClock.getTimeMs() + MS_PER_DAY });
    disconnectNetwork();
    phone.clock.advanceTime(MS_PER_DAY);
    expect(await getTierAfterLaunch(phone)).toBe('free');
  });

  test('is not extended by setting the clock back', async () => {
    const phone = await createProPhone();
    disconnectNetwork();
    const tiers = [];
    for (const dayCount of [6, -6, 2, -30]) {
      phone.clock.advanceTime(dayCount * MS_PER_DAY);
      tiers.push(await getTierAfterLaunch(phone));
    }
    expect(tiers).toEqual(['pro', 'pro', 'free', 'free']);
  });

  test("survives a captive portal's 401", async () => {
    const phone = await createProPhone();
    spyOnFetch().mockResolvedValueOnce(new Response('<html>', { status: 401 }));
    expect(await getTierAfterLaunch(phone)).toBe('pro');
  });

  test('survives a launch with unreadable secure storage', async () => {
    const phone = await createProPhone();
    const spy = vi.spyOn(phone.storage, 'getItem').mockRejectedValue(new Error('Keychain locked'));
    await getTierAfterLaunch(phone);
    spy.mockRestore();
    expect(await getTierAfterLaunch(phone)).toBe('pro');
  });

  test('survives refreshes while secure storage is unwritable', async () => {
    const phone = await createProPhone();
    const { session } = await phone.launchApp();
    const spy = vi.spyOn(phone.storage, 'setItem').mockRejectedValue(new Error('Disk full'));
    await Promise.allSettled([session.refreshSession(), session.refreshSession()]);
    spy.mockRestore();
    expect(await getTierAfterLaunch(phone)).toBe('pro');
  });
});

describe('tokens', () => {
  test("a Free user's request starts no session and carries no token", async () => {
    const { api } = await createPhone().launchApp();
    const spy = spyOnFetch();
    await api.requestJson('/time', z.unknown());
    expect(spy.mock.calls.map(([, options]) => [...new Headers(options.headers)])).toEqual([[]]);
  });

  test('concurrent requests with a stale token share one refresh', async () => {
    const phone = await createProPhone();
    phone.clock.advanceTime(MS_PER_HOUR);
    const { session } = await phone.launchApp();
    const spy = spyOnFetch();
    await Promise.all(Array.from({ length: 12 }, () => session.getAccessToken()));
    expect(spy).toHaveBeenCalledOnce();
  });
});

describe('sign-in', () => {
  async function requestCode() {
    const { session } = await createPhone().launchApp();
    const email = `${randomUUID()}@example.com`;
    await session.refreshSession();
    await session.requestSignInCode(email);
    return { session, email, code: backend.accounts.mail.getLatestCode(email) };
  }

  test('rejects a wrong code', async () => {
    const { session, email, code } = await requestCode();
    const wrongCode = code === '000000' ? '000001' : '000000';
    await expect(session.signIn(email, wrongCode)).rejects.toMatchObject({ code: 'invalid-code' });
  });

  test('succeeds when it is retried after a lost reply', async () => {
    const { session, email, code } = await requestCode();
    const originalFetch = fetch;
    spyOnFetch().mockImplementationOnce(async (url, options) => {
      await originalFetch(url, options);
      throw new TypeError('Network is down');
    });
    await expect(session.signIn(email, code)).rejects.toThrow('unreachable');

    await session.signIn(email, code);
    expect(session.getState().email).toBe(email);
  });
});

describe('the session listener', () => {
  test('reports sign-in and sign-out', async () => {
    const app = await createPhone().launchApp();
    const listener = vi.fn();
    app.session.subscribe(listener);
    await signIn(app);
    await app.session.signOut();
    expect(listener.mock.calls).toEqual([['signIn'], ['signOut']]);
  });

  test('reports sign-out when another device deletes the account', async () => {
    const [app, otherApp] = [await createPhone().launchApp(), await createPhone().launchApp()];
    await signIn(otherApp, await signIn(app));
    await otherApp.session.deleteAccount();
    const listener = vi.fn();
    app.session.subscribe(listener);
    await app.session.refreshSession();
    expect(listener.mock.calls).toEqual([['signOut']]);
  });

  test('a refresh in flight does not undo a sign-out', async () => {
    const app = await createPhone().launchApp();
    await signIn(app);
    await Promise.all([app.session.refreshSession(), app.session.signOut()]);
    expect(app.session.getState().email).toBeNull();
  });
});

describe('purchases', () => {
  test('the purchase sheet does not open while the server is unreachable', async () => {
    const store = { requestPurchase: vi.fn() };
    disconnectNetwork();
    await expect(buyTier(await createPhone().launchApp(), store, 'pro')).rejects.toThrow(
      'unreachable',
    );
    expect(store.requestPurchase).not.toHaveBeenCalled();
  });

  test('a transaction stays unfinished until the server has recorded it', async () => {
    const app = await createPhone().launchApp();
    const purchase = await createPurchase('pro');
    const store = {
      listPurchases: async () => [purchase],
      async requestPurchase() {
        spyOnFetch().mockRejectedValueOnce(new TypeError('Network is down'));
        return purchase;
      },
    };

    expect(await buyTier(app, store, 'pro')).toBe('unconfirmed');
    expect(purchase.finishTransaction).not.toHaveBeenCalled();

    await synchronizePurchases(app, store);
    expect(purchase.finishTransaction).toHaveBeenCalledOnce();
    expect(app.session.getState().tier).toBe('pro');
  });

  test.each([
    ['pending', 'pro'],
    ['cancelled', 'free'],
  ])(
    'after a %s purchase, a subscription that an old install holds gives %s',
    async (sheetResult, expectedTier) => {
      const purchase = await createPurchase('pro');
      await submitPurchase(await createPhone().launchApp(), purchase, 'claim');
      const phone = createPhone();
      await buyTier(await phone.launchApp(), { requestPurchase: async () => sheetResult }, 'pro');

      await synchronizePurchases(await phone.launchApp(), {
        listPurchases: async () => [purchase],
      });
      expect(await getTierAfterLaunch(phone)).toBe(expectedTier);
    },
  );

  test('an unacknowledged purchase is sent again although its tier is granted', async () => {
    const app = await (await createProPhone()).launchApp();
    const purchase = { ...(await createPurchase('pro')), needsAcknowledgement: true };
    await synchronizePurchases(app, { listPurchases: async () => [purchase] });
    expect(purchase.finishTransaction).toHaveBeenCalledOnce();
  });

  test('an expired transaction is finished, so the store stops delivering it', async () => {
    const purchase = await createPurchase('pro', { expiresDate: serverClock.getTimeMs() - 1 });
    await submitPurchase(await createPhone().launchApp(), purchase, 'sync');
    expect(purchase.finishTransaction).toHaveBeenCalledOnce();
  });

  test('a purchase succeeds when the token expired while the sheet was open', async () => {
    const store = {
      requestPurchase() {
        serverClock.advanceTime(MS_PER_HOUR);
        return createPurchase('pro');
      },
    };
    expect(await buyTier(await createPhone().launchApp(), store, 'pro')).toBe('purchased');
  });
});
