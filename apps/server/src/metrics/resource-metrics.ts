import { statfs } from 'node:fs/promises';

import { sql, type RawBuilder } from 'kysely';

import type { ServerContext } from '../context.ts';

/** The resources that all features share: threads, memory, the database and the disk. */
export function addResourceMetrics(context: ServerContext): void {
  const { metrics, database, jobQueue, settings, workerPool, responseCache } = context;

  async function queryValues(query: RawBuilder<{ label: string; value: string }>) {
    const { rows } = await query.execute(database);
    return Object.fromEntries(rows.map(({ label, value }) => [label, Number(value)]));
  }

  metrics.addGauge({
    name: 'tornado_waiting_worker_tasks',
    help: 'CPU-bound tasks that wait for a thread',
    labelName: 'priority',
    readValues: () => workerPool.countWaitingTasksByLevel(),
  });
  metrics.addGauge({
    name: 'tornado_response_cache_memory_bytes',
    help: 'Response bodies in memory, which CACHE_MEMORY_MB limits',
    readValue: () => responseCache.memoryBytes + context.archiveStorage.responseCache.memoryBytes,
  });
  metrics.addGauge({
    name: 'tornado_database_up',
    help: '1 when PostgreSQL answers',
    readValue: () =>
      sql`select 1`.execute(database).then(
        () => 1,
        () => 0,
      ),
  });
  metrics.addGauge({
    name: 'tornado_table_bytes',
    help: 'Disk space of each table with its indexes; those of pg-boss count as one',
    labelName: 'table',
    readValues: () =>
      queryValues(
        sql`
        select case when schemaname = 'pgboss' then schemaname else relname end as label,
          sum(pg_total_relation_size(relid)) as value
        from pg_stat_user_tables group by label
      `,
      ),
  });
  metrics.addGauge({
    name: 'tornado_queued_jobs',
    help: 'Background jobs that wait for a process',
    labelName: 'queue',
    readValues: async () =>
      Object.fromEntries(
        (await jobQueue.getQueues()).map(({ name, queuedCount }) => [name, queuedCount]),
      ),
  });
  metrics.addGauge({
    name: 'tornado_share_media_bytes',
    help: 'Size of all shares, which SHARE_TOTAL_MB limits',
    readValue: async () => {
      const query = sql<{ sum: string | null }>`select sum(size_bytes) from shares`;
      return Number((await query.execute(database)).rows[0]?.sum ?? 0);
    },
  });
  metrics.addGauge({
    name: 'tornado_share_disk_free_bytes',
    help: 'Free space on the file system of SHARE_MEDIA_DIRECTORY',
    readValue: async () => {
      const { bavail, bsize } = await statfs(settings.SHARE_MEDIA_DIRECTORY);
      return bavail * bsize;
    },
  });
}
