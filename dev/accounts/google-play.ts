import { generateKeyPairSync, randomUUID } from 'node:crypto';

import type { Clock } from '@tornado/model/clock';
import { PRODUCT_IDS } from '@tornado/model/purchase-api';
import type { PaidTier } from '@tornado/model/tiers';
import { MS_PER_HOUR } from '@tornado/model/units';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { jwtVerify, SignJWT, type JWTPayload } from 'jose';

import { BILLING_PERIOD_MS } from './app-store.ts';

const PACKAGE_NAME = 'com.tornadoradar.weather';
const PURCHASES_PATH = `/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases`;
const SERVICE_ACCOUNT_EMAIL = 'publisher@example.com';
const PUSH_EMAIL = 'push@example.com';
const PUSH_AUDIENCE = 'stand-in-audience';

/** One key pair serves as both the service account's and Google's, because RSA keys are slow. */
const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

interface Subscription {
  subscriptionState: string;
  acknowledgementState: string;
  lineItems: { productId: string; expiryTime?: string }[];
  linkedPurchaseToken?: string;
  testPurchase?: object;
}

type TokenRequest = FastifyRequest<{ Params: { token: string } }>;

/** Serves Google's token, key set and publisher endpoints. */
export class GooglePlay {
  /** By purchase token. Tests change an entry to renew, expire or revoke it. */
  readonly subscriptions = new Map<string, Subscription>();
  isAvailable = true;
  readonly #accessToken = randomUUID();
  readonly #clock: Clock;

  constructor(clock: Clock) {
    this.#clock = clock;
  }

  getEnvironment(url: string) {
    return {
      GOOGLE_PACKAGE_NAME: PACKAGE_NAME,
      GOOGLE_SERVICE_ACCOUNT: JSON.stringify({
        client_email: SERVICE_ACCOUNT_EMAIL,
        private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
        token_uri: `${url}/token`,
      }),
      GOOGLE_PUSH_AUDIENCE: PUSH_AUDIENCE,
      GOOGLE_PUSH_EMAIL: PUSH_EMAIL,
      GOOGLE_PLAY_API_URL: url,
      GOOGLE_JWKS_URL: `${url}/certs`,
    };
  }

  /** Returns the purchase token. */
  createSubscription(tier: PaidTier, overrides?: Partial<Subscription>): string {
    const token = randomUUID();
    const expiryTime = new Date(this.#clock.getTimeMs() + BILLING_PERIOD_MS).toISOString();
    this.subscriptions.set(token, {
      subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
      acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
      lineItems: [{ productId: PRODUCT_IDS[tier], expiryTime }],
      ...overrides,
    });
    return token;
  }

  /** Returns the headers and body with which Pub/Sub would push `notification`. */
  async createPushRequest(notification: object, claimOverrides?: JWTPayload) {
    const token = await new SignJWT({
      iss: 'https://accounts.google.com',
      aud: PUSH_AUDIENCE,
      email: PUSH_EMAIL,
      email_verified: true,
      ...claimOverrides,
    })
      .setProtectedHeader({ alg: 'RS256' })
      .setExpirationTime(new Date(this.#clock.getTimeMs() + MS_PER_HOUR))
      .sign(privateKey);
    const data = btoa(
      JSON.stringify({ version: '1.0', packageName: PACKAGE_NAME, ...notification }),
    );
    return {
      headers: { authorization: `Bearer ${token}` },
      body: { message: { data, messageId: randomUUID() } },
    };
  }

  registerRoutes(app: FastifyInstance): void {
    app.addContentTypeParser(
      'application/x-www-form-urlencoded',
      { parseAs: 'string' },
      (_request, body, done) => done(null, new URLSearchParams(String(body))),
    );
    app.get('/certs', () => ({ keys: [publicKey.export({ format: 'jwk' })] }));
    app.post<{ Body: URLSearchParams }>('/token', async ({ body }) => {
      await jwtVerify(body.get('assertion') ?? '', publicKey, { issuer: SERVICE_ACCOUNT_EMAIL });
      return { access_token: this.#accessToken, expires_in: 3600, token_type: 'Bearer' };
    });

    const preHandler = async ({ headers, params }: TokenRequest, reply: FastifyReply) => {
      if (!this.isAvailable) return reply.code(503).send();
      if (headers.authorization !== `Bearer ${this.#accessToken}`) return reply.code(401).send();
      if (!this.subscriptions.has(params.token)) return reply.code(400).send();
    };
    app.get(`${PURCHASES_PATH}/subscriptionsv2/tokens/:token`, { preHandler }, ({ params }) =>
      this.subscriptions.get(params.token),
    );
    app.post(
      `${PURCHASES_PATH}/subscriptions/:productId/tokens/:token(^[^:]+)::acknowledge`,
      { preHandler },
      ({ params }, reply) => {
        const subscription = this.subscriptions.get(params.token);
        if (subscription) subscription.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
        return reply.code(204).send();
      },
    );
  }
}
