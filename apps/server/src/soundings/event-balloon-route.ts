import { apiErrorSchema } from '@tornado/model/api-error';
import { getDossierFeature } from '@tornado/model/dossier';
import { eventIdSchema } from '@tornado/model/historic-event';
import { eventBalloonResponseSchema, getEventBalloonPath } from '@tornado/model/sounding';
import { z } from 'zod';

import type { ServerContext } from '../context.ts';
import type { App } from '../http/app.ts';
import { getSoundingDatabase } from './tables.ts';

export function registerEventBalloonRoute(app: App, { access, database }: ServerContext): void {
  app.get(
    getEventBalloonPath(':eventId'),
    {
      schema: {
        summary: 'The indices of the balloon nearest to an event. Plus, unless featured',
        params: z.object({ eventId: eventIdSchema }),
        response: { 200: eventBalloonResponseSchema, default: apiErrorSchema },
      },
    },
    async (request, reply) => {
      const { eventId } = request.params;
      await access.requireFeature(request, getDossierFeature(eventId));
      const row = await getSoundingDatabase(database)
        .selectFrom('eventBalloons')
        .select('balloon')
        .where('eventId', '=', eventId)
        .executeTakeFirst();
      reply.header('cache-control', 'private, max-age=60');
      return { balloon: row?.balloon ?? null };
    },
  );
}
