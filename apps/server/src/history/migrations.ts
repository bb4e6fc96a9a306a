import { sql } from 'kysely';
import type { Migration } from 'kysely/migration';

export const historyMigrations: Record<string, Migration> = {
  'history-001-create-tables': {
    async up(database) {
      await sql`
        create table history_sources (
          name text primary key,
          version text not null,
          gzipped_items bytea not null
        );
        create table history_catalogue (
          revision text primary key,
          tables text not null
        );
        create table history_events (
          id text primary key,
          event json not null,
          survey json
        );
        create table history_event_checks (
          event_id text primary key,
          has_scans boolean not null,
          warning_timeline json
        );
      `.execute(database);
    },
  },
  // Its events lack the hurricanes' times and the derechos' gusts. Start-up imports a new one.
  'history-002-clear-catalogue': {
    async up(database) {
      await sql`delete from history_catalogue`.execute(database);
    },
  },
};
