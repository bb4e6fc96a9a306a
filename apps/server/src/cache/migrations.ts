import { sql } from 'kysely';
import type { Migration } from 'kysely/migration';

export const cacheMigrations: Record<string, Migration> = {
  'cache-001-create-entries': {
    async up(database) {
      // Unlogged, because every row can be rebuilt. External storage, because the values are
      // already compressed.
      await sql`
        create unlogged table cache_entries (
          key text primary key,
          value bytea not null,
          last_used_at timestamptz not null default now()
        );
        alter table cache_entries alter column value set storage external;
      `.execute(database);
    },
  },
};
