import { randomUUID } from 'node:crypto';

import { startBackend } from '@tornado/dev/backend';
import { createClockStartingAt } from '@tornado/dev/clock';
import type { Session } from '@tornado/model/account-api';
import { ofetch } from 'ofetch';
import pg from 'pg';

export type AccountBackend = Awaited<ReturnType<typeof startAccountBackend>>;

export const createEmail = () => `${randomUUID()}@example.com`;

export async function postJson(url: string, body: object, headers = {}) {
  const response = await ofetch.raw(url, {
    method: 'POST',
    body,
    headers,
    ignoreResponseError: true,
  });
  return { status: response.status, body: response._data, headers: response.headers };
}

/** A backend with an adjustable clock, a captured log, and clients that act as devices. */
export async function startAccountBackend(environment = {}) {
  const clock = createClockStartingAt(Date.parse('2026-05-12T22:00Z'));
  const logLines: string[] = [];
  const backend = await startBackend({
    clock,
    environment: { LOG_LEVEL: 'debug', WORKER_THREADS: '1', SERVER_ROLE: 'api', ...environment },
    logDestination: { write: (line) => logLines.push(line) },
  });
  const post = (path: string, body: object, headers?: object) =>
    postJson(backend.url + path, body, headers);

  async function requestCode(email: string) {
    await post('/auth/otp/request', { email });
    return backend.accounts.mail.getLatestCode(email);
  }

  /** Starts anonymously, then signs in if `email` is given. */
  async function createDevice(email?: string) {
    const device = {
      session: (await post('/auth/anonymous', {})).body as Session,
      getHeaders: () => ({ authorization: `Bearer ${device.session.accessToken}` }),
      async signIn(address: string) {
        const { refreshToken } = device.session;
        const code = await requestCode(address);
        device.session = (
          await post('/auth/otp/verify', { email: address, code, refreshToken })
        ).body;
      },
      async refreshSession() {
        const response = await post('/auth/token/refresh', {
          refreshToken: device.session.refreshToken,
        });
        if (response.status === 200) device.session = response.body;
        return response;
      },
      fetchTier: async () => (await device.refreshSession()).body.user.tier,
      submitReceipt: (store: string, receipt: string, intent = 'claim') =>
        post('/purchases', { store, receipt, intent }, device.getHeaders()),
      submitTransaction: async (transaction: object, intent?: string) =>
        device.submitReceipt(
          'apple',
          await backend.accounts.appStore.signTransaction(transaction),
          intent,
        ),
      deleteAccount: () =>
        fetch(`${backend.url}/account`, { method: 'DELETE', headers: device.getHeaders() }),
    };
    if (email) await device.signIn(email);
    return device;
  }

  async function queryRows(query: string, values?: unknown[]) {
    const client = new pg.Client(backend.environment.DATABASE_URL);
    await client.connect();
    try {
      return (await client.query(query, values)).rows;
    } finally {
      await client.end();
    }
  }

  return { ...backend, clock, logLines, post, requestCode, createDevice, queryRows };
}
