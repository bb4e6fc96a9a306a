import { randomInt } from 'node:crypto';

import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@tornado/model/account-api';
import { MS_PER_MINUTE } from '@tornado/model/units';

import type { ServerContext } from '../context.ts';
import { getAccountDatabase } from './tables.ts';

const MAX_ATTEMPTS_PER_CODE = 5;

export function createSignInCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

/** Replaces any earlier code for the address. */
export async function saveSignInCode(
  { database, clock, computeKeyedHash }: ServerContext,
  email: string,
  code: string,
): Promise<void> {
  const row = {
    emailHash: computeKeyedHash('sign-in-email', email),
    codeHash: computeKeyedHash('sign-in-code', email, code),
    attemptCount: 0,
    expiresAt: new Date(clock.getTimeMs() + SIGN_IN_CODE_LIFETIME_MINUTES * MS_PER_MINUTE),
  };
  await getAccountDatabase(database)
    .insertInto('signInCodes')
    .values(row)
    .onConflict((conflict) => conflict.column('emailHash').doUpdateSet(row))
    .execute();
}

/** Returns whether the code is valid, and deletes it if so. Every call uses up one attempt. */
export function redeemSignInCode(
  { database, clock, computeKeyedHash }: ServerContext,
  email: string,
  code: string,
): Promise<boolean> {
  const emailHash = computeKeyedHash('sign-in-email', email);
  return getAccountDatabase(database)
    .transaction()
    .execute(async (transaction) => {
      // The update locks the row, so concurrent guesses are counted one by one.
      const row = await transaction
        .updateTable('signInCodes')
        .set((builder) => ({ attemptCount: builder('attemptCount', '+', 1) }))
        .where('emailHash', '=', emailHash)
        .where('attemptCount', '<', MAX_ATTEMPTS_PER_CODE)
        .where('expiresAt', '>', new Date(clock.getTimeMs()))
        .returning('codeHash')
        .executeTakeFirst();
      if (row?.codeHash !== computeKeyedHash('sign-in-code', email, code)) return false;

      await transaction.deleteFrom('signInCodes').where('emailHash', '=', emailHash).execute();
      return true;
    });
}

export async function deleteExpiredSignInCodes({ database, clock }: ServerContext): Promise<void> {
  await getAccountDatabase(database)
    .deleteFrom('signInCodes')
    .where('expiresAt', '<=', new Date(clock.getTimeMs()))
    .execute();
}
