import { SignJWT } from 'jose';
import { ofetch } from 'ofetch';
import { z } from 'zod';

import type { Settings } from '../settings.ts';
import { toUnavailableError } from './store-client.ts';

const signedSubscriptionSchema = z.object({
  originalTransactionId: z.string(),
  signedTransactionInfo: z.string(),
  signedRenewalInfo: z.string().optional(),
});
const statusResponseSchema = z.object({
  data: z.array(z.object({ lastTransactions: z.array(signedSubscriptionSchema) })),
});

/**
 * Calls Get All Subscription Statuses of the App Store Server API. The client in Apple's library
 * has no timeout, and its address cannot be configured. The result still has to be verified.
 */
export async function fetchSignedSubscription(
  settings: Settings,
  { originalTransactionId, isSandbox }: { originalTransactionId: string; isSandbox: boolean },
) {
  const token = await new SignJWT({ bid: settings.APPLE_BUNDLE_ID })
    .setProtectedHeader({ alg: 'ES256', typ: 'JWT', kid: settings.APPLE_API_KEY_ID })
    .setIssuer(settings.APPLE_API_ISSUER_ID)
    .setAudience('appstoreconnect-v1')
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(settings.APPLE_API_KEY);
  try {
    const response = await ofetch<unknown>(`/inApps/v1/subscriptions/${originalTransactionId}`, {
      baseURL: isSandbox ? settings.APPLE_SANDBOX_API_URL : settings.APPLE_API_URL,
      headers: { authorization: `Bearer ${token}` },
      // ofetch's own timeout does not cover the response body.
      signal: AbortSignal.timeout(settings.UPSTREAM_IDLE_TIMEOUT_MS),
      retry: false,
    });
    return statusResponseSchema
      .parse(response)
      .data.flatMap((group) => group.lastTransactions)
      .find((item) => item.originalTransactionId === originalTransactionId);
  } catch (error) {
    throw toUnavailableError(error, 'Apple');
  }
}
