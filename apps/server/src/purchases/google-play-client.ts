import { hash } from 'node:crypto';

import { androidpublisher, auth, type androidpublisher_v3 } from '@googleapis/androidpublisher';
import type { Clock } from '@tornado/model/clock';
import { findProductTier } from '@tornado/model/purchase-api';
import { z } from 'zod';

import type { ServerContext } from '../context.ts';
import { fetchAccessToken } from './google-auth.ts';
import {
  InvalidReceiptError,
  toUnavailableError,
  type StoreClient,
  type VerifiedPurchase,
} from './store-client.ts';

/** A cancelled subscription stays paid until it expires. A grace period extends the expiry. */
const STATES_WITH_ACCESS = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];
/** A change of plan that was never paid for leaves the earlier subscription in force. */
const UNPAID_STATES = [
  'SUBSCRIPTION_STATE_PENDING',
  'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED',
];
/** The token is malformed, belongs to another package, or expired long ago. */
const INVALID_TOKEN_STATUSES = [400, 404, 410];

const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  lineItems: z.array(z.object({ productId: z.string(), expiryTime: z.coerce.date().prefault(0) })),
  linkedPurchaseToken: z.string().optional(),
  testPurchase: z.object({}).optional(),
});

/** Matches an error response from the publisher API, but not one from the token endpoint. */
const publisherErrorSchema = z.object({ status: z.number(), config: z.object({}) });

export class GooglePlayClient implements StoreClient {
  readonly #purchases: androidpublisher_v3.Resource$Purchases;
  readonly #packageName: string;
  readonly #clock: Clock;

  constructor({ settings, clock }: ServerContext) {
    const authClient = new auth.OAuth2();
    authClient.refreshHandler = () => fetchAccessToken(settings);
    this.#purchases = androidpublisher({
      version: 'v3',
      auth: authClient,
      rootUrl: settings.GOOGLE_PLAY_API_URL,
      timeout: settings.UPSTREAM_IDLE_TIMEOUT_MS,
      // The app and Pub/Sub both repeat a failed request.
      retry: false,
    }).purchases;
    this.#packageName = settings.GOOGLE_PACKAGE_NAME;
    this.#clock = clock;
  }

  /** A purchase token carries no signature, so it is verified by reading its purchase. */
  verifyReceipt(token: string): Promise<VerifiedPurchase | undefined> {
    return this.fetchPurchase(token);
  }

  async fetchPurchase(token: string): Promise<VerifiedPurchase | undefined> {
    // Taken before the request, so that a slow response cannot overwrite a newer one.
    const reportedAt = new Date(this.#clock.getTimeMs());
    const subscription = await this.#fetchSubscription(token);
    const { subscriptionState, linkedPurchaseToken } = subscription;

    // A deferred change of plan lists both products; the one in force expires last.
    const [lineItem] = subscription.lineItems.toSorted(
      (first, second) => second.expiryTime.getTime() - first.expiryTime.getTime(),
    );
    const tier = findProductTier(lineItem?.productId);
    if (!lineItem || !tier) return undefined;

    const purchase: VerifiedPurchase = {
      store: 'google',
      reference: token,
      state: {
        id: getSubscriptionId(token),
        tier,
        // Google always describes the current period, so `reportedAt` alone orders its reports.
        periodStartedAt: new Date(0),
        reportedAt,
        expiresAt: lineItem.expiryTime,
        graceExpiresAt: null,
        isRevoked: !STATES_WITH_ACCESS.includes(subscriptionState),
        isReplaced: false,
        isSandbox: subscription.testPurchase !== undefined,
      },
    };
    if (linkedPurchaseToken && !UNPAID_STATES.includes(subscriptionState)) {
      purchase.replacedSubscriptionId = getSubscriptionId(linkedPurchaseToken);
    }
    if (subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING') {
      purchase.acknowledgePurchase = () => this.#acknowledgePurchase(lineItem.productId, token);
    }
    return purchase;
  }

  async #fetchSubscription(token: string) {
    try {
      const response = await this.#purchases.subscriptionsv2.get({
        packageName: this.#packageName,
        token,
      });
      return subscriptionSchema.parse(response.data);
    } catch (error) {
      const status = publisherErrorSchema.safeParse(error).data?.status;
      if (status && INVALID_TOKEN_STATUSES.includes(status)) {
        throw new InvalidReceiptError(`Google Play returned HTTP ${status}`);
      }
      throw toUnavailableError(error, 'Google');
    }
  }

  async #acknowledgePurchase(productId: string, token: string): Promise<void> {
    try {
      await this.#purchases.subscriptions.acknowledge({
        packageName: this.#packageName,
        subscriptionId: productId,
        token,
        requestBody: {},
      });
    } catch (error) {
      throw toUnavailableError(error, 'Google');
    }
  }
}

/** The purchase token is a credential, so the id holds only its hash. */
function getSubscriptionId(token: string): string {
  return `google:${hash('sha256', token, 'base64url')}`;
}
