import {
  ACTIVE_WARNINGS_ENDPOINT,
  WARNING_HISTORY_ENDPOINT,
  WARNING_TEXT_PATH,
  warningTextSchema,
} from '@tornado/model/warning';
import { z } from 'zod';

import { registerFeedRoute } from '../feeds/feed-route.ts';
import { createNotFoundError } from '../http/api-error.ts';
import type { App } from '../http/app.ts';
import type { WarningSource } from './warning-source.ts';

const textQuerySchema = z.object({
  ids: z
    .string()
    .regex(/^[\w-]{1,20}(,[\w-]{1,20}){0,99}$/, 'Expected 1 to 100 comma-separated ids'),
});

export function registerWarningRoutes(app: App, warnings: WarningSource): void {
  const getSnapshotField = async (field: 'unendedVersions' | 'versions') => {
    const snapshot = await warnings.getSnapshot();
    return { ...snapshot, value: snapshot.value?.[field] };
  };

  registerFeedRoute(app, {
    endpoint: ACTIVE_WARNINGS_ENDPOINT,
    summary: 'The warnings and watches in force nationwide',
    getSnapshot: () => getSnapshotField('unendedVersions'),
  });
  registerFeedRoute(app, {
    endpoint: WARNING_HISTORY_ENDPOINT,
    summary: 'Every version of the warnings and watches of the last three hours',
    getSnapshot: () => getSnapshotField('versions'),
  });

  app.get(
    WARNING_TEXT_PATH,
    {
      schema: {
        summary: 'The issued text of one version of a warning',
        querystring: textQuerySchema,
        response: { 200: warningTextSchema },
      },
    },
    async (request, reply) => {
      const texts = await warnings.getTexts(request.query.ids.split(','));
      if (texts.length === 0) {
        throw createNotFoundError('No warning text has these ids');
      }
      reply.header('cache-control', 'public, max-age=86400, immutable');
      return { text: texts.join('\n\n') };
    },
  );
}
