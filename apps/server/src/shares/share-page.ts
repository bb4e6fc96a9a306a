import {
  getSharePartPath,
  getSharePath,
  SHARE_LINK_SCHEME,
  SHARE_QUERY_PARAMETER,
} from '@tornado/model/share-api';
import { findSite } from '@tornado/model/sites';
import { Eta } from 'eta';

import { formatContentSecurityPolicy } from '../http/security-headers.ts';
import type { Share } from './share-store.ts';

/** The page runs no script and loads nothing but its own media. */
export function getContentSecurityPolicy(origin: string): string {
  return formatContentSecurityPolicy({
    'style-src': ["'unsafe-inline'"],
    'img-src': [origin, 'data:'],
    'media-src': [origin],
  });
}

// Eta escapes every `<%= %>` value.
const templates = new Eta({ views: import.meta.dirname, cache: true });

/** Without `share`, the page says that the link is gone. */
export function renderSharePage(
  share: Share | undefined,
  origin: string,
  webAppUrl: string | undefined,
): string {
  return templates.render('share-page', {
    share: share && describeShare(share, origin, webAppUrl),
  });
}

function describeShare(
  { id, title, siteId, sweepTime, hasVideo }: Share,
  origin: string,
  webAppUrl: string | undefined,
) {
  const site = findSite(siteId);
  const time = sweepTime.toLocaleString('en-US', {
    timeZone: site?.timeZone ?? 'UTC',
    year: 'numeric',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
    timeZoneName: 'short',
  });
  return {
    title,
    description: `${siteId} radar · ${time}`,
    url: origin + getSharePath(id),
    imageUrl: origin + getSharePartPath(id, 'image'),
    videoUrl: hasVideo && origin + getSharePartPath(id, 'video'),
    appUrl: `${SHARE_LINK_SCHEME}:/${getSharePath(id)}`,
    webUrl: webAppUrl && new URL(`?${SHARE_QUERY_PARAMETER}=${id}`, webAppUrl).href,
  };
}
