import { send } from '@fastify/send';
import {
  getSharePartPath,
  getSharePath,
  SHARE_PART_NAMES,
  SHARE_PARTS,
  shareDetailsSchema,
  shareIdSchema,
} from '@tornado/model/share-api';
import { z } from 'zod';

import { createNotFoundError } from '../http/api-error.ts';
import type { App } from '../http/app.ts';
import type { Settings } from '../settings.ts';
import { getLinkOrigin } from './link-origin.ts';
import { getContentSecurityPolicy, renderSharePage } from './share-page.ts';
import type { ShareStore } from './share-store.ts';

/** Caches must revalidate, so that a deletion takes effect at once. */
const HEADERS = {
  'cache-control': 'no-cache',
  'x-robots-tag': 'noindex',
};

/** A truncated link gets the same answer as a deleted one. */
const params = z.object({ shareId: z.string() });

/** These serve only what the sharer uploaded. None reads radar data, so a link unlocks no scan. */
export function registerRecipientRoutes(app: App, settings: Settings, store: ShareStore): void {
  async function findShare(shareId: string) {
    return shareIdSchema.safeParse(shareId).success ? store.findShare(shareId) : undefined;
  }

  async function getShare(shareId: string) {
    const share = await findShare(shareId);
    if (!share) throw createNotFoundError('No such share');
    return share;
  }

  app.get(
    getSharePath(':shareId'),
    { schema: { summary: 'The page of a share', params } },
    async (request, reply) => {
      const share = await findShare(request.params.shareId);
      const origin = getLinkOrigin(settings, request);
      const webAppUrl = settings.WEB_APP_URL ?? (settings.WEB_BUILD_DIRECTORY ? origin : undefined);
      return reply
        .code(share ? 200 : 404)
        .headers({ ...HEADERS, 'content-security-policy': getContentSecurityPolicy(origin) })
        .type('text/html; charset=utf-8')
        .send(renderSharePage(share, origin, webAppUrl));
    },
  );

  app.get(
    `${getSharePath(':shareId')}/details`,
    { schema: { summary: 'The title of a share', params, response: { 200: shareDetailsSchema } } },
    async (request, reply) => {
      const { title } = await getShare(request.params.shareId);
      return reply.headers(HEADERS).send({ title });
    },
  );

  for (const partName of SHARE_PART_NAMES) {
    const { fileName, mimeType } = SHARE_PARTS[partName];
    app.get(
      getSharePartPath(':shareId', partName),
      { schema: { summary: `The ${partName} of a share`, params }, compress: false },
      async (request, reply) => {
        const { id } = await getShare(request.params.shareId);
        const options = {
          root: store.media.getSharePath(id),
          cacheControl: false,
          contentType: false,
        };
        const { statusCode, headers, stream } = await send(request.raw, fileName, options);
        return reply
          .code(statusCode)
          .type(mimeType)
          .headers({ ...headers, ...HEADERS })
          .send(stream);
      },
    );
  }
}
