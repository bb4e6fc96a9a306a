import { expect, it } from 'vitest';
import { z } from 'zod';

import { createTestServices } from '../../../test/test-services';
import { createFeedClient } from './feed-client';

const ENDPOINT = { path: '/numbers', valueSchema: z.array(z.number()) };
const PREVIOUS_RESPONSE = { lastSuccessTimeMs: 1, hasError: false, revision: 'a', value: [7] };

function fetchAfterPrevious(update) {
  const client = createFeedClient(createTestServices({ handleRequest: () => update }), ENDPOINT);
  return client.fetchResponse(PREVIOUS_RESPONSE, { isAnonymous: true });
}

it('keeps the value when only the status is sent', async () => {
  const update = { lastSuccessTimeMs: 2, hasError: false, revision: 'a' };
  expect(await fetchAfterPrevious(update)).toEqual({ ...update, value: [7] });
});

it('keeps the value, as stale, when the server has none', async () => {
  const update = { lastSuccessTimeMs: null, hasError: false, revision: null };
  expect(await fetchAfterPrevious(update)).toEqual({ ...PREVIOUS_RESPONSE, hasError: true });
});
