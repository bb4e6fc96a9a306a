import { ACCESS_TOKEN_LIFETIME_MS } from '@tornado/model/account-api';
import type { Clock } from '@tornado/model/clock';
import {
  entitlementSchema,
  FEATURE_TIERS,
  getActiveTier,
  hasFeature,
  type Feature,
  type Tier,
  type TierRefusal,
} from '@tornado/model/tiers';
import type { FastifyRequest } from 'fastify';
import { jwtVerify, SignJWT, type CryptoKey } from 'jose';
import { z } from 'zod';

import { ApiError } from '../http/api-error.ts';

const ALGORITHM = 'HS256';
const KEY_ALGORITHM = { name: 'HMAC', hash: 'SHA-256' };

/** `sub` is the user id and `sid` the session id. */
const claimsSchema = entitlementSchema.extend({ sub: z.uuid(), sid: z.uuid() });
export type AccessClaims = z.infer<typeof claimsSchema>;

type Request = Pick<FastifyRequest, 'headers'>;

export class InvalidTokenError extends ApiError {
  override name = 'InvalidTokenError';

  constructor() {
    super(401, {
      code: 'invalid-token',
      message: 'The bearer token is missing, invalid or expired',
    });
  }
}

export function getBearerToken({ headers }: Request): string {
  return headers.authorization?.replace(/^Bearer /i, '') ?? '';
}

/** Issues and checks access tokens. It reads no database, so any route can afford it. */
export class AccessControl {
  /** Imported once: given bytes, jose imports them again for every token. */
  readonly #key: Promise<CryptoKey>;
  readonly #clock: Clock;

  constructor(secret: string, clock: Clock) {
    this.#key = crypto.subtle.importKey(
      'raw',
      new TextEncoder().encode(secret),
      KEY_ALGORITHM,
      false,
      ['sign', 'verify'],
    );
    this.#clock = clock;
  }

  async signToken(claims: AccessClaims): Promise<string> {
    const timeMs = this.#clock.getTimeMs();
    return new SignJWT(claims)
      .setProtectedHeader({ alg: ALGORITHM })
      .setIssuedAt(new Date(timeMs))
      .setExpirationTime(new Date(timeMs + ACCESS_TOKEN_LIFETIME_MS))
      .sign(await this.#key);
  }

  /** Rejects with 401 unless the request has a valid token of any tier. */
  async requireSession(request: Request): Promise<AccessClaims> {
    try {
      const { payload } = await jwtVerify(getBearerToken(request), await this.#key, {
        algorithms: [ALGORITHM],
        currentDate: new Date(this.#clock.getTimeMs()),
      });
      return claimsSchema.parse(payload);
    } catch {
      throw new InvalidTokenError();
    }
  }

  /** A request without a token is Free. An invalid token gets 401, so that the app refreshes it. */
  async getTier(request: Request): Promise<Tier> {
    if (request.headers.authorization === undefined) return 'free';
    return getActiveTier(await this.requireSession(request), this.#clock.getTimeMs());
  }

  /** Rejects with 403 `tier-required`. A paid route calls this before it reads any cache. */
  async requireFeature(request: Request, feature: Feature): Promise<void> {
    const requiredTier = FEATURE_TIERS[feature];
    if (requiredTier === 'free' || hasFeature(await this.getTier(request), feature)) return;

    const refusal: TierRefusal = { code: 'tier-required', details: { feature, requiredTier } };
    const message = `Feature ${feature} requires tier ${requiredTier}`;
    throw new ApiError(403, { ...refusal, message });
  }
}
