import { hash } from 'node:crypto';

import type { AlertMessage, AlertWithText } from '@tornado/formats/alerts/nws-alerts';
import type { JSONColumnType } from 'kysely';

import type { Database } from '../database/connection.ts';

const MESSAGE_ID_LENGTH = 10;

type AlertTables = {
  alertMessages: {
    messageId: string;
    warningId: string;
    expiresAt: Date;
    message: JSONColumnType<AlertMessage>;
    text: string;
  };
};

/** Clients receive these ids, and the NWS's own are 69 characters that do not compress. */
export function shortenMessageId(messageId: string): string {
  return hash('sha256', messageId, 'base64url').slice(0, MESSAGE_ID_LENGTH);
}

/** Every recent NWS message. Warnings are derived from these, so arrival order does not matter. */
export class AlertStore {
  readonly #database;

  constructor(database: Database) {
    this.#database = database.$extendTables<AlertTables>();
  }

  async saveAlerts(alerts: AlertWithText[]): Promise<void> {
    if (alerts.length === 0) return;
    const rows = alerts.map(({ text, ...message }) => {
      const messageId = shortenMessageId(message.messageId);
      return {
        messageId,
        warningId: message.warningId,
        expiresAt: new Date(message.expiryTimeMs),
        message: JSON.stringify({ ...message, messageId }),
        // PostgreSQL rejects NUL in text, which would fail the other rows too.
        text: text.replaceAll('\0', ''),
      };
    });
    await this.#database
      .insertInto('alertMessages')
      .values(rows)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }

  async listMessages(): Promise<AlertMessage[]> {
    const rows = await this.#database.selectFrom('alertMessages').select('message').execute();
    return rows.map(({ message }) => message);
  }

  /** The distinct texts of the stored messages among `messageIds`, in that order. */
  async getTexts(messageIds: string[]): Promise<string[]> {
    const rows = await this.#database
      .selectFrom('alertMessages')
      .select(['messageId', 'text'])
      .where('messageId', 'in', messageIds)
      .execute();
    rows.sort(
      (first, second) => messageIds.indexOf(first.messageId) - messageIds.indexOf(second.messageId),
    );
    return [...new Set(rows.map(({ text }) => text))];
  }

  /** Deletes whole warnings only: without its cancellation, a warning would come back. */
  async deleteWarningsExpiredBefore(timeMs: number): Promise<void> {
    const expiredWarningIds = this.#database
      .selectFrom('alertMessages')
      .select('warningId')
      .groupBy('warningId')
      .having(({ fn }) => fn.max('expiresAt'), '<', new Date(timeMs));
    await this.#database
      .deleteFrom('alertMessages')
      .where('warningId', 'in', expiredWarningIds)
      .execute();
  }
}
