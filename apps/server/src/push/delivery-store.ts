import type { Polygons } from '@tornado/model/polygons';
import { getLevelRank, type Warning } from '@tornado/model/warning';
import { sql } from 'kysely';

import type { Database } from '../database/connection.ts';
import type { PushTables } from './tables.ts';

export interface Recipient {
  installKey: string;
  pushToken: string;
  timeZone: string;
  /** Those of the install's places that lie inside the warning. */
  placeNames: string[];
}

/** Records which install has been told about which level of which warning. */
export class DeliveryStore {
  readonly #database;

  constructor(database: Database) {
    this.#database = database.$extendTables<PushTables>();
  }

  /** The installs with a place inside `warning` that have not had its level or a higher one. */
  async listRecipients(warning: Warning, maxCount: number): Promise<Recipient[]> {
    const { rows } = await sql<Recipient>`
      select install_key, push_token, time_zone, array_agg(distinct name) as place_names
      from push_places join push_subscriptions using (install_key)
      where (${createContainmentCondition(warning.polygons)})
        and ${warning.event} = any(events)
        and not exists (
          select from push_deliveries
          where warning_id = ${warning.id}
            and install_key = push_places.install_key
            and level_rank >= ${getLevelRank(warning)}
        )
      group by install_key, push_token, time_zone
      limit ${maxCount}
    `.execute(this.#database);
    return rows;
  }

  /**
   * Records deliveries before they are sent, so that no restart can repeat them. Returns those of
   * `recipients` that no other process has claimed.
   */
  async claimRecipients(
    warning: Warning,
    recipients: Recipient[],
    nowMs: number,
  ): Promise<Recipient[]> {
    const delivery = {
      warningId: warning.id,
      levelRank: getLevelRank(warning),
      sentAt: new Date(nowMs),
    };
    const claims = await this.#database
      .insertInto('pushDeliveries')
      .values(
        recipients.map(({ installKey, pushToken }) => ({ ...delivery, installKey, pushToken })),
      )
      .onConflict((conflict) => conflict.doNothing())
      .returning('installKey')
      .execute();
    const claimedKeys = new Set(claims.map(({ installKey }) => installKey));
    return recipients.filter(({ installKey }) => claimedKeys.has(installKey));
  }

  /** Makes deliveries that were not accepted eligible again. */
  async releaseClaims(warning: Warning, recipients: Recipient[]): Promise<void> {
    if (recipients.length === 0) return;
    await this.#database
      .deleteFrom('pushDeliveries')
      .where('warningId', '=', warning.id)
      .where('levelRank', '=', getLevelRank(warning))
      .where(
        'installKey',
        'in',
        recipients.map(({ installKey }) => installKey),
      )
      .execute();
  }

  async saveTickets(warning: Warning, ticketIdsByInstallKey: Map<string, string>): Promise<void> {
    const installKeys = [...ticketIdsByInstallKey.keys()];
    const ticketIds = [...ticketIdsByInstallKey.values()];
    await sql`
      update push_deliveries set ticket_id = ticket.id
      from unnest(${installKeys}::text[], ${ticketIds}::text[]) as ticket (install_key, id)
      where warning_id = ${warning.id}
        and level_rank = ${getLevelRank(warning)}
        and push_deliveries.install_key = ticket.install_key
    `.execute(this.#database);
  }

  listTicketsSentBefore(timeMs: number) {
    return this.#database
      .selectFrom('pushDeliveries')
      .select(['ticketId', 'pushToken'])
      .where('ticketId', 'is not', null)
      .where('sentAt', '<=', new Date(timeMs))
      .$narrowType<{ ticketId: string }>()
      .execute();
  }

  async clearTickets(ticketIds: string[]): Promise<void> {
    if (ticketIds.length === 0) return;
    await this.#database
      .updateTable('pushDeliveries')
      .set({ ticketId: null })
      .where('ticketId', 'in', ticketIds)
      .execute();
  }

  async deleteDeliveriesSentBefore(timeMs: number, keptWarningIds: string[]): Promise<void> {
    await sql`
      delete from push_deliveries
      where sent_at < ${new Date(timeMs)} and warning_id <> all(${keptWarningIds}::text[])
    `.execute(this.#database);
  }
}

/** PostgreSQL's polygon type is a single ring, so holes are excluded one by one. */
function createContainmentCondition(polygons: Polygons) {
  const conditions = polygons.map((rings) => {
    const ringConditions = rings.map((ring) => sql`position <@ ${ring.join()}::polygon`);
    return sql`(${sql.join(ringConditions, sql` and not `)})`;
  });
  return sql.join(conditions, sql` or `);
}
