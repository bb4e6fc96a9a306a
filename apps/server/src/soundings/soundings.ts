import type { ServerContext } from '../context.ts';
import type { App } from '../http/app.ts';
import { BalloonSoundings } from './balloon-soundings.ts';
import { ModelSoundings } from './model-soundings.ts';
import { registerSoundingRoutes } from './routes.ts';

export function registerSoundings(app: App, context: ServerContext) {
  const sources = { model: new ModelSoundings(context), balloons: new BalloonSoundings(context) };
  if (context.settings.RAP_PREFETCH_ENABLED) sources.model.addPrefetchFeed();
  registerSoundingRoutes(app, context, sources);
  return sources;
}
