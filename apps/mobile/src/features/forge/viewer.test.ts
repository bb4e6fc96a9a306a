import { QueryClient } from '@tanstack/react-query';
import { createRadarView } from '@tornado/model/radar-view';
import { decodeMomentBundle, encodeMomentBundle } from '@tornado/model/saved-moment-bundle';
import { findSite } from '@tornado/model/sites';
import { expect, it, vi } from 'vitest';

import { createBundleFrameSource } from '../library/bundle-frame-source';
import { collectBundle } from '../library/collect-bundle';
import { formatReading } from '../tools/reading-text';
import { buildFrames } from '../viewer/frames/timeline';
import { getUnavailableReason } from '../viewer/products';
import { createPatch, createScanDetail } from '../viewer/test/manual-frame-source';
import { createViewerSession } from '../viewer/viewer-session';
import { DEFAULT_COLOR_TABLE, STARTERS } from './starters';

/** Its colours run from 0 to 100, so its codes run from −12.5 to 112.5. */
const PRODUCT = {
  id: '7b0f3c1e-5a0d-4c56-9a53-0d1f6f2f7a11',
  revision: 1,
  name: 'Mine',
  expression: 'abs(VEL) × CC',
  colorTable: DEFAULT_COLOR_TABLE,
};

const createScan = (detail) => ({ ...detail, detail });

async function openViewer(source, view, detail) {
  const session = createViewerSession(source, view, { width: 390, height: 600 });
  session.loader.setScans(view.siteId, [createScan(detail)]);
  session.loader.startLoading();
  await vi.waitUntil(() => session.frameStore.getState().picture);
  return session;
}

async function saveMoment() {
  const detail = createScanDetail(0);
  const fetchPatch = async (address) =>
    createPatch([detail], { ...address, product: 'CC', region: 'overview' });
  const view = { ...createRadarView(findSite('KTLX')), product: PRODUCT, secondProduct: 'REF' };
  const session = await openViewer({ fetchPatch }, view, detail);
  return decodeMomentBundle(
    encodeMomentBundle(await collectBundle(session, [], new QueryClient(), null)),
  );
}

it('adds a frame of the volume in progress once its cut has every input', () => {
  const detail = { ...createScanDetail(0, { tiltsDeg: [0.5, 1.5, 0.5] }), completeCutCount: 2 };
  const listCutIndexes = () =>
    buildFrames([createScan(detail)], PRODUCT, 0.5).map(({ cutIndex }) => cutIndex);
  expect(listCutIndexes()).toEqual([0, 2]);
  delete detail.cuts[2].sweepTimesMs.VEL;
  expect(listCutIndexes()).toEqual([0]);
});

it('says which starters a scan without dual polarization cannot show', () => {
  const scan = createScan(createScanDetail(0, { isDualPol: false }));
  const reason = 'Needs dual polarization, which this scan lacks';
  expect(STARTERS.map((starter) => getUnavailableReason(starter, scan))).toEqual([
    reason,
    reason,
    null,
    null,
  ]);
});

it('draws a saved moment from the formula, colours and patches in its bundle', async () => {
  const bundle = await saveMoment();
  const session = await openViewer(createBundleFrameSource('id', bundle), bundle.view, bundle.scan);
  expect(bundle.view.product).toEqual(PRODUCT);
  expect(session.frameStore.getState().statuses).toEqual(['loaded']);
});

it('does not offer a formula that a saved moment would have to evaluate', async () => {
  const scan = createScan((await saveMoment()).scan);
  expect(getUnavailableReason({ ...PRODUCT, expression: 'REF' }, scan)).toBe(
    'Not saved with this moment',
  );
});

it.each([
  [112.5, '112.5'],
  [113, 'Over 112.5'],
  [-12.5, '−12.5'],
  [-13, 'Under −12.5'],
])('reads the decoded value %d as %s', (value, expectedText) => {
  expect(formatReading(PRODUCT, { value }, {}).value).toBe(expectedText);
});
