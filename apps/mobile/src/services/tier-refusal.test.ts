import { expect, test, vi } from 'vitest';

import { createTestServices } from '../../test/test-services';
import { ApiError } from './api-client';
import { getRefusedFeature } from './tier-refusal';

const details = { feature: 'archivedRadar', requiredTier: 'pro' };
const refusal = new ApiError(403, { code: 'tier-required', message: 'Refused', details });

test('only a tier refusal names a feature', () => {
  const otherError = new ApiError(403, { code: 'other', message: 'Refused', details });
  expect([refusal, otherError, null].map(getRefusedFeature)).toEqual([
    'archivedRadar',
    undefined,
    undefined,
  ]);
});

test.each([
  { isAnonymous: false, expectedCalls: [['archivedRadar']] },
  { isAnonymous: true, expectedCalls: [] },
])(
  'a refusal with isAnonymous $isAnonymous emits $expectedCalls',
  async ({ isAnonymous, expectedCalls }) => {
    const { api, tierRefusals } = createTestServices({
      handleRequest: () => Promise.reject(refusal),
    });
    const listener = vi.fn();
    tierRefusals.subscribe(listener);
    await expect(api.requestBytes('/scan', { isAnonymous })).rejects.toBe(refusal);
    expect(listener.mock.calls).toEqual(expectedCalls);
  },
);
