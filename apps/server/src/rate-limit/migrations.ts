import { sql } from 'kysely';
import type { Migration } from 'kysely/migration';

export const rateLimitMigrations: Record<string, Migration> = {
  'rate-limit-001-create-counters': {
    async up(database) {
      // Unlogged, because a database crash that resets the counters is harmless.
      await sql`
        create unlogged table rate_limit_counters (
          key text primary key,
          request_count integer not null,
          expires_at timestamptz not null
        );
      `.execute(database);
    },
  },
};
