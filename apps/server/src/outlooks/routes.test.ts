import { startBackend } from '@tornado/dev/backend';
import { createClockStartingAt } from '@tornado/dev/clock';
import { getDiscussionTextPath, getOutlookTextPath } from '@tornado/model/outlook';
import { MS_PER_MINUTE } from '@tornado/model/units';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test } from 'vitest';

const clock = createClockStartingAt(Date.parse('2026-05-12T18:00Z'));
let backend: Awaited<ReturnType<typeof startBackend>>;

const getJson = async (path: string) => (await fetch(backend.url + path)).json();

function pollAfterMinutes(minuteCount: number) {
  clock.advanceTime(minuteCount * MS_PER_MINUTE);
  return getJson('/outlooks');
}

beforeAll(async () => {
  backend = await startBackend({
    clock,
    environment: { WORKER_THREADS: '1' },
  });
});
beforeEach(async () => {
  backend.weather.clearFaults();
  await pollAfterMinutes(5);
});
afterAll(() => backend.stop());

test('the tornado outlook joins its probabilities and intensity areas', async () => {
  const [outlook] = (await getJson('/outlooks')).value;
  expect(outlook.areas.map(({ label }) => label).join(' ')).toBe('0.02 0.05 0.10 0.15 CIG1 CIG2');
});

test('outlooks are fetched every five minutes', async () => {
  const { lastSuccessTimeMs } = await getJson('/outlooks');
  expect((await pollAfterMinutes(4)).lastSuccessTimeMs).toBe(lastSuccessTimeMs);
  expect((await pollAfterMinutes(1)).lastSuccessTimeMs).toBeGreaterThan(lastSuccessTimeMs);
});

test('with prefetching, outlooks are fetched before any request', async () => {
  const environment = { WORKER_THREADS: '1', OUTLOOK_PREFETCH_ENABLED: 'true' };
  const { weather, stop } = await startBackend({ clock, environment });
  onTestFinished(stop);
  await expect.poll(() => weather.requestUrls.join(), { timeout: 60_000 }).toMatch(/day1otlk_torn/);
});

test('a product that fails is marked stale and delays no other', async () => {
  backend.weather.addFault(/day3otlk/, 'fail');
  const { value } = await pollAfterMinutes(5);
  expect(value.map(({ isStale }) => isStale)).toEqual([false, false, false, false, true]);
});

test('a failed intensity file is reported', async () => {
  backend.weather.addFault(/cigtorn/, 'fail');
  const { value } = await pollAfterMinutes(5);
  expect(value[0]).toMatchObject({ isIntensityMissing: true, isStale: false });
});

test('an error page from the provider keeps the last outlooks and sets hasError', async () => {
  const { value } = await getJson('/outlooks');
  backend.weather.addFault(/otlk/, 'corrupt');
  expect(await pollAfterMinutes(5)).toMatchObject({ hasError: true, value });
});

test('an outlook text has no transmission header or control characters', async () => {
  const outlook = (await getJson('/outlooks')).value.at(-1);
  const { text } = await getJson(getOutlookTextPath(outlook));
  expect(text).toMatch(/^Day 3 Convective Outlook.*It is not real\.$/s);
});

test('an error page is never served as an outlook text', async () => {
  const [outlook] = (await getJson('/outlooks')).value;
  backend.weather.addFault(/retrieve/, 'corrupt');
  expect(await getJson(getOutlookTextPath(outlook))).toMatchObject({
    code: 'upstream-unavailable',
  });
});

test('the text of an unknown issue is not found', async () => {
  expect(await getJson('/outlooks/1/texts/1000')).toMatchObject({ code: 'not-found' });
});

test('a discussion has its text', async () => {
  const [discussion] = (await getJson('/discussions')).value;
  expect((await getJson(getDiscussionTextPath(discussion))).text).toMatch(/SUMMARY/);
});
