import { startMemoryBucket } from '@tornado/dev/weather/memory-bucket';
import { afterEach, beforeEach, expect, test } from 'vitest';

import { HttpClient } from './http-client.ts';
import { UpstreamError } from './upstream-error.ts';

let bucket;
beforeEach(async () => {
  bucket = await startMemoryBucket();
  bucket.putObject('object', Buffer.alloc(100));
});
afterEach(() => bucket.stop());

function getObject({ idleTimeoutMs = 60_000, ...options } = {}) {
  return new HttpClient({ userAgent: 'test', idleTimeoutMs }).getBytes(
    `${bucket.url}/object`,
    options,
  );
}

test('accepts a body of maxBytes and rejects a larger one', async () => {
  expect(await getObject({ maxBytes: 100 })).toHaveLength(100);
  await expect(getObject({ maxBytes: 99 })).rejects.toBeInstanceOf(UpstreamError);
});

test("retries once, then reports the provider's status", async () => {
  bucket.addFault(/object/, 'fail');
  await expect(getObject()).rejects.toMatchObject({ statusCode: 502, upstreamStatus: 503 });
  expect(bucket.requestUrls).toHaveLength(2);
});

test('times out when no headers arrive', async () => {
  bucket.addFault(/object/, 'stall');
  await expect(getObject({ idleTimeoutMs: 50 })).rejects.toBeInstanceOf(UpstreamError);
});

test('times out when the body stops arriving', async () => {
  bucket.pauseResponses(/object/, 10);
  await expect(getObject({ idleTimeoutMs: 200 })).rejects.toBeInstanceOf(UpstreamError);
});
