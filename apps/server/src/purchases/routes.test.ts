import { BILLING_PERIOD_MS } from '@tornado/dev/accounts/app-store';
import { createCertificateAuthority } from '@tornado/dev/accounts/certificate-authority';
import { PRODUCT_IDS } from '@tornado/model/purchase-api';
import { MS_PER_DAY, MS_PER_HOUR } from '@tornado/model/units';
import { UnsecuredJWT } from 'jose';
import { afterAll, beforeAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';

import { startAccountBackend, type AccountBackend } from '../../test/account-backend.ts';

let backend: AccountBackend;
let appStore: AccountBackend['accounts']['appStore'];
let googlePlay: AccountBackend['accounts']['googlePlay'];

beforeAll(async () => {
  backend = await startAccountBackend();
  ({ appStore, googlePlay } = backend.accounts);
});
afterAll(() => backend.stop());

async function expectRefusal(store: string, receipt: string, expectedCode: string) {
  const device = await backend.createDevice();
  expect((await device.submitReceipt(store, receipt)).body.code).toBe(expectedCode);
  expect(await device.fetchTier()).toBe('free');
}

async function buyFromApple(tier: string, changes = {}) {
  const transaction = { ...appStore.createTransaction(tier), ...changes };
  const device = await backend.createDevice();
  await device.submitTransaction(transaction);
  return { device, transaction };
}

async function buyFromGoogle(tier: string) {
  const token = googlePlay.createSubscription(tier);
  const device = await backend.createDevice();
  await device.submitReceipt('google', token);
  return { device, token, subscription: googlePlay.subscriptions.get(token) };
}

function startGoogleOutage() {
  googlePlay.isAvailable = false;
  onTestFinished(() => {
    googlePlay.isAvailable = true;
  });
}

test('a purchase needs a session', async () => {
  const receipt = await appStore.signTransaction(appStore.createTransaction('pro'));
  expect(
    (await backend.post('/purchases', { store: 'apple', receipt, intent: 'claim' })).status,
  ).toBe(401);
});

describe('App Store receipts', () => {
  test.each([
    ['Production', false],
    ['Sandbox', true],
  ])('a %s receipt grants its tier, with is_sandbox %s', async (environment, isSandbox) => {
    const { device, transaction } = await buyFromApple('pro', { environment });
    expect((await device.refreshSession()).body.user).toMatchObject({
      tier: 'pro',
      tierExpiresAt: new Date(transaction.expiresDate).toISOString(),
    });
    const rows = await backend.queryRows('select is_sandbox from subscriptions where id like $1', [
      `%:${transaction.transactionId}`,
    ]);
    expect(rows).toEqual([{ is_sandbox: isSandbox }]);
  });

  test.each([
    ['for another bundle', { bundleId: 'com.example.other' }, 'invalid-receipt'],
    ['for another product', { productId: 'other' }, 'invalid-receipt'],
    ['from Xcode', { environment: 'Xcode' }, 'invalid-receipt'],
    ['that has expired', { expiresDate: Date.parse('2026-05-01') }, 'subscription-inactive'],
    ['that was refunded', { revocationDate: Date.parse('2026-05-12') }, 'subscription-inactive'],
    ['that an upgrade superseded', { isUpgraded: true }, 'subscription-inactive'],
  ])('refuses a receipt %s', async (_description, changes, expectedCode) => {
    const receipt = await appStore.signTransaction({
      ...appStore.createTransaction('pro'),
      ...changes,
    });
    await expectRefusal('apple', receipt, expectedCode);
  });

  test('refuses a receipt with the wrong root', async () => {
    const authority = await createCertificateAuthority();
    const payload = { ...appStore.createTransaction('pro'), signedDate: backend.clock.getTimeMs() };
    await expectRefusal('apple', await authority.signPayload(payload), 'invalid-receipt');
  });

  test('refuses an unsigned receipt', async () => {
    const payload = { ...appStore.createTransaction('pro'), signedDate: backend.clock.getTimeMs() };
    await expectRefusal('apple', new UnsecuredJWT(payload).encode(), 'invalid-receipt');
  });

  test('refuses text that is not a receipt', async () => {
    await expectRefusal('apple', 'text', 'invalid-receipt');
  });

  test('refuses the receipt of a past period of an active subscription', async () => {
    const { device, transaction } = await buyFromApple('pro');
    backend.clock.advanceTime(BILLING_PERIOD_MS);
    await device.refreshSession();
    await device.submitTransaction(appStore.createTransaction('pro', transaction.transactionId));
    expect(await device.fetchTier()).toBe('pro');
    await expectRefusal(
      'apple',
      await appStore.signTransaction(transaction),
      'subscription-inactive',
    );
  });

  test('a lower subscription applies once a higher one lapses', async () => {
    const { device } = await buyFromApple('ultra', {
      expiresDate: backend.clock.getTimeMs() + MS_PER_DAY,
    });
    await device.submitTransaction(appStore.createTransaction('plus'));
    expect(await device.fetchTier()).toBe('ultra');
    backend.clock.advanceTime(MS_PER_DAY);
    expect(await device.fetchTier()).toBe('plus');
  });
});

describe('App Store notifications', () => {
  const sendNotification = (signedPayload: string) =>
    backend.post('/purchases/apple-notifications', { signedPayload });

  function signRefund(transaction: object) {
    backend.clock.advanceTime(MS_PER_DAY);
    return appStore.signNotification('REFUND', {
      ...transaction,
      revocationDate: backend.clock.getTimeMs(),
    });
  }

  test('a receipt saved before a refund does not bring the tier back', async () => {
    const { device, transaction } = await buyFromApple('pro');
    const savedReceipt = await appStore.signTransaction(transaction);
    await sendNotification(await signRefund(transaction));
    await device.refreshSession();
    expect((await device.submitReceipt('apple', savedReceipt)).status).toBe(409);
    expect(await device.fetchTier()).toBe('free');
  });

  const DELIVERY_ORDERS = [
    [0, 1, 2],
    [0, 2, 1],
    [1, 0, 2],
    [1, 2, 0],
    [2, 0, 1],
    [2, 1, 0],
  ];

  test.for(DELIVERY_ORDERS)(
    'expiry, a new period and a refund of the old one, sent twice as %j %j %j, leave the new tier',
    async (order) => {
      const { device, transaction } = await buyFromApple('pro');
      backend.clock.advanceTime(BILLING_PERIOD_MS);
      const notifications = [
        await appStore.signNotification('EXPIRED', transaction),
        await appStore.signNotification(
          'SUBSCRIBED',
          appStore.createTransaction('ultra', transaction.transactionId),
        ),
        await signRefund(transaction),
      ];
      for (const index of [...order, ...order]) await sendNotification(notifications[index]);
      expect(await device.fetchTier()).toBe('ultra');
    },
  );

  test('a renewal that arrives after its refund leaves Free', async () => {
    const { device, transaction } = await buyFromApple('pro');
    backend.clock.advanceTime(BILLING_PERIOD_MS);
    const renewal = appStore.createTransaction('pro', transaction.transactionId);
    const renewalNotification = await appStore.signNotification('DID_RENEW', renewal);
    await sendNotification(await signRefund(renewal));
    await sendNotification(renewalNotification);
    expect(await device.fetchTier()).toBe('free');
  });

  test('a grace period keeps the tier until it ends, even after a restore', async () => {
    const { device, transaction } = await buyFromApple('pro');
    backend.clock.advanceTime(BILLING_PERIOD_MS);
    const gracePeriodExpiresDate = backend.clock.getTimeMs() + 2 * MS_PER_DAY;
    await sendNotification(
      await appStore.signNotification('DID_FAIL_TO_RENEW', transaction, { gracePeriodExpiresDate }),
    );
    backend.clock.advanceTime(MS_PER_DAY);
    await device.refreshSession();
    expect((await device.submitTransaction(transaction)).status).toBe(204);
    expect(await device.fetchTier()).toBe('pro');
    backend.clock.advanceTime(MS_PER_DAY);
    expect(await device.fetchTier()).toBe('free');
  });

  test('refuses a notification with the wrong root', async () => {
    const authority = await createCertificateAuthority();
    const data = { bundleId: backend.environment.APPLE_BUNDLE_ID, environment: 'Sandbox' };
    expect(
      (await sendNotification(await appStore.signTransaction({ notificationType: 'TEST', data })))
        .status,
    ).toBe(204);
    expect(
      (await sendNotification(await authority.signPayload({ notificationType: 'TEST', data })))
        .status,
    ).toBe(400);
  });
});

describe('Google Play', () => {
  async function sendNotification(purchaseToken: string, claimOverrides?: object) {
    const notification = { subscriptionNotification: { notificationType: 2, purchaseToken } };
    const { body, headers } = await googlePlay.createPushRequest(notification, claimOverrides);
    return backend.post('/purchases/google-notifications', body, headers);
  }

  test('a purchase grants its tier and is acknowledged', async () => {
    const { device, subscription } = await buyFromGoogle('plus');
    expect(await device.fetchTier()).toBe('plus');
    expect(subscription.acknowledgementState).toBe('ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED');
  });

  test('a purchase that reached no user stays unacknowledged', async () => {
    const token = googlePlay.createSubscription('pro');
    await sendNotification(token);
    expect(googlePlay.subscriptions.get(token).acknowledgementState).toBe(
      'ACKNOWLEDGEMENT_STATE_PENDING',
    );
  });

  test('refuses an unknown token', async () => {
    await expectRefusal('google', 'unknown', 'invalid-receipt');
  });

  test('refuses another product', async () => {
    const lineItems = [{ productId: 'other', expiryTime: '2040-01-01T00:00:00Z' }];
    await expectRefusal(
      'google',
      googlePlay.createSubscription('pro', { lineItems }),
      'invalid-receipt',
    );
  });

  test.each([
    ['IN_GRACE_PERIOD', 'pro'],
    ['CANCELED', 'pro'],
    ['ON_HOLD', 'free'],
    ['PAUSED', 'free'],
    ['EXPIRED', 'free'],
  ])('whatever a notification says, state %s gives %s', async (state, expectedTier) => {
    const { device, token, subscription } = await buyFromGoogle('pro');
    subscription.subscriptionState = `SUBSCRIPTION_STATE_${state}`;
    await sendNotification(token);
    expect(await device.fetchTier()).toBe(expectedTier);
  });

  test('a renewal extends the tier', async () => {
    const { device, token, subscription } = await buyFromGoogle('pro');
    backend.clock.advanceTime(BILLING_PERIOD_MS);
    subscription.lineItems[0].expiryTime = '2040-01-01T00:00:00.123456789Z';
    await sendNotification(token);
    expect(await device.fetchTier()).toBe('pro');
  });

  test('an upgrade passes to the holder and retires the old token', async () => {
    const { device, token } = await buyFromGoogle('plus');
    await sendNotification(googlePlay.createSubscription('ultra', { linkedPurchaseToken: token }));
    expect(await device.fetchTier()).toBe('ultra');
    await expectRefusal('google', token, 'subscription-inactive');
  });

  test('a pending upgrade leaves the current tier', async () => {
    const { device, token } = await buyFromGoogle('plus');
    const upgradeToken = googlePlay.createSubscription('ultra', {
      linkedPurchaseToken: token,
      subscriptionState: 'SUBSCRIPTION_STATE_PENDING',
      lineItems: [{ productId: PRODUCT_IDS.ultra }],
    });
    expect((await device.submitReceipt('google', upgradeToken)).status).toBe(409);
    expect(await device.fetchTier()).toBe('plus');
  });

  test.each([
    { aud: 'other' },
    { iss: 'other' },
    { email: 'other@example.com' },
    { email_verified: false },
  ])('refuses a notification whose token has %j', async (claims) => {
    expect((await sendNotification('token', claims)).status).toBe(401);
  });

  test('refuses a notification without a token', async () => {
    const { body } = await googlePlay.createPushRequest({ testNotification: {} });
    expect((await backend.post('/purchases/google-notifications', body)).status).toBe(401);
  });

  test('an outage is reported as retryable, not as a bad receipt', async () => {
    startGoogleOutage();
    await expectRefusal('google', googlePlay.createSubscription('pro'), 'store-unavailable');
  });
});

describe('when a notification is lost', () => {
  async function runChecksAfter(durationMs: number) {
    backend.clock.advanceTime(durationMs);
    await backend.feeds.pollFeeds(['subscription-checks']);
  }

  function refundFromApple(transaction: object) {
    const revocationDate = backend.clock.getTimeMs();
    backend.accounts.appStoreApi.setLatestTransaction({ ...transaction, revocationDate });
  }

  beforeEach(() => backend.queryRows('delete from subscriptions'));

  test.each(['Production', 'Sandbox'])(
    'an App Store refund in %s ends the tier within a day',
    async (environment) => {
      const { device, transaction } = await buyFromApple('pro', { environment });
      refundFromApple(transaction);
      await runChecksAfter(MS_PER_DAY);
      expect(await device.fetchTier()).toBe('free');
    },
  );

  test('replaying a receipt does not postpone the check', async () => {
    const { device, transaction } = await buyFromApple('pro');
    const savedReceipt = await appStore.signTransaction(transaction);
    refundFromApple(transaction);
    await runChecksAfter(MS_PER_DAY / 2);
    await device.refreshSession();
    expect((await device.submitReceipt('apple', savedReceipt)).status).toBe(204);
    await runChecksAfter(MS_PER_DAY / 2);
    expect(await device.fetchTier()).toBe('free');
  });

  test('an App Store renewal is found at the expiry', async () => {
    const { device, transaction } = await buyFromApple('pro');
    await runChecksAfter(BILLING_PERIOD_MS - MS_PER_HOUR);
    backend.accounts.appStoreApi.setLatestTransaction(
      appStore.createTransaction('pro', transaction.transactionId),
    );
    await runChecksAfter(MS_PER_HOUR);
    expect(await device.fetchTier()).toBe('pro');
  });

  test('a Google Play refund ends the tier within a day', async () => {
    const { device, subscription } = await buyFromGoogle('pro');
    subscription.subscriptionState = 'SUBSCRIPTION_STATE_EXPIRED';
    await runChecksAfter(MS_PER_DAY);
    expect(await device.fetchTier()).toBe('free');
  });

  test.each([
    [20, 'pro'],
    [61, 'free'],
  ])('a Google Play payment %i days after the expiry gives %s', async (dayCount, expectedTier) => {
    const { device, subscription } = await buyFromGoogle('pro');
    await runChecksAfter(BILLING_PERIOD_MS + dayCount * MS_PER_DAY);
    subscription.lineItems[0].expiryTime = '2040-01-01T00:00:00Z';
    await runChecksAfter(MS_PER_DAY);
    expect(await device.fetchTier()).toBe(expectedTier);
  });

  test('a check during an outage leaves the tier', async () => {
    const { device } = await buyFromGoogle('pro');
    startGoogleOutage();
    await runChecksAfter(MS_PER_DAY);
    expect(await device.fetchTier()).toBe('pro');
  });
});
