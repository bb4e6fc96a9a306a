import { parsePatchRegion } from '@tornado/model/patch-window';

import { estimateWindowBytes } from '../frames/visible-window';

export const FIRST_SCAN_TIME_MS = Date.UTC(2013, 4, 20, 19, 0);
const SCAN_INTERVAL_MS = 300_000;
const CUT_INTERVAL_MS = 40_000;
const DOPPLER_DELAY_MS = 17_000;

/** The default plan repeats the lowest tilt once, as SAILS does. */
export function createScanDetail(scanIndex, options = {}) {
  const { tiltsDeg = [0.5, 1.5, 0.5, 4], isDualPol = true, problems = [] } = options;
  const startTimeMs = FIRST_SCAN_TIME_MS + scanIndex * SCAN_INTERVAL_MS;
  const cuts = tiltsDeg.map((tiltDeg, cutIndex) => {
    const timeMs = startTimeMs + cutIndex * CUT_INTERVAL_MS;
    const doppler = { VEL: timeMs + DOPPLER_DELAY_MS, SW: timeMs + DOPPLER_DELAY_MS };
    const dualPol = isDualPol ? { ZDR: timeMs, CC: timeMs } : {};
    return { cutIndex, tiltDeg, sweepTimesMs: { REF: timeMs, ...doppler, ...dualPol } };
  });
  const scanId = new Date(startTimeMs)
    .toISOString()
    .replace(/[-:]|\..*/g, '')
    .replace('T', '_');
  return { scanId, startTimeMs, revision: 'r1', vcp: 212, cuts, problems };
}

export function createScanDetails(scanCount, options = {}) {
  return Array.from({ length: scanCount }, (_, scanIndex) => createScanDetail(scanIndex, options));
}

export function getScanSummary({ scanId, startTimeMs, revision }) {
  return { scanId, startTimeMs, revision };
}

/** A patch of uniform echo, as large as a real super-resolution one for that region. */
export function createPatch(details, { scanId, cutIndex, product, region }) {
  const cut = details.find((detail) => detail.scanId === scanId).cuts[cutIndex];
  if (!(product in cut.sweepTimesMs)) throw new Error(`Cut ${cutIndex} has no ${product}`);
  const byteCount =
    { overview: 360 * 460, full: 720 * 1832 }[region] ??
    estimateWindowBytes(parsePatchRegion(region));
  const gateCount = Math.floor(byteCount / 360);
  return {
    sweepTimeMs: cut.sweepTimesMs[product],
    elevationDeg: cut.tiltDeg,
    firstAzimuthDeg: 0,
    azimuthStepDeg: 1,
    azimuthCount: 360,
    firstGateM: 2125,
    gateSpacingM: 250,
    gateCount,
    scale: 2,
    offset: 66,
    codes: new Uint8Array(360 * gateCount).fill(150),
  };
}

/** A frame source whose requests stay pending until the test settles them. */
export function createManualFrameSource(details) {
  const pendingRequests = new Set();
  const getScanIndex = (scanId) => details.findIndex((detail) => detail.scanId === scanId);

  function createRequest(name, signal, getResult) {
    return new Promise((resolve, reject) => {
      const request = { name, resolve, reject, getResult };
      pendingRequests.add(request);
      signal.addEventListener('abort', () => {
        pendingRequests.delete(request);
        reject(signal.reason);
      });
    });
  }

  const source = {
    key: 'manual',
    isLive: true,
    fetchScanDetail: (_siteId, { scanId }, signal) =>
      createRequest(
        `scan ${getScanIndex(scanId)} detail`,
        signal,
        () => details[getScanIndex(scanId)],
      ),
    fetchPatch: (address, signal) => {
      const { scanId, cutIndex, product, region } = address;
      const name = `scan ${getScanIndex(scanId)} cut ${cutIndex} ${product} ${region}`;
      return createRequest(name, signal, () => createPatch(details, address));
    },

    /** Requests whose name matches are rejected. */
    failingPattern: null,
    getPendingNames: () => [...pendingRequests].map(({ name }) => name),

    /** Settles the requests pending now, and returns their names. */
    async settlePending() {
      const requests = [...pendingRequests];
      pendingRequests.clear();
      for (const { name, resolve, reject, getResult } of requests) {
        if (source.failingPattern?.test(name)) reject(new Error(`Request failed: ${name}`));
        else resolve(Promise.resolve().then(getResult));
      }
      await new Promise((resolve) => setImmediate(resolve));
      return requests.map(({ name }) => name);
    },

    /** Settles requests until no more are made, and returns their names in order. */
    async settleAll() {
      const names = [];
      while (pendingRequests.size > 0) {
        names.push(...(await source.settlePending()));
        if (names.length > 1000) throw new Error('Loading did not finish within 1000 requests');
      }
      return names;
    },
  };
  return source;
}
