import { getScanFeature } from '@tornado/model/archive-access';
import type { MomentView } from '@tornado/model/saved-moment';
import type { Feature } from '@tornado/model/tiers';

/** The feature that opens a moment's surrounding scans, and its 3D view, from the archive. */
export function getArchiveFeature({ siteId, frameTimeMs, mode }: MomentView): Feature {
  return getScanFeature({ siteId, startTimeMs: frameTimeMs, isLive: false }, mode);
}
