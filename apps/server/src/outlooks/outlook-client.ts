import { parseIemDiscussions } from '@tornado/formats/outlooks/iem-discussions';
import { parseOutlookLayer, type OutlookLayer } from '@tornado/formats/outlooks/spc-outlook';
import {
  isSameProduct,
  OUTLOOK_PRODUCTS,
  type Discussion,
  type Outlook,
  type OutlookProduct,
} from '@tornado/model/outlook';
import { MS_PER_HOUR } from '@tornado/model/units';

import { fetchFeatures } from '../upstream/fetch-features.ts';
import type { ProviderContext } from '../upstream/provider-context.ts';
import { UpstreamError } from '../upstream/upstream-error.ts';

/** The text and the files of one issue can carry slightly different times. Issues are hours apart. */
const ISSUE_TIME_TOLERANCE_MS = MS_PER_HOUR;
/** From the title to the control character that ends a transmission. */
const OUTLOOK_TEXT_PATTERN = /Day \d Convective Outlook[\P{Control}\s]*/u;

/** A product that fails keeps its previous issue, marked stale. Rejects when all of them fail. */
export async function fetchOutlooks(
  context: ProviderContext,
  previousOutlooks: Outlook[] = [],
): Promise<Outlook[]> {
  const results = await Promise.all(
    OUTLOOK_PRODUCTS.map(async (product) => {
      try {
        return await fetchOutlook(context, product);
      } catch (error) {
        context.logger.warn({ err: error, ...product }, 'Outlook download failed');
        const previous = previousOutlooks.find((outlook) => isSameProduct(outlook, product));
        return previous && { ...previous, isStale: true };
      }
    }),
  );
  const outlooks = results.filter((outlook) => outlook !== undefined);
  if (outlooks.every(({ isStale }) => isStale)) throw new Error('Every outlook download failed');
  return outlooks;
}

export async function fetchOutlook(
  context: ProviderContext,
  product: OutlookProduct,
): Promise<Outlook> {
  const { day, kind } = product;
  const layer = await fetchLayer(context, day, kind === 'tornado' ? 'torn' : 'cat');
  const outlook = { ...product, ...layer, isIntensityMissing: false, isStale: false };
  if (kind === 'categorical') return outlook;

  const intensityLayer = await fetchLayer(context, day, 'cigtorn').catch((error: unknown) => {
    context.logger.warn({ err: error, day }, 'Outlook intensity download failed');
    return undefined;
  });
  // A retired or late file still answers, with the areas of an earlier issue.
  if (!intensityLayer || !isSameIssue(intensityLayer, layer)) {
    return { ...outlook, isIntensityMissing: true };
  }
  // The probability file may already include the intensity areas.
  const labels = new Set(layer.areas.map(({ label }) => label));
  const intensityAreas = intensityLayer.areas.filter(({ label }) => !labels.has(label));
  return { ...outlook, areas: [...layer.areas, ...intensityAreas] };
}

/** Both issues of a day 2 outlook have the same period, so the issue time is compared too. */
function isSameIssue(first: OutlookLayer, second: OutlookLayer): boolean {
  return (
    first.startTimeMs === second.startTimeMs &&
    Math.abs(first.issueTimeMs - second.issueTimeMs) <= ISSUE_TIME_TOLERANCE_MS
  );
}

async function fetchLayer(
  { httpClient, settings }: ProviderContext,
  day: number,
  layerName: string,
): Promise<OutlookLayer> {
  // In the `nolyr` form higher risks are cut out of lower ones, so translucent fills do not mix.
  const url = `${settings.SPC_OUTLOOK_URL}/day${day}otlk_${layerName}.nolyr.geojson`;
  const body = await httpClient.getBytes(url);
  return parseOutlookLayer(JSON.parse(body.toString()));
}

export async function fetchOutlookText(
  { httpClient, settings }: ProviderContext,
  { day, issueTimeMs }: Outlook,
): Promise<string> {
  const url = `${settings.IEM_URL}/cgi-bin/afos/retrieve.py`;
  const query = {
    pil: `SWODY${day}`,
    sdate: new Date(issueTimeMs - ISSUE_TIME_TOLERANCE_MS).toISOString(),
    edate: new Date(issueTimeMs + ISSUE_TIME_TOLERANCE_MS).toISOString(),
  };
  const body = await httpClient.getBytes(url, { query });
  // IEM reports a missing product with status 200.
  const text = OUTLOOK_TEXT_PATTERN.exec(body.toString())?.[0];
  if (!text) throw new UpstreamError(url, new Error(`Response has no ${query.pil} product`));
  return text.trim();
}

/** The discussions that are in force. */
export async function fetchDiscussions(context: ProviderContext): Promise<Discussion[]> {
  const url = `${context.settings.IEM_URL}/api/1/nws/spc_mcd.geojson`;
  const { items } = await fetchFeatures(context, url, {}, parseIemDiscussions);
  return items.filter(({ expiryTimeMs }) => expiryTimeMs > context.clock.getTimeMs());
}
