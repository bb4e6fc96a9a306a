import { createPrivateKey, X509Certificate } from 'node:crypto';

import { z } from 'zod';

const APPLICATION_ID = 'com.tornadoradar.weather';

const httpUrlSchema = z.url({ protocol: /^https?$/ });
const listSchema = z.string().transform((list) => list.split(',').map((item) => item.trim()));

/** Reports `message` when `parse` throws. The exception is dropped: it may quote a secret. */
function createParsingSchema<Value>(parse: (text: string) => Value, message: string) {
  return z.string().transform((text, context) => {
    try {
      return parse(text);
    } catch {
      context.addIssue(message);
      return z.NEVER;
    }
  });
}

const certificateSchema = createParsingSchema(
  (base64) => new X509Certificate(Buffer.from(base64, 'base64')).raw,
  'Expected a base64-encoded certificate',
);

const privateKeySchema = createParsingSchema(createPrivateKey, 'Expected a PEM private key');

const serviceAccountSchema = createParsingSchema<unknown>(JSON.parse, 'Expected JSON').pipe(
  z.object({
    client_email: z.email(),
    private_key: privateKeySchema,
    token_uri: httpUrlSchema,
  }),
);

export const purchaseSettings = {
  APPLE_BUNDLE_ID: z.string().default(APPLICATION_ID),
  APPLE_APP_ID: z.coerce.number().int().positive(),
  APPLE_ROOT_CERTIFICATES: listSchema.pipe(z.array(certificateSchema)),
  APPLE_ENVIRONMENTS: listSchema
    .pipe(
      z.array(
        z.enum(
          ['Production', 'Sandbox'],
          'Expected Production or Sandbox; Xcode and LocalTesting skip the signature check',
        ),
      ),
    )
    .prefault('Production,Sandbox'),
  /** Asks Apple whether its signing certificates are revoked. Signatures are checked regardless. */
  APPLE_ONLINE_CHECKS: z.stringbool().default(true),
  /** The content of the In-App Purchase key file from App Store Connect, and its identifiers. */
  APPLE_API_KEY: privateKeySchema.refine(
    (key) => key.asymmetricKeyDetails?.namedCurve === 'prime256v1',
    'Expected a P-256 key',
  ),
  APPLE_API_KEY_ID: z.string().min(1),
  APPLE_API_ISSUER_ID: z.string().min(1),
  APPLE_API_URL: httpUrlSchema.default('https://api.storekit.apple.com'),
  APPLE_SANDBOX_API_URL: httpUrlSchema.default('https://api.storekit-sandbox.apple.com'),
  GOOGLE_PACKAGE_NAME: z.string().default(APPLICATION_ID),
  /** The content of the service account's key file. */
  GOOGLE_SERVICE_ACCOUNT: serviceAccountSchema,
  /** The audience and the service account of the Pub/Sub push subscription. */
  GOOGLE_PUSH_AUDIENCE: z.string().min(1),
  GOOGLE_PUSH_EMAIL: z.email(),
  GOOGLE_PLAY_API_URL: httpUrlSchema.default('https://androidpublisher.googleapis.com'),
  GOOGLE_JWKS_URL: httpUrlSchema.default('https://www.googleapis.com/oauth2/v3/certs'),
};
