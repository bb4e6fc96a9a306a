import type { Session } from '@tornado/model/account-api';
import type { Clock } from '@tornado/model/clock';
import { shallow } from 'zustand/shallow';

import {
  advanceSessionAge,
  getCachedTier,
  parseCachedSession,
  type CachedSession,
} from './cached-session';
import { createEmitter } from './emitter';
import type { SecureStorage } from './secure-storage';
import type { SessionEvent, SessionState } from './session';

const STORAGE_KEY = 'session';

function toSessionState(session: CachedSession | null): SessionState {
  if (!session) return { email: null, tier: 'free', tierExpiresAt: null };
  const { email, tierExpiresAt } = session.user;
  const tier = getCachedTier(session);
  return { email, tier, tierExpiresAt: tier === 'free' ? null : tierExpiresAt };
}

/** Keeps the session in memory and in secure storage, and tells listeners when its state changes. */
export function createSessionCache(secureStorage: SecureStorage, deviceClock: Clock) {
  const { subscribe, emitEvent } = createEmitter<SessionEvent>();
  /** Undefined until storage has been read. */
  let session: CachedSession | null | undefined;
  let state = toSessionState(null);

  function updateState(event: SessionEvent) {
    const newState = toSessionState(session ?? null);
    if (shallow(newState, state)) return;
    state = newState;
    emitEvent(event);
  }

  /** Rejects if storage is unreadable, so that a locked keychain is never taken for an empty one. */
  async function getSession(): Promise<CachedSession | null> {
    if (session === undefined) {
      const storedSession = parseCachedSession(await secureStorage.getItem(STORAGE_KEY));
      session ??= storedSession;
    }
    session &&= advanceSessionAge(session, deviceClock.getTimeMs());
    updateState('update');
    return session;
  }

  async function persistSession(): Promise<void> {
    await secureStorage.setItem(STORAGE_KEY, JSON.stringify(await getSession()));
  }

  async function setSession(newSession: Session | null): Promise<void> {
    const email = newSession?.user.email ?? null;
    session = newSession && { ...newSession, ageMs: 0, deviceTimeMs: deviceClock.getTimeMs() };
    if (email === state.email) updateState('update');
    else updateState(email ? 'signIn' : 'signOut');
    await persistSession();
  }

  return { getState: () => state, subscribe, getSession, setSession, persistSession };
}
