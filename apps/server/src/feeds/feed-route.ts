import { hash } from 'node:crypto';

import { createFeedResponseSchema, type FeedEndpoint } from '@tornado/model/feed';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import type { App } from '../http/app.ts';
import { SharedJsonBodies } from '../http/shared-json-bodies.ts';
import type { FeedSnapshot } from './feed.ts';

const REVISION_LENGTH = 12;

const querySchema = z.object({ revision: z.string().max(REVISION_LENGTH).optional() });
const revisionsByValue = new WeakMap<object, string>();

interface FeedRoute<Value extends object> {
  endpoint: FeedEndpoint<Value>;
  summary: string;
  /** May reject with an ApiError, for example to require a tier. */
  getSnapshot: (request: FastifyRequest) => Promise<FeedSnapshot<Value>>;
}

/**
 * Serves a feed to the app's `useFeed`. The status changes with every poll, and the ETag with it,
 * so a client also names the revision that it holds and gets the value only when that has changed.
 */
export function registerFeedRoute<Value extends object>(app: App, route: FeedRoute<Value>): void {
  const { endpoint, summary, getSnapshot } = route;
  const response = { 200: createFeedResponseSchema<object>(endpoint), 304: z.undefined() };
  const bodies = new SharedJsonBodies();

  app.get(
    endpoint.path,
    { schema: { summary, querystring: querySchema, response } },
    async (request, reply) => {
      const { value, ...status } = await getSnapshot(request);
      const revision = value ? getRevision(value) : null;
      const etag = `W/"${revision}-${status.lastSuccessTimeMs}-${status.hasError}"`;
      reply.header('etag', etag).header('cache-control', 'private, no-cache');
      if (request.headers['if-none-match'] === etag) return reply.code(304).send(undefined);
      if (revision === request.query.revision) return { ...status, revision };
      return bodies.sendBody(reply, etag, () => ({ ...status, revision, value }));
    },
  );
}

function getRevision(value: object): string {
  const revision =
    revisionsByValue.get(value) ??
    hash('sha256', JSON.stringify(value), 'base64url').slice(0, REVISION_LENGTH);
  revisionsByValue.set(value, revision);
  return revision;
}
