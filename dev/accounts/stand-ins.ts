import { hash } from 'node:crypto';
import type { AddressInfo } from 'node:net';

import cors from '@fastify/cors';
import type { Clock } from '@tornado/model/clock';
import Fastify from 'fastify';

import { registerFaults } from '../weather/faults.ts';
import { registerAppStoreApi } from './app-store-api.ts';
import { createAppStore } from './app-store.ts';
import { createCertificateAuthority } from './certificate-authority.ts';
import { GooglePlay } from './google-play.ts';
import { startMailServer, type MailMessage } from './mail-server.ts';
import { registerStorefront } from './storefront.ts';

export interface AccountStandInOptions {
  /** Defaults to a free loopback port. */
  storeAddress?: { host: string; port: number };
  onMail?: (message: MailMessage) => void;
}

/** Starts the mail server and both stores, and returns the settings that point at them. */
export async function startAccountStandIns(
  clock: Clock,
  databaseUrl: string,
  { storeAddress = { host: '127.0.0.1', port: 0 }, onMail }: AccountStandInOptions = {},
) {
  const appStore = createAppStore(await createCertificateAuthority(), clock);
  const googlePlay = new GooglePlay(clock);

  const storeServer = Fastify({ forceCloseConnections: true });
  await storeServer.register(cors);
  const storeFaults = registerFaults(storeServer);
  registerStorefront(storeServer, appStore);
  const appStoreApi = registerAppStoreApi(storeServer, appStore);
  googlePlay.registerRoutes(storeServer);
  await storeServer.listen(storeAddress);
  const storeUrl = `http://127.0.0.1:${(storeServer.server.address() as AddressInfo).port}`;
  const mail = await startMailServer(onMail);

  return {
    mail,
    appStore,
    appStoreApi,
    googlePlay,
    storeUrl,
    storeFaults,
    environment: {
      // Derived from the database's address, so that its sessions survive a restart.
      TOKEN_SECRET: hash('sha256', `token:${databaseUrl}`),
      HASH_SECRET: hash('sha256', `hash:${databaseUrl}`),
      ...mail.environment,
      ...appStore.environment,
      ...appStoreApi.getEnvironment(storeUrl),
      ...googlePlay.getEnvironment(storeUrl),
    },
    stop: async () => {
      mail.stop();
      await storeServer.close();
    },
  };
}
