import { createHmac } from 'node:crypto';

/** Returns a base64url HMAC. One value hashed for two purposes gives unrelated results. */
export type ComputeKeyedHash = (purpose: string, ...values: string[]) => string;

export function createKeyedHasher(secret: string): ComputeKeyedHash {
  return (...parts) =>
    createHmac('sha256', secret).update(JSON.stringify(parts)).digest('base64url');
}
