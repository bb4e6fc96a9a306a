import { sql } from 'kysely';
import type { Migration } from 'kysely/migration';

export const shareMigrations: Record<string, Migration> = {
  'shares-001-create-shares': {
    async up(database) {
      // A share has no creation time, which could be matched with a session's.
      await sql`
        create table shares (
          id uuid primary key,
          install_key text not null,
          title text not null,
          site_id text not null,
          sweep_time timestamptz not null,
          has_video boolean not null,
          size_bytes integer not null
        );
        create index on shares (install_key);
        create table deleted_shares (
          id uuid primary key,
          expires_at timestamptz not null
        );
      `.execute(database);
    },
  },
};
