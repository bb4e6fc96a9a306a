import type { Entitlement } from '@tornado/model/tiers';

import type { Emitter } from './emitter';

/** `tier` is the one in force: Free once it has expired, or gone unconfirmed for 7 days. */
export interface SessionState extends Entitlement {
  /** Null unless signed in. */
  email: string | null;
}

/** `signOut` is also emitted when the server has ended the session. */
export type SessionEvent = 'signIn' | 'signOut' | 'update';

export interface SessionService {
  /** Reads the stored session without contacting the server. */
  loadSession(): Promise<void>;
  /** Returns the same object until the state changes. */
  getState: () => SessionState;
  subscribe: Emitter<SessionEvent>['subscribe'];
  /** Contacts the server only when there is no session or its token is stale. */
  getAccessToken(): Promise<string>;
  /** Fetches the current tier. Starts an anonymous session if there is none. */
  refreshSession(): Promise<void>;
  requestSignInCode(email: string): Promise<void>;
  signIn(email: string, code: string): Promise<void>;
  /** Works offline. */
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
}
