import { sql } from 'kysely';
import type { Migration } from 'kysely/migration';

export const purchaseMigrations: Record<string, Migration> = {
  'purchases-001-create-tables': {
    async up(database) {
      await sql`
        create table subscriptions (
          id text primary key,
          tier tier not null,
          period_started_at timestamptz not null,
          reported_at timestamptz not null,
          expires_at timestamptz not null,
          grace_expires_at timestamptz,
          is_revoked boolean not null,
          is_replaced boolean not null,
          is_sandbox boolean not null
        );
        create table subscription_holders (
          subscription_id text not null references subscriptions on delete cascade,
          user_id uuid not null references users on delete cascade,
          primary key (subscription_id, user_id)
        );
        create index on subscription_holders (user_id);
      `.execute(database);
    },
  },
  'purchases-002-create-checks': {
    async up(database) {
      await sql`
        create table subscription_checks (
          subscription_id text primary key references subscriptions on delete cascade,
          store text not null,
          encrypted_reference text not null,
          checked_at timestamptz not null
        );
      `.execute(database);
    },
  },
};
