import { sql } from 'kysely';
import type { Migration } from 'kysely/migration';

export const soundingMigrations: Record<string, Migration> = {
  'soundings-001-create-event-balloons': {
    async up(database) {
      await sql`create table event_balloons (event_id text primary key, balloon json)`.execute(
        database,
      );
    },
  },
};
