import { randomUUID } from 'node:crypto';

import { FEATURE_TIERS, type Tier } from '@tornado/model/tiers';
import { MS_PER_DAY, MS_PER_MINUTE } from '@tornado/model/units';
import { decodeJwt, UnsecuredJWT } from 'jose';
import { expect, test } from 'vitest';

import { AccessControl } from './access-control.ts';

const SECRET = 'a'.repeat(32);
const START_MS = Date.parse('2026-05-12T22:00Z');

const createAccess = (elapsedMs = 0, secret = SECRET) =>
  new AccessControl(secret, { getTimeMs: () => START_MS + elapsedMs });
const createRequest = (token: string) => ({ headers: { authorization: `Bearer ${token}` } });

function signToken(tier: Tier, { tierLifetimeMs = MS_PER_DAY, secret = SECRET } = {}) {
  const tierExpiresAt = new Date(START_MS + tierLifetimeMs).toISOString();
  return createAccess(0, secret).signToken({
    sub: randomUUID(),
    sid: randomUUID(),
    tier,
    tierExpiresAt,
  });
}

const FREE = ['liveRadar', 'warnings', 'stormReports', 'featuredStorms'];
const PLUS = [...FREE, 'allDossiers', 'lightning'];
const PRO = [...PLUS, 'radar3d', 'archivedRadar', 'liveAr', 'soundings'];
const ULTRA = [...PRO, 'customProducts', 'archivedAr', 'roadFlood'];

test.each([
  ['free', FREE],
  ['plus', PLUS],
  ['pro', PRO],
  ['ultra', ULTRA],
])('%s unlocks exactly its features', async (tier, expectedFeatures) => {
  const request = createRequest(await signToken(tier));
  const features = Object.keys(FEATURE_TIERS);
  const results = await Promise.allSettled(
    features.map((feature) => createAccess().requireFeature(request, feature)),
  );
  expect(features.filter((_, index) => results[index].status === 'fulfilled')).toEqual(
    expectedFeatures,
  );
});

test('a refusal names the tier needed', async () => {
  await expect(createAccess().requireFeature({ headers: {} }, 'soundings')).rejects.toMatchObject({
    statusCode: 403,
    body: { code: 'tier-required', details: { feature: 'soundings', requiredTier: 'pro' } },
  });
});

test('a tier ends at tierExpiresAt, even while its token is valid', async () => {
  const request = createRequest(await signToken('pro', { tierLifetimeMs: MS_PER_MINUTE }));
  expect(await createAccess(MS_PER_MINUTE - 1).getTier(request)).toBe('pro');
  expect(await createAccess(MS_PER_MINUTE).getTier(request)).toBe('free');
});

test('refuses an expired token', async () => {
  const request = createRequest(await signToken('pro'));
  await expect(createAccess(15 * MS_PER_MINUTE).getTier(request)).rejects.toMatchObject({
    statusCode: 401,
  });
});

async function createEditedToken() {
  const [header, , signature] = (await signToken('free')).split('.');
  const [, payload] = (await signToken('ultra')).split('.');
  return [header, payload, signature].join('.');
}

test.each([
  ['signed with another secret', () => signToken('ultra', { secret: 'b'.repeat(32) })],
  ['with no signature', async () => new UnsecuredJWT(decodeJwt(await signToken('ultra'))).encode()],
  ['with an edited payload', createEditedToken],
])('refuses a token %s', async (_description, createToken) => {
  await expect(createAccess().getTier(createRequest(await createToken()))).rejects.toMatchObject({
    statusCode: 401,
  });
});

test('an invalid token never blocks a free feature', async () => {
  await expect(
    createAccess().requireFeature(createRequest('invalid'), 'warnings'),
  ).resolves.toBeUndefined();
});
