import { readFile } from 'node:fs/promises';
import path from 'node:path';

import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';

import { WEB_BUILD_DIRECTORY } from './web-build.ts';

/** Serves the web build on a free port, with its page pointing at a backend and its store. */
export async function startWebServer(serverUrl: string, storeUrl = serverUrl) {
  const builtHtml = await readFile(path.join(WEB_BUILD_DIRECTORY, 'index.html'), 'utf8');
  const html = builtHtml.replace(
    '</head>',
    `<meta name="server-url" content="${serverUrl}"><meta name="store-url" content="${storeUrl}"></head>`,
  );

  const app = Fastify({ forceCloseConnections: true });
  await app.register(fastifyStatic, { root: WEB_BUILD_DIRECTORY, index: false });
  app.get('/', (_request, reply) => reply.type('text/html').send(html));
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return { url, stop: () => app.close() };
}
