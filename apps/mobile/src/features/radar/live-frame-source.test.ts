import { encodePatch } from '@tornado/model/patch';
import { getPatchPath } from '@tornado/model/radar-api';
import { expect, test, vi } from 'vitest';
import { z } from 'zod';

import { createTestServices } from '../../../test/test-services';
import { ApiError, NetworkError } from '../../services/api-client';
import { createPatch, createScanDetails } from '../viewer/test/manual-frame-source';
import { createLiveFrameSource } from './live-frame-source';
import { createRadarCache } from './radar-cache';

const DETAILS = createScanDetails(1);
const ADDRESS = { ...DETAILS[0], siteId: 'KTLX', cutIndex: 0, product: 'REF', region: 'overview' };
const PATCH_BYTES = encodePatch(createPatch(DETAILS, ADDRESS));
const { signal } = new AbortController();

/** Each source from `launchSource` has only the storage in common with the others. */
function createDevice() {
  const handleRequest = vi.fn();
  const services = createTestServices({ handleRequest });
  const launchSource = () => createLiveFrameSource(services.api, createRadarCache(services));
  return { handleRequest, launchSource, network: services.network };
}

test('a patch is downloaded once across launches', async () => {
  const { handleRequest, launchSource } = createDevice();
  handleRequest.mockReturnValue(PATCH_BYTES);
  await launchSource().fetchPatch(ADDRESS, signal);

  expect(await launchSource().fetchPatch(ADDRESS, signal)).toMatchObject({ azimuthCount: 360 });
  expect(handleRequest).toHaveBeenCalledOnce();
});

test.each([
  ['is used for its own path', ADDRESS, 1],
  ['is ignored for another path', { ...ADDRESS, cutIndex: 3 }, 2],
])('a prefetched patch %s', async (_, servedAddress, expectedRequestCount) => {
  const { handleRequest, launchSource } = createDevice();
  handleRequest.mockImplementation((_path, options) => {
    options.onResponseHeaders?.(new Headers({ 'content-location': getPatchPath(servedAddress) }));
    return PATCH_BYTES;
  });
  const source = launchSource();

  source.prefetchNewestPatch(ADDRESS);
  await source.fetchPatch(ADDRESS, signal);

  expect(handleRequest).toHaveBeenCalledTimes(expectedRequestCount);
});

test('a patch loads after a failed prefetch', async () => {
  const { handleRequest, launchSource } = createDevice();
  handleRequest.mockReturnValueOnce(undefined).mockReturnValue(PATCH_BYTES);
  const source = launchSource();

  source.prefetchNewestPatch(ADDRESS);

  expect(await source.fetchPatch(ADDRESS, signal)).toMatchObject({ azimuthCount: 360 });
});

test('a page served in place of a patch is not stored', async () => {
  const { handleRequest, launchSource } = createDevice();
  handleRequest
    .mockReturnValueOnce(new TextEncoder().encode('<html>'))
    .mockReturnValue(PATCH_BYTES);

  await expect(launchSource().fetchPatch(ADDRESS, signal)).rejects.toThrow('Invalid patch');
  expect(await launchSource().fetchPatch(ADDRESS, signal)).toMatchObject({ azimuthCount: 360 });
});

test('the newest copy of an analysis is available offline', async () => {
  const { handleRequest, launchSource, network } = createDevice();
  const fetchMarkers = () => launchSource().fetchAnalysis('/markers', z.string(), signal);
  handleRequest.mockReturnValueOnce('pending').mockReturnValue('detected');
  await fetchMarkers();
  await fetchMarkers();
  network.setStatus(false);

  expect(await fetchMarkers()).toBe('detected');
});

test('a proxy’s error page counts as an unreachable server', async () => {
  const { handleRequest, launchSource } = createDevice();
  handleRequest.mockRejectedValue(new ApiError(502, { code: 'invalid-response', message: '' }));

  await expect(launchSource().fetchScanList('KTLX', signal)).rejects.toThrow(NetworkError);
});

test('no patch is requested between a failed list and the next good one', async () => {
  const { handleRequest, launchSource } = createDevice();
  const source = launchSource();
  handleRequest
    .mockRejectedValueOnce(new NetworkError())
    .mockReturnValueOnce({ serverTimeMs: 0, scans: [] })
    .mockReturnValueOnce(PATCH_BYTES);
  await source.fetchScanList('KTLX', signal).catch(() => undefined);
  await expect(source.fetchPatch(ADDRESS, signal)).rejects.toThrow(NetworkError);

  await source.fetchScanList('KTLX', signal);
  expect(await source.fetchPatch(ADDRESS, signal)).toMatchObject({ azimuthCount: 360 });
});
