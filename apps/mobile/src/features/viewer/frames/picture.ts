import type { Patch } from '@tornado/model/patch';
import {
  getSweepProduct,
  isCustomProduct,
  isDimmedInWeakEcho,
  type Product,
} from '@tornado/model/product';
import type { CutSummary } from '@tornado/model/radar-api';
import { getPaneProducts, type RadarView } from '@tornado/model/radar-view';
import { isSameTilt } from '@tornado/science/cuts';
import { shallow } from 'zustand/vanilla/shallow';

import type { Picture } from './frame-state';
import type { LiveSweep } from './live-sweep';
import type { SweepAddress, SweepCache } from './sweep-cache';
import { findCut, getSweepTimeMs, type Frame } from './timeline';

/** Null if the frame's cut is not known yet, or is known to lack `product`. */
export function getSweepAddress(
  { siteId, isDealiased }: Pick<RadarView, 'siteId' | 'isDealiased'>,
  frame: Frame,
  product: Product,
): SweepAddress | null {
  const { scan, cutIndex } = frame;
  const sweepProduct = getSweepProduct(product, isDealiased);
  const hasProduct = (cut: CutSummary) =>
    isCustomProduct(product)
      ? getSweepTimeMs(scan, cut, product) !== undefined
      : sweepProduct in cut.sweepTimesMs;
  const cut = findCut(frame);
  if (cutIndex === null || (cut && !hasProduct(cut))) return null;
  return { siteId, scanId: scan.scanId, revision: scan.revision, cutIndex, product: sweepProduct };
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
  liveSweeps: LiveSweep[] = [],
): Picture | null {
  const getPatches = (product: Product) => {
    const sweep = getSweepAddress(view, frame, product);
    return sweep ? cache.getPatches(sweep) : [];
  };
  const products = getPaneProducts(view);
  const [patch] = getPatches(view.product);
  if (!patch) return null;

  const tiltDeg = findCut(frame)?.tiltDeg ?? patch.elevationDeg;
  const panes = products.map((product) => {
    const patches = getPatches(product);
    const liveSweep = findLiveSweep(liveSweeps, { ...view, product, tiltDeg }, patches[0]);
    return { liveSweep, patches: liveSweep ? [...patches, liveSweep.patch] : patches };
  });
  const patchesByPane = panes.map(({ patches }, paneIndex) =>
    reuseIfEqual(patches, previous?.patchesByPane[paneIndex]),
  );

  // A mask hides whatever it does not cover, so a window cannot serve as one.
  const maskSweep = products.some(isDimmedInWeakEcho) && getSweepAddress(view, frame, 'REF');
  const hasMask = maskSweep && cache.hasRegion(maskSweep, 'overview');
  const picture = {
    frame,
    timeMs: patch.sweepTimeMs,
    tiltDeg,
    patchesByPane: reuseIfEqual(patchesByPane, previous?.patchesByPane),
    reflectivityMask: hasMask ? getPatches('REF')[0] : undefined,
    leadingEdgeDeg: panes.find(({ liveSweep }) => liveSweep)?.liveSweep?.leadingEdgeDeg ?? null,
  };
  return reuseIfEqual(picture, previous);
}

/** The live sweep to draw over `patch`: one of the same kind that is newer, in a live view. */
function findLiveSweep(liveSweeps: LiveSweep[], view: RadarView, patch: Patch | undefined) {
  if (!patch || view.frameTimeMs !== 'live') return undefined;
  return liveSweeps.find(
    (sweep) =>
      sweep.siteId === view.siteId &&
      sweep.product === getSweepProduct(view.product, view.isDealiased) &&
      isSameTilt(sweep.tiltDeg, view.tiltDeg) &&
      sweep.patch.sweepTimeMs > patch.sweepTimeMs,
  );
}

export function reuseIfEqual<Value>(value: Value, previous: Value | null | undefined): Value {
  return previous && shallow(value, previous) ? previous : value;
}
