import { sql } from 'kysely';
import type { Migration } from 'kysely/migration';

export const pushMigrations: Record<string, Migration> = {
  'push-001-create-subscriptions': {
    async up(database) {
      // Deliveries have no foreign key, so that unsubscribing and subscribing again repeats none.
      await sql`
        create table push_subscriptions (
          install_key text primary key,
          push_token text not null unique,
          time_zone text not null,
          events text[] not null
        );
        create table push_places (
          install_key text not null references push_subscriptions on delete cascade,
          name text not null,
          position point not null
        );
        create index on push_places (install_key);
        create index on push_places using gist (position);
        create table push_deliveries (
          warning_id text not null,
          install_key text not null,
          level_rank smallint not null,
          sent_at timestamptz not null,
          push_token text not null,
          ticket_id text,
          primary key (warning_id, install_key, level_rank)
        );
        create index on push_deliveries (ticket_id) where ticket_id is not null;
      `.execute(database);
    },
  },
};
