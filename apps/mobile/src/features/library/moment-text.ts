import { getPaneProducts } from '@tornado/model/radar-view';
import type { MomentView, SavedMoment } from '@tornado/model/saved-moment';
import { findSite } from '@tornado/model/sites';

import { createTimeFormat } from '../settings/time-format';
import { getProductInfo, PRODUCT_INFO } from '../viewer/products';

/** Used when the title is left empty. */
export function getDefaultTitle({ siteId }: Pick<MomentView, 'siteId'>): string {
  return `${findSite(siteId)?.name ?? siteId} radar`;
}

/** "KTLX · Reflectivity · 0.5°". */
export function describeView(view: MomentView): string {
  if (view.mode === '3d') {
    return `${view.siteId} · ${PRODUCT_INFO[view.gridView?.colorProduct ?? 'REF'].shortName} · 3D`;
  }
  const productNames = getPaneProducts(view).map((product) => getProductInfo(product).shortName);
  return `${view.siteId} · ${productNames.join(' + ')} · ${view.tiltDeg.toFixed(1)}°`;
}

/** Unlike the search for places, this keeps emoji and letters of every script. */
function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replaceAll('’', "'")
    .toLowerCase();
}

function getSearchText({ title, note, view }: SavedMoment): string {
  const site = findSite(view.siteId);
  const date = createTimeFormat(site?.timeZone).formatDate(view.frameTimeMs);
  const productName = getProductInfo(view.product).name;
  return foldText([title, note, site?.name, describeView(view), productName, date].join(' '));
}

/** The moments whose title, note, site, product or date contain every word of `query`. */
export function searchMoments(moments: SavedMoment[], query: string): SavedMoment[] {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return moments;
  return moments.filter((moment) => {
    const searchText = getSearchText(moment);
    return words.every((word) => searchText.includes(word));
  });
}
