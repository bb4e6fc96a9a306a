import {
  DIAGNOSTIC_RETENTION_DAYS,
  redactErrorDetail,
  type DiagnosticBatch,
} from '@tornado/model/diagnostics';
import { MS_PER_DAY } from '@tornado/model/units';

import type { ServerContext } from '../context.ts';

type DiagnosticTables = {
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

export async function saveDiagnostics(
  { database, clock }: ServerContext,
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
  await database
    .$extendTables<DiagnosticTables>()
    .insertInto('diagnosticEvents')
    .values(rows)
    .execute();
}

export async function deleteOldDiagnostics({ database, clock }: ServerContext): Promise<void> {
  const cutoffMs = clock.getTimeMs() - DIAGNOSTIC_RETENTION_DAYS * MS_PER_DAY;
  await database
    .$extendTables<DiagnosticTables>()
    .deleteFrom('diagnosticEvents')
    .where('receivedOn', '<=', formatUtcDate(cutoffMs))
    .execute();
}
