import { getScanFeature } from '@tornado/model/archive-access';
import { listCustomProducts } from '@tornado/model/radar-view';
import type { MomentView } from '@tornado/model/saved-moment';
import type { Feature } from '@tornado/model/tiers';

/** The feature that opens a moment's surrounding scans, and its 3D view, from the archive. */
export function getArchiveFeature(view: MomentView): Feature {
  if (listCustomProducts(view).length > 0) return 'customProducts';
  const { siteId, frameTimeMs, mode } = view;
  return getScanFeature({ siteId, startTimeMs: frameTimeMs, isLive: false }, mode);
}
