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

type ApiSettings = Pick<
  Settings,
  | 'APPLE_API_KEY'
  | 'APPLE_API_KEY_ID'
  | 'APPLE_API_ISSUER_ID'
  | 'APPLE_API_URL'
  | 'APPLE_SANDBOX_API_URL'
  | 'APPLE_BUNDLE_ID'
  | 'UPSTREAM_IDLE_TIMEOUT_MS'
>;

interface StatusQuery {
  originalTransactionId: string;
  isSandbox: boolean;
}

/**
 * Calls Get All Subscription Statuses of the App Store Server API. The client in Apple's library
 * has no timeout, and its address cannot be configured.
 */
export async function requestSubscriptionStatuses(
  settings: ApiSettings,
  { originalTransactionId, isSandbox }: StatusQuery,
) {
  const token = await new SignJWT({ bid: settings.APPLE_BUNDLE_ID })
    .setProtectedHeader({ alg: 'ES256', typ: 'JWT', kid: settings.APPLE_API_KEY_ID })
    .setIssuer(settings.APPLE_API_ISSUER_ID)
    .setAudience('appstoreconnect-v1')
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(settings.APPLE_API_KEY);
  return ofetch<unknown>(`/inApps/v1/subscriptions/${originalTransactionId}`, {
    baseURL: isSandbox ? settings.APPLE_SANDBOX_API_URL : settings.APPLE_API_URL,
    headers: { authorization: `Bearer ${token}` },
    // ofetch's own timeout does not cover the response body.
    signal: AbortSignal.timeout(settings.UPSTREAM_IDLE_TIMEOUT_MS),
    retry: false,
  });
}

/** The result still has to be verified. */
export async function fetchSignedSubscription(settings: Settings, query: StatusQuery) {
  try {
    const response = await requestSubscriptionStatuses(settings, query);
    return statusResponseSchema
      .parse(response)
      .data.flatMap((group) => group.lastTransactions)
      .find((item) => item.originalTransactionId === query.originalTransactionId);
  } catch (error) {
    throw toUnavailableError(error, 'Apple');
  }
}
