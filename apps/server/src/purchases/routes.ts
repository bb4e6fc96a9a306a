import { purchaseRequestSchema } from '@tornado/model/purchase-api';
import { MS_PER_HOUR } from '@tornado/model/units';
import { z } from 'zod';

import type { ServerContext } from '../context.ts';
import { ApiError } from '../http/api-error.ts';
import type { App } from '../http/app.ts';
import { getClientNetwork } from '../rate-limit/client-network.ts';
import { createPushAuthenticator } from './google-auth.ts';
import { findPurchaseToken, pushMessageSchema } from './google-notification.ts';
import type { Purchases } from './purchases.ts';
import { InvalidReceiptError } from './store-client.ts';

/** Protects the daily quota of Google's API. */
const RECEIPT_LIMIT = { name: 'receipts-per-network', maxCount: 1000, windowMs: MS_PER_HOUR };

export function registerPurchaseRoutes(
  app: App,
  context: ServerContext,
  { stores, subscriptions }: Purchases,
): void {
  const { access, rateLimiter } = context;

  app.post(
    '/purchases',
    { schema: { summary: 'Verify and record a store receipt', body: purchaseRequestSchema } },
    async (request, reply) => {
      const { store, receipt, intent } = request.body;
      const claims = await access.requireSession(request);
      await rateLimiter.countRequest(RECEIPT_LIMIT, getClientNetwork(request));

      const purchase = await stores[store].verifyReceipt(receipt);
      if (!purchase) throw new InvalidReceiptError('the product is not a tier subscription');
      if (!(await subscriptions.recordPurchase(purchase, { claims, intent }))) {
        const message = 'The subscription is expired, refunded, replaced or unpaid';
        throw new ApiError(409, { code: 'subscription-inactive', message });
      }
      return reply.code(204).send();
    },
  );

  app.post(
    '/purchases/apple-notifications',
    {
      schema: {
        summary: 'Receive an App Store Server Notification (version 2)',
        body: z.object({ signedPayload: z.string().max(100_000) }),
      },
    },
    async (request, reply) => {
      const purchase = await stores.apple.verifyNotification(request.body.signedPayload);
      if (purchase) await subscriptions.recordPurchase(purchase);
      return reply.code(204).send();
    },
  );

  app.post(
    '/purchases/google-notifications',
    {
      schema: { summary: 'Receive a Google Play notification', body: pushMessageSchema },
      onRequest: createPushAuthenticator(context),
    },
    async (request, reply) => {
      // A notification only signals a change. Reading the purchase again makes order irrelevant.
      const token = findPurchaseToken(request.body);
      try {
        const purchase = token ? await stores.google.verifyReceipt(token) : undefined;
        if (purchase) await subscriptions.recordPurchase(purchase);
      } catch (error) {
        // Pub/Sub redelivers after any error, which cannot help a token that Google rejects.
        if (!(error instanceof InvalidReceiptError)) throw error;
      }
      return reply.code(204).send();
    },
  );
}
