import 'reflect-metadata';

import type { webcrypto } from 'node:crypto';

import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { SignJWT } from 'jose';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
/** Apple's verifier requires these extensions on the intermediate and the leaf. */
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const LEAF_OID = '1.2.840.113635.100.6.11.1';
const DER_NULL = Uint8Array.of(5, 0);

interface Identity {
  name: string;
  keys: webcrypto.CryptoKeyPair;
}

async function createIdentity(role: string): Promise<Identity> {
  const keys = await crypto.subtle.generateKey(ALGORITHM, false, ['sign', 'verify']);
  return { name: `CN=Stand-in store ${role}`, keys };
}

async function issueCertificate(subject: Identity, issuer: Identity, extensions: Extension[]) {
  const certificate = await X509CertificateGenerator.create({
    subject: subject.name,
    issuer: issuer.name,
    publicKey: subject.keys.publicKey,
    signingKey: issuer.keys.privateKey,
    signingAlgorithm: ALGORITHM,
    // Validity is judged at the receipt's date, which a replay sets to any day in the archive.
    notBefore: new Date('1980-01-01'),
    notAfter: new Date('2049-01-01'),
    extensions,
  });
  return certificate.toString('base64');
}

export type CertificateAuthority = Awaited<ReturnType<typeof createCertificateAuthority>>;

/** A throw-away certificate chain in the shape of Apple's. Its keys exist only in memory. */
export async function createCertificateAuthority() {
  const root = await createIdentity('root');
  const intermediate = await createIdentity('intermediate');
  const leaf = await createIdentity('leaf');
  const authorityExtension = new BasicConstraintsExtension(true, undefined, true);

  const rootCertificate = await issueCertificate(root, root, [authorityExtension]);
  const chain = [
    await issueCertificate(leaf, intermediate, [new Extension(LEAF_OID, false, DER_NULL)]),
    await issueCertificate(intermediate, root, [
      authorityExtension,
      new Extension(INTERMEDIATE_OID, false, DER_NULL),
    ]),
    rootCertificate,
  ];

  return {
    rootCertificate,
    signPayload: (payload: object) =>
      new SignJWT({ ...payload })
        .setProtectedHeader({ alg: 'ES256', x5c: chain })
        .sign(leaf.keys.privateKey),
  };
}
