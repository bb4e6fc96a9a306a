import type { FastifyRequest } from 'fastify';

import type { Settings } from '../settings.ts';

export function getLinkOrigin(
  { PUBLIC_URL }: Settings,
  { protocol, host }: FastifyRequest,
): string {
  return new URL(PUBLIC_URL ?? `${protocol}://${host}`).origin;
}
