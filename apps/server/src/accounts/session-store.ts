import type { Session } from '@tornado/model/account-api';

import type { ServerContext } from '../context.ts';
import { enforceDeviceLimit, transferSubscriptions } from '../purchases/ownership.ts';
import { updateUserTier } from '../purchases/user-tier.ts';
import { InvalidTokenError, type AccessClaims } from './access-control.ts';
import { formatRefreshToken, parseRefreshToken } from './refresh-token.ts';
import { getAccountDatabase, runOwnershipTransaction, type AccountDatabase } from './tables.ts';
import { selectRotationAction } from './token-rotation.ts';

interface SessionRow {
  id: string;
  userId: string;
  tokenNumber: number;
}

/** An access token outlives its session by minutes; changes to an account must not accept it. */
export async function assertSessionExists(
  database: AccountDatabase,
  { sub, sid }: AccessClaims,
): Promise<void> {
  await database
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', sid)
    .where('userId', '=', sub)
    .executeTakeFirstOrThrow(() => new InvalidTokenError());
}

export class SessionStore {
  readonly #context: ServerContext;
  readonly #database: AccountDatabase;

  constructor(context: ServerContext) {
    this.#context = context;
    this.#database = getAccountDatabase(context.database);
  }

  createAnonymousSession(): Promise<Session> {
    return this.#database.transaction().execute(async (transaction) => {
      const userId = await upsertUser(transaction, null);
      return this.#issueTokens(transaction, await this.#insertSession(transaction, userId));
    });
  }

  /** Returns undefined if the token is refused. */
  async refreshSession(refreshToken: string): Promise<Session | undefined> {
    // The session's lock is released before the user's row is updated, because ownership
    // transactions lock the two in the opposite order.
    const session = await this.#database
      .transaction()
      .execute((transaction) => this.#rotateToken(transaction, refreshToken));
    return session && this.#issueTokens(this.#database, session);
  }

  /**
   * Moves the device's session into the account of a verified address. The session continues, so
   * if the reply is lost, the device's next refresh completes the sign-in.
   */
  signIn(email: string, refreshToken = ''): Promise<Session> {
    return runOwnershipTransaction(this.#database, async (transaction) => {
      const currentSession = await this.#rotateToken(transaction, refreshToken);
      const userId = await upsertUser(transaction, email);
      const session = currentSession ?? (await this.#insertSession(transaction, userId));
      await transaction
        .updateTable('sessions')
        .set({ userId })
        .where('id', '=', session.id)
        .execute();

      const previousUser = await transaction
        .selectFrom('users')
        .select('email')
        .where('id', '=', session.userId)
        .executeTakeFirstOrThrow();
      if (previousUser.email === null) {
        await transferSubscriptions(transaction, { fromUserId: session.userId, toUserId: userId });
        await transaction.deleteFrom('users').where('id', '=', session.userId).execute();
      }
      await enforceDeviceLimit(transaction, { userId, sessionId: session.id });
      return this.#issueTokens(transaction, { ...session, userId });
    });
  }

  async deleteSession(refreshToken: string): Promise<void> {
    const token = parseRefreshToken(refreshToken, this.#context.computeKeyedHash);
    if (!token) return;
    await this.#database.deleteFrom('sessions').where('id', '=', token.sessionId).execute();
  }

  /** Ends the user's sessions and releases their subscriptions, which can then be restored. */
  deleteAccount(claims: AccessClaims): Promise<void> {
    return runOwnershipTransaction(this.#database, async (transaction) => {
      await assertSessionExists(transaction, claims);
      await transaction.deleteFrom('users').where('id', '=', claims.sub).execute();
    });
  }

  #insertSession(transaction: AccountDatabase, userId: string): Promise<SessionRow> {
    return transaction
      .insertInto('sessions')
      .values({ userId, rotatedAt: new Date(this.#context.clock.getTimeMs()) })
      .returningAll()
      .executeTakeFirstOrThrow();
  }

  async #rotateToken(
    transaction: AccountDatabase,
    refreshToken: string,
  ): Promise<SessionRow | undefined> {
    const token = parseRefreshToken(refreshToken, this.#context.computeKeyedHash);
    if (!token) return undefined;
    const session = await transaction
      .selectFrom('sessions')
      .selectAll()
      .where('id', '=', token.sessionId)
      .forUpdate()
      .executeTakeFirst();
    if (!session) return undefined;

    const timeMs = this.#context.clock.getTimeMs();
    switch (selectRotationAction(session, token.tokenNumber, timeMs)) {
      case 'rotate':
        return transaction
          .updateTable('sessions')
          .set({
            tokenNumber: session.tokenNumber + 1,
            previousTokenNumber: token.tokenNumber,
            rotatedAt: new Date(timeMs),
          })
          .where('id', '=', session.id)
          .returningAll()
          .executeTakeFirstOrThrow();
      case 'repeat':
        // Restarts the grace period, or a delayed retry could replace the token returned here.
        await transaction
          .updateTable('sessions')
          .set({ rotatedAt: new Date(timeMs) })
          .where('id', '=', session.id)
          .execute();
        return session;
      case 'refuse':
        return undefined;
      case 'revoke':
        await transaction.deleteFrom('sessions').where('id', '=', session.id).execute();
        return undefined;
    }
  }

  async #issueTokens(
    database: AccountDatabase,
    { id: sessionId, userId, tokenNumber }: SessionRow,
  ): Promise<Session> {
    const { access, clock, computeKeyedHash } = this.#context;
    const issuedAtMs = clock.getTimeMs();
    const user = await updateUserTier(database, userId, issuedAtMs);
    const { tier, tierExpiresAt } = user;
    return {
      user,
      accessToken: await access.signToken({ sub: userId, sid: sessionId, tier, tierExpiresAt }),
      refreshToken: formatRefreshToken({ sessionId, tokenNumber }, computeKeyedHash),
      issuedAtMs,
    };
  }
}

/** Returns the user's id. A null `email` always creates a user. */
async function upsertUser(transaction: AccountDatabase, email: string | null): Promise<string> {
  const { id } = await transaction
    .insertInto('users')
    .values({ email })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}
