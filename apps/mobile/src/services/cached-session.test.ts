import { expect, test } from 'vitest';

import { parseCachedSession } from './cached-session';

test('a session whose age could overflow reads as corrupt', () => {
  const session = {
    user: { id: 'user', email: null, tier: 'free', tierExpiresAt: null },
    accessToken: 'access',
    refreshToken: 'refresh',
    issuedAtMs: 0,
    deviceTimeMs: 0,
  };
  const parseWithAge = (ageMs) => parseCachedSession(JSON.stringify({ ...session, ageMs }));
  expect([0, 1e308].map(parseWithAge)).toMatchObject([session, null]);
});
