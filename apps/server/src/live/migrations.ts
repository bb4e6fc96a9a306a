import { sql } from 'kysely';
import type { Migration } from 'kysely/migration';

export const liveMigrations: Record<string, Migration> = {
  'live-001-create-tables': {
    async up(database) {
      // Unlogged, because viewers renew their watches and the bucket still has the chunks.
      await sql`
        create unlogged table live_sites (
          site_id text primary key,
          watched_until timestamptz not null,
          follower_id uuid,
          followed_until timestamptz not null default '-infinity'
        );
        create unlogged table live_volumes (
          id uuid primary key default gen_random_uuid(),
          site_id text not null,
          scan_id text not null,
          volume_number integer not null,
          last_chunk_number integer not null default 0,
          status text not null default 'scanning',
          has_gap boolean not null default false,
          updated_at timestamptz not null,
          unique (site_id, scan_id)
        );
        create unlogged table live_chunks (
          volume_id uuid not null references live_volumes on delete cascade,
          chunk_number integer not null,
          records bytea not null,
          primary key (volume_id, chunk_number)
        );
        alter table live_chunks alter column records set storage external;
      `.execute(database);
    },
  },
  'live-002-unthrottle-vacuum': {
    async up(database) {
      // With every radar watched, megabytes of values are deleted each second.
      await sql`alter table live_chunks set (toast.autovacuum_vacuum_cost_delay = 0)`.execute(
        database,
      );
    },
  },
};
