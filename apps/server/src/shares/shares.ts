import multipart from '@fastify/multipart';

import type { ServerContext } from '../context.ts';
import type { App } from '../http/app.ts';
import { registerAppLinkRoutes } from './app-link-routes.ts';
import { registerOwnerRoutes } from './owner-routes.ts';
import { registerRecipientRoutes } from './recipient-routes.ts';
import { ShareStore } from './share-store.ts';

export async function registerShares(app: App, context: ServerContext): Promise<void> {
  const store = new ShareStore(context);
  await store.media.createRoot();
  await app.register(multipart);
  registerOwnerRoutes(app, context, store);
  registerRecipientRoutes(app, context.settings, store);
  registerAppLinkRoutes(app, context.settings);
}
