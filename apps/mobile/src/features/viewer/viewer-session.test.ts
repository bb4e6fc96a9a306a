import { createRadarView } from '@tornado/model/radar-view';
import { findSite } from '@tornado/model/sites';
import { describe, expect, it } from 'vitest';

import { advanceLoop, selectFrame, togglePlayback } from './playback';
import {
  createManualFrameSource,
  createScanDetail,
  createScanDetails,
  getScanSummary,
} from './test/manual-frame-source';
import { createViewerSession } from './viewer-session';

const WIDE_CAMERA = { lat: 35.33, lon: -97.28, zoom: 6 };
const REGIONAL_CAMERA = { ...WIDE_CAMERA, zoom: 7.4 };
const MOORE_CAMERA = { lat: 35.33, lon: -97.55, zoom: 10 };
const LONG_TIMELINE = createScanDetails(12, { tiltsDeg: [0.5, 1, 0.5, 2, 0.5, 3, 0.5] });

function startSession(details = createScanDetails(3), camera = WIDE_CAMERA) {
  const source = createManualFrameSource(details);
  const view = { ...createRadarView(findSite('KTLX')), camera };
  const session = createViewerSession(source, view, { width: 390, height: 660 });
  session.loader.startLoading();
  session.loader.setScans('KTLX', details.map(getScanSummary));
  const { updateView } = session.viewerStore.getState();
  const getPicture = () => session.frameStore.getState().picture;
  return { session, source, details, updateView, getPicture };
}

describe('load order', () => {
  it('requests the first picture without waiting for the scan detail', () => {
    const { source } = startSession();
    expect(source.getPendingNames()).toEqual(['scan 2 cut 0 REF overview', 'scan 2 detail']);
  });

  it('loads the newest overview, then its full sweep, then older frames', async () => {
    const { source } = startSession();
    await source.settlePending();
    expect((await source.settleAll()).slice(0, 3)).toEqual([
      'scan 2 cut 2 REF overview',
      'scan 2 cut 2 REF full',
      'scan 1 cut 0 REF overview',
    ]);
  });

  it('starts with the window in view when zoomed in', () => {
    const { source } = startSession(createScanDetails(3), MOORE_CAMERA);
    expect(source.getPendingNames()[0]).toBe('scan 2 cut 0 REF az210-330_km0-60');
  });

  it('aborts the downloads of a product that is no longer selected', () => {
    const { source, updateView } = startSession();
    updateView({ product: 'VEL' });
    expect(source.getPendingNames()).toEqual(['scan 2 detail', 'scan 2 cut 0 VEL overview']);
  });

  it('aborts every download when stopped', () => {
    const { session, source } = startSession();
    session.loader.stopLoading();
    expect(source.getPendingNames()).toEqual([]);
  });

  it('makes no request on a switch back to a cached product', async () => {
    const { source, updateView } = startSession();
    await source.settleAll();
    updateView({ product: 'VEL' });
    await source.settleAll();
    updateView({ product: 'REF' });
    expect(source.getPendingNames()).toEqual([]);
  });

  it('finishes loading at every frame of a timeline larger than the cache', async () => {
    const { session, source } = startSession(LONG_TIMELINE, REGIONAL_CAMERA);
    await source.settleAll();
    for (let frameIndex = 0; frameIndex < 48; frameIndex++) {
      selectFrame(session, frameIndex);
      await source.settleAll();
    }
    expect(session.frameStore.getState().statuses).toEqual(Array(48).fill('loaded'));
  });
});

describe('picture', () => {
  it('keeps the time of the sweep on screen while the selected frame loads', async () => {
    const { session, source, details, getPicture } = startSession();
    await source.settlePending();
    selectFrame(session, 0);
    expect(getPicture().timeMs).toBe(details[2].startTimeMs);
    await source.settlePending();
    expect(getPicture().timeMs).toBe(details[0].startTimeMs);
  });

  it('is cleared while another product loads', async () => {
    const { source, updateView, getPicture } = startSession();
    await source.settleAll();
    updateView({ product: 'VEL' });
    expect(getPicture()).toBeNull();
  });

  it('is cleared on a change of site', async () => {
    const { session, source, getPicture } = startSession();
    await source.settleAll();
    session.viewerStore.getState().selectSite(findSite('KINX'));
    expect(getPicture()).toBeNull();
  });

  it('follows a new scan while live', async () => {
    const { session, source, details, getPicture } = startSession();
    await source.settleAll();
    details.push(createScanDetail(3));
    session.loader.setScans('KTLX', details.map(getScanSummary));
    await source.settleAll();
    expect(getPicture().timeMs).toBe(details[3].cuts[2].sweepTimesMs.REF);
  });

  it('stays on an older frame when a new scan arrives', async () => {
    const { session, source, details, getPicture } = startSession();
    await source.settleAll();
    selectFrame(session, 2);
    details.push(createScanDetail(3));
    session.loader.setScans('KTLX', details.slice(1).map(getScanSummary));
    await source.settleAll();
    expect(getPicture().timeMs).toBe(details[1].startTimeMs);
  });

  it('returns to live when the selected frame leaves the timeline', async () => {
    const { session, source, details } = startSession();
    await source.settleAll();
    selectFrame(session, 0);
    session.loader.setScans('KTLX', details.slice(1).map(getScanSummary));
    expect(session.viewerStore.getState().view.frameTimeMs).toBe('live');
  });

  it('includes reflectivity as a mask for CC', async () => {
    const { source, updateView, getPicture } = startSession();
    updateView({ product: 'CC' });
    await source.settleAll();
    expect(getPicture().reflectivityMask.sweepTimeMs).toBe(getPicture().timeMs);
  });

  it('falls back to the previous volume when the newest is unreadable', async () => {
    const details = [createScanDetail(0), createScanDetail(1, { tiltsDeg: [] })];
    const { source, getPicture } = startSession(details);
    await source.settleAll();
    expect(getPicture().timeMs).toBe(details[0].cuts[2].sweepTimesMs.REF);
  });

  it('appears after a retry of failed downloads', async () => {
    const { session, source, getPicture } = startSession();
    source.failingPattern = /./;
    await source.settleAll();
    expect(session.frameStore.getState().statuses).toEqual(['failed', 'failed', 'failed']);
    source.failingPattern = null;
    session.loader.retryFailedDownloads();
    await source.settleAll();
    expect(getPicture()).not.toBeNull();
  });
});

describe('loop', () => {
  function listVisitedIndexes(session, stepCount) {
    return Array.from({ length: stepCount }, () => {
      advanceLoop(session);
      return session.frameStore.getState().selectedIndex;
    });
  }

  it('wraps around and skips frames that failed to load', async () => {
    const { session, source } = startSession();
    source.failingPattern = /scan 1 cut/;
    await source.settleAll();
    expect(listVisitedIndexes(session, 5)).toEqual([0, 1, 4, 5, 0]);
  });

  it('makes no request after its first download when its windows would not fit in the cache', async () => {
    const { session, source } = startSession(LONG_TIMELINE, REGIONAL_CAMERA);
    session.viewerStore.setState({ isPlaying: true });
    await source.settleAll();
    const requestNames = [];
    for (let stepIndex = 0; stepIndex < 48; stepIndex++) {
      advanceLoop(session);
      requestNames.push(...(await source.settleAll()));
    }
    expect(requestNames).toEqual([]);
  });

  it('plays once from the first frame and stops when looping is off', async () => {
    const { session, source } = startSession(createScanDetails(2));
    await source.settleAll();
    session.viewerStore.setState({ isLooping: false });
    togglePlayback(session);
    expect(listVisitedIndexes(session, 4)).toEqual([1, 2, 3, 3]);
    expect(session.viewerStore.getState().isPlaying).toBe(false);
  });

  it('waits for a frame that is still loading', () => {
    const { session } = startSession();
    expect(listVisitedIndexes(session, 2)).toEqual([2, 2]);
  });
});
