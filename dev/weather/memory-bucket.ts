import { Readable } from 'node:stream';

import Fastify, { type FastifyInstance } from 'fastify';

import { registerFaults } from './faults.ts';
import { registerBucket, type BucketObject } from './s3-bucket.ts';

/** An S3 bucket on loopback that holds only what a test or benchmark puts in it. */
export async function startMemoryBucket() {
  const app = Fastify({ forceCloseConnections: true });
  const objects: BucketObject[] = [];
  const requestUrls: string[] = [];

  app.addHook('onRequest', (request, _reply, done) => {
    requestUrls.push(request.url);
    done();
  });
  const faultControl = registerFaults(app);
  const pauseResponses = registerPauses(app);
  registerBucket(app, '/bucket', { name: 'memory', listObjects: () => objects });

  const origin = await app.listen({ host: '127.0.0.1', port: 0 });
  return {
    url: `${origin}/bucket`,
    requestUrls,
    ...faultControl,
    pauseResponses,
    putObject(key: string, body: Uint8Array) {
      const readBody = () => Promise.resolve(body);
      objects.push({ key, lastModifiedMs: 0, sizeBytes: body.length, readBody });
    },
    stop: () => app.close(),
  };
}

interface Pause {
  urlPattern: RegExp;
  byteCount: number;
  resumed: Promise<void>;
}

function registerPauses(app: FastifyInstance) {
  const pauses: Pause[] = [];
  app.addHook('onSend', (request, _reply, payload: string | Uint8Array, done) => {
    const pause = pauses.find(({ urlPattern }) => urlPattern.test(request.url));
    done(null, pause ? Readable.from(sendWithPause(Buffer.from(payload), pause)) : payload);
  });

  /** Matching responses stop after `byteCount` bytes, until the returned function is called. */
  return function pauseResponses(urlPattern: RegExp, byteCount: number): () => void {
    const { promise: resumed, resolve } = Promise.withResolvers<void>();
    pauses.push({ urlPattern, byteCount, resumed });
    return resolve;
  };
}

async function* sendWithPause(body: Buffer, { byteCount, resumed }: Pause) {
  yield body.subarray(0, byteCount);
  await resumed;
  yield body.subarray(byteCount);
}
