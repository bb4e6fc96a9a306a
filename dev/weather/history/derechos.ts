import type { DerechoRecord } from '@tornado/model/historic-records';
import { MS_PER_MINUTE } from '@tornado/model/units';

import { readHistoryCsv, type CsvRow } from './recorded-files.ts';

const CONFIDENCES = ['Definitive', 'Likely', 'Possible', 'Hybrid'] as const;

/** The 126 of 2020-08-10 is known as miles per hour, but is filed here as knots. */
function hasAmbiguousUnit({ id, kt }: CsvRow): boolean {
  return id === 'definitive-069' && kt === '126';
}

/** The catalogue of Squitieri, Wade and Jirak, with the NCEI gust reports in each swath. */
export function readDerechos(): DerechoRecord[] {
  const swathReports = readHistoryCsv('derechos/derecho_wind_reports.csv.gz').filter(
    (report) => report.in_swath === '1' && !hasAmbiguousUnit(report),
  );
  const reportsById = Map.groupBy(swathReports, ({ id }) => id);

  return readHistoryCsv('derechos/spc_derecho_catalogue_1956-2025.csv').map((row) => {
    const confidence = CONFIDENCES.find((name) => row.tier?.startsWith(name.toLowerCase()));
    if (!confidence) throw new Error(`Unknown tier "${row.tier}"`);
    const startTimeMs = Date.parse(`${row.start_utc}Z`);
    return {
      confidence,
      startTimeMs,
      endTimeMs: Date.parse(`${row.end_utc}Z`),
      path: [
        { lat: Number(row.start_lat), lon: Number(row.start_lon) },
        { lat: Number(row.end_lat), lon: Number(row.end_lon) },
      ],
      lengthM: Number(row.track_km) * 1000,
      gusts: (reportsById.get(row.id) ?? []).map((report) => ({
        lat: Number(report.lat),
        lon: Number(report.lon),
        timeMs: startTimeMs + Number(report.minutes_after_start) * MS_PER_MINUTE,
        gustKt: Number(report.kt),
        isMeasured: report.measured === '1',
        isCountyCenter: report.county_centroid === '1',
      })),
    };
  });
}
