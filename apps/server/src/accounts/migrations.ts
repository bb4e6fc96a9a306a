import { sql } from 'kysely';
import type { Migration } from 'kysely/migration';

export const accountMigrations: Record<string, Migration> = {
  'accounts-001-create-tables': {
    async up(database) {
      // Users have no creation time, which would match that of an install's first diagnostic.
      await sql`
        create type tier as enum ('free', 'plus', 'pro', 'ultra');
        create table users (
          id uuid primary key default gen_random_uuid(),
          email text unique,
          tier tier not null default 'free',
          tier_expires_at timestamptz
        );
        create table sessions (
          id uuid primary key default gen_random_uuid(),
          user_id uuid not null references users on delete cascade,
          token_number integer not null default 1,
          previous_token_number integer,
          rotated_at timestamptz not null
        );
        create index on sessions (user_id);
        create table sign_in_codes (
          email_hash text primary key,
          code_hash text not null,
          attempt_count integer not null,
          expires_at timestamptz not null
        );
      `.execute(database);
    },
  },
};
