import { timingSafeEqual } from 'node:crypto';

import type { ComputeKeyedHash } from '../keyed-hash.ts';

interface RefreshTokenFields {
  sessionId: string;
  tokenNumber: number;
}

/** The token is derived from the session's row, so the database stores no token. */
export function formatRefreshToken(
  { sessionId, tokenNumber }: RefreshTokenFields,
  computeKeyedHash: ComputeKeyedHash,
): string {
  const payload = `${sessionId}.${tokenNumber}`;
  return `${payload}.${computeKeyedHash('refresh-token', payload)}`;
}

/** Returns undefined unless this server issued `token`. */
export function parseRefreshToken(
  token: string,
  computeKeyedHash: ComputeKeyedHash,
): RefreshTokenFields | undefined {
  const [sessionId = '', tokenNumber] = token.split('.');
  const fields = { sessionId, tokenNumber: Number(tokenNumber) };
  const actual = Buffer.from(token);
  const expected = Buffer.from(formatRefreshToken(fields, computeKeyedHash));
  return actual.length === expected.length && timingSafeEqual(actual, expected)
    ? fields
    : undefined;
}
