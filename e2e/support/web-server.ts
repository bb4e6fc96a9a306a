import { readFile } from 'node:fs/promises';
import path from 'node:path';

import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';

import { WEB_BUILD_DIRECTORY } from './web-build.ts';

/** Serves the web build on a free port, with its page pointing at a backend and its stand-ins. */
export async function startWebServer(serverUrl: string, storeUrl = serverUrl, pushUrl = serverUrl) {
  const builtHtml = await readFile(path.join(WEB_BUILD_DIRECTORY, 'index.html'), 'utf8');
  const urlsByName = { 'server-url': serverUrl, 'store-url': storeUrl, 'push-url': pushUrl };
  const metaTags = Object.entries(urlsByName).map(
    ([name, url]) => `<meta name="${name}" content="${url}">`,
  );
  const html = builtHtml.replace('</head>', `${metaTags.join('')}</head>`);

  const app = Fastify({ forceCloseConnections: true });
  await app.register(fastifyStatic, { root: WEB_BUILD_DIRECTORY, index: false });
  app.get('/', (_request, reply) => reply.type('text/html').send(html));
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return { url, stop: () => app.close() };
}
