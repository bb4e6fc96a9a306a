import { sql } from 'kysely';
import type { Migration } from 'kysely/migration';

export const feedMigrations: Record<string, Migration> = {
  'feeds-001-create-states': {
    async up(database) {
      await sql`
        create table feed_states (
          name text primary key,
          next_poll_at timestamptz not null,
          last_success_at timestamptz,
          has_error boolean not null default false,
          value json
        );
      `.execute(database);
    },
  },
};
