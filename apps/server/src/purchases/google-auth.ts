import { MS_PER_SECOND } from '@tornado/model/units';
import type { FastifyRequest } from 'fastify';
import { createRemoteJWKSet, jwtVerify, SignJWT } from 'jose';
import { ofetch } from 'ofetch';
import { z } from 'zod';

import { getBearerToken, InvalidTokenError } from '../accounts/access-control.ts';
import type { ServerContext } from '../context.ts';
import type { Settings } from '../settings.ts';

const PUBLISHER_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

const tokenResponseSchema = z.object({ access_token: z.string(), expires_in: z.number() });

/**
 * The JWT bearer grant of RFC 7523, sent to the key file's `token_uri`. Google's own client has
 * the token address built in, so it cannot be configured.
 */
export async function fetchAccessToken(
  settings: Pick<Settings, 'GOOGLE_SERVICE_ACCOUNT' | 'UPSTREAM_IDLE_TIMEOUT_MS'>,
) {
  const serviceAccount = settings.GOOGLE_SERVICE_ACCOUNT;
  const assertion = await new SignJWT({ scope: PUBLISHER_SCOPE })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(serviceAccount.client_email)
    .setAudience(serviceAccount.token_uri)
    .setIssuedAt()
    .setExpirationTime('10m')
    .sign(serviceAccount.private_key);
  const response = await ofetch<unknown>(serviceAccount.token_uri, {
    method: 'POST',
    body: new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    }),
    signal: AbortSignal.timeout(settings.UPSTREAM_IDLE_TIMEOUT_MS),
  });
  const { access_token, expires_in } = tokenResponseSchema.parse(response);
  // Google's client compares `expiry_date` with the system clock.
  return { access_token, expiry_date: Date.now() + expires_in * MS_PER_SECOND };
}

/** Returns a hook that rejects with 401 unless a request comes from our Pub/Sub subscription. */
export function createPushAuthenticator({ settings, clock }: ServerContext) {
  const keySet = createRemoteJWKSet(new URL(settings.GOOGLE_JWKS_URL));
  // Google signs a token with any audience for any customer, so the sender must be checked too.
  const senderSchema = z.object({
    email: z.literal(settings.GOOGLE_PUSH_EMAIL),
    email_verified: z.literal(true),
  });

  return async function authenticatePush(request: FastifyRequest) {
    try {
      const { payload } = await jwtVerify(getBearerToken(request), keySet, {
        algorithms: ['RS256'],
        issuer: ISSUERS,
        audience: settings.GOOGLE_PUSH_AUDIENCE,
        currentDate: new Date(clock.getTimeMs()),
      });
      senderSchema.parse(payload);
    } catch {
      throw new InvalidTokenError();
    }
  };
}
