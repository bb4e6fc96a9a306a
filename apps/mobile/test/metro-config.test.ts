import { createRequire } from 'node:module';

import { afterEach, expect, test, vi } from 'vitest';

const { transformer } = createRequire(import.meta.url)('../metro.config.js');

function startBundle(platform: string, serverUrl: string | undefined) {
  vi.stubEnv('EXPO_PUBLIC_SERVER_URL', serverUrl);
  return transformer.getTransformOptions([], { platform, dev: false });
}

afterEach(() => vi.unstubAllEnvs());

test.each([undefined, '', 'radar.example.com', 'localhost:8080'])(
  'a phone bundle fails with the server address %j',
  async (serverUrl) => {
    await expect(startBundle('ios', serverUrl)).rejects.toThrow('EXPO_PUBLIC_SERVER_URL');
  },
);

test('a phone bundle accepts an HTTPS address', async () => {
  await expect(startBundle('android', 'https://radar.example.com')).resolves.toBeDefined();
});

test('a web bundle needs no address', async () => {
  await expect(startBundle('web', undefined)).resolves.toBeDefined();
});
