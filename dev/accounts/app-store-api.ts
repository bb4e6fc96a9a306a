import { generateKeyPairSync } from 'node:crypto';

import type { FastifyInstance } from 'fastify';
import { jwtVerify } from 'jose';

import type { AppleTransaction, AppStore } from './app-store.ts';

const ISSUER_ID = 'stand-in-issuer';
const TRANSACTION_NOT_FOUND = { errorCode: 4040010, errorMessage: 'Transaction id not found.' };

const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

/** Serves Get All Subscription Statuses of the App Store Server API, for both environments. */
export function registerAppStoreApi(app: FastifyInstance, appStore: AppStore) {
  const latestTransactions = new Map<string, AppleTransaction>();

  app.get<{ Params: { environment: string; transactionId: string } }>(
    '/:environment/inApps/v1/subscriptions/:transactionId',
    async ({ headers, params: { environment, transactionId } }, reply) => {
      await jwtVerify(headers.authorization?.replace('Bearer ', '') ?? '', publicKey, {
        issuer: ISSUER_ID,
        audience: 'appstoreconnect-v1',
      });
      const transaction = latestTransactions.get(transactionId);
      if (transaction?.environment !== environment)
        return reply.code(404).send(TRANSACTION_NOT_FOUND);

      const lastTransaction = {
        originalTransactionId: transaction.originalTransactionId,
        signedTransactionInfo: await appStore.signTransaction(transaction),
      };
      return { data: [{ lastTransactions: [lastTransaction] }] };
    },
  );

  return {
    getEnvironment: (url: string) => ({
      APPLE_API_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
      APPLE_API_KEY_ID: 'stand-in-key',
      APPLE_API_ISSUER_ID: ISSUER_ID,
      APPLE_API_URL: `${url}/Production`,
      APPLE_SANDBOX_API_URL: `${url}/Sandbox`,
    }),
    /** Renews or refunds a subscription without a notification. The API knows no others. */
    setLatestTransaction(transaction: AppleTransaction): void {
      latestTransactions.set(transaction.originalTransactionId, transaction);
    },
  };
}
