import { apiErrorSchema } from '@tornado/model/api-error';
import { latLonSchema } from '@tornado/model/geo';
import { SOUNDING_PATH, soundingSchema } from '@tornado/model/sounding';
import { MS_PER_HOUR, MS_PER_MINUTE } from '@tornado/model/units';
import { z } from 'zod';

import type { ServerContext } from '../context.ts';
import { ApiError, createNotFoundError } from '../http/api-error.ts';
import type { App } from '../http/app.ts';
import type { RateLimit } from '../rate-limit/rate-limiter.ts';
import type { BalloonSoundings } from './balloon-soundings.ts';
import type { ModelSoundings } from './model-soundings.ts';

/** Per user. Soundings from a model hour that is already decoded are not counted. */
const DOWNLOAD_LIMIT: RateLimit = {
  name: 'sounding-download',
  maxCount: 60,
  windowMs: 10 * MS_PER_MINUTE,
};

/** Unlike `z.coerce`, it does not read an empty parameter as 0. */
const numberSchema = z.string().regex(z.regexes.number).transform(Number);
const querySchema = z.object({
  lat: numberSchema.pipe(latLonSchema.shape.lat),
  lon: numberSchema.pipe(latLonSchema.shape.lon),
  timeMs: numberSchema.pipe(z.int()).optional(),
});

export function registerSoundingRoutes(
  app: App,
  { access, clock, rateLimiter }: ServerContext,
  { model, balloons }: { model: ModelSoundings; balloons: BalloonSoundings },
): void {
  app.get(
    SOUNDING_PATH,
    {
      schema: {
        summary: 'The model column at a position and time, or else the nearest balloon',
        querystring: querySchema,
        response: { 200: soundingSchema, default: apiErrorSchema },
      },
    },
    async (request, reply) => {
      await access.requireFeature(request, 'soundings');
      const { timeMs = clock.getTimeMs(), ...position } = request.query;
      if (timeMs > clock.getTimeMs() + MS_PER_HOUR) {
        throw new ApiError(400, {
          code: 'invalid-request',
          message: `timeMs=${timeMs} is in the future`,
        });
      }

      let sounding = await model.findStoredSounding(position, timeMs);
      if (!sounding) {
        const { sub: userId } = await access.requireSession(request);
        await rateLimiter.countRequest(DOWNLOAD_LIMIT, userId);
        sounding =
          (await model.fetchSounding(position, timeMs)) ??
          (await balloons.fetchSounding(position, timeMs));
      }
      if (!sounding) {
        throw createNotFoundError('No model hour or usable balloon covers this position and time');
      }
      reply.header('cache-control', 'private, max-age=60');
      return sounding;
    },
  );
}
