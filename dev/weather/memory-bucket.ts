import Fastify from 'fastify';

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
  registerBucket(app, '/bucket', { name: 'memory', listObjects: () => objects });

  const origin = await app.listen({ host: '127.0.0.1', port: 0 });
  return {
    url: `${origin}/bucket`,
    requestUrls,
    ...faultControl,
    putObject(key: string, body: Uint8Array) {
      const readBody = () => Promise.resolve(body);
      objects.push({ key, lastModifiedMs: 0, sizeBytes: body.length, readBody });
    },
    stop: () => app.close(),
  };
}
