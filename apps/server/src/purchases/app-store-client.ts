import {
  Environment,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import { findProductTier } from '@tornado/model/purchase-api';

import type { Settings } from '../settings.ts';
import {
  InvalidReceiptError,
  StoreUnavailableError,
  type StoreClient,
  type VerifiedPurchase,
} from './store-client.ts';

const ENVIRONMENTS = { Production: Environment.PRODUCTION, Sandbox: Environment.SANDBOX };

export class AppStoreClient implements StoreClient {
  readonly #verifiers: SignedDataVerifier[];

  constructor(settings: Settings) {
    this.#verifiers = settings.APPLE_ENVIRONMENTS.map(
      (environment) =>
        new SignedDataVerifier(
          settings.APPLE_ROOT_CERTIFICATES,
          settings.APPLE_ONLINE_CHECKS,
          ENVIRONMENTS[environment],
          settings.APPLE_BUNDLE_ID,
          settings.APPLE_APP_ID,
        ),
    );
  }

  verifyReceipt(signedTransaction: string): Promise<VerifiedPurchase | undefined> {
    return this.#tryVerifiers(async (verifier) =>
      toPurchase(await verifier.verifyAndDecodeTransaction(signedTransaction)),
    );
  }

  /**
   * Every notification about a subscription carries its transaction as it now stands, so the
   * notification's type is not needed. Returns undefined for any other notification.
   */
  verifyNotification(signedPayload: string): Promise<VerifiedPurchase | undefined> {
    return this.#tryVerifiers(async (verifier) => {
      const { data } = await verifier.verifyAndDecodeNotification(signedPayload);
      if (!data?.signedTransactionInfo) return undefined;
      const transaction = await verifier.verifyAndDecodeTransaction(data.signedTransactionInfo);
      const renewal = data.signedRenewalInfo
        ? await verifier.verifyAndDecodeRenewalInfo(data.signedRenewalInfo)
        : undefined;
      return toPurchase(transaction, renewal?.gracePeriodExpiresDate);
    });
  }

  /** A verifier serves one environment, and App Review sends Sandbox receipts to production. */
  async #tryVerifiers<Result>(
    verify: (verifier: SignedDataVerifier) => Promise<Result>,
  ): Promise<Result> {
    const statusNames = new Set<string>();
    for (const verifier of this.#verifiers) {
      try {
        return await verify(verifier);
      } catch (error) {
        if (!(error instanceof VerificationException)) throw error;
        if (error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE) {
          throw new StoreUnavailableError('the certificate revocation check failed');
        }
        statusNames.add(VerificationStatus[error.status]);
      }
    }
    throw new InvalidReceiptError([...statusNames].join(', '));
  }
}

function toPurchase(
  transaction: JWSTransactionDecodedPayload,
  graceEndMs?: number,
): VerifiedPurchase | undefined {
  const { environment, originalTransactionId, purchaseDate, signedDate, expiresDate } = transaction;
  const tier = findProductTier(transaction.productId);
  if (!tier || !originalTransactionId || !purchaseDate || !signedDate || !expiresDate) {
    return undefined;
  }
  return {
    state: {
      id: `apple:${environment}:${originalTransactionId}`,
      tier,
      periodStartedAt: new Date(purchaseDate),
      reportedAt: new Date(signedDate),
      expiresAt: new Date(expiresDate),
      graceExpiresAt: graceEndMs ? new Date(graceEndMs) : null,
      isRevoked: transaction.revocationDate !== undefined || transaction.isUpgraded === true,
      isReplaced: false,
      isSandbox: environment === Environment.SANDBOX,
    },
  };
}
