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
  'cache-002-add-partition': {
    async up(database) {
      await sql`
        alter table cache_entries add column partition text not null default 'archive'
      `.execute(database);
    },
  },
  'cache-003-unthrottle-vacuum': {
    async up(database) {
      // With every radar watched, megabytes of values are deleted each second.
      await sql`alter table cache_entries set (toast.autovacuum_vacuum_cost_delay = 0)`.execute(
        database,
      );
    },
  },
};
