import { emailSchema, sessionSchema, type Session } from '@tornado/model/account-api';
import type { Clock } from '@tornado/model/clock';
import { z } from 'zod';

import { ApiError, type ApiClient } from './api-client';
import { hasFreshAccessToken } from './cached-session';
import type { SecureStorage } from './secure-storage';
import type { SessionService } from './session';
import { createSessionCache } from './session-cache';

/** Also registers itself as the token provider of `api`. */
export function createServerSession(
  api: ApiClient,
  secureStorage: SecureStorage,
  deviceClock: Clock,
): SessionService {
  const cache = createSessionCache(secureStorage, deviceClock);
  let lastOperation: Promise<unknown> = Promise.resolve();
  let pendingRefresh: Promise<Session> | undefined;

  /** Runs operations in order, so that a late refresh cannot undo a sign-in or a sign-out. */
  function runExclusively<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => undefined);
    return result;
  }

  function postJson<Value>(path: string, schema: z.ZodType<Value>, body?: object) {
    return api.requestJson(path, schema, { method: 'POST', body, isAnonymous: true });
  }

  async function requestSession(path: string, body?: object): Promise<Session> {
    const session = await postJson(path, sessionSchema, body);
    await cache.setSession(session);
    return session;
  }

  async function rotateSession(refreshToken: string): Promise<Session> {
    const session = await postJson('/auth/token/refresh', sessionSchema, { refreshToken });
    try {
      await cache.setSession(session);
    } catch {
      // Storage still holds `refreshToken`, which is valid only while its successor is unused.
      await cache.setSession({ ...session, refreshToken }).catch(() => undefined);
    }
    return session;
  }

  async function renewSession(): Promise<Session> {
    const session = await cache.getSession();
    if (session) {
      // Stores the age first, so that it keeps growing while the server is unreachable.
      await cache.persistSession().catch(() => undefined);
      try {
        return await rotateSession(session.refreshToken);
      } catch (error) {
        // Only this code ends a session. A captive portal's 401 or a server fault must not.
        if (!(error instanceof ApiError && error.code === 'invalid-refresh-token')) throw error;
        await cache.setSession(null);
      }
    }
    return requestSession('/auth/anonymous');
  }

  /** Concurrent callers share one refresh. */
  async function refreshAccessToken(): Promise<string> {
    pendingRefresh ??= runExclusively(renewSession).finally(() => {
      pendingRefresh = undefined;
    });
    return (await pendingRefresh).accessToken;
  }

  async function getAccessToken(): Promise<string> {
    const session = await cache.getSession();
    return session && hasFreshAccessToken(session) ? session.accessToken : refreshAccessToken();
  }

  api.setTokenProvider({
    // A Free token unlocks nothing, so a Free user's requests neither carry nor wait for one.
    async getAccessToken() {
      const session = await cache.getSession().catch(() => null);
      return session && session.user.tier !== 'free' ? getAccessToken() : undefined;
    },
    refreshAccessToken,
  });

  return {
    getState: cache.getState,
    subscribe: cache.subscribe,
    getAccessToken,
    async loadSession() {
      await cache.getSession();
    },
    async refreshSession() {
      // Never joins a pending refresh, which may have started before a purchase was recorded.
      await runExclusively(renewSession);
    },
    requestSignInCode: (email) => postJson('/auth/otp/request', z.void(), { email }),
    signIn: (email, code) =>
      runExclusively(async () => {
        const refreshToken = (await cache.getSession())?.refreshToken;
        try {
          await requestSession('/auth/otp/verify', { email, code, refreshToken });
        } catch (error) {
          if (!(error instanceof ApiError && error.code === 'invalid-code')) throw error;
          // An earlier attempt whose reply was lost may have used the code and moved the session.
          const session = await renewSession().catch(() => undefined);
          if (session?.user.email !== emailSchema.parse(email)) throw error;
        }
      }),
    signOut: () =>
      runExclusively(async () => {
        const refreshToken = (await cache.getSession())?.refreshToken;
        await cache.setSession(null);
        // If this fails, nobody holds the session's token any more and the server expires it.
        postJson('/auth/sign-out', z.void(), { refreshToken }).catch(() => undefined);
      }),
    async deleteAccount() {
      // Opts out of the retry after a 401, which would delete a new anonymous user instead.
      const headers = { authorization: `Bearer ${await refreshAccessToken()}` };
      if (!cache.getState().email)
        throw new Error('The session ended before the account was deleted');
      await runExclusively(async () => {
        await api.requestJson('/account', z.void(), {
          method: 'DELETE',
          headers,
          isAnonymous: true,
        });
        await cache.setSession(null);
      });
    },
  };
}
