import type { QueryClient } from '@tanstack/react-query';
import type { ViewColors } from '@tornado/model/color-settings';
import { isFormulaQuery } from '@tornado/model/formula-api';
import type { LatLon } from '@tornado/model/geo';
import { getSweepProduct, isDimmedInWeakEcho, type Product } from '@tornado/model/product';
import { getPaneProducts, type RadarView } from '@tornado/model/radar-view';
import type { MomentView } from '@tornado/model/saved-moment';
import type { MomentBundle } from '@tornado/model/saved-moment-bundle';
import type { MapShape } from '@tornado/render/overlay';

import { BUNDLE_REVISION } from '../viewer/frames/frame-source';
import type { Picture } from '../viewer/frames/frame-state';
import { getSweepAddress } from '../viewer/frames/picture';
import {
  createMeltingLayerQuery,
  createOfficialMarkersQuery,
  createRotationQuery,
  createStormMotionQuery,
} from '../viewer/frames/scan-queries';
import type { SweepAddress } from '../viewer/frames/sweep-cache';
import { findCut, type Frame } from '../viewer/frames/timeline';
import type { MapLayer } from '../viewer/map-layer';
import type { ViewerSession } from '../viewer/viewer-session';
import { getAnalysisName } from './bundle-frame-source';

/** After this, the patches on screen are saved in place of the full sweep. */
const DOWNLOAD_TIMEOUT_MS = 5000;
/** A little more than a radar's range. */
const MAX_SITE_OFFSET_DEG = 6;

/** `view` with the time and tilt of the sweep that is drawn. */
function getMomentView(view: RadarView, { frame, tiltDeg }: Picture): MomentView {
  return { ...view, frameTimeMs: frame.timeMs, tiltDeg };
}

/** Gathers what the viewer shows into a bundle. It works offline, from what has loaded. */
export async function collectBundle(
  session: ViewerSession,
  layers: MapLayer[],
  queryClient: QueryClient,
  deviceColors: ViewColors,
): Promise<MomentBundle> {
  const { view, site } = session.viewerStore.getState();
  const { picture } = session.frameStore.getState();
  const detail = picture?.frame.scan.detail;
  const cut = picture && findCut(picture.frame);
  if (!picture || !detail || !cut) throw new Error('The viewer has no loaded frame');

  const sweeps = listSweeps(view, picture.frame);
  const patches = (await Promise.all(sweeps.map((sweep) => loadPatches(session, sweep)))).flat();
  // The timeline finds measured velocity by the time of the dealiased product.
  const products: string[] = [
    getSweepProduct(view.product),
    ...patches.map(({ product }) => product),
  ];
  const sweepTimesMs = Object.fromEntries(
    Object.entries(cut.sweepTimesMs).filter(([product]) => products.includes(product)),
  );
  const formulaTimesMs = Object.fromEntries(
    patches
      .filter(({ product }) => isFormulaQuery(product))
      .map(({ product, patch }) => [product, patch.sweepTimeMs]),
  );

  return {
    view: { ...getMomentView(view, picture), colors: view.colors ?? deviceColors },
    scan: {
      ...detail,
      revision: BUNDLE_REVISION,
      cuts: [{ ...cut, sweepTimesMs, formulaTimesMs }],
      completeCutCount: undefined,
    },
    analyses: getLoadedAnalyses(session, picture.frame, queryClient),
    overlays: layers
      .filter((layer) => !layer.isScreenOnly)
      .map(({ overlay: { level, shapes = [] } }) => ({
        level,
        shapes: shapes.filter((shape) => isShapeNearSite(shape, site)),
      })),
    reports: layers
      .flatMap(({ bundleContent }) => bundleContent?.reports ?? [])
      .filter((report) => isNearSite(report, site)),
    lightning: layers.map(({ bundleContent }) => bundleContent?.lightning).find(Boolean),
    patches,
  };
}

function listSweeps(view: RadarView, frame: Frame): SweepAddress[] {
  const products: Product[] = getPaneProducts(view);
  if (products.some(isDimmedInWeakEcho)) products.push('REF');
  if (view.showsCouplets) products.push('SRV');
  const sweeps = products.flatMap((product) => getSweepAddress(view, frame, product) ?? []);
  return [...new Map(sweeps.map((sweep) => [sweep.product, sweep])).values()];
}

async function loadPatches({ source, loader }: ViewerSession, sweep: SweepAddress) {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), DOWNLOAD_TIMEOUT_MS);
  const patches = await source.fetchPatch({ ...sweep, region: 'full' }, controller.signal).then(
    (patch) => [patch],
    () => loader.getLoadedPatches(sweep),
  );
  clearTimeout(timer);
  return patches.map((patch) => ({ product: sweep.product, patch }));
}

function getLoadedAnalyses(
  { source, viewerStore }: ViewerSession,
  { scan, cutIndex }: Frame,
  queryClient: QueryClient,
): MomentBundle['analyses'] {
  const siteId = viewerStore.getState().site.id;
  const queryKeys: (readonly unknown[])[] = [
    createRotationQuery(source, siteId, scan).queryKey,
    createStormMotionQuery(source, siteId, scan).queryKey,
    createOfficialMarkersQuery(source, siteId, scan).queryKey,
    createMeltingLayerQuery(source, siteId, scan, cutIndex ?? 0).queryKey,
  ];
  return Object.fromEntries(
    queryKeys.map((key) => [getAnalysisName(String(key.at(-1))), queryClient.getQueryData(key)]),
  );
}

function isShapeNearSite({ coordinates }: MapShape, site: LatLon): boolean {
  return coordinates.some((line) =>
    line.some(([lon = NaN, lat = NaN]) => isNearSite({ lat, lon }, site)),
  );
}

function isNearSite({ lat, lon }: LatLon, site: LatLon): boolean {
  return Math.max(Math.abs(lon - site.lon), Math.abs(lat - site.lat)) < MAX_SITE_OFFSET_DEG;
}
