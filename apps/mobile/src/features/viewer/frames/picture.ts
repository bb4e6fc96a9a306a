import { getPatchProduct, isDimmedInWeakEcho, type Product } from '@tornado/model/product';
import { getPaneProducts, type RadarView } from '@tornado/model/radar-view';
import { shallow } from 'zustand/vanilla/shallow';

import type { Picture } from './frame-state';
import type { SweepAddress, SweepCache } from './sweep-cache';
import { findCut, type Frame } from './timeline';

/** Null if the frame's cut is not known yet, or is known to lack `product`. */
export function getSweepAddress(
  { siteId, isDealiased }: Pick<RadarView, 'siteId' | 'isDealiased'>,
  frame: Frame,
  product: Product,
): SweepAddress | null {
  const { scan, cutIndex } = frame;
  const patchProduct = getPatchProduct(product, isDealiased);
  const cut = findCut(frame);
  if (cutIndex === null || (cut && !(patchProduct in cut.sweepTimesMs))) return null;
  return { siteId, scanId: scan.scanId, revision: scan.revision, cutIndex, product: patchProduct };
}

/**
 * Collects the cached patches of `frame`, or returns null if the first pane has none. Unchanged
 * parts of `previous` keep their identity, so that nothing is drawn again without need.
 */
export function buildPicture(
  cache: SweepCache,
  view: RadarView,
  frame: Frame,
  previous: Picture | null,
): Picture | null {
  const getPatches = (product: Product) => {
    const sweep = getSweepAddress(view, frame, product);
    return sweep ? cache.getPatches(sweep) : [];
  };
  const products = getPaneProducts(view);
  const patchesByPane = products.map((product, paneIndex) =>
    reuseIfEqual(getPatches(product), previous?.patchesByPane[paneIndex]),
  );
  const patch = patchesByPane[0]?.[0];
  if (!patch) return null;

  // A mask hides whatever it does not cover, so a window cannot serve as one.
  const maskSweep = products.some(isDimmedInWeakEcho) && getSweepAddress(view, frame, 'REF');
  const hasMask = maskSweep && cache.hasRegion(maskSweep, 'overview');
  const picture = {
    frame,
    timeMs: patch.sweepTimeMs,
    tiltDeg: findCut(frame)?.tiltDeg ?? patch.elevationDeg,
    patchesByPane: reuseIfEqual(patchesByPane, previous?.patchesByPane),
    reflectivityMask: hasMask ? getPatches('REF')[0] : undefined,
  };
  return reuseIfEqual(picture, previous);
}

export function reuseIfEqual<Value>(value: Value, previous: Value | null | undefined): Value {
  return previous && shallow(value, previous) ? previous : value;
}
