import { hash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import fastifyStatic from '@fastify/static';

import type { App } from '../http/app.ts';
import { getImmutableCacheControl } from '../http/cache-control.ts';
import { formatContentSecurityPolicy } from '../http/security-headers.ts';
import { listTileOrigins } from '../map/settings.ts';
import { SettingsError, type Settings } from '../settings.ts';

/** Expo puts the MD5 of each script's and asset's content in its name. */
const HASHED_NAME_PATTERN = /[.-][0-9a-f]{32}[.@]/;

function getPagePolicy(settings: Settings): string {
  return formatContentSecurityPolicy({
    // Skia and SQLite are WebAssembly.
    'script-src': ["'self'", "'wasm-unsafe-eval'"],
    'worker-src': ["'self'"],
    // react-native-web creates its style sheet at run time.
    'style-src': ["'self'", "'unsafe-inline'"],
    'font-src': ["'self'"],
    'img-src': ["'self'", 'data:', 'blob:'],
    'media-src': ["'self'", 'blob:'],
    'connect-src': ["'self'", 'data:', 'blob:', ...listTileOrigins(settings)],
  });
}

export async function registerWebRoutes(app: App, settings: Settings): Promise<void> {
  if (!settings.WEB_BUILD_DIRECTORY) return;
  const root = path.resolve(settings.WEB_BUILD_DIRECTORY);
  const pagePath = path.join(root, 'index.html');
  if (!existsSync(pagePath)) {
    throw new SettingsError(
      `The web build is missing from ${root}. Run "npm run build", or set WEB_APP_URL if it is hosted elsewhere.`,
    );
  }

  const policy = getPagePolicy(settings);
  await app.register(fastifyStatic, {
    root,
    index: false,
    preCompressed: true,
    cacheControl: false,
    dotfiles: 'ignore',
    setHeaders(reply, filePath) {
      const isHashed = HASHED_NAME_PATTERN.test(path.basename(filePath));
      reply.header('cache-control', isHashed ? getImmutableCacheControl('public') : 'no-cache');
      // A worker runs under the policy of its own script's response.
      reply.header('content-security-policy', policy);
    },
  });

  const headers = { 'cache-control': 'no-cache', 'content-security-policy': policy };
  app.get('/index.html', { schema: { hide: true } }, (_request, reply) => reply.redirect('/'));
  app.get('/', { schema: { hide: true } }, async (request, reply) => {
    const page = await readFile(pagePath);
    // From the content: every release's page has the same size, and file times vary by machine.
    const etag = `W/"${hash('sha256', page, 'base64url')}"`;
    reply.headers({ ...headers, etag });
    if (request.headers['if-none-match'] === etag) return reply.code(304).send();
    return reply.type('text/html; charset=utf-8').send(page);
  });
}
