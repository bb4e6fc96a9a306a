import { randomInt, randomUUID } from 'node:crypto';

import type { Clock } from '@tornado/model/clock';
import { PRODUCT_IDS } from '@tornado/model/purchase-api';
import type { PaidTier } from '@tornado/model/tiers';
import { MS_PER_DAY } from '@tornado/model/units';

import type { CertificateAuthority } from './certificate-authority.ts';

export const BILLING_PERIOD_MS = 30 * MS_PER_DAY;
const BUNDLE_ID = 'com.tornadoradar.weather';
const APP_ID = 1;

export type AppStore = ReturnType<typeof createAppStore>;
export type AppleTransaction = ReturnType<AppStore['createTransaction']>;

/** Issues transactions and notifications in the App Store's formats. */
export function createAppStore(authority: CertificateAuthority, clock: Clock) {
  /** Signs at the current time, unless `payload` has its own `signedDate`. */
  const signPayload = (payload: object) =>
    authority.signPayload({ signedDate: clock.getTimeMs(), ...payload });

  return {
    environment: {
      APPLE_BUNDLE_ID: BUNDLE_ID,
      APPLE_APP_ID: String(APP_ID),
      APPLE_ROOT_CERTIFICATES: authority.rootCertificate,
      APPLE_ONLINE_CHECKS: 'false',
    },

    /** Pass `originalTransactionId` to renew or upgrade an existing subscription. */
    createTransaction(tier: PaidTier, originalTransactionId?: string) {
      const transactionId = String(randomInt(10 ** 14));
      const purchaseDate = clock.getTimeMs();
      return {
        transactionId,
        originalTransactionId: originalTransactionId ?? transactionId,
        bundleId: BUNDLE_ID,
        productId: PRODUCT_IDS[tier],
        type: 'Auto-Renewable Subscription',
        environment: 'Sandbox',
        purchaseDate,
        expiresDate: purchaseDate + BILLING_PERIOD_MS,
      };
    },

    signTransaction: signPayload,

    async signNotification(
      notificationType: string,
      transaction: { environment: string },
      renewalInfo?: { gracePeriodExpiresDate: number },
    ): Promise<string> {
      const { environment } = transaction;
      return signPayload({
        notificationType,
        notificationUUID: randomUUID(),
        version: '2.0',
        data: {
          appAppleId: APP_ID,
          bundleId: BUNDLE_ID,
          environment,
          signedTransactionInfo: await signPayload(transaction),
          signedRenewalInfo: await signPayload({ environment, ...renewalInfo }),
        },
      });
    },
  };
}
