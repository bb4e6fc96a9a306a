import { compactDecrypt, CompactEncrypt } from 'jose';

import type { ComputeKeyedHash } from '../keyed-hash.ts';

function deriveKey(computeKeyedHash: ComputeKeyedHash): Uint8Array {
  return Buffer.from(computeKeyedHash('store-reference-key'), 'base64url');
}

/** Whoever has a Google purchase token can restore its subscription, so it is stored encrypted. */
export function encryptReference(
  reference: string,
  computeKeyedHash: ComputeKeyedHash,
): Promise<string> {
  return new CompactEncrypt(Buffer.from(reference))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(deriveKey(computeKeyedHash));
}

export async function decryptReference(
  encryptedReference: string,
  computeKeyedHash: ComputeKeyedHash,
): Promise<string> {
  const { plaintext } = await compactDecrypt(encryptedReference, deriveKey(computeKeyedHash));
  return new TextDecoder().decode(plaintext);
}
