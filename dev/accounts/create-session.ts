import { sessionSchema, type Session } from '@tornado/model/account-api';
import type { Tier } from '@tornado/model/tiers';

import type { AppStore } from './app-store.ts';

function getHeaders({ accessToken }: Session) {
  return { authorization: `Bearer ${accessToken}` };
}

/** Gets a session as the app does: it starts anonymously, then buys `tier` in the store. */
export async function createSession(serverUrl: string, appStore: AppStore, tier: Tier) {
  async function postJson(path: string, body: object, headers?: Record<string, string>) {
    const response = await fetch(serverUrl + path, {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...headers },
      body: JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`POST ${path} failed: ${await response.text()}`);
    return response;
  }
  async function requestSession(path: string, body: object) {
    return sessionSchema.parse(await (await postJson(path, body)).json());
  }

  let session = await requestSession('/auth/anonymous', {});
  if (tier !== 'free') {
    const receipt = await appStore.signTransaction(appStore.createTransaction(tier));
    await postJson('/purchases', { store: 'apple', receipt, intent: 'claim' }, getHeaders(session));
    session = await requestSession('/auth/token/refresh', { refreshToken: session.refreshToken });
  }
  return { ...session, headers: getHeaders(session) };
}
