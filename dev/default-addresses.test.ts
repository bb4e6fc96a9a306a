import { expect, test } from 'vitest';

import { startBackend } from './backend.ts';

test('a backend refuses to start while an address has its default', async () => {
  // The server never fetches this address, so even a broken guard contacts no provider.
  const environment = { MAP_TILEJSON_URL: undefined };
  await expect(startBackend({ environment })).rejects.toThrow('MAP_TILEJSON_URL must be set');
});
