import { getSharePath, shareIdSchema, shareUploadResponseSchema } from '@tornado/model/share-api';
import { MS_PER_HOUR } from '@tornado/model/units';
import { z } from 'zod';

import type { ServerContext } from '../context.ts';
import { ApiError } from '../http/api-error.ts';
import type { App } from '../http/app.ts';
import { getInstallKey } from '../installs/install-key.ts';
import { getClientNetwork } from '../rate-limit/client-network.ts';
import { getLinkOrigin } from './link-origin.ts';
import { receiveUpload } from './receive-upload.ts';
import type { ShareStore } from './share-store.ts';

const INSTALL_UPLOAD_LIMIT = { name: 'uploads-per-install', maxCount: 30, windowMs: MS_PER_HOUR };
/** A mobile carrier puts many phones behind one address. */
const NETWORK_UPLOAD_LIMIT = { name: 'uploads-per-network', maxCount: 120, windowMs: MS_PER_HOUR };
const TOTAL_UPLOAD_LIMIT = { name: 'uploads-in-total', maxCount: 20_000, windowMs: MS_PER_HOUR };
const DELETION_LIMIT = {
  name: 'share-deletions-per-network',
  maxCount: 2000,
  windowMs: MS_PER_HOUR,
};

/** The routes with which an install publishes and deletes its shares. */
export function registerOwnerRoutes(app: App, context: ServerContext, store: ShareStore): void {
  const { access, rateLimiter, settings } = context;

  app.post(
    '/shares/:installId/:shareId',
    {
      schema: {
        summary:
          'Publish a share: the field title and the files bundle, image and, optionally, video',
        consumes: ['multipart/form-data'],
        params: z.object({ installId: z.uuid(), shareId: shareIdSchema }),
        response: { 200: shareUploadResponseSchema },
      },
    },
    async (request) => {
      const { installId, shareId } = request.params;
      // The session only admits the request. Its user id is never stored with the share.
      await access.requireSession(request);
      const installKey = getInstallKey(context, request, 'shares');
      if (installId !== request.headers['x-install-id']) {
        throw new ApiError(403, {
          code: 'not-owner',
          message: 'installId must equal the x-install-id header',
        });
      }
      await rateLimiter.countRequest(INSTALL_UPLOAD_LIMIT, installKey);
      await rateLimiter.countRequest(NETWORK_UPLOAD_LIMIT, getClientNetwork(request));
      await rateLimiter.countRequest(TOTAL_UPLOAD_LIMIT, 'all');

      await store.media.runInUploadDirectory(async (uploadPath) => {
        const upload = await receiveUpload(request, uploadPath);
        await store.addShare({ ...upload, id: shareId, installKey }, uploadPath);
      });
      return { url: getLinkOrigin(settings, request) + getSharePath(shareId) };
    },
  );

  app.delete(
    getSharePath(':shareId'),
    {
      schema: {
        summary: 'Delete a share and its media',
        params: z.object({ shareId: shareIdSchema }),
      },
    },
    async (request, reply) => {
      const installKey = getInstallKey(context, request, 'shares');
      await rateLimiter.countRequest(DELETION_LIMIT, getClientNetwork(request));
      await store.deleteShare(request.params.shareId, installKey);
      return reply.code(204).send();
    },
  );
}
