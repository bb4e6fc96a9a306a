import { sql } from 'kysely';
import type { Migration } from 'kysely/migration';

export const diagnosticMigrations: Record<string, Migration> = {
  'diagnostics-001-create-events': {
    async up(database) {
      // Only the day is kept: an exact time could be matched with a session's last refresh.
      await sql`
        create table diagnostic_events (
          install_key text not null,
          received_on date not null,
          app_version text not null,
          platform text not null,
          kind text not null,
          detail text not null
        );
        create index on diagnostic_events (received_on);
      `.execute(database);
    },
  },
  'diagnostics-002-create-days': {
    async up(database) {
      await sql`
        create table diagnostic_days (received_on date primary key, size_bytes bigint not null)
      `.execute(database);
    },
  },
};
