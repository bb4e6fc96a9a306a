import type { Tier } from '@tornado/model/tiers';

import { createEmitter } from '../src/services/emitter';
import type { SessionEvent, SessionService, SessionState } from '../src/services/session';

/** A session with no server. Its token is unsigned, so a real server refuses it. */
export function createStandInSession(tier: Tier) {
  const { subscribe, emitEvent } = createEmitter<SessionEvent>();
  let state: SessionState = { email: null, tier, tierExpiresAt: null };

  function updateState(event: SessionEvent, changes: Partial<SessionState>) {
    state = { ...state, ...changes };
    emitEvent(event);
  }
  const endSession = async () => updateState('signOut', { email: null, tier: 'free' });
  const encodePart = (part: object) => Buffer.from(JSON.stringify(part)).toString('base64url');

  const session: SessionService = {
    subscribe,
    getState: () => state,
    loadSession: async () => undefined,
    refreshSession: async () => undefined,
    getAccessToken: async () =>
      `${encodePart({ alg: 'none' })}.${encodePart({ sub: 'test-user', tier: state.tier })}.`,
    requestSignInCode: async () => undefined,
    signIn: async (email) => updateState('signIn', { email }),
    signOut: endSession,
    deleteAccount: endSession,
  };
  return { ...session, setTier: (newTier: Tier) => updateState('update', { tier: newTier }) };
}
