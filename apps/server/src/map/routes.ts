import { mapConfigSchema } from '@tornado/model/map-api';

import type { ServerContext } from '../context.ts';
import type { App } from '../http/app.ts';

export function registerMapRoutes(app: App, { settings }: ServerContext): void {
  app.get(
    '/map-config',
    { schema: { summary: 'The address of the map tiles', response: { 200: mapConfigSchema } } },
    () => ({ tileJsonUrl: settings.MAP_TILEJSON_URL }),
  );
}
