import { deflateRawSync } from 'node:zlib';

import { encodeWedge } from '@tornado/model/live-api';
import { encodePatch } from '@tornado/model/patch';
import { createRadarView } from '@tornado/model/radar-view';
import { findSite } from '@tornado/model/sites';
import { describe, expect, test, vi } from 'vitest';

import { createManualSockets } from '../../../test/manual-sockets';
import {
  createManualFrameSource,
  createPatch,
  createScanDetails,
  getScanSummary,
} from '../viewer/test/manual-frame-source';
import { createViewerSession } from '../viewer/viewer-session';
import { connectLiveRadar } from './live-connection';

const SITE = findSite('KTLX');
const DETAILS = createScanDetails(2);
const [OLD_DETAIL, NEW_DETAIL] = DETAILS;

function getGrowingDetail(cutCount) {
  return { ...NEW_DETAIL, cuts: NEW_DETAIL.cuts.slice(0, cutCount), completeCutCount: cutCount };
}

/** A zoomed-out viewer that has loaded the old volume. */
async function connectViewer(viewChanges = {}) {
  const source = createManualFrameSource(DETAILS);
  const view = { ...createRadarView(SITE), ...viewChanges };
  view.camera = { ...view.camera, zoom: 5 };
  const session = createViewerSession(source, view, { width: 390, height: 660 });
  const { sockets, openSocket } = createManualSockets();
  const events = { onReconnect: vi.fn(), onWarningsChange: vi.fn() };
  connectLiveRadar(openSocket, session, events);
  const [socket] = sockets;
  socket.onOpen();
  session.loader.startLoading();
  session.loader.setScans(SITE.id, [getScanSummary(OLD_DETAIL)]);
  await source.settleAll();

  return {
    ...session,
    socket,
    events,
    getState: session.frameStore.getState,
    updateView: session.viewerStore.getState().updateView,
    receiveDetail: (detail) =>
      socket.onMessage(JSON.stringify({ type: 'scan', siteId: SITE.id, detail })),
    receiveWedge(headerChanges = {}) {
      const address = { ...NEW_DETAIL, cutIndex: 0, product: 'REF', region: 'overview' };
      const sweep = createPatch(DETAILS, address);
      const patch = {
        ...sweep,
        azimuthCount: 60,
        codes: sweep.codes.slice(0, 60 * sweep.gateCount),
      };
      const header = { siteId: SITE.id, product: 'REF', tiltDeg: 0.5, ...headerChanges };
      socket.onMessage(encodeWedge(header, deflateRawSync(encodePatch(patch))).buffer);
    },
  };
}

describe('the subscription', () => {
  const WEDGES = { products: ['REF'], tiltDeg: 0.5, region: 'overview' };

  test('asks for wedges only once there is a picture', async () => {
    const { socket } = await connectViewer();

    expect(socket.sentMessages).toEqual([{ siteId: 'KTLX' }, { siteId: 'KTLX', wedges: WEDGES }]);
  });

  test('asks for no wedges while an earlier frame is shown', async () => {
    const { socket, updateView } = await connectViewer();
    updateView({ frameTimeMs: OLD_DETAIL.startTimeMs });

    expect(socket.sentMessages.at(-1)).toEqual({ siteId: 'KTLX' });
  });

  test('is sent again after a reconnection, which is reported', async () => {
    const { socket, events } = await connectViewer();
    socket.onOpen();

    expect(socket.sentMessages.slice(2)).toEqual([{ siteId: 'KTLX', wedges: WEDGES }]);
    expect(events.onReconnect).toHaveBeenCalledOnce();
  });
});

describe('a wedge', () => {
  test('is drawn over the previous sweep, whose time stays on screen', async () => {
    const viewer = await connectViewer();
    const { timeMs } = viewer.getState().picture;
    viewer.receiveWedge();

    expect(viewer.getState().picture).toMatchObject({
      timeMs,
      leadingEdgeDeg: 60,
      patchesByPane: [[{ sweepTimeMs: timeMs }, { sweepTimeMs: NEW_DETAIL.startTimeMs }]],
    });
  });

  test.each([{ siteId: 'KINX' }, { product: 'CC' }, { tiltDeg: 0.9 }])(
    'of %o is not drawn',
    async (header) => {
      const viewer = await connectViewer();
      viewer.receiveWedge(header);

      expect(viewer.getState().picture.patchesByPane[0]).toHaveLength(1);
    },
  );

  test('is not drawn over an earlier frame', async () => {
    const viewer = await connectViewer();
    viewer.receiveWedge();
    viewer.updateView({ frameTimeMs: OLD_DETAIL.startTimeMs });

    expect(viewer.getState().picture.patchesByPane[0]).toHaveLength(1);
  });

  test('gives way to its finished sweep', async () => {
    const viewer = await connectViewer();
    viewer.receiveWedge();
    viewer.receiveDetail(getGrowingDetail(1));
    await viewer.source.settleAll();

    expect(viewer.getState().picture).toMatchObject({
      timeMs: NEW_DETAIL.startTimeMs,
      leadingEdgeDeg: null,
    });
  });
});

describe('a growing volume', () => {
  test('downloads each cut once, also after it has ended and been listed', async () => {
    const { source, loader, receiveDetail } = await connectViewer();
    const requestNames = [];
    for (const detail of [1, 2, 3].map(getGrowingDetail)) {
      receiveDetail(detail);
      requestNames.push(...(await source.settleAll()));
    }
    loader.setScans(SITE.id, DETAILS.map(getScanSummary));
    requestNames.push(...(await source.settleAll()));

    expect(requestNames).toEqual([
      'scan 1 cut 0 REF overview',
      'scan 1 cut 0 REF full',
      'scan 1 cut 2 REF overview',
      'scan 1 cut 2 REF full',
      'scan 1 detail',
    ]);
  });

  test.each([
    ['lacks it', []],
    ['has fewer of its cuts', [{ ...getScanSummary(NEW_DETAIL), detail: getGrowingDetail(1) }]],
  ])('is not set back by a slow list that %s', async (_description, newScans) => {
    const viewer = await connectViewer();
    viewer.receiveDetail(getGrowingDetail(3));
    viewer.loader.setScans(SITE.id, [getScanSummary(OLD_DETAIL), ...newScans]);

    expect(viewer.getState().frames).toHaveLength(4);
  });

  test('offers the tilts that it has not reached yet', async () => {
    const viewer = await connectViewer();
    viewer.receiveDetail(getGrowingDetail(1));

    expect(viewer.getState().tiltsDeg).toEqual([0.5, 1.5, 4]);
  });

  test('adds no frame until the second pane has a sweep too', async () => {
    const viewer = await connectViewer({ secondProduct: 'VEL' });
    const cuts = [{ cutIndex: 0, tiltDeg: 0.5, sweepTimesMs: { REF: NEW_DETAIL.startTimeMs } }];
    viewer.receiveDetail({ ...NEW_DETAIL, cuts, completeCutCount: 0 });

    expect(viewer.getState().frames).toHaveLength(2);
  });
});
