import { sql } from 'kysely';
import type { Migration } from 'kysely/migration';

export const warningMigrations: Record<string, Migration> = {
  'warnings-001-create-alert-messages': {
    async up(database) {
      await sql`
        create table alert_messages (
          message_id text primary key,
          warning_id text not null,
          expires_at timestamptz not null,
          message json not null,
          text text not null
        );
      `.execute(database);
    },
  },
};
