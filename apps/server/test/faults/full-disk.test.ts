import { spawn, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempDisposable, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { json } from 'node:stream/consumers';

import { startBackend } from '@tornado/dev/backend';
import { encodeMomentBundle } from '@tornado/model/saved-moment-bundle';
import { createMomentBundle } from '@tornado/model/test/moment-bundle';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

const DISK_BYTES = 24 * 2 ** 20;
/** More than the socket buffers hold, so the client is still sending when the write fails. */
const VIDEO_BYTES = 16 * 2 ** 20;
const FILES = {
  bundle: encodeMomentBundle(createMomentBundle()),
  image: await readFile(new URL('../../../mobile/assets/favicon.png', import.meta.url)),
};
const MP4_HEADER = Buffer.from('\0\0\0\x18ftypisom\0\0\x02\0isomavc1', 'latin1');
const FILES_WITH_VIDEO = { ...FILES, video: Buffer.concat([MP4_HEADER], VIDEO_BYTES) };

const NAMESPACE_OPTIONS = ['--map-root-user', '--mount'];
const hasMountNamespaces = spawnSync('unshare', [...NAMESPACE_OPTIONS, 'true']).status === 0;

const cleanup = new AsyncDisposableStack();
let backend, session, diskPath, earlierShare;

/** A tmpfs in a child's private mount namespace, which ends when the child's input closes. */
async function createSmallDisk() {
  const { path: mountPath } = cleanup.use(await mkdtempDisposable(path.join(tmpdir(), 'disk-')));
  const script = `mount -t tmpfs -o size=${DISK_BYTES} tmpfs "$0" && echo mounted && read line`;
  const child = cleanup.use(
    spawn('unshare', [...NAMESPACE_OPTIONS, 'sh', '-c', script, mountPath]),
  );
  await once(child.stdout, 'data');
  return `/proc/${child.pid}/root${mountPath}`;
}

/** Like a browser or a phone, reads the response only after it has sent the whole body. */
async function uploadShare(files, shareId = randomUUID()) {
  const form = new FormData();
  form.append('title', 'Hook echo');
  for (const [name, bytes] of Object.entries(files)) form.append(name, new Blob([bytes]));
  const encodedForm = new Response(form);
  const installId = randomUUID();
  const headers = {
    ...session.headers,
    'content-type': encodedForm.headers.get('content-type'),
    'x-install-id': installId,
    'x-device-secret': randomUUID(),
  };
  const upload = request(`${backend.url}/shares/${installId}/${shareId}`, {
    method: 'POST',
    headers,
  });
  upload.end(await encodedForm.bytes());
  const signal = AbortSignal.timeout(20_000);
  const [[response]] = await Promise.all([
    once(upload, 'response'),
    once(upload, 'finish', { signal }),
  ]);
  return { shareId, status: response.statusCode, body: await json(response) };
}

describe.skipIf(!hasMountNamespaces)('when the media disk is full', () => {
  beforeAll(async () => {
    diskPath = await createSmallDisk();
    backend = await startBackend({
      environment: {
        SHARE_MEDIA_DIRECTORY: `${diskPath}/shares`,
        SERVER_ROLE: 'api',
        WORKER_THREADS: '1',
      },
    });
    cleanup.defer(backend.stop);
    session = await backend.createSession('free');
    earlierShare = await uploadShare(FILES);
  });
  beforeEach(async () => {
    const filling = writeFile(`${diskPath}/filler`, Buffer.alloc(DISK_BYTES));
    await expect(filling).rejects.toMatchObject({ code: 'ENOSPC' });
  });
  afterAll(() => cleanup.disposeAsync());

  test('an upload is refused as storage-full', async () => {
    expect(await uploadShare(FILES_WITH_VIDEO)).toMatchObject({
      status: 507,
      body: { code: 'storage-full' },
    });
  });

  test('a refused upload leaves no file', async () => {
    await uploadShare(FILES);
    expect(await readdir(`${diskPath}/shares`)).toEqual([earlierShare.shareId]);
  });

  test('an earlier share still opens', async () => {
    expect((await fetch(earlierShare.body.url)).status).toBe(200);
  });

  test('a retry succeeds once there is space', async () => {
    const { shareId } = await uploadShare(FILES_WITH_VIDEO);
    await rm(`${diskPath}/filler`);
    expect((await uploadShare(FILES_WITH_VIDEO, shareId)).status).toBe(200);
  });
});
