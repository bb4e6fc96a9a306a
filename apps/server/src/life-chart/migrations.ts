import { sql } from 'kysely';
import type { Migration } from 'kysely/migration';

export const lifeChartMigrations: Record<string, Migration> = {
  'life-chart-001-create-tables': {
    async up(database) {
      await sql`
        create table life_charts (
          event_id text primary key,
          warning_periods json,
          has_error boolean not null default false
        );
        create table life_chart_volumes (
          scan_key text primary key,
          passes json not null
        );
      `.execute(database);
    },
  },
};
