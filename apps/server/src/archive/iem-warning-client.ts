// Past warning polygons from the Iowa Environmental Mesonet (IEM).
import { parseIemWarnings } from '@tornado/formats/alerts/iem-warnings';
import { removeDuplicateVersions } from '@tornado/formats/alerts/join-versions';
import type { TimeSpan } from '@tornado/model/archive-api';
import type { LatLon } from '@tornado/model/geo';
import { MS_PER_MINUTE } from '@tornado/model/units';
import type { Warning } from '@tornado/model/warning';

import { fetchFeatures } from '../upstream/fetch-features.ts';
import type { RequestOptions } from '../upstream/http-client.ts';
import type { ProviderContext } from '../upstream/provider-context.ts';
import { UpstreamError } from '../upstream/upstream-error.ts';

const POLYGONS_PATH = '/geojson/sbw.geojson';
const SNAPSHOT_INTERVAL_MS = 5 * MS_PER_MINUTE;
/** A product starts with a letter or digit, unlike an error in HTML or JSON. */
const PRODUCT_TEXT_PATTERN = /^[\s\p{Control}]*\w/u;

/** Every version of the warnings that cross the line between the ends of `path`. One request. */
export async function fetchWarningsAlongPath(
  context: ProviderContext,
  path: readonly LatLon[],
  { startTimeMs, endTimeMs }: TimeSpan,
): Promise<Warning[]> {
  const start = path[0]!;
  const end = path.at(-1)!;
  const versions = await fetchVersions(context, '/api/1/nws/sbw_by_line.geojson', {
    start_lat: start.lat,
    start_lon: start.lon,
    end_lat: end.lat,
    end_lon: end.lon,
    begints: formatTime(startTimeMs),
    endts: formatTime(endTimeMs),
    include_svs: true,
  });
  return removeDuplicateVersions(versions);
}

/**
 * The nation's warning versions during the span, to be passed to `joinWarningVersions`. IEM lists
 * only first issues for a span, so updates are collected from snapshots, one request at a time.
 */
export async function fetchNationalWarnings(
  context: ProviderContext,
  { startTimeMs, endTimeMs }: TimeSpan,
): Promise<Warning[]> {
  const fetchSnapshot = (timeMs: number) =>
    fetchVersions(context, POLYGONS_PATH, { ts: formatTime(timeMs) });

  const versions = await fetchVersions(context, POLYGONS_PATH, {
    sts: formatTime(startTimeMs),
    ets: formatTime(endTimeMs),
  });
  for (let timeMs = startTimeMs; timeMs < endTimeMs; timeMs += SNAPSHOT_INTERVAL_MS) {
    versions.push(...(await fetchSnapshot(timeMs)));
  }
  for (const timeMs of listMissedUpdateTimesMs(versions)) {
    if (timeMs < endTimeMs) versions.push(...(await fetchSnapshot(timeMs)));
  }
  return removeDuplicateVersions(versions);
}

export async function fetchWarningText(
  context: ProviderContext,
  productId: string,
): Promise<Buffer> {
  const url = `${context.settings.IEM_URL}/api/1/nwstext/${productId}`;
  const body = await context.httpClient.getBytes(url);
  if (!PRODUCT_TEXT_PATTERN.test(body.toString())) {
    throw new UpstreamError(url, new Error('Response is not a text product'));
  }
  return body;
}

/** When a tornado warning was replaced by a version that is not in `versions`. */
function listMissedUpdateTimesMs(versions: Warning[]): Set<number> {
  const hasSuccessor = ({ id, endTimeMs }: Warning) =>
    versions.some((version) => version.id === id && version.startTimeMs === endTimeMs);
  const replacedVersions = versions.filter(
    (version) => version.event === 'tornadoWarning' && version.endTimeMs < version.expiryTimeMs,
  );
  return new Set(
    replacedVersions.filter((version) => !hasSuccessor(version)).map(({ endTimeMs }) => endTimeMs),
  );
}

async function fetchVersions(
  context: ProviderContext,
  path: string,
  query: RequestOptions['query'],
) {
  const url = context.settings.IEM_URL + path;
  return (await fetchFeatures(context, url, { query }, parseIemWarnings)).items;
}

function formatTime(timeMs: number): string {
  return `${new Date(timeMs).toISOString().slice(0, 19)}Z`;
}
