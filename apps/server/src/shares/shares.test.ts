import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { glob, mkdir, readdir, readFile, stat, utimes } from 'node:fs/promises';
import { request } from 'node:http';
import path from 'node:path';
import { promisify } from 'node:util';

import { startBackend } from '@tornado/dev/backend';
import { encodeMomentBundle } from '@tornado/model/saved-moment-bundle';
import { SHARE_PARTS } from '@tornado/model/share-api';
import { createMomentBundle } from '@tornado/model/test/moment-bundle';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';

import { MediaDirectory } from './media-directory.ts';

const BUNDLE = encodeMomentBundle(createMomentBundle());
const PNG = await readFile(new URL('../../../mobile/assets/favicon.png', import.meta.url));
const MP4_HEADER = Buffer.from('\0\0\0\x18ftypisom\0\0\x02\0isomavc1', 'latin1');
const CERTIFICATE_SHA256 = Array(32).fill('AB').join(':');

let backend, sessionHeaders, mediaPath;
let networkCount = 0;
let logText = '';

beforeAll(async () => {
  backend = await startBackend({
    logDestination: { write: (line) => (logText += line) },
    environment: {
      LOG_LEVEL: 'info',
      SHARE_COUNT_PER_INSTALL: '3',
      SHARE_MB_PER_INSTALL: '2',
      SHARE_TOTAL_MB: '3',
      TRUSTED_PROXIES: '127.0.0.1',
      WEB_APP_URL: 'https://app.invalid/radar/',
      APPLE_TEAM_ID: 'ABCDE12345',
      ANDROID_CERTIFICATE_SHA256: CERTIFICATE_SHA256,
    },
  });
  sessionHeaders = (await backend.createSession('free')).headers;
  mediaPath = backend.environment.SHARE_MEDIA_DIRECTORY;
});
afterAll(() => backend.stop());

const createVideo = (byteCount) => Buffer.concat([MP4_HEADER], byteCount);
const fetchShare = (sharePath, options) => fetch(`${backend.url}/shares/${sharePath}`, options);
const deleteShare = (id, headers) => fetchShare(id, { method: 'DELETE', headers });
const listUploads = () => Array.fromAsync(glob(path.join(mediaPath, 'upload-*')));

/** The headers of a new install on a network of its own. */
function createInstall() {
  return {
    'x-install-id': randomUUID(),
    'x-device-secret': randomUUID(),
    'x-forwarded-for': `2001:db8:${++networkCount}::1`,
  };
}

function createForm({ title = 'Hook echo', ...files } = {}) {
  const form = new FormData();
  form.append('title', title);
  for (const [name, bytes] of Object.entries({ bundle: BUNDLE, image: PNG, ...files })) {
    if (bytes) form.append(name, new Blob([bytes], { type: 'image/png' }), '../file.png');
  }
  return form;
}

async function uploadShare({
  id = randomUUID(),
  install = createInstall(),
  session = sessionHeaders,
  ...parts
} = {}) {
  const response = await fetchShare(`${install['x-install-id']}/${id}`, {
    method: 'POST',
    headers: { ...session, ...install },
    body: createForm(parts),
  });
  return { id, install, status: response.status, body: await response.json() };
}

describe('a recipient', () => {
  test('gets a page with preview tags and links to both apps', async () => {
    const { id, body } = await uploadShare({ video: createVideo(1000) });
    const html = await (await fetch(body.url)).text();
    for (const expectedText of [
      '"og:title" content="Hook echo"',
      `"og:image" content="${body.url}/radar.png"`,
      `"og:video" content="${body.url}/radar.mp4"`,
      `href="tornadoradar://shares/${id}"`,
      `href="https://app.invalid/radar/?share=${id}"`,
    ]) {
      expect(html).toContain(expectedText);
    }
    expect(html).toMatch(/KTLX radar · May 20, 2013, 3:16\sPM CDT/);
  });

  test('sees markup in a title as text', async () => {
    const { body } = await uploadShare({ title: '"><b>Big</b> & <i>close</i> 🌪️' });
    const html = await (await fetch(body.url)).text();
    expect(html).toContain('&quot;&gt;&lt;b&gt;Big&lt;/b&gt; &amp; &lt;i&gt;close&lt;/i&gt; 🌪️');
    expect(html).not.toMatch(/<[bi]>/);
  });

  test('can request a range of the video', async () => {
    const { id } = await uploadShare({ video: createVideo(1000) });
    const response = await fetchShare(`${id}/radar.mp4`, { headers: { range: 'bytes=4-7' } });
    expect(response.status).toBe(206);
    expect(response.headers.get('content-type')).toBe('video/mp4');
    expect(await response.text()).toBe('ftyp');
  });

  test('gets exactly the radar data that the sharer uploaded, without a session', async () => {
    const { id } = await uploadShare();
    expect(await (await fetchShare(`${id}/moment.zip`)).bytes()).toEqual(BUNDLE);
  });

  test('gets 404 for the video of a share that has none', async () => {
    const { id } = await uploadShare();
    expect((await fetchShare(`${id}/radar.mp4`)).status).toBe(404);
  });

  test.each(['1234', '..%2F..', '..%2F../radar.png'])('gets 404 for the id %s', async (id) => {
    expect((await fetchShare(id)).status).toBe(404);
  });

  test.each([
    ['apple-app-site-association', 'ABCDE12345.com.tornadoradar.weather'],
    ['assetlinks.json', CERTIFICATE_SHA256],
  ])('has a phone that can verify links with %s', async (fileName, expectedText) => {
    const response = await fetch(`${backend.url}/.well-known/${fileName}`);
    expect(await response.text()).toContain(expectedText);
  });
});

describe('an upload', () => {
  test.each([
    ['no session', 401, { session: {} }],
    ['an id that is a path', 400, { id: '..%2Foutside' }],
    ['a title of 61 characters', 400, { title: 't'.repeat(61) }],
    ['no image', 400, { image: null }],
    ['an unknown part', 400, { other: PNG }],
    ['a truncated bundle', 400, { bundle: BUNDLE.slice(0, -30) }],
    ['HTML declared as PNG', 415, { image: Buffer.from('<html></html>') }],
    ['a PNG as its video', 415, { video: PNG }],
    ['an oversized image', 413, { image: Buffer.concat([PNG], SHARE_PARTS.image.maxBytes + 1) }],
  ])('with %s gets %i and leaves no file', async (_name, expectedStatus, options) => {
    const namesBefore = await readdir(mediaPath);
    expect((await uploadShare(options)).status).toBe(expectedStatus);
    expect(await readdir(mediaPath)).toEqual(namesBefore);
  });

  test('streams to disk, and leaves nothing when it is cut off', async () => {
    const install = createInstall();
    const form = new Response(createForm({ video: createVideo(400_000) }));
    const headers = { ...sessionHeaders, ...install, ...Object.fromEntries(form.headers) };
    const upload = request(`${backend.url}/shares/${install['x-install-id']}/${randomUUID()}`, {
      method: 'POST',
      headers,
    });
    upload.on('error', () => undefined).write((await form.bytes()).subarray(0, 200_000));

    const getWrittenBytes = async () => (await stat(`${(await listUploads())[0]}/radar.mp4`)).size;
    await expect.poll(getWrittenBytes, { timeout: 10_000 }).toBeGreaterThan(100_000);
    upload.destroy();
    await expect.poll(listUploads, { timeout: 10_000 }).toEqual([]);
  });

  test('keeps the install id out of its link and page', async () => {
    const { install, body } = await uploadShare();
    const html = await (await fetch(body.url)).text();
    expect(body.url + html).not.toContain(install['x-install-id']);
  });

  test('that fails on disk is logged without the install id', async () => {
    vi.spyOn(MediaDirectory.prototype, 'publishUpload').mockRejectedValueOnce(new Error('ENOSPC'));
    const { install } = await uploadShare();
    expect(logText).toContain('ENOSPC');
    expect(logText).not.toContain(install['x-install-id']);
  });

  test('can be repeated, even concurrently, and counts once', async () => {
    const share = { id: randomUUID(), install: createInstall() };
    const uploads = await Promise.all(Array.from({ length: 5 }, () => uploadShare(share)));
    expect(uploads.map(({ body }) => body.url)).toEqual(
      Array(5).fill(`${backend.url}/shares/${share.id}`),
    );
  });
});

describe('limits', () => {
  test('concurrent uploads cannot exceed an install’s share count', async () => {
    const install = createInstall();
    const uploads = await Promise.all(Array.from({ length: 5 }, () => uploadShare({ install })));
    expect(uploads.map(({ status }) => status).sort()).toEqual([200, 200, 200, 409, 409]);
  });

  test('an install’s storage is limited', async () => {
    expect((await uploadShare({ video: createVideo(2_200_000) })).body.code).toBe('share-limit');
  });

  test('total storage is limited', async () => {
    const first = await uploadShare({ video: createVideo(1_800_000) });
    const second = await uploadShare({ video: createVideo(1_800_000) });
    await deleteShare(first.id, first.install);
    expect([first.status, second.status]).toEqual([200, 507]);
  });

  test('an install may upload 30 times an hour', async () => {
    const install = createInstall();
    const uploads = await Promise.all(
      Array.from({ length: 31 }, () => uploadShare({ install, bundle: null, image: null })),
    );
    expect(uploads.filter(({ status }) => status === 429)).toHaveLength(1);
  });

  test('a network may upload 120 times an hour', async () => {
    const uploadFromNetwork = () =>
      uploadShare({
        install: { ...createInstall(), 'x-forwarded-for': '192.0.2.1' },
        bundle: null,
        image: null,
      });
    const uploads = await Promise.all(Array.from({ length: 121 }, uploadFromNetwork));
    expect(uploads.filter(({ status }) => status === 429)).toHaveLength(1);
  });
});

describe('ownership and deletion', () => {
  test('another install cannot overwrite a share', async () => {
    const { id } = await uploadShare();
    expect((await uploadShare({ id, title: 'Other' })).status).toBe(403);
    expect(await (await fetchShare(`${id}/details`)).json()).toEqual({ title: 'Hook echo' });
  });

  test('the install id without its device secret cannot delete a share', async () => {
    const { id, install } = await uploadShare();
    expect((await deleteShare(id, { ...install, 'x-device-secret': randomUUID() })).status).toBe(
      403,
    );
    expect((await fetchShare(id)).status).toBe(200);
  });

  test('the owner’s deletion removes the page and the files', async () => {
    const { id, install } = await uploadShare();
    await deleteShare(id, install);
    expect((await fetchShare(id)).status).toBe(404);
    expect(await readdir(mediaPath)).not.toContain(id);
  });

  test('an upload that arrives after its deletion is refused', async () => {
    const share = { id: randomUUID(), install: createInstall() };
    await deleteShare(share.id, share.install);
    expect((await uploadShare(share)).status).toBe(410);
  });

  test('the operator takes a share down by its link', async () => {
    const { id, body } = await uploadShare();
    const scriptPath = path.join(import.meta.dirname, 'take-down.ts');
    await promisify(execFile)(process.execPath, [scriptPath, body.url], {
      env: { ...process.env, ...backend.environment },
    });
    expect((await fetchShare(id)).status).toBe(404);
    expect(await readdir(mediaPath)).not.toContain(id);
  });

  test('cleanup removes only old directories of uploads and of unlisted shares', async () => {
    const rootPath = path.join(mediaPath, 'cleanup');
    const listedId = randomUUID();
    for (const name of [listedId, randomUUID(), 'upload-old', 'upload-recent', 'unrelated']) {
      await mkdir(path.join(rootPath, name), { recursive: true });
      if (name !== 'upload-recent') await utimes(path.join(rootPath, name), 0, 0);
    }
    await new MediaDirectory(rootPath).deleteOrphans(new Set([listedId]), 0);
    expect(await readdir(rootPath)).toEqual([listedId, 'unrelated', 'upload-recent']);
  });
});
