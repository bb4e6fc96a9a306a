import PQueue from 'p-queue';

import type { ServerContext } from '../context.ts';
import type { App } from '../http/app.ts';
import { BalloonSoundings } from './balloon-soundings.ts';
import { registerEventBalloonRoute } from './event-balloon-route.ts';
import { ModelSoundings } from './model-soundings.ts';
import { registerSoundingRoutes } from './routes.ts';

const MAX_CONCURRENT_BALLOON_REQUESTS = 3;

export function registerSoundings(app: App, context: ServerContext): void {
  const model = new ModelSoundings(context);
  if (context.settings.RAP_PREFETCH_ENABLED) model.addPrefetchFeed();
  const balloons = new BalloonSoundings(
    context,
    new PQueue({ concurrency: MAX_CONCURRENT_BALLOON_REQUESTS }),
  );
  registerSoundingRoutes(app, context, { model, balloons });
  registerEventBalloonRoute(app, context);
}
