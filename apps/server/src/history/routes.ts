import { apiErrorSchema } from '@tornado/model/api-error';
import {
  CATALOGUE_PATH,
  catalogueUpdateSchema,
  dossierSchema,
  getDossierFeature,
  getDossierPath,
} from '@tornado/model/dossier';
import { eventIdSchema } from '@tornado/model/historic-event';
import { z } from 'zod';

import type { ServerContext } from '../context.ts';
import type { App } from '../http/app.ts';
import { SharedJsonBodies } from '../http/shared-json-bodies.ts';
import { getEventRecord } from './event-record.ts';
import { FEATURED_SUMMARIES } from './featured-summaries.ts';
import { getHistoryDatabase } from './tables.ts';

const MAX_AGE_SECONDS = 60;

export function registerHistoryRoutes(app: App, { database, access }: ServerContext): void {
  const tables = getHistoryDatabase(database);
  const catalogueBodies = new SharedJsonBodies();

  app.get(
    CATALOGUE_PATH,
    {
      schema: {
        summary: 'The imported catalogue of events, unless the client has that revision',
        querystring: z.object({
          revision: z
            .string()
            .regex(/^[0-9a-f]{0,64}$/)
            .default(''),
        }),
        response: { 200: catalogueUpdateSchema, default: apiErrorSchema },
      },
    },
    async (request, reply) => {
      const catalogue = tables.selectFrom('historyCatalogue');
      const update = await catalogue
        .select('revision')
        .where('revision', '!=', request.query.revision)
        .executeTakeFirst();
      reply.header('cache-control', `public, max-age=${MAX_AGE_SECONDS}`);
      if (!update) return { update: null };
      return catalogueBodies.sendBody(reply, update.revision, async () => ({
        update: await catalogue.selectAll().executeTakeFirstOrThrow(),
      }));
    },
  );

  app.get(
    getDossierPath(':eventId'),
    {
      schema: {
        summary: 'The summaries, survey and warning timeline of an event. Plus, unless featured',
        params: z.object({ eventId: eventIdSchema }),
        response: { 200: dossierSchema, default: apiErrorSchema },
      },
    },
    async (request, reply) => {
      const { eventId } = request.params;
      const feature = getDossierFeature(eventId);
      const isFeatured = feature === 'featuredStorms';
      if (!isFeatured) await access.requireFeature(request, feature);

      const { survey } = await getEventRecord(database, eventId);
      const check = await tables
        .selectFrom('historyEventChecks')
        .select('warningTimeline')
        .where('eventId', '=', eventId)
        .executeTakeFirst();
      reply.header(
        'cache-control',
        `${isFeatured ? 'public' : 'private'}, max-age=${MAX_AGE_SECONDS}`,
      );
      return {
        summary: FEATURED_SUMMARIES[eventId] ?? null,
        survey,
        warningTimeline: check?.warningTimeline ?? null,
      };
    },
  );
}
