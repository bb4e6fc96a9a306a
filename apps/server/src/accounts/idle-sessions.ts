import { MS_PER_DAY } from '@tornado/model/units';
import { sql } from 'kysely';

import type { ServerContext } from '../context.ts';
import { getAccountDatabase, type AccountDatabase } from './tables.ts';

/** Spans the gap between two storm seasons. */
const SESSION_IDLE_LIFETIME_MS = 400 * MS_PER_DAY;

export async function deleteIdleSessions(context: ServerContext): Promise<void> {
  const database = getAccountDatabase(context.database);
  const cutoff = new Date(context.clock.getTimeMs() - SESSION_IDLE_LIFETIME_MS);
  await database.deleteFrom('sessions').where('rotatedAt', '<', cutoff).execute();
  await deleteExcessAnonymousSessions(database, context.settings.MAX_ANONYMOUS_SESSIONS);
  await database
    .deleteFrom('users')
    .where('email', 'is', null)
    .where((builder) =>
      builder.not(
        builder.exists(
          builder.selectFrom('sessions').select('id').whereRef('userId', '=', 'users.id'),
        ),
      ),
    )
    .execute();
}

/** These hold no address and no purchase, so the app loses nothing when it starts another. */
async function deleteExcessAnonymousSessions(
  database: AccountDatabase,
  maxCount: number,
): Promise<void> {
  await sql`
    delete from sessions where id in (
      select sessions.id from sessions join users on users.id = sessions.user_id
      where email is null
        and not exists (select from subscription_holders where user_id = users.id)
      order by rotated_at desc
      offset ${maxCount}
    )
  `.execute(database);
}
