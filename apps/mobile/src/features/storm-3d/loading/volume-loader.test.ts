import { QueryClient } from '@tanstack/react-query';
import { createRadarView } from '@tornado/model/radar-view';
import { findSite } from '@tornado/model/sites';
import { expect, it } from 'vitest';
import { createStore } from 'zustand/vanilla';

import { INITIAL_FRAME_STATE } from '../../viewer/frames/frame-state';
import { createScanDetail, createScanDetails } from '../../viewer/test/manual-frame-source';
import { createViewerStore } from '../../viewer/viewer-store';
import { createGridBytes } from '../test/grid-responses';
import { VolumeLoader } from './volume-loader';

const MOTION = { headingDeg: 90, speedMps: 20, source: 'tracked' };
/** Later requests stay pending, so that an endless download loop fails a test instead of hanging. */
const MAX_REQUEST_COUNT = 100;
/** One-level grids with the byte counts of real ones. */
const REAL_SIZE_SIDE_COUNTS = { coarse: 640, full: 2100 };

const flushRequests = () => new Promise((resolve) => setImmediate(resolve));

async function startLoader({
  details = createScanDetails(4),
  view = {},
  failingPattern = null,
  sideCounts = undefined,
} = {}) {
  const site = findSite('KTLX');
  const initialView = { ...createRadarView(site), camera: { ...site, zoom: 9 }, ...view };
  const viewerStore = createViewerStore(initialView, { width: 390, height: 600 });
  const scans = details.map((detail) => ({ ...detail, detail }));
  const server = { paths: [], failingPattern };
  const respond = async (path, createResponse) => {
    if (server.failingPattern?.test(path)) throw new Error(`Request failed: ${path}`);
    return createResponse(path);
  };
  const source = {
    isLive: true,
    fetchAnalysis: (path) =>
      respond(path, () => (path.endsWith('rotation') ? { frames: [] } : { motion: MOTION })),
  };
  const api = {
    requestBytes(path) {
      server.paths.push(path);
      if (server.paths.length > MAX_REQUEST_COUNT) return Promise.withResolvers().promise;
      return respond(path, () => createGridBytes(path, undefined, sideCounts));
    },
  };
  const frameStore = createStore(() => ({ ...INITIAL_FRAME_STATE, scans }));
  const loader = new VolumeLoader({ source, viewerStore, frameStore }, api, new QueryClient());
  loader.startLoading();
  await flushRequests();

  return {
    loader,
    server,
    viewerStore,
    getPicture: () => loader.pictureStore.getState().picture,
    /** Each as "scan index, product/resolution". */
    listRequests: () =>
      server.paths.map((path) => {
        const scanIndex = details.findIndex(({ scanId }) => path.includes(`/${scanId}/`));
        return `${scanIndex} ${/grids\/([\w/]+)/.exec(path)[1]}`;
      }),
    async updateView(changes) {
      viewerStore.getState().updateView(changes);
      await flushRequests();
    },
  };
}

it('loads the coarse grid, then the full one, then the neighbouring scan', async () => {
  const { listRequests } = await startLoader();
  expect(listRequests()).toEqual(['3 REF/coarse', '3 REF/full', '2 REF/coarse']);
});

it('has one frame for each volume, although the lowest tilt repeats', async () => {
  const { loader } = await startLoader();
  expect(loader.frameStore.getState().frames).toHaveLength(4);
});

it('loads only coarse grids for a loop', async () => {
  const { viewerStore, listRequests } = await startLoader();
  viewerStore.setState({ isPlaying: true });
  await flushRequests();
  expect(listRequests().slice(3)).toEqual(['0 REF/coarse', '1 REF/coarse']);
});

it('downloads each grid of a loop once when full grids have filled the cache', async () => {
  const details = createScanDetails(24);
  const { server, viewerStore, updateView } = await startLoader({
    details,
    sideCounts: REAL_SIZE_SIDE_COUNTS,
  });
  for (const { startTimeMs } of details.slice(-10)) await updateView({ frameTimeMs: startTimeMs });
  server.paths = [];

  viewerStore.setState({ isPlaying: true });
  await flushRequests();

  expect(server.paths).toHaveLength(12);
});

it('moves the box with the storm from scan to scan', async () => {
  const { getPicture, updateView } = await startLoader();
  await updateView({ frameTimeMs: createScanDetail(2).startTimeMs });
  expect(getPicture().reflectivity.box.eastM).toBe(-6000);
});

it('keeps the previous picture, with its own time, when a grid fails', async () => {
  const { loader, server, updateView } = await startLoader();
  server.failingPattern = /grids/;
  await updateView({ frameTimeMs: createScanDetail(0).startTimeMs });

  const { statuses, picture } = loader.frameStore.getState();
  expect(statuses[0]).toBe('failed');
  expect(picture.timeMs).toBe(createScanDetail(3).startTimeMs);
});

it('draws the storm when its motion and rotation fail, and reports both', async () => {
  const { getPicture } = await startLoader({ failingPattern: /rotation|storm-motion/ });
  expect(getPicture()).toMatchObject({ isMotionKnown: false, rotationStatus: 'failed' });
});

it('completes a scan in progress with the previous scan', async () => {
  const details = [createScanDetail(0), { ...createScanDetail(1), completeCutCount: 3 }];
  const { server } = await startLoader({ details });
  expect(server.paths[0]).toContain(`cutCount=3&earlierScanId=${details[0].scanId}`);
});

it('restores a saved view instead of framing the map', async () => {
  const { view } = (await startLoader()).viewerStore.getState();
  const box = { eastM: 60_000, northM: 20_000, widthM: 176_000 };
  const gridView = { ...view.gridView, box, colorProduct: 'CC' };

  const { getPicture } = await startLoader({ view: { mode: '3d', gridView } });

  expect(getPicture().colorGrid).toMatchObject({ product: 'CC', box });
});

it('shows no picture of the previous radar after a change of site', async () => {
  const { server, getPicture, updateView } = await startLoader();
  server.failingPattern = /KFDR/;
  await updateView({ siteId: 'KFDR' });
  expect(getPicture()).toBeNull();
});
