import { gunzipSync } from 'node:zlib';

import { describe, expect, it, onTestFinished } from 'vitest';

import { createClockStartingAt } from '../clock.ts';
import { hasRecordings } from '../recordings.ts';
import { startWeatherServer } from './server.ts';

const SIMULATED_PREFIX = '2026/05/12/KTLX/';
const SIMULATED_KEY = `${SIMULATED_PREFIX}KTLX20260512_220000_V06.gz`;

async function startBucket(time = '2026-05-12T22:06Z') {
  const clock = createClockStartingAt(Date.parse(time));
  const weather = await startWeatherServer({ clock });
  onTestFinished(weather.stop);
  const bucketUrl = weather.environment.LEVEL2_BUCKET_URL;

  async function listPage(query) {
    const response = await fetch(`${bucketUrl}/?list-type=2&${new URLSearchParams(query)}`);
    const xml = await response.text();
    return {
      keys: xml.match(/(?<=<Key>)[^<]+/g) ?? [],
      prefixes: xml.match(/(?<=<CommonPrefixes><Prefix>)[^<]+/g) ?? [],
      nextToken: xml.match(/(?<=<NextContinuationToken>)[^<]+/)?.[0],
    };
  }
  return {
    clock,
    listPage,
    listKeys: async (prefix) => (await listPage({ prefix })).keys,
    getObject: (key, headers = {}) => fetch(`${bucketUrl}/${key}`, { headers }),
  };
}

describe('the S3 protocol', () => {
  it('continues a truncated listing from its token', async () => {
    const bucket = await startBucket();
    const query = { prefix: SIMULATED_PREFIX, 'max-keys': '300' };

    const first = await bucket.listPage(query);
    const second = await bucket.listPage({ ...query, 'continuation-token': first.nextToken });

    expect([...first.keys, ...second.keys]).toEqual(await bucket.listKeys(SIMULATED_PREFIX));
    expect(second.nextToken).toBeUndefined();
  });

  it('groups keys by a delimiter', async () => {
    const bucket = await startBucket();

    const page = await bucket.listPage({ prefix: SIMULATED_PREFIX, delimiter: '_' });

    expect(page).toEqual({ keys: [], prefixes: [`${SIMULATED_PREFIX}KTLX20260512_`] });
  });

  it('serves a byte range', async () => {
    const response = await (await startBucket()).getObject(SIMULATED_KEY, { range: 'bytes=0-1' });

    expect(response.status).toBe(206);
    expect(await response.bytes()).toEqual(Uint8Array.of(0x1f, 0x8b));
  });

  it('answers 304 to a matching ETag', async () => {
    const bucket = await startBucket();
    const { headers } = await bucket.getObject(SIMULATED_KEY, { range: 'bytes=0-1' });

    const response = await bucket.getObject(SIMULATED_KEY, {
      'if-none-match': headers.get('etag'),
    });

    expect(response.status).toBe(304);
  });
});

describe('simulated volumes', () => {
  it('are Archive II files', async () => {
    const response = await (await startBucket()).getObject(SIMULATED_KEY);

    expect(gunzipSync(await response.bytes()).toString('ascii', 0, 9)).toBe('AR2V0006.');
  });

  it('appear when the clock passes their end', async () => {
    const bucket = await startBucket('2026-05-12T22:03Z');
    expect(await bucket.listKeys(SIMULATED_PREFIX)).not.toContain(SIMULATED_KEY);
    expect((await bucket.getObject(SIMULATED_KEY)).status).toBe(404);

    bucket.clock.advanceTime(120_000);

    expect(await bucket.listKeys(SIMULATED_PREFIX)).toContain(SIMULATED_KEY);
  });

  it('are listed among keys that are not volumes', async () => {
    const keys = await (await startBucket()).listKeys(SIMULATED_PREFIX);

    expect(keys).toContain(`${SIMULATED_PREFIX}KTLX20260512_220000_V06_MDM`);
  });

  it.each([
    ['an unknown site', '2026/05/12/KZZZ/'],
    ['a day before the archive began', '1974/04/03/KILN/'],
  ])('are absent for %s', async (_description, prefix) => {
    expect(await (await startBucket()).listKeys(prefix)).toEqual([]);
  });
});

describe.skipIf(!hasRecordings)('recorded volumes', () => {
  const recordedKey = '1999/05/03/KTLX/KTLX19990503_235621.gz';

  it('are listed at once when a replay starts during one', async () => {
    const keys = await (await startBucket('1999-05-03T23:59Z')).listKeys('1999/05/03/KTLX/');

    expect(keys).toEqual([recordedKey, '1999/05/03/KTLX/KTLX19990503_235621.tar']);
  });

  it('otherwise appear when the clock passes their end', async () => {
    const bucket = await startBucket('1999-05-03T23:55Z');
    bucket.clock.advanceTime(240_000);
    expect(await bucket.listKeys(recordedKey)).toEqual([]);

    bucket.clock.advanceTime(240_000);

    expect(await bucket.listKeys(recordedKey)).toEqual([recordedKey]);
  });

  it.each(['1999/05/02/KTLX/', '1999/05/04/KTLX/', '1999/05/03/KINX/'])(
    'keep simulated volumes out of %s',
    async (prefix) => {
      expect(await (await startBucket()).listKeys(prefix)).toEqual([]);
    },
  );

  it('keep simulated volumes out of every day while one is replayed', async () => {
    const bucket = await startBucket('1999-05-03T23:59Z');

    expect(await bucket.listKeys('1999/04/25/KTLX/')).toEqual([]);
  });

  it('include chunk sets, joined', async () => {
    const response = await (
      await startBucket()
    ).getObject('2021/06/25/KLOT/KLOT20210625_075154_V06');

    expect((await response.bytes()).length).toBe(16_016_566);
  });
});
