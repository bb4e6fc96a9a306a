import {
  Environment,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
  type Data,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import { findProductTier } from '@tornado/model/purchase-api';

import type { Settings } from '../settings.ts';
import { fetchSignedSubscription } from './app-store-api.ts';
import {
  InvalidReceiptError,
  StoreUnavailableError,
  type StoreClient,
  type VerifiedPurchase,
} from './store-client.ts';

const ENVIRONMENTS = { Production: Environment.PRODUCTION, Sandbox: Environment.SANDBOX };

export class AppStoreClient implements StoreClient {
  readonly #verifiers: SignedDataVerifier[];
  readonly #settings: Settings;

  constructor(settings: Settings) {
    this.#settings = settings;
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
      return data && verifySubscription(verifier, data);
    });
  }

  async fetchPurchase(
    originalTransactionId: string,
    isSandbox: boolean,
  ): Promise<VerifiedPurchase | undefined> {
    const subscription = await fetchSignedSubscription(this.#settings, {
      originalTransactionId,
      isSandbox,
    });
    return (
      subscription && this.#tryVerifiers((verifier) => verifySubscription(verifier, subscription))
    );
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

async function verifySubscription(
  verifier: SignedDataVerifier,
  { signedTransactionInfo, signedRenewalInfo }: Data,
): Promise<VerifiedPurchase | undefined> {
  if (!signedTransactionInfo) return undefined;
  const transaction = await verifier.verifyAndDecodeTransaction(signedTransactionInfo);
  const renewal = signedRenewalInfo
    ? await verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo)
    : undefined;
  return toPurchase(transaction, renewal?.gracePeriodExpiresDate);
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
    store: 'apple',
    reference: originalTransactionId,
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
