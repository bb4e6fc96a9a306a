import { once } from 'node:events';

import { MS_PER_MINUTE } from '@tornado/model/units';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';

import { CHUNK_COUNTS, startLiveBackend } from '../../test/live-backend.ts';
import { connectViewer, LOWEST_REFLECTIVITY, WAIT_OPTIONS } from '../../test/live-viewer.ts';

const MAX_SOCKETS = 8;

let live;
beforeAll(async () => {
  live = await startLiveBackend({ LIVE_MAX_SOCKETS_PER_NETWORK: String(MAX_SOCKETS) });
});
afterAll(() => live.stop());

async function watchVolume({ chunkCount, getMoments, ...wedges }) {
  const site = live.addLiveSite();
  const volume = await site.addVolume({ getMoments });
  volume.publishChunks(chunkCount);
  return { site, volume, viewer: await site.connectViewer({ ...LOWEST_REFLECTIVITY, ...wedges }) };
}

const listStartAzimuths = ({ wedges }) =>
  wedges.map(({ patch }) => patch.firstAzimuthDeg).sort((first, second) => first - second);

describe('wedges', () => {
  // The first sweep starts at 23° and the second at 46°. Each chunk covers 60°.
  test('carry the gates of one chunk', async () => {
    const { site, viewer } = await watchVolume({ chunkCount: 2 });
    await viewer.waitForWedges(1);
    const [{ patch, ...header }] = viewer.wedges;

    expect(header).toEqual({ siteId: site.siteId, product: 'REF', tiltDeg: 0.5 });
    expect(patch).toMatchObject({ firstAzimuthDeg: 23, azimuthStepDeg: 0.5, azimuthCount: 120 });
    expect([...patch.codes]).toEqual(Array(120).fill([0, 1, 86, 166]).flat());
  });

  test('cover the whole sweep for a viewer who joins in the middle of it', async () => {
    const { site, volume, viewer } = await watchVolume({ chunkCount: 4 });
    await viewer.waitForWedges(3);
    const lateViewer = await site.connectViewer();
    await lateViewer.waitForWedges(3);
    volume.publishChunks(CHUNK_COUNTS.firstSweep);
    await lateViewer.waitForWedges(6);

    expect(listStartAzimuths(lateViewer)).toEqual([23, 83, 143, 203, 263, 323]);
  });

  test('are sent only where they overlap the window in view', async () => {
    const { viewer } = await watchVolume({ chunkCount: 6, region: 'az315-390_km0-20' });
    await viewer.waitForWedges(2);

    expect(listStartAzimuths(viewer)).toEqual([23, 263]);
  });

  test.each([{ tiltDeg: 0.9 }, { products: ['VEL'] }])('are not sent for %o', async (filter) => {
    const { site, volume, viewer } = await watchVolume({ chunkCount: 3, ...filter });
    await (await site.connectViewer()).waitForWedges(2);
    volume.publishChunks(CHUNK_COUNTS.firstSweep);
    await viewer.waitForDetail();

    expect(viewer.wedges).toEqual([]);
  });

  test.each([
    ['overview', { gateSpacingM: 1000, gateCount: 458, azimuthCount: 60 }],
    ['az0-360_km20-60', { gateSpacingM: 250, gateCount: 160, azimuthCount: 120 }],
  ])('are reduced to the region %s', async (region, expectedGrid) => {
    const codes = new Uint8Array(1832);
    const getMoments = () => [{ name: 'REF', scale: 2, offset: 66, codes }];
    const { viewer } = await watchVolume({ chunkCount: 2, region, getMoments });
    await viewer.waitForWedges(1);

    expect(viewer.wedges[0].patch).toMatchObject({ firstAzimuthDeg: 23, ...expectedGrid });
  });

  test('of velocity are dealiased before their sweep ends', async () => {
    // Rises from 0 to 39 m/s along each radial, and folds at the Nyquist velocity of 28.34 m/s.
    const codes = Uint8Array.from({ length: 40 }, (_, speedMps) =>
      Math.round(2 * (speedMps > 28.34 ? speedMps - 56.68 : speedMps) + 129),
    );
    const getMoments = ({ cut }) => [
      { name: cut.waveform === 'surveillance' ? 'REF' : 'VEL', scale: 2, offset: 129, codes },
    ];
    const chunkCount = CHUNK_COUNTS.firstSweep + 1;
    const { viewer } = await watchVolume({ chunkCount, products: ['VEL'], getMoments });
    await viewer.waitForWedges(1);
    const [{ patch }] = viewer.wedges;

    expect((patch.codes[39] - patch.offset) / patch.scale).toBe(39);
  });
});

test('viewers are told when a poll changes the warnings', async () => {
  await live.backend.feeds.pollFeeds(['warnings']);
  const viewer = await connectViewer(live.url);
  live.clock.advanceTime(30 * 24 * 60 * MS_PER_MINUTE);
  live.weather.watchedSites.addSite('KTLX');
  await vi.waitUntil(() => viewer.messages.length > 0, WAIT_OPTIONS);

  expect(viewer.messages[0]).toEqual({ type: 'warnings-changed' });
});

test('viewers are told when a poll of the warnings fails', async () => {
  await live.backend.feeds.pollFeeds();
  const viewer = await connectViewer(live.url);
  live.weather.addFault(/^\/nws/, 'fail');
  onTestFinished(live.weather.clearFaults);
  await live.backend.feeds.pollFeeds(['warnings']);

  await expect
    .poll(() => viewer.messages, WAIT_OPTIONS)
    .toContainEqual({ type: 'warnings-changed' });
});

describe('the server closes a socket that sends', () => {
  const subscription = JSON.stringify({ siteId: 'KTLX' });

  test.each([
    ['text that is not JSON', ['KTLX'], 1008],
    ['an unknown site', [JSON.stringify({ siteId: 'KZZZ' })], 1008],
    ['a message over 1 kB', [subscription.padEnd(1025)], 1009],
    ['too many messages', Array(101).fill(subscription), 1008],
  ])('%s', async (_description, messages, expectedCode) => {
    const { socket } = await connectViewer(live.url);
    for (const message of messages) socket.send(message);

    expect((await once(socket, 'close'))[0]).toBe(expectedCode);
  });
});

test('refuses a socket past the limit of its network', async () => {
  const openTooManySockets = async () => {
    for (let count = 0; count <= MAX_SOCKETS; count++) await connectViewer(live.url);
  };

  await expect(openTooManySockets()).rejects.toThrow('503');
});
