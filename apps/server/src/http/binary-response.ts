import { apiErrorSchema } from '@tornado/model/api-error';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';

import { getImmutableCacheControl } from './cache-control.ts';
import type { ContentEncoding } from './content-encoding.ts';

const CONTENT_TYPE = 'application/octet-stream';

export const BINARY_MESSAGE_RESPONSES = {
  200: {
    description: 'A big-endian u16 header length, a JSON header, then one byte for each sample',
    content: { [CONTENT_TYPE]: { schema: z.unknown().meta({ type: 'string', format: 'binary' }) } },
  },
  default: apiErrorSchema,
};

/** `body` is already in `encoding`, so the route must set `compress: false`. */
export function sendEncodedBody(
  reply: FastifyReply,
  body: Uint8Array,
  encoding: ContentEncoding,
  cacheControl: string,
): FastifyReply {
  if (encoding !== 'identity') reply.header('content-encoding', encoding);
  return reply
    .type(CONTENT_TYPE)
    .header('cache-control', cacheControl)
    .header('vary', 'accept-encoding')
    .send(body);
}

export function sendImmutableBody(
  reply: FastifyReply,
  body: Uint8Array,
  encoding: ContentEncoding,
  cacheScope: 'public' | 'private',
): FastifyReply {
  return sendEncodedBody(reply, body, encoding, getImmutableCacheControl(cacheScope));
}
