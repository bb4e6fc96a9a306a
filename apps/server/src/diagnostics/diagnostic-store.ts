import {
  DIAGNOSTIC_RETENTION_DAYS,
  redactErrorDetail,
  type DiagnosticBatch,
} from '@tornado/model/diagnostics';
import { BYTES_PER_MB, MS_PER_DAY } from '@tornado/model/units';

import type { ServerContext } from '../context.ts';

/** Approximates a row's other columns, its header and its index entry. */
const ROW_OVERHEAD_BYTES = 150;

type DiagnosticTables = {
  diagnosticDays: { receivedOn: string; sizeBytes: number };
  diagnosticEvents: {
    installKey: string;
    receivedOn: string;
    appVersion: string;
    platform: string;
    kind: string;
    detail: string;
  };
};

function formatUtcDate(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** Discards the batch once the day's events exceed DIAGNOSTICS_MB_PER_DAY. */
export async function saveDiagnostics(
  { database, clock, settings }: ServerContext,
  installKey: string,
  { appVersion, platform, events }: DiagnosticBatch,
): Promise<void> {
  const receivedOn = formatUtcDate(clock.getTimeMs());
  const rows = events.map(({ kind, detail }) => ({
    installKey,
    receivedOn,
    appVersion,
    platform,
    kind,
    detail: redactErrorDetail(detail),
  }));
  const sizeBytes = rows.reduce(
    (sum, { detail }) => sum + Buffer.byteLength(detail) + ROW_OVERHEAD_BYTES,
    0,
  );

  const tables = database.$extendTables<DiagnosticTables>();
  const day = await tables
    .insertInto('diagnosticDays')
    .values({ receivedOn, sizeBytes })
    .onConflict((conflict) =>
      conflict.column('receivedOn').doUpdateSet((builder) => ({
        sizeBytes: builder('diagnosticDays.sizeBytes', '+', sizeBytes),
      })),
    )
    .returning('sizeBytes')
    .executeTakeFirstOrThrow();
  if (Number(day.sizeBytes) > settings.DIAGNOSTICS_MB_PER_DAY * BYTES_PER_MB) return;
  await tables.insertInto('diagnosticEvents').values(rows).execute();
}

export async function deleteOldDiagnostics({ database, clock }: ServerContext): Promise<void> {
  const cutoffMs = clock.getTimeMs() - DIAGNOSTIC_RETENTION_DAYS * MS_PER_DAY;
  for (const tableName of ['diagnosticEvents', 'diagnosticDays'] as const) {
    await database
      .$extendTables<DiagnosticTables>()
      .deleteFrom(tableName)
      .where('receivedOn', '<=', formatUtcDate(cutoffMs))
      .execute();
  }
}
