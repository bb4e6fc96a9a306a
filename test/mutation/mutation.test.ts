import { beforeAll, describe, expect, test } from 'vitest';

import { runCampaign } from './run-campaign.ts';

const QUICK_CASE_COUNT = 20;

const listFailures = (results) => [...results.values()].flatMap(({ failures }) => failures);

describe('the quick pass', () => {
  let results;
  beforeAll(async () => {
    results = await runCampaign({ targetPattern: '.*(?<!-recorded)', caseCount: QUICK_CASE_COUNT });
  });

  test('finds no crash, hang or runaway allocation', () => {
    expect(listFailures(results)).toEqual([]);
  });

  test('gets some mutant past the validation of every target', () => {
    expect([...results].filter(([, { acceptedCount }]) => acceptedCount === 0)).toEqual([]);
  });
});

test('a campaign detects each kind of fault', async () => {
  const targetsUrl = new URL('./faulty-targets.ts', import.meta.url).href;
  expect(listFailures(await runCampaign({ targetsUrl }))).toEqual([
    expect.stringMatching(/^type-error:0 TypeError/),
    'infinity:0 Error: depthM is Infinity',
    expect.stringMatching(/^corrupt-state:0 .* corrupted/),
    'hang:0 Exceeded the time limit',
    'wasm-memory:0 Exceeded the memory limit',
  ]);
});
