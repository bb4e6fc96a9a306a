import { randomUUID } from 'node:crypto';

import { tileJsonSchema } from '@tornado/model/map-api';
import { createRemoteJWKSet } from 'jose';
import { FetchError } from 'ofetch';
import { z } from 'zod';

import { createMailTransport } from '../accounts/code-mailer.ts';
import { listTileOrigins } from '../map/settings.ts';
import { requestSubscriptionStatuses } from '../purchases/app-store-api.ts';
import { fetchAccessToken } from '../purchases/google-auth.ts';
import { ExpoPushClient } from '../push/expo-push-client.ts';
import type { Settings } from '../settings.ts';
import type { CheckContext, FeedCheck, Finding } from './check.ts';

/** InvalidTransactionId and TransactionIdNotFound, which Apple returns only for a valid key. */
const unknownTransactionSchema = z.object({ errorCode: z.literal([4_000_006, 4_040_010]) });

/** Skips the check unless every one of `names` is set. */
function requireSettings<Name extends keyof Settings & keyof CheckContext['settings']>(
  names: Name[],
  readFeed: (settings: CheckContext['settings'] & Pick<Settings, Name>) => Promise<Finding>,
): FeedCheck['readFeed'] {
  return async ({ settings }) => {
    const missingName = names.find((name) => settings[name] === undefined);
    if (missingName) return { summary: `${missingName} is not set`, isSkipped: true };
    return readFeed(settings as typeof settings & Pick<Settings, Name>);
  };
}

export const SERVICE_CHECKS: FeedCheck[] = [
  {
    name: 'map-tiles',
    async readFeed({ httpClient, settings }) {
      const json = await httpClient.getBytes(settings.MAP_TILEJSON_URL);
      const { tiles } = tileJsonSchema.parse(JSON.parse(json.toString()));
      const { href, origin } = new URL(tiles[0].replace(/\{[zxy]\}/g, '0'));
      if (!listTileOrigins(settings).includes(origin)) {
        throw new Error(`Browsers will block the tiles: add ${origin} to MAP_TILE_ORIGINS`);
      }
      return { summary: `tile 0/0/0: ${(await httpClient.getBytes(href)).length} bytes` };
    },
  },
  {
    name: 'push',
    async readFeed({ settings }) {
      await new ExpoPushClient(settings).getReceipts([randomUUID()]);
      return { summary: 'receipt query answered; nothing sent' };
    },
  },
  {
    name: 'mail',
    readFeed: requireSettings(['SMTP_URL'], async (settings) => {
      await createMailTransport(settings).verify();
      return { summary: 'connection accepted; nothing sent' };
    }),
  },
  {
    name: 'app-store',
    readFeed: requireSettings(
      ['APPLE_API_KEY', 'APPLE_API_KEY_ID', 'APPLE_API_ISSUER_ID'],
      async (settings) => {
        try {
          await requestSubscriptionStatuses(settings, {
            originalTransactionId: '0',
            isSandbox: false,
          });
        } catch (error) {
          const body: unknown = error instanceof FetchError && error.data;
          if (unknownTransactionSchema.safeParse(body).success) return { summary: 'key accepted' };
          throw error;
        }
        throw new Error('Expected an error for transaction 0, which does not exist');
      },
    ),
  },
  {
    name: 'google-token',
    readFeed: requireSettings(['GOOGLE_SERVICE_ACCOUNT'], async (settings) => {
      await fetchAccessToken(settings);
      return { summary: 'service account accepted' };
    }),
  },
  {
    name: 'google-keys',
    async readFeed({ settings }) {
      const keySet = createRemoteJWKSet(new URL(settings.GOOGLE_JWKS_URL));
      await keySet.reload();
      return { summary: `signing keys: ${keySet.jwks()?.keys.length}` };
    },
  },
];
