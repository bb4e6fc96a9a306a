import { parseIemWatchBoxes } from '@tornado/formats/alerts/iem-watches';
import type { Warning } from '@tornado/model/warning';

import type { ServerContext } from '../context.ts';
import { fetchFeatures } from '../upstream/fetch-features.ts';

/** The nation's watches in force at `timeMs`, from the Iowa Environmental Mesonet. */
export async function fetchWatchesAt(context: ServerContext, timeMs: number): Promise<Warning[]> {
  const url = `${context.settings.IEM_URL}/json/spcwatch.py`;
  const ts = new Date(timeMs).toISOString().replace(/\D/g, '').slice(0, 'YYYYMMDDHHMM'.length);
  return (await fetchFeatures(context, url, { query: { ts } }, parseIemWatchBoxes)).items;
}
