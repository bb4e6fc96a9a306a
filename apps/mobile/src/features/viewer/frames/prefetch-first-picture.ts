import { getPatchProduct, isCustomProduct } from '@tornado/model/product';

import type { ViewerState } from '../viewer-store';
import type { FrameSource } from './frame-source';
import { getFirstRegion } from './load-plan';
import { getVisibleWindow } from './visible-window';

/** Call it when the user chooses a site, so that its picture and scan list download together. */
export function prefetchFirstPicture(
  source: FrameSource,
  { site, view, viewport }: Pick<ViewerState, 'site' | 'view' | 'viewport'>,
): void {
  const region = getFirstRegion(getVisibleWindow(site, view.tiltDeg, view.camera, viewport));
  // A window is small, and its edges can still change with the layout.
  if (region !== 'overview' || isCustomProduct(view.product)) return;
  const product = getPatchProduct(view.product, view.isDealiased);
  source.prefetchNewestPatch?.({ siteId: site.id, product, region });
}
